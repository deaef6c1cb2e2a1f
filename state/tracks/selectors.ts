import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { LayerStatus } from '@/core/layers/status';
import { getScanTimeMs } from '@/core/radar/loop';
import { findVolume } from '@/core/tracks/cells';
import { getMeanMotion, type Motion } from '@/core/tracks/motion';

import { getQueryFailure } from '../api';
import { selectIsLayerActive } from '../layers';
import { selectMapClock } from '../radar/frameTime';
import { selectDisplayedScan } from '../radar/selectors';
import type { RootState } from '../store';
import {
  selectHistoryStart,
  selectTrackRequest,
  type StormCell,
  trackEndpoint,
  type TrackHistory,
} from './endpoint';

const NO_CELLS: StormCell[] = [];
const HEADING_STEP_DEG = 5;

// The default memoizer would keep the last tracks of every site that has been shown.
const selectResultSelector = createSelector(
  selectTrackRequest,
  (request) => request && trackEndpoint.select(request),
  { memoize: lruMemoize },
);

export const selectTrackResult = (state: RootState) => selectResultSelector(state)?.(state);
export const selectTrackHistory = (state: RootState): TrackHistory | undefined =>
  selectTrackResult(state)?.data;

/** True while frames of the loop lack volumes that the server may have. */
export function selectIsHistoryIncomplete(state: RootState): boolean {
  const history = selectTrackHistory(state);
  return !history || history.hasMore || history.startMs > selectHistoryStart(state);
}

/** Scan time of the displayed frame, or the map's present without one. */
export function selectDisplayedTime(state: RootState): number {
  const scan = selectDisplayedScan(state);
  return scan ? getScanTimeMs(scan) : selectMapClock(state);
}

const selectDisplayedVolume = (state: RootState) =>
  findVolume(selectTrackHistory(state)?.volumes ?? [], selectDisplayedTime(state));

/** The cells of the displayed frame, most dangerous first. */
export const selectDisplayedCells = (state: RootState): StormCell[] =>
  selectDisplayedVolume(state)?.cells ?? NO_CELLS;

export const selectVisibleCells = (state: RootState): StormCell[] =>
  selectIsLayerActive(state, 'tracks') ? selectDisplayedCells(state) : NO_CELLS;

export function selectCell(state: RootState, id: string | undefined): StormCell | undefined {
  const volumes = selectTrackHistory(state)?.volumes ?? [];
  return volumes.flatMap(({ cells }) => cells).find((cell) => cell.id === id);
}

/** Compare the result shallowly. */
export function selectTrackStatus(state: RootState): LayerStatus {
  const validTimeMs = selectDisplayedVolume(state)?.timeMs ?? null;
  const failure = getQueryFailure(selectTrackResult(state)?.error);
  if (failure?.code === 'out_of_coverage') return { kind: 'outOfCoverage', validTimeMs };
  if (failure?.code === 'beyond_archive_depth') return { kind: 'gap', validTimeMs };
  if (failure) return { kind: failure.kind === 'offline' ? 'offline' : 'error', validTimeMs };
  if (validTimeMs !== null) return { kind: 'ready', validTimeMs };
  return { kind: selectIsHistoryIncomplete(state) ? 'loading' : 'gap', validTimeMs };
}

/** Mean motion of the newest volume's cells. It is rounded, so that small changes request no new frames. */
export const selectTrackMotion = createSelector(
  (state: RootState) => selectTrackHistory(state)?.volumes.at(-1)?.cells,
  (cells = NO_CELLS): Motion | null => {
    const mean = getMeanMotion(cells.flatMap(({ motion }) => motion ?? []));
    if (!mean) return null;
    const headingDeg = (Math.round(mean.headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG) % 360;
    return { headingDeg, speedMps: Math.round(mean.speedMps) };
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
