import { createSelector } from '@reduxjs/toolkit';

import { findNearestScan, getLoopScans, isScanStale } from '@/core/radar/loop';
import { getProductLabel, hasTilts, type ProductCode } from '@/core/radar/products';
import type { ApiFailure, FailureKind } from '@/services/api/failure';

import { selectIsConnected, selectNow } from '../device';
import { type FrameOptions, selectFrameOptions } from '../radarOptions/selectors';
import { selectFrameCount } from '../settings';
import { selectSiteOutage } from '../sites/availability';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import type { Scan } from './slice';

/** The query parameters that name one loop. */
export interface LoopSelection extends FrameOptions {
  site: string;
  product: ProductCode;
  tilt: number | undefined;
}

export type RadarProblem = 'offline' | 'unavailable' | 'noRecentData' | 'feedOff' | 'missingProduct';

const PROBLEMS: Record<FailureKind, RadarProblem> = {
  offline: 'offline',
  unavailable: 'unavailable',
  locked: 'unavailable',
  gap: 'noRecentData',
  invalid: 'missingProduct',
};

const NO_SCANS: readonly Scan[] = [];

export const getRadarProblem = ({ kind, code }: ApiFailure): RadarProblem =>
  code === 'feed_not_licensed' ? 'feedOff' : PROBLEMS[kind];

/** Options that are undefined are left out. */
export const getLoopKey = (selection: LoopSelection): string => JSON.stringify(selection);

export const selectProductCode = (state: RootState): ProductCode => state.radar.productCode;
export const selectPreviousProductCode = (state: RootState): ProductCode => state.radar.previousProductCode;
export const selectRequestedTilt = (state: RootState): number | null => state.radar.tilt;
export const selectIsPlaying = (state: RootState): boolean => state.radar.isPlaying;
export const selectIsPanelCollapsed = (state: RootState): boolean => state.radar.isPanelCollapsed;
export const selectFrameStatuses = (state: RootState) => state.radar.frameStatuses;

const selectTiltParameter = (state: RootState) =>
  hasTilts(selectProductCode(state)) ? (selectRequestedTilt(state) ?? undefined) : undefined;

export const selectLoopSelection = createSelector(
  [(state: RootState) => selectSite(state)?.id, selectProductCode, selectTiltParameter, selectFrameOptions],
  (site, product, tilt, options): LoopSelection | null => (site ? { site, product, tilt, ...options } : null),
);

const selectLoopKey = createSelector(selectLoopSelection, (selection) => selection && getLoopKey(selection));

function selectStoredScans(state: RootState): readonly Scan[] {
  const key = selectLoopKey(state);
  return state.radar.loops.find((loop) => loop.key === key)?.scans ?? NO_SCANS;
}

export const selectNewestScan = (state: RootState): Scan | undefined => selectStoredScans(state).at(-1);

/** Oldest first, including the frames that have yet to load. */
export const selectLoopScans = createSelector([selectStoredScans, selectFrameCount], (scans, frameCount) =>
  getLoopScans(scans, frameCount),
);

/** The frames that can be shown, oldest first. Until one of the loop has loaded, an earlier frame stays. */
export const selectLoadedScans = createSelector(
  [selectLoopScans, selectStoredScans, selectFrameStatuses],
  (loopScans, storedScans, statuses) => {
    const isLoaded = (scan: Scan) => statuses[scan.dataPath] === 'loaded';
    return loopScans.some(isLoaded) ? loopScans.filter(isLoaded) : storedScans.filter(isLoaded).slice(-1);
  },
);

export const selectDisplayedScan = createSelector(
  [selectLoadedScans, (state: RootState) => state.radar.selectedTimeMs],
  (scans, timeMs) => (timeMs === null ? scans.at(-1) : findNearestScan(scans, timeMs)),
);

export const selectIsPastFrame = (state: RootState): boolean =>
  selectDisplayedScan(state) !== selectLoadedScans(state).at(-1);

/** Judged by the newest frame that can be shown, so that the earlier frames of a loop raise no alarm. */
export function selectIsDataStale(state: RootState): boolean {
  const scan = selectLoadedScans(state).at(-1);
  return scan !== undefined && isScanStale(scan, selectNow(state));
}

const selectDescribedScan = (state: RootState) => selectDisplayedScan(state) ?? selectNewestScan(state);

/** The tilt that the server matched, or the requested one before it has answered. Null without tilts. */
export const selectTilt = (state: RootState): number | null =>
  hasTilts(selectProductCode(state))
    ? (selectDescribedScan(state)?.tilt ?? selectRequestedTilt(state))
    : null;

export const selectProductLabel = (state: RootState): string =>
  getProductLabel(selectProductCode(state), selectDescribedScan(state)?.isRawVelocity);

export function selectRadarProblem(state: RootState): RadarProblem | null {
  const { pollFailure, frameStatuses } = state.radar;
  if (!selectIsConnected(state)) return 'offline';
  if (pollFailure?.key === selectLoopKey(state)) return getRadarProblem(pollFailure);
  // The outage list can be minutes old, so a current frame overrules it.
  if (selectSiteOutage(state) && selectIsDataStale(state)) return 'noRecentData';
  const statuses = selectLoopScans(state).map((scan) => frameStatuses[scan.dataPath]);
  return statuses.includes('failed') || statuses.includes('retrying') ? 'offline' : null;
}
