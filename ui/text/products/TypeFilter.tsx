import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, SHADOW, SPACING } from '@/theme/tokens';

import { Chip } from '../../primitives/Chip';
import type { ChipGroupProps } from '../../primitives/ChipGroup';

/** The window width, at the standard text size, that four labels need. */
const MIN_SINGLE_ROW_WIDTH = 360;

/** A segmented control that keeps every option in view: in one row, or else in two columns. */
export function TypeFilter<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, hasTwoColumns && styles.half]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2 + SPACING.xs,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm, backgroundColor: 'transparent' },
  half: { minWidth: '50%' },
}));
