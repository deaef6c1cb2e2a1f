import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { type Colors, TEXT_STYLES } from '@/theme/tokens';

/** Large styles grow less than body text, so that a title stays the largest text and fits its line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  title: 1.4,
  heading: 1.4,
  value: 1.6,
  section: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Colors;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TEXT_STYLES[variant], styles.tabular, { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
