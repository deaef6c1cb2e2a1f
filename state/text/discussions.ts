import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { LatLon } from '@/core/geo/greatCircle';
import type { LayerStatus } from '@/core/layers/status';
import { isExpired } from '@/core/text/outlooks';
import { MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import { createFrameSelector, createStatusSelector, selectFrameClock } from '../features/frame';
import { createWindowQuery } from '../features/windowQuery';
import type { RootState } from '../store';

export type Discussion = Schemas['DiscussionFeature'];

export const discussionQuery = createWindowQuery<Schemas['DiscussionCollection'], Discussion[]>({
  id: 'discussion',
  url: '/layer/discussion',
  pollIntervalMs: MINUTE_MS,
  historyMs: 0,
  // A correction can change any discussion of the loop.
  overlapMs: Infinity,
  mergeContent: (_previous, body) => body.features,
});

const selectDiscussionFrame = createFrameSelector('discussion', discussionQuery);

/** Newest first. On the newest frame, a discussion expires by the clock even while no data arrives. */
export const selectDisplayedDiscussions = createSelector(
  selectDiscussionFrame,
  selectFrameClock,
  (frame, clockTimeMs): Discussion[] => {
    if (!frame) return [];
    const timeMs = Math.max(frame.timeMs, clockTimeMs);
    return frame.window.content.filter(
      ({ properties }) => Date.parse(properties.issued) <= timeMs && !isExpired(properties, timeMs),
    );
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectWindowStatus = createStatusSelector(
  discussionQuery,
  (state) => selectDiscussionFrame(state)?.validTimeMs ?? null,
);

export function selectDiscussionStatus(state: RootState, position?: LatLon): LayerStatus {
  const status = selectWindowStatus(state, position);
  const isEmpty = status.kind === 'ready' && selectDisplayedDiscussions(state).length === 0;
  return isEmpty ? { ...status, summary: 'None in this area' } : status;
}

export function selectDiscussion(state: RootState, id: string | undefined): Discussion | undefined {
  return discussionQuery.selectWindow(state)?.content.find((discussion) => discussion.id === id);
}
