import { createSelector } from '@reduxjs/toolkit';

import { getScanTimeMs } from '@/core/radar/loop';

import type { RootState } from '../store';
import { selectDisplayedScan, selectIsPastFrame, selectLoopScans } from './selectors';

/** Scan time of the displayed frame in epoch milliseconds, or null while the newest frame, or none, shows. */
export function selectPastFrameTime(state: RootState): number | null {
  const scan = selectDisplayedScan(state);
  return scan && selectIsPastFrame(state) ? getScanTimeMs(scan) : null;
}

/** Scan times of the loop's frames in epoch milliseconds, oldest first. */
export const selectFrameTimes = createSelector(selectLoopScans, (scans): readonly number[] =>
  scans.map(getScanTimeMs),
);
