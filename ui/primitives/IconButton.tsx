import type { Icon, IconWeight } from 'phosphor-react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { type Colors, MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { PrimaryFill } from './PrimaryFill';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: Icon;
  label: string;
  /** `surface` suits a page or sheet, `muted` a card or floating panel. */
  variant?: 'surface' | 'muted' | 'primary' | 'plain';
  color?: keyof Colors;
  weight?: IconWeight;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  weight,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      {variant === 'primary' && <PrimaryFill />}
      <Glyph icon={icon} size={20} color={variant === 'primary' ? 'onPrimary' : color} weight={weight} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: {},
  plain: {},
}));
