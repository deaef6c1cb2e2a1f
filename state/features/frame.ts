import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { type FeatureWindow, getValidTime, isWithinCoverage, isWithinRequest } from '@/core/features/window';
import type { LatLon } from '@/core/geo/greatCircle';
import { fromMercator } from '@/core/geo/mercator';
import type { LayerStatus } from '@/core/layers/status';

import { selectNow } from '../device';
import { getFailureStatusKind } from '../layerFailure';
import { selectIsLayerActive } from '../layers';
import { selectCamera } from '../map';
import { selectPastFrameTime } from '../radar/frameTime';
import type { RootState } from '../store';
import type { WindowLayerId, WindowQuery } from './windowQuery';

/** A layer's data at the time of the displayed radar frame. */
export interface FeatureFrame<Content> {
  window: FeatureWindow<Content>;
  timeMs: number;
  validTimeMs: number;
}

/** The time of a past frame, or the clock on the newest one. */
export const selectFrameClock = (state: RootState): number => selectPastFrameTime(state) ?? selectNow(state);

/** The selector gives null for a layer that is off, locked, loading or in a gap. */
export function createFrameSelector<Content>(id: WindowLayerId, query: WindowQuery<Content>) {
  return createSelector(
    (state: RootState) => (selectIsLayerActive(state, id) ? query.selectWindow(state) : undefined),
    (state: RootState) => query.selectFailure(state)?.kind === 'gap',
    selectPastFrameTime,
    (window, isNewestDataMissing, pastFrameTimeMs): FeatureFrame<Content> | null => {
      if (!window || (isNewestDataMissing && pastFrameTimeMs === null)) return null;
      const timeMs = pastFrameTimeMs ?? window.liveTimeMs;
      const validTimeMs = getValidTime(window, timeMs);
      return validTimeMs === null ? null : { window, timeMs, validTimeMs };
    },
    // The default memoisation would keep one result for each frame time for as long as the window lives.
    { memoize: lruMemoize },
  );
}

/** The selector gives the status at `position`, by default the centre of the map. Compare it shallowly. */
export function createStatusSelector(
  query: WindowQuery<unknown>,
  selectValidTime: (state: RootState) => number | null,
) {
  return (state: RootState, position?: LatLon): LayerStatus => {
    const [window, camera] = [query.selectWindow(state), selectCamera(state)];
    const location = position ?? (camera && fromMercator(camera));
    // After a pan, the window of the previous area says nothing about this one.
    const isHeld = window && location && isWithinRequest(window, location);
    const isCovered = isHeld && isWithinCoverage(window, location);
    const validTimeMs = isCovered ? selectValidTime(state) : null;

    const failure = query.selectFailure(state);
    const failureKind = failure && getFailureStatusKind(failure);
    if (failureKind === 'offline' || failureKind === 'error') return { kind: failureKind, validTimeMs };
    if (validTimeMs !== null) return { kind: 'ready', validTimeMs };
    if (isHeld && !isCovered) return { kind: 'outOfCoverage', validTimeMs };
    return { kind: failureKind ?? (query.selectIsLoading(state) ? 'loading' : 'gap'), validTimeMs };
  };
}
