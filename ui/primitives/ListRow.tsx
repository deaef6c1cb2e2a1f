import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { type Colors, SPACING } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: keyof Colors;
  icon?: Icon;
  iconColor?: keyof Colors;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown inside the pressable area. A pressable row without it or a `control` shows a caret. */
  accessory?: ReactNode;
  /** A control with its own touch target, such as a `Toggle`. */
  control?: ReactNode;
  /** Content under the title, such as a `ChipGroup`. */
  children?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    subtitleColor = 'textSecondary',
    icon,
    iconColor = 'accent',
    leading,
    accessory,
    control,
    onPress,
  } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, hasLargeText && styles.largeContent];
  // Large text needs the width of the icon, which is only decoration.
  const hasIcon = !hasLargeText;
  const content = (
    <>
      {leading ?? (hasIcon && icon && <Glyph icon={icon} color={iconColor} />)}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory ?? (onPress && !control && <Glyph icon={CaretRightIcon} size={16} color="textSecondary" />)}
    </>
  );
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {onPress ? (
          <Touchable aria-selected={props.isSelected} onPress={onPress} style={contentStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {control}
      </View>
      {props.children && <View style={styles.children}>{props.children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginLeft: SPACING.gutter,
    paddingRight: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  largeContent: { paddingVertical: SPACING.md },
  text: { flex: 1 },
  children: { paddingBottom: SPACING.gutter, gap: SPACING.sm },
}));
