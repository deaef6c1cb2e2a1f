import { createSelector } from '@reduxjs/toolkit';

import { isSimilarMotion, toMotionVector } from '@/core/radar/stormMotion';
import { MINUTE_MS } from '@/core/time';

import { selectWarningMotion } from '../alerts/nearest';
import { selectArchiveWindow } from '../archive/slice';
import { selectNow } from '../device';
import { selectSite } from '../sites/slice';
import type { AppStore, AppThunk, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';
import { selectTrackMotion } from '../tracks/selectors';
import { selectAppliedMotion, selectManualMotion } from './selectors';
import { type StormMotion, updateRadarOptions } from './slice';

/** Each applied motion is a new loop to download, so the values that a slider passes are skipped. */
export const MANUAL_MOTION_DEBOUNCE_MS = 400;
/** An automatic motion outlasts its source by this long, such as while the tracks reload. */
const MAX_MOTION_AGE_MS = 30 * MINUTE_MS;
const CONFIRMATION_INTERVAL_MS = 5 * MINUTE_MS;

/** A warning goes before the tracks: a severe storm often deviates from the mean motion of all cells. */
const selectReportedMotion = createSelector(
  [selectManualMotion, selectWarningMotion, selectTrackMotion],
  (manualMotion, warningMotion, trackMotion): StormMotion | null => {
    if (manualMotion) return { ...manualMotion, source: 'manual' };
    if (warningMotion) return { ...toMotionVector(warningMotion), source: 'warning' };
    return trackMotion && { ...toMotionVector(trackMotion), source: 'tracks' };
  },
);

function applyMotion(reported: StormMotion | null, siteId: string | null): AppThunk {
  return (dispatch, getState) => {
    const [applied, nowMs] = [selectAppliedMotion(getState()), selectNow(getState())];
    const isRetainable =
      applied !== null &&
      applied.source !== 'manual' &&
      applied.siteId === siteId &&
      nowMs - applied.confirmedMs < MAX_MOTION_AGE_MS;
    if (!reported) {
      if (applied && !isRetainable) dispatch(updateRadarOptions({ appliedMotion: null }));
      return;
    }
    const isUnchanged = isRetainable && reported.source !== 'manual' && isSimilarMotion(applied, reported);
    const vector = isUnchanged ? applied : reported;
    const appliedMotion = { ...vector, source: reported.source, siteId, confirmedMs: nowMs };
    dispatch(updateRadarOptions({ appliedMotion }));
  };
}

const selectMotionInput = (state: RootState) => ({
  reported: selectReportedMotion(state),
  siteId: selectSite(state)?.id ?? null,
  archiveWindow: selectArchiveWindow(state),
  intervalIndex: Math.floor(selectNow(state) / CONFIRMATION_INTERVAL_MS),
});

export function startStormMotion(store: AppStore): Unsubscribe {
  return watchState(store, selectMotionInput, ({ reported, siteId }) => {
    const dispatchMotion = () => store.dispatch(applyMotion(reported, siteId));
    if (reported?.source !== 'manual') return dispatchMotion();
    const timer = setTimeout(dispatchMotion, MANUAL_MOTION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  });
}
