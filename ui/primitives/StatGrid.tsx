import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

const MIN_WIDTH_FOR_THREE_COLUMNS = 360;
const MAX_NARROW_VALUE_LENGTH = 9;
/** Above this scale a value overflows its column. */
export const STAT_TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Labelled values in three columns, or two for long or large text. On a narrow screen, three fit only in a single row. */
export function StatGrid({ stats }: { stats: readonly Stat[] }) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_THREE_COLUMNS;
  const hasLongValue = stats.some(({ value }) => value.length > MAX_NARROW_VALUE_LENGTH);
  const hasTwoColumns =
    useHasLargeText() || hasLongValue || stats.length === 2 || (isNarrow && stats.length > 3);
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          testID={`stat-${label}`}
          style={hasTwoColumns ? styles.half : styles.third}
        >
          <Text variant="caption" color="textSecondary" {...STAT_TEXT_PROPS}>
            {label}
          </Text>
          <Text variant="value" {...STAT_TEXT_PROPS}>
            {value}
            {unit ? (
              <Text variant="caption" color="textSecondary" {...STAT_TEXT_PROPS}>{` ${unit}`}</Text>
            ) : null}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the padding of the last column.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginRight: -SPACING.md },
  third: { minWidth: '33.3%', maxWidth: '100%', paddingRight: SPACING.md },
  half: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.md },
});
