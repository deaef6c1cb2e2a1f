import { createSelector } from '@reduxjs/toolkit';

import { TREND_DURATION_MS } from '@/core/features/storms';
import { mergeFeatures, type Timed } from '@/core/features/timedFeatures';
import { MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import type { RootState } from '../store';
import { createFrameSelector, createStatusSelector } from './frame';
import { createWindowQuery } from './windowQuery';

export type Storm = Timed<Schemas['ProbabilityFeature']>;

const NO_STORMS: Storm[] = [];

export const probabilityQuery = createWindowQuery<Schemas['ProbabilityCollection'], Storm[]>({
  id: 'probability',
  url: '/layer/probability',
  pollIntervalMs: MINUTE_MS,
  // The outlines of a frame can be up to 10 minutes older than it, and their trend starts before that.
  historyMs: TREND_DURATION_MS + 10 * MINUTE_MS,
  overlapMs: 0,
  mergeContent: (previous, body, { startMs }) => mergeFeatures(previous ?? [], body.features, startMs),
});

const selectProbabilityFrame = createFrameSelector('probability', probabilityQuery);

export const selectProbabilityStatus = createStatusSelector(
  probabilityQuery,
  (state) => selectProbabilityFrame(state)?.validTimeMs ?? null,
);

/** Every outline of the loop, oldest first. */
export const selectStormHistory = (state: RootState): Storm[] =>
  probabilityQuery.selectWindow(state)?.content ?? NO_STORMS;

export const selectDisplayedStorms = createSelector(
  selectProbabilityFrame,
  (frame) => frame?.window.content.filter((storm) => storm.timeMs === frame.validTimeMs) ?? NO_STORMS,
);
