import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type AccountStatus, SIGNED_OUT } from '@/services/account/AccountClient';

import type { RootState } from '../store';

/** Mirrors the account client, whose tokens never enter the store. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: { status: SIGNED_OUT, isLoaded: false },
  reducers: {
    setAccountStatus(state, action: PayloadAction<AccountStatus>) {
      state.status = action.payload;
      state.isLoaded = true;
    },
  },
});

export const { setAccountStatus } = accountSlice.actions;

export const selectAccountStatus = (state: RootState): AccountStatus => state.account.status;
export const selectAccountEmail = (state: RootState): string | null => state.account.status.email;
export const selectIsAccountLoaded = (state: RootState): boolean => state.account.isLoaded;
