import type { Icon } from 'phosphor-react-native';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { PrimaryFill } from './PrimaryFill';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'accent', destructive: 'danger' } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: Icon;
  variant?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
}

export function Button({ label, icon, variant = 'primary', isBusy, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  // Large text needs the width of the icon, which is only decoration.
  const hasIcon = !useHasLargeText();
  return (
    <Touchable
      aria-busy={isBusy}
      style={[styles.button, variant === 'destructive' && styles.destructive, style]}
      {...props}
    >
      {variant === 'primary' && <PrimaryFill />}
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        hasIcon && icon && <Glyph icon={icon} size={20} color={color} />
      )}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
  destructive: { backgroundColor: colors.dangerMuted },
  label: { flexShrink: 1, textAlign: 'center' },
}));
