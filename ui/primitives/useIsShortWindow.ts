import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 500;

/** True for a phone in landscape, where a chart and its readout barely fit together. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
