import type { RootState } from '../store';

/** Scan time of the displayed frame in epoch milliseconds, or null while the newest frame, or none, shows. */
export const selectPastFrameTime = (_state: RootState): number | null => null;

/** Scan times of the loop's frames in epoch milliseconds, oldest first. */
export const selectFrameTimes = (_state: RootState): readonly number[] => NO_TIMES;

const NO_TIMES: readonly number[] = [];
