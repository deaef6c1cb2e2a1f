import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Chip } from './Chip';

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

/** A single choice. The chips share the width and wrap. Use it on a card. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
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
          style={[styles.chip, options.length <= 4 && styles.stretched, options.length === 2 && styles.half]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  chip: { maxWidth: '100%' },
  half: { minWidth: '48%' },
  stretched: { flexGrow: 1 },
});
