import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../store';

export type SharingProblem = 'noPosition' | 'notDelivered';

export interface SharingState {
  isOn: boolean;
  /** Sharing is off because location was denied, and the user has not dismissed the note. */
  wasDenied: boolean;
  lastSharedAtMs: number | null;
  problem: SharingProblem | null;
}

const initialState: SharingState = { isOn: false, wasDenied: false, lastSharedAtMs: null, problem: null };

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    resetSharing(state, action: PayloadAction<Partial<Pick<SharingState, 'isOn' | 'wasDenied'>>>) {
      Object.assign(state, initialState, action.payload);
    },
    recordSharedPosition(state, action: PayloadAction<number>) {
      state.lastSharedAtMs = action.payload;
      state.problem = null;
    },
    setSharingProblem(state, action: PayloadAction<SharingProblem>) {
      state.problem = action.payload;
    },
  },
});

export const { resetSharing, recordSharedPosition, setSharingProblem } = sharingSlice.actions;

export const selectSharing = (state: RootState): SharingState => state.sharing;
