import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MISSING_VALUE } from '@/core/units';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { STAT_TEXT_PROPS } from '../../primitives/StatGrid';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import type { IndexEntry } from './indexGroups';

interface IndexCardProps {
  title: string;
  entries: IndexEntry[];
  /** In points, at the standard text size. */
  minCellWidth?: number;
  /** Shown between the title and the values. */
  children?: ReactNode;
}

export function IndexCard({ title, entries, minCellWidth = 104, children }: IndexCardProps) {
  const styles = useStyles();
  const [explainedLabel, setExplainedLabel] = useState<string | null>(null);
  const explained = entries.find((entry) => entry.label === explainedLabel);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const hasTwoColumns = width / fontScale < 3 * minCellWidth || entries.length === 2;
  return (
    <Card>
      <Text role="heading" variant="section" color="textSecondary">
        {title}
      </Text>
      {children}
      <View style={styles.grid} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {entries.map(({ label, value, unit }) => (
          <Touchable
            key={label}
            hasHaptic
            aria-label={`${label}, ${value === MISSING_VALUE ? 'not available' : `${value} ${unit}`.trim()}`}
            aria-expanded={label === explainedLabel}
            onPress={() => setExplainedLabel(label === explainedLabel ? null : label)}
            style={[
              styles.cell,
              hasTwoColumns && styles.wideCell,
              label === explainedLabel && styles.selectedCell,
            ]}
          >
            <Text variant="caption" color="textSecondary" style={styles.label} {...STAT_TEXT_PROPS}>
              {label}
            </Text>
            <Text variant="value" {...STAT_TEXT_PROPS}>
              {value}
              {unit !== '' && (
                <Text variant="caption" color="textSecondary" {...STAT_TEXT_PROPS}>{` ${unit}`}</Text>
              )}
            </Text>
          </Touchable>
        ))}
      </View>
      {explained && <Text aria-live="polite">{explained.explanation}</Text>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.xs - 2,
  },
  cell: {
    minWidth: '33.3%',
    maxWidth: '100%',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.control - 4,
  },
  wideCell: { minWidth: '50%' },
  selectedCell: { backgroundColor: colors.accentMuted },
  label: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
}));
