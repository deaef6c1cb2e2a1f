import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../store';

export type LinkedService = 'spotter' | 'dataPlan';

export interface LinkedAccount {
  /** The user name, or the provider with the last characters of the key. */
  label: string;
  /** A spotter account's public identifier. */
  marker?: number;
  /** `restricted` is a spotter account that may not report. */
  status: 'active' | 'restricted' | 'revoked';
}

/** The tokens are in secure storage, never in the store. */
type LinkedAccountsState = Record<LinkedService, LinkedAccount | null>;

const initialState: LinkedAccountsState = { spotter: null, dataPlan: null };

export const linkedAccountsSlice = createSlice({
  name: 'linkedAccounts',
  initialState,
  reducers: {
    setLinkedAccount(
      state,
      action: PayloadAction<{ service: LinkedService; account: LinkedAccount | null }>,
    ) {
      state[action.payload.service] = action.payload.account;
    },
    restrictSpotterAccount({ spotter }) {
      if (spotter?.status === 'active') spotter.status = 'restricted';
    },
  },
});

export const { setLinkedAccount, restrictSpotterAccount } = linkedAccountsSlice.actions;

export const selectLinkedAccount = (state: RootState, service: LinkedService): LinkedAccount | null =>
  state.linkedAccounts[service];

export const selectIsDataPlanLinked = (state: RootState): boolean =>
  state.linkedAccounts.dataPlan?.status === 'active';

export function selectIsSpotterLinked({ linkedAccounts: { spotter } }: RootState): boolean {
  return spotter !== null && spotter.status !== 'revoked';
}
