import { useEffect } from 'react';

import type { LatLon } from '@/core/geo/greatCircle';
import { setSelectedPosition } from '@/state/features/selection';
import { useAppDispatch } from '@/state/hooks';

import { useRevealBesideSheet } from './useRevealBesideSheet';

/** Marks `position` on the map while the component is mounted, and moves it out from under the sheet. */
export function useMapSelection(position: LatLon | undefined, radiusPt?: number): void {
  const dispatch = useAppDispatch();
  const { lat, lon } = position ?? {};
  useRevealBesideSheet(position);
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    dispatch(setSelectedPosition({ lat, lon, radiusPt }));
    return () => void dispatch(setSelectedPosition(null));
  }, [dispatch, lat, lon, radiusPt]);
}
