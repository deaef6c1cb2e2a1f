import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Labelled values in three columns, or two at large text sizes. */
export function StatGrid({ stats }: { stats: readonly Stat[] }) {
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          testID={`stat-${label}`}
          style={hasLargeText ? styles.half : styles.third}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="value">
            {value}
            {unit ? <Text variant="caption" color="textSecondary">{` ${unit}`}</Text> : null}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  third: { minWidth: '33.3%', maxWidth: '100%', paddingRight: SPACING.md },
  half: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.md },
});
