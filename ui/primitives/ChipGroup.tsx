import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Chip } from './Chip';
import { useIsCompactWidth } from './useIsCompactWidth';

const MAX_SHORT_LABEL_LENGTH = 5;

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: Icon;
}

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Fills the width, in even rows where a single row would leave one or two chips for the next. */
function getChipStyle(options: readonly { label: string }[], isNarrow: boolean) {
  const { length } = options;
  const hasShortLabels = options.every(({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH);
  if (length === 2 || (length === 4 && isNarrow && !hasShortLabels)) return styles.half;
  if (length <= 4) return styles.stretched;
  if (length <= 6 && hasShortLabels) return isNarrow ? styles.third : styles.stretched;
  if (length <= 8 && hasShortLabels) return styles.quarter;
  return undefined;
}

/** A single choice. The chips share the width and wrap. Use it on a card. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const chipStyle = getChipStyle(options, useIsCompactWidth());
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, chipStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  chip: { maxWidth: '100%' },
  half: { flexGrow: 1, minWidth: '48%' },
  third: { flexGrow: 1, minWidth: '30%' },
  quarter: { flexGrow: 1, minWidth: '22%' },
  stretched: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
