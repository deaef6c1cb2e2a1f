import type { Icon } from 'phosphor-react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { PrimaryFill } from './PrimaryFill';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: Icon;
  trailingIcon?: Icon;
  maxFontScale?: number;
}

export function Chip({ label, isSelected, icon, trailingIcon, maxFontScale, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable hasHaptic style={[styles.chip, style]} {...props}>
      {isSelected && <PrimaryFill />}
      {icon && <Glyph icon={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={trailingIcon ? styles.wideLabel : styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Glyph icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
  wideLabel: { flexShrink: 1, flexGrow: 1 },
}));
