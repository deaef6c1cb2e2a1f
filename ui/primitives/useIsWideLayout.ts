import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;

/** True in landscape and on tablets, where panels dock to the side and pages use two columns. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height || width >= MIN_TABLET_WIDTH;
}
