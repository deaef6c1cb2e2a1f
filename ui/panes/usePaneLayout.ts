import { useWindowDimensions } from 'react-native';

/** The shorter side of the smallest tablet. A phone has 2 panes in either orientation. */
const MIN_TABLET_SIDE = 600;

export function usePaneLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLandscape = width > height;
  return { paneCount: isTablet ? 4 : 2, columnCount: isTablet || isLandscape ? 2 : 1 } as const;
}
