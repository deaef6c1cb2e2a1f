import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import { type ChartColor, useChartColors } from './chartColors';

export interface LegendItem {
  label: string;
  color: ChartColor;
  shape: 'line' | 'faintLine' | 'dashes' | 'area';
}

export function Legend({ items }: { items: LegendItem[] }) {
  const colors = useChartColors();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color, shape }) => {
        const swatch = <View style={[styles[shape], { backgroundColor: colors[color] }]} />;
        return (
          <View key={label} style={styles.item}>
            <View style={styles.swatches}>
              {swatch}
              {shape === 'dashes' && swatch}
            </View>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  swatches: { flexDirection: 'row', gap: 2 },
  line: { width: 14, height: 3, borderRadius: 2 },
  faintLine: { width: 14, height: 2, opacity: 0.5 },
  dashes: { width: 6, height: 2 },
  area: { width: 11, height: 11, borderRadius: 3 },
});
