import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tier } from '@/core/billing/entitlement';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Card } from '../primitives/Card';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { COMPARISON_GROUPS, type ComparisonRow, TIER_NAMES, TIERS } from './comparisonGroups';

const COLUMN_WIDTH = 46;
// The columns keep their width, and each row's label gives a screen reader the same facts.
const MAX_CELL_FONT_SCALE = 1.1;

function describeRow({ title, summary, requiredTier, getValue }: ComparisonRow): string {
  const tiers = TIERS.filter((tier) => tier >= requiredTier);
  const values = tiers.map((tier) => TIER_NAMES[tier] + (getValue ? `: ${getValue(tier)}` : ''));
  return `${title}. ${summary}. Included in ${values.join(', ')}`;
}

function Cells({ renderCell }: { renderCell: (tier: Tier) => ReactNode }) {
  const styles = useStyles();
  return TIERS.map((tier) => (
    <View key={tier} aria-hidden style={styles.cell}>
      {renderCell(tier)}
    </View>
  ));
}

function FeatureRow({ row, selectedTier }: { row: ComparisonRow; selectedTier: Tier }) {
  const styles = useStyles();
  function renderCell(tier: Tier) {
    const isIncluded = tier >= row.requiredTier;
    const color = isIncluded && tier === selectedTier ? 'accent' : 'textSecondary';
    if (isIncluded && !row.getValue) return <Glyph icon={CheckIcon} size={18} color={color} weight="bold" />;
    return (
      <Text
        variant={isIncluded ? 'label' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {row.getValue?.(tier) ?? '–'}
      </Text>
    );
  }
  return (
    <View accessible role="listitem" aria-label={describeRow(row)} style={[styles.row, styles.divided]}>
      <View style={styles.description}>
        <Text variant="label">{row.title}</Text>
        <Text variant="caption" color="textSecondary">
          {row.summary}
        </Text>
      </View>
      <Cells renderCell={renderCell} />
    </View>
  );
}

/** Every feature against the three tiers, with the selected tier's column highlighted. */
export function TierComparison({ selectedTier }: { selectedTier: Tier }) {
  const styles = useStyles();
  const highlightRight = SPACING.sm + (TIERS.length - 1 - selectedTier) * COLUMN_WIDTH;
  return COMPARISON_GROUPS.map(({ title, rows }) => (
    <Card key={title} isPadded={false} style={styles.card}>
      <View style={[styles.highlight, { right: highlightRight }]} />
      <View style={styles.row}>
        <Text role="heading" variant="section" color="textSecondary" style={styles.description}>
          {title}
        </Text>
        <Cells
          renderCell={(tier) => (
            <Text
              variant="captionStrong"
              color={tier === selectedTier ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {TIER_NAMES[tier]}
            </Text>
          )}
        />
      </View>
      <View role="list">
        {rows.map((row) => (
          <FeatureRow key={row.title} row={row} selectedTier={selectedTier} />
        ))}
      </View>
    </Card>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACING.sm },
  highlight: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.sm,
    width: COLUMN_WIDTH,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentMuted,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: SPACING.gutter, marginRight: SPACING.sm },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  description: { flex: 1, paddingVertical: SPACING.sm },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
}));
