import { createSelector } from '@reduxjs/toolkit';

import { getScanTimeMs } from '@/core/radar/loop';

import { selectArchiveWindow, selectIsArchive } from '../archive/slice';
import { selectNow } from '../device';
import type { RootState } from '../store';
import { selectDisplayedScan, selectIsPastFrame, selectLoopScans } from './selectors';

/**
 * Scan time of the displayed frame in epoch milliseconds, or null while the newest live frame, or none, shows.
 * In the archive it is never null: without a frame it is the chosen time.
 */
export function selectPastFrameTime(state: RootState): number | null {
  const scan = selectDisplayedScan(state);
  const archiveWindow = selectArchiveWindow(state);
  if (archiveWindow) return scan ? getScanTimeMs(scan) : archiveWindow.timeMs;
  return scan && selectIsPastFrame(state) ? getScanTimeMs(scan) : null;
}

/** What ages and countdowns on the map count from: the present, or in the archive the displayed frame. */
export const selectMapClock = (state: RootState): number =>
  (selectIsArchive(state) ? selectPastFrameTime(state) : null) ?? selectNow(state);

/** Scan times of the loop's frames in epoch milliseconds, oldest first. */
export const selectFrameTimes = createSelector(selectLoopScans, (scans): readonly number[] =>
  scans.map(getScanTimeMs),
);
