import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerHealth } from '@/core/alerts/status';

import type { AlertList } from './types';

interface HealthState extends ServerHealth {
  feeds: AlertList['feeds'];
}

const initialState: HealthState = { feeds: [], respondedMs: null, hasRequestFailed: false };

/** Separate from the list, so that a poll without changes does not write every alert to storage again. */
export const alertHealthSlice = createSlice({
  name: 'alertHealth',
  initialState,
  reducers: {
    recordResponse(state, { payload }: PayloadAction<{ feeds?: AlertList['feeds']; nowMs: number }>) {
      state.feeds = payload.feeds ?? state.feeds;
      state.respondedMs = payload.nowMs;
      state.hasRequestFailed = false;
    },
    recordRequestFailure(state) {
      state.hasRequestFailed = true;
    },
  },
});

export const { recordResponse, recordRequestFailure } = alertHealthSlice.actions;
