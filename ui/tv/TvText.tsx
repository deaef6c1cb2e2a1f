import type { ComponentProps } from 'react';

import { FONT_FAMILY } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text, type TextProps } from '../primitives/Text';
import { useTvScale } from './tvStyles';

const VARIANTS = {
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 24 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 19 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 15 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13.5 },
};
const LINE_HEIGHT_RATIO = 1.22;

type TvTextProps = Omit<TextProps, 'variant'> & { variant?: keyof typeof VARIANTS };

export function TvText({ variant = 'label', style, ...props }: TvTextProps) {
  const { fontFamily } = VARIANTS[variant];
  const fontSize = VARIANTS[variant].fontSize * useTvScale();
  const font = { fontFamily, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  return <Text numberOfLines={1} allowFontScaling={false} style={[font, style]} {...props} />;
}

export function TvGlyph({ size = 18, ...props }: ComponentProps<typeof Glyph>) {
  return <Glyph size={size * useTvScale()} {...props} />;
}
