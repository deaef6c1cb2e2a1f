import { createContext, use } from 'react';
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

/** The limit of the other styles. */
export const MaxFontScaleContext = createContext(2);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Colors;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? maxFontScale}
      style={[TEXT_STYLES[variant], styles.tabular, { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
