import { getScanTimeMs } from '@/core/radar/loop';
import { SECOND_MS } from '@/core/time';

import { selectIsArchive } from '../archive/slice';
import { selectIsForeground } from '../device';
import { selectSettings } from '../settings';
import type { AppStore, AppThunk, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';
import { selectDisplayedScan, selectIsPastFrame, selectIsPlaying, selectLoadedScans } from './selectors';
import { type Scan, setPlaying, setSelectedTime } from './slice';

const LAST_FRAME_DWELL_MS = SECOND_MS;

/** Showing the newest live frame also follows the frames that arrive later. */
function showScan(scan: Scan | undefined): AppThunk {
  return (dispatch, getState) => {
    const isLive = !selectIsArchive(getState()) && scan === selectLoadedScans(getState()).at(-1);
    dispatch(setSelectedTime(scan && !isLive ? getScanTimeMs(scan) : null));
  };
}

function showNextFrame(): AppThunk {
  return (dispatch, getState) => {
    const scans = selectLoadedScans(getState());
    const index = scans.findIndex((scan) => scan === selectDisplayedScan(getState()));
    dispatch(showScan(scans[(index + 1) % scans.length]));
  };
}

/** Pauses on `scan`, or on the newest frame without one. */
export function seekToScan(scan?: Scan): AppThunk {
  return (dispatch) => {
    dispatch(setPlaying(false));
    dispatch(showScan(scan));
  };
}

export function togglePlayback(): AppThunk {
  return (dispatch, getState) => {
    const isPlaying = !selectIsPlaying(getState());
    dispatch(setPlaying(isPlaying));
    // Otherwise the button would seem to do nothing for the length of the dwell.
    if (isPlaying) dispatch(showNextFrame());
  };
}

function selectPendingStep(state: RootState) {
  if (!selectIsPlaying(state) || !selectIsForeground(state) || selectLoadedScans(state).length < 2)
    return null;
  const dwellMs = selectIsPastFrame(state) ? 0 : LAST_FRAME_DWELL_MS;
  return { fromPath: selectDisplayedScan(state)?.dataPath, delayMs: selectSettings(state).loopMs + dwellMs };
}

export function startPlayback(store: AppStore): Unsubscribe {
  return watchState(store, selectPendingStep, (step) => {
    if (!step) return;
    const timer = setTimeout(() => store.dispatch(showNextFrame()), step.delayMs);
    return () => clearTimeout(timer);
  });
}
