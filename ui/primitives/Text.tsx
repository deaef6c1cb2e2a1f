import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { type Colors, TEXT_STYLES } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Colors;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = 2,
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
