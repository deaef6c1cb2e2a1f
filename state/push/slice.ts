import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/services/api/types';

import type { RootState } from '../store';

const DISCONNECTED: Schemas['PushStatus'] = { revisions: null, scanTimes: {} };

/** The server's last status. The app polls each part that has no value. */
export const pushSlice = createSlice({
  name: 'push',
  initialState: DISCONNECTED,
  reducers: {
    setPushStatus: (_, action: PayloadAction<Schemas['PushStatus']>) => action.payload,
    clearPushStatus: () => DISCONNECTED,
  },
});

export const { setPushStatus, clearPushStatus } = pushSlice.actions;

export const selectAlertRevision = (state: RootState): string | null => state.push.revisions?.alerts ?? null;
export const selectStatementRevision = (state: RootState): string | null =>
  state.push.revisions?.statements ?? null;
export const selectPushedScanTime = (state: RootState, loopKey: string): string | null =>
  state.push.scanTimes[loopKey] ?? null;
