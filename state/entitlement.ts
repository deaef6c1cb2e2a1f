import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  BASE_ENTITLEMENT,
  type Entitlement,
  type Feature,
  getActiveTier,
  getRequiredTier,
  type Tier,
} from '@/core/billing/entitlement';
import type { Services } from '@/services/types';

import { selectNow } from './device';
import type { AppStore, RootState } from './store';
import { combineSubscriptions, type Unsubscribe } from './subscriptions';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { cached: BASE_ENTITLEMENT, isRefusedByServer: false },
  reducers: {
    setEntitlement(state, action: PayloadAction<Entitlement>) {
      state.cached = action.payload;
      state.isRefusedByServer = false;
    },
    /** Locks the paid features until the next entitlement or launch, so that a 403 is not repeated. */
    markEntitlementRefused(state) {
      state.isRefusedByServer = true;
    },
  },
});

export const { setEntitlement, markEntitlementRefused } = entitlementSlice.actions;

export const selectEntitlement = (state: RootState): Entitlement => state.entitlement.cached;
export const selectIsRefusedByServer = (state: RootState): boolean => state.entitlement.isRefusedByServer;

export function selectTier(state: RootState): Tier {
  return selectIsRefusedByServer(state) ? 0 : getActiveTier(selectEntitlement(state), selectNow(state));
}

export function selectIsUnlocked(state: RootState, feature: Feature): boolean {
  return selectTier(state) >= getRequiredTier(feature);
}

export function startEntitlementEffects(store: AppStore, { billing, api }: Services): Unsubscribe {
  return combineSubscriptions(
    billing.onEntitlementChange((entitlement) => store.dispatch(setEntitlement(entitlement))),
    api.onLocked(() => store.dispatch(markEntitlementRefused())),
  );
}
