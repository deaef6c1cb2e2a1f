import { useHasLargeText } from '../primitives/useHasLargeText';

/** The width of a chip that holds a legend or a timeline. */
export function useLegendWidth(): number {
  return useHasLargeText() ? 318 : 270;
}
