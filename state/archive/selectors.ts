import { createSelector } from '@reduxjs/toolkit';

import type { RadarLink } from '@/core/archive/links';
import { hasLaterWindow } from '@/core/archive/window';
import type { TimeSpan } from '@/core/radar/timeline';

import { selectNow } from '../device';
import { selectFrameTimes, selectPastFrameTime } from '../radar/frameTime';
import {
  PANE_SELECTORS,
  selectFrameStatuses,
  selectProductCode,
  selectTilt,
  selectVisiblePanes,
} from '../radar/selectors';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { selectArchiveWindow, selectIsArchive } from './slice';

/** What the slider covers: the window, or only its frames when there are more than a loop holds. */
export const selectArchiveSpan = createSelector(
  [
    selectArchiveWindow,
    selectFrameTimes,
    (state: RootState) => PANE_SELECTORS[0].selectListing(state).isTruncated,
  ],
  (window, timesMs, isTruncated): TimeSpan | null => {
    const [startMs, endMs] = [timesMs[0], timesMs.at(-1)];
    return window && isTruncated && startMs && endMs && startMs < endMs ? { startMs, endMs } : window;
  },
);

export function selectHasLaterWindow(state: RootState): boolean {
  const span = selectArchiveSpan(state);
  return span !== null && hasLaterWindow(span, selectNow(state));
}

/** From 0 to 1 over the visible panes. A pane whose request has failed has nothing left to load. */
export function selectLoadProgress(state: RootState): number {
  if (!selectIsArchive(state)) return 1;
  const statuses = selectFrameStatuses(state);
  const fractions = selectVisiblePanes(state).map((pane) => {
    if (pane.selectPollFailure(state)) return 1;
    const { status, loadedVolumeCount, volumeCount } = pane.selectListing(state);
    const scans = pane.selectLoopScans(state);
    const triedCount = scans.filter((scan) => statuses[scan.dataPath] !== undefined).length;
    // The extra volume keeps the fraction below 1 until the server has confirmed the list.
    const listedFraction = status === 'complete' ? 1 : loadedVolumeCount / (volumeCount + 1);
    return listedFraction * (scans.length === 0 ? 1 : triedCount / scans.length);
  });
  return fractions.reduce((sum, fraction) => sum + fraction, 0) / fractions.length;
}

export const selectIsLoadCancelled = (state: RootState): boolean =>
  selectVisiblePanes(state).some((pane) => pane.selectListing(state).isCancelled);

export const selectUnreadableVolumeCount = (state: RootState): number =>
  Math.max(...selectVisiblePanes(state).map((pane) => pane.selectListing(state).unreadableVolumeCount));

/** The displayed archive frame, or null while the map is live. Compare it shallowly. */
export function selectArchiveLink(state: RootState): RadarLink | null {
  const site = selectSite(state);
  if (!site || !selectIsArchive(state)) return null;
  const [productCode, tilt] = [selectProductCode(state), selectTilt(state)];
  return { siteId: site.id, productCode, tilt, timeMs: selectPastFrameTime(state) };
}
