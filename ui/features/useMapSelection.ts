import { useEffect } from 'react';

import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition, unprojectPoint } from '@/core/geo/mercator';
import { setSelectedPosition } from '@/state/features/selection';
import { useAppStore } from '@/state/hooks';
import { selectViewport, setCameraTarget } from '@/state/map';
import { DOCK_WIDTH, SPACING } from '@/theme/tokens';

import { useIsWideLayout } from '../primitives/useIsWideLayout';

// Fractions of the screen height: the map that a partial sheet leaves clear, and how far the middle of
// that strip is above the point on which a camera target is centred.
const CLEAR_FRACTION = 0.36;
const LIFT_FRACTION = 0.12;

/** Marks `position` on the map while the component is mounted, and moves it out from under the sheet. */
export function useMapSelection(position: LatLon | undefined, radiusPt?: number): void {
  const store = useAppStore();
  const isWide = useIsWideLayout();
  const { lat, lon } = position ?? {};
  useEffect(() => {
    const viewport = selectViewport(store.getState());
    if (lat === undefined || lon === undefined || !viewport) return;
    store.dispatch(setSelectedPosition({ lat, lon, radiusPt }));
    const { x, y } = projectPosition(viewport, { lat, lon });
    const isCovered = isWide ? x < DOCK_WIDTH + 2 * SPACING.xxl : y > CLEAR_FRACTION * viewport.height;
    const center = unprojectPoint(viewport, { x, y: isWide ? y : y + LIFT_FRACTION * viewport.height });
    if (isCovered) store.dispatch(setCameraTarget({ center }));
    return () => void store.dispatch(setSelectedPosition(null));
  }, [store, isWide, lat, lon, radiusPt]);
}
