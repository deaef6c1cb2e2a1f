import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FeedHealth } from '@/core/alerts/status';

import type { AlertList } from './types';

interface HealthState extends FeedHealth {
  /** From the last response with a body; a 304 confirms them. */
  feeds: AlertList['feeds'];
}

const initialState: HealthState = {
  feeds: [],
  confirmedMs: null,
  isFeedAvailable: true,
  hasRequestFailed: false,
};

/** Separate from the list, so that a poll without changes does not write every alert to storage again. */
export const alertHealthSlice = createSlice({
  name: 'alertHealth',
  initialState,
  reducers: {
    recordResponse(state, { payload }: PayloadAction<{ feeds?: AlertList['feeds']; nowMs: number }>) {
      state.feeds = payload.feeds ?? state.feeds;
      const failedFeed = state.feeds.find((feed) => !feed.isAvailable);
      state.isFeedAvailable = !failedFeed;
      state.hasRequestFailed = false;
      if (!failedFeed) state.confirmedMs = payload.nowMs;
      else if (failedFeed.updated) state.confirmedMs = Date.parse(failedFeed.updated);
    },
    recordRequestFailure(state) {
      state.hasRequestFailed = true;
    },
  },
});

export const { recordResponse, recordRequestFailure } = alertHealthSlice.actions;
