import { StyleSheet, View } from 'react-native';

import type { RiskArea } from '@/core/text/outlooks';

import { Text } from '../../primitives/Text';
import { AreaSwatch } from './RiskLegend';

const SWATCH_SIZE = 12;

/** The legend on one line, for the map. */
export function RiskScale({ levels }: { levels: readonly RiskArea[] }) {
  return (
    <View accessible aria-label={`Legend: ${levels.map(({ name }) => name).join(', ')}`} style={styles.scale}>
      {levels.map(({ code, color, hatching }) => (
        <View key={code} style={styles.level}>
          {hatching ? (
            <AreaSwatch color={color} hatching={hatching} size={SWATCH_SIZE} />
          ) : (
            <View style={[styles.bar, { backgroundColor: color }]} />
          )}
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1}>
            {code}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 2 },
  level: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 1 },
  bar: { alignSelf: 'stretch', height: SWATCH_SIZE - 4, marginVertical: 2, borderRadius: 3 },
});
