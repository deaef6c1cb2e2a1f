import { createSelector } from '@reduxjs/toolkit';

import { isRefusalCode } from '@/core/archive/refusals';
import { findConcurrentScan, findNearestScan, getLoopScans, isScanStale } from '@/core/radar/loop';
import { getProductLabel, hasTilts, type ProductCode } from '@/core/radar/products';
import type { ApiFailure, FailureKind } from '@/services/api/failure';

import { selectArchiveWindow, selectIsArchive, selectListing } from '../archive/slice';
import { selectIsConnected, selectNow } from '../device';
import { type PaneIndex, selectPaneChoice, selectVisiblePaneIndices } from '../panes/slice';
import { selectFrameCount } from '../settings';
import { selectSiteOutage } from '../sites/availability';
import type { RootState } from '../store';
import { createLoopSelectionSelector, getLoopKey, type LoopSelection } from './loopSelection';
import type { Scan } from './slice';

/** `refused` is an archive request that the server has declined. Its code says why. */
export type RadarProblem =
  'offline' | 'unavailable' | 'noRecentData' | 'feedOff' | 'missingProduct' | 'refused';

const PROBLEMS: Record<FailureKind, RadarProblem> = {
  offline: 'offline',
  unavailable: 'unavailable',
  locked: 'unavailable',
  gap: 'noRecentData',
  invalid: 'missingProduct',
};

const NO_SCANS: readonly Scan[] = [];

export function getRadarProblem({ kind, code }: ApiFailure): RadarProblem {
  return code === 'feed_not_licensed' ? 'feedOff' : PROBLEMS[kind];
}

export const selectPreviousProductCode = (state: RootState): ProductCode => state.radar.previousProductCode;
export const selectIsPlaying = (state: RootState): boolean => state.radar.isPlaying;
export const selectIsPanelCollapsed = (state: RootState): boolean => state.radar.isPanelCollapsed;
export const selectFrameStatuses = (state: RootState) => state.radar.frameStatuses;

/** The time that all panes show, or null for the newest frame of each. */
const selectSharedTime = (state: RootState): number | null =>
  state.radar.selectedTimeMs ?? selectArchiveWindow(state)?.timeMs ?? null;

function createScanSelectors(paneIndex: PaneIndex) {
  const selectLoopSelection = createLoopSelectionSelector(paneIndex);
  const selectLoopKey = createSelector(
    selectLoopSelection,
    (selection) => selection && getLoopKey(selection),
  );

  function selectStoredScans(state: RootState): readonly Scan[] {
    const key = selectLoopKey(state);
    return state.radar.loops.find((loop) => loop.key === key)?.scans ?? NO_SCANS;
  }

  /** Oldest first, including the frames that have yet to load. */
  const selectLoopScans = createSelector(
    [selectStoredScans, selectFrameCount, selectIsArchive],
    (scans, frameCount, isArchive) => (isArchive ? [...scans] : getLoopScans(scans, frameCount)),
  );

  /** The frames that can be shown, oldest first. Until one of the loop has loaded, an earlier frame stays. */
  const selectLoadedScans = createSelector(
    [selectLoopScans, selectStoredScans, selectFrameStatuses],
    (loopScans, storedScans, statuses) => {
      const isLoaded = (scan: Scan) => statuses[scan.dataPath] === 'loaded';
      return loopScans.some(isLoaded) ? loopScans.filter(isLoaded) : storedScans.filter(isLoaded).slice(-1);
    },
  );

  return {
    selectLoopSelection,
    selectLoopKey,
    selectLoopScans,
    selectLoadedScans,
    selectNewestScan: (state: RootState): Scan | undefined => selectStoredScans(state).at(-1),
    selectListing: (state: RootState) => selectListing(state, selectLoopKey(state)),
    selectPollFailure(state: RootState): ApiFailure | null {
      const failure = state.radar.pollFailures[paneIndex];
      return failure?.key === selectLoopKey(state) ? failure : null;
    },
  };
}

/** `selectLeadScan` gives the frame of the first pane, which the other panes follow. */
function createPaneSelectors(paneIndex: PaneIndex, selectLeadScan?: (state: RootState) => Scan | undefined) {
  const scanSelectors = createScanSelectors(paneIndex);
  const { selectLoopScans, selectLoadedScans, selectNewestScan, selectPollFailure } = scanSelectors;
  const selectProductCode = (state: RootState) => selectPaneChoice(state, paneIndex).productCode;

  const selectDisplayedScan = createSelector(
    [selectLoadedScans, selectSharedTime, (state: RootState) => selectLeadScan?.(state)],
    (scans, timeMs, leadScan) => {
      if (timeMs === null) return scans.at(-1);
      return leadScan ? findConcurrentScan(scans, leadScan) : findNearestScan(scans, timeMs);
    },
  );
  const selectDescribedScan = (state: RootState) => selectDisplayedScan(state) ?? selectNewestScan(state);

  /** Judged by the newest frame that can be shown, so that the earlier frames of a loop raise no alarm. */
  function selectIsDataStale(state: RootState): boolean {
    const scan = selectLoadedScans(state).at(-1);
    return scan !== undefined && !selectIsArchive(state) && isScanStale(scan, selectNow(state));
  }

  function selectRadarProblem(state: RootState): RadarProblem | null {
    if (!selectIsConnected(state)) return 'offline';
    const failure = selectPollFailure(state);
    if (failure)
      return selectIsArchive(state) && isRefusalCode(failure.code) ? 'refused' : getRadarProblem(failure);
    // The outage list can be minutes old, so a current frame overrules it.
    if (selectSiteOutage(state) && selectIsDataStale(state)) return 'noRecentData';
    const statuses = selectLoopScans(state).map((scan) => selectFrameStatuses(state)[scan.dataPath]);
    return statuses.includes('failed') || statuses.includes('retrying') ? 'offline' : null;
  }

  return {
    ...scanSelectors,
    selectProductCode,
    selectDisplayedScan,
    selectIsDataStale,
    selectRadarProblem,
    /** The tilt that the server matched, or the requested one before it has answered. Null without tilts. */
    selectTilt: (state: RootState): number | null =>
      hasTilts(selectProductCode(state))
        ? (selectDescribedScan(state)?.tilt ?? selectPaneChoice(state, paneIndex).tilt)
        : null,
    selectProductLabel: (state: RootState): string =>
      getProductLabel(selectProductCode(state), selectDescribedScan(state)?.isRawVelocity),
  };
}

export type PaneSelectors = ReturnType<typeof createPaneSelectors>;

const FIRST_PANE = createPaneSelectors(0);

export const PANE_SELECTORS: Record<PaneIndex, PaneSelectors> = {
  0: FIRST_PANE,
  1: createPaneSelectors(1, FIRST_PANE.selectDisplayedScan),
  2: createPaneSelectors(2, FIRST_PANE.selectDisplayedScan),
  3: createPaneSelectors(3, FIRST_PANE.selectDisplayedScan),
};

export const selectVisiblePanes = (state: RootState): PaneSelectors[] =>
  selectVisiblePaneIndices(state).map((paneIndex) => PANE_SELECTORS[paneIndex]);

/** Null for a pane that is not on screen, and in the archive. */
export const selectLiveSelection = (state: RootState, paneIndex: PaneIndex): LoopSelection | null =>
  selectIsArchive(state) ? null : PANE_SELECTORS[paneIndex].selectLoopSelection(state);

/** The first pane is also the single map. The slider, the header and the overlays follow it. */
export const {
  selectProductCode,
  selectLoopSelection,
  selectNewestScan,
  selectLoopScans,
  selectLoadedScans,
  selectDisplayedScan,
  selectIsDataStale,
  selectTilt,
  selectProductLabel,
  selectRadarProblem,
} = FIRST_PANE;

export const selectIsPastFrame = (state: RootState): boolean =>
  selectDisplayedScan(state) !== selectLoadedScans(state).at(-1);
