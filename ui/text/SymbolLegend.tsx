import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from '../primitives/Text';

export function SymbolLegend({ entries }: { entries: { name: string; symbol: ReactNode }[] }) {
  return (
    <View
      accessible
      aria-label={`Legend: ${entries.map(({ name }) => name).join(', ')}`}
      style={styles.legend}
    >
      {entries.map(({ name, symbol }) => (
        <View key={name} style={styles.entry}>
          {symbol}
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
});
