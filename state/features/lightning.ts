import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { appendStrikes, NO_STRIKES, sliceStrikes, type Strikes } from '@/core/features/strikes';
import { floorTime, MINUTE_MS, SECOND_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import { selectNow } from '../device';
import { selectPastFrameTime } from '../radar/frameTime';
import type { RootState } from '../store';
import { createFrameSelector, createStatusSelector } from './frame';
import { selectStrikeHistoryMin, STRIKE_HISTORY_CHOICES_MIN } from './options';
import { createWindowQuery } from './windowQuery';

const FADE_STEP_MS = 30 * SECOND_MS;

export interface DisplayedStrikes {
  strikes: Strikes;
  /** Ages are counted from this time. */
  timeMs: number;
  historyMs: number;
}

export const lightningQuery = createWindowQuery<Schemas['LightningStrikes'], Strikes>({
  id: 'lightning',
  url: '/lightning',
  pollIntervalMs: MINUTE_MS,
  historyMs: Math.max(...STRIKE_HISTORY_CHOICES_MIN) * MINUTE_MS,
  overlapMs: 10 * MINUTE_MS,
  mergeContent: (previous, body, { startMs, bodyStartMs }) =>
    appendStrikes(sliceStrikes(previous ?? NO_STRIKES, startMs, bodyStartMs), body),
});

const selectLightningFrame = createFrameSelector('lightning', lightningQuery);

export const selectLightningStatus = createStatusSelector(
  lightningQuery,
  (state) => selectLightningFrame(state)?.validTimeMs ?? null,
);

/** On the newest frame, strikes keep ageing while no data arrives, so that an old one never looks new. */
export const selectDisplayedStrikes = createSelector(
  selectLightningFrame,
  (state: RootState) => selectPastFrameTime(state) ?? floorTime(selectNow(state), FADE_STEP_MS),
  selectStrikeHistoryMin,
  (frame, clockTimeMs, historyMin): DisplayedStrikes | null => {
    if (!frame) return null;
    const [timeMs, historyMs] = [Math.max(frame.timeMs, clockTimeMs), historyMin * MINUTE_MS];
    return { strikes: sliceStrikes(frame.window.content, timeMs - historyMs, timeMs + 1), timeMs, historyMs };
  },
  { memoize: lruMemoize },
);
