import { Dimensions } from 'react-native';

/** A browser has no text size setting. The screenshots set this global, then resize the window. */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = (globalThis as { coupletFontScale?: number }).coupletFontScale ?? 1;
  });
}
