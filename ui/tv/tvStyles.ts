import { useMemo } from 'react';
import { type StyleSheet, useWindowDimensions } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { type Colors, SHADOW } from '@/theme/tokens';

/** Sizes are for Android TV's 960 by 540 points. tvOS has twice as many. */
export const LAYOUT_HEIGHT = 540;
/** Some TVs crop this much of each edge. */
export const OVERSCAN = { horizontal: 44, vertical: 28 };
export const WARNING_PANEL_WIDTH = 296;

export const useTvScale = (): number => useWindowDimensions().height / LAYOUT_HEIGHT;

/** Like `createThemedStyles`. `scale` converts a size to the points of this TV. */
export function createTvStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors, scale: (size: number) => number) => Styles,
): () => Styles {
  return function useStyles() {
    const [colors, factor] = [useColors(), useTvScale()];
    return useMemo(() => defineStyles(colors, (size) => size * factor), [colors, factor]);
  };
}

export const useSurfaceStyles = createTvStyles((colors, scale) => ({
  surface: {
    borderRadius: scale(22),
    borderWidth: scale(1),
    borderColor: colors.divider,
    backgroundColor: colors.floating,
    boxShadow: SHADOW.floating,
  },
}));
