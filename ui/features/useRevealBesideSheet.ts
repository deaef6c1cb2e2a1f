import { useEffect } from 'react';

import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition, unprojectPoint } from '@/core/geo/mercator';
import { useAppStore } from '@/state/hooks';
import { selectViewport, setCameraTarget } from '@/state/map';
import { DOCK_WIDTH, SPACING } from '@/theme/tokens';

import { useIsWideLayout } from '../primitives/useIsWideLayout';

// Fractions of the screen height: the map that a partial sheet leaves clear, and how far the middle of
// that strip is above the point on which a camera target is centred.
const CLEAR_FRACTION = 0.36;
const LIFT_FRACTION = 0.12;

interface RevealOptions {
  /** Leaves the map where it is when `position` is outside the screen. */
  isOnScreenOnly?: boolean;
}

/** Moves `position` out from under a partial sheet. */
export function useRevealBesideSheet(
  position: LatLon | undefined,
  { isOnScreenOnly }: RevealOptions = {},
): void {
  const store = useAppStore();
  const isWide = useIsWideLayout();
  const { lat, lon } = position ?? {};
  useEffect(() => {
    const viewport = selectViewport(store.getState());
    if (lat === undefined || lon === undefined || !viewport) return;
    const { x, y } = projectPosition(viewport, { lat, lon });
    const isOnScreen = x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
    if (isOnScreenOnly && !isOnScreen) return;
    const isCovered = isWide ? x < DOCK_WIDTH + 2 * SPACING.xxl : y > CLEAR_FRACTION * viewport.height;
    const center = unprojectPoint(viewport, { x, y: isWide ? y : y + LIFT_FRACTION * viewport.height });
    if (isCovered) store.dispatch(setCameraTarget({ center }));
  }, [store, isWide, lat, lon, isOnScreenOnly]);
}
