import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  BASE_ENTITLEMENT,
  type Entitlement,
  type Feature,
  getActiveTier,
  getRequiredTier,
  type Tier,
} from '@/core/billing/entitlement';
import { MINUTE_MS } from '@/core/time';
import type { Billing } from '@/services/billing';
import type { Services } from '@/services/types';

import { selectAccountEmail, selectIsAccountLoaded } from './account/slice';
import { selectIsConnected, selectIsForeground, selectNow } from './device';
import type { AppStore, RootState } from './store';
import { combineSubscriptions, type Unsubscribe, watchState } from './subscriptions';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    cached: BASE_ENTITLEMENT,
    isRefusedByServer: false,
    previousTier: 0 as Tier,
    isEndAcknowledged: false,
  },
  reducers: {
    setEntitlement(state, action: PayloadAction<Entitlement>) {
      if (action.payload.tier !== state.cached.tier) state.previousTier = state.cached.tier;
      if (action.payload.tier > 0) state.isEndAcknowledged = false;
      state.cached = action.payload;
      state.isRefusedByServer = false;
    },
    acknowledgeTierEnd(state) {
      state.isEndAcknowledged = true;
    },
    /** Locks the paid features until the next entitlement or launch, so that a 403 is not repeated. */
    markEntitlementRefused(state) {
      state.isRefusedByServer = true;
    },
  },
});

export const { setEntitlement, acknowledgeTierEnd, markEntitlementRefused } = entitlementSlice.actions;

export const selectEntitlement = (state: RootState): Entitlement => state.entitlement.cached;
export const selectIsRefusedByServer = (state: RootState): boolean => state.entitlement.isRefusedByServer;

export function selectTier(state: RootState): Tier {
  return selectIsRefusedByServer(state) ? 0 : getActiveTier(selectEntitlement(state), selectNow(state));
}

/** The tier that has expired or been withdrawn, until the user acknowledges it. Otherwise null. */
export function selectEndedTier(state: RootState): Tier | null {
  const { cached, previousTier, isEndAcknowledged } = state.entitlement;
  const heldTier = previousTier > cached.tier ? previousTier : cached.tier;
  return !isEndAcknowledged && getActiveTier(cached, selectNow(state)) < heldTier ? heldTier : null;
}

export function selectIsUnlocked(state: RootState, feature: Feature): boolean {
  return selectTier(state) >= getRequiredTier(feature);
}

/** Any change of these is a reason to check the entitlement at once. Null stops the checks. */
function selectRefreshTriggers(state: RootState) {
  const entitlement = selectEntitlement(state);
  const hasExpired = getActiveTier(entitlement, selectNow(state)) < entitlement.tier;
  if (!selectIsAccountLoaded(state) || !selectIsForeground(state)) return null;
  return { hasExpired, isConnected: selectIsConnected(state), email: selectAccountEmail(state) };
}

function startRefreshing(billing: Billing): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  async function refreshEntitlement() {
    const delayMs = await billing.refresh().then(
      () => REFRESH_INTERVAL_MS,
      () => RETRY_INTERVAL_MS,
    );
    if (!isStopped) timer = setTimeout(refreshEntitlement, delayMs);
  }
  void refreshEntitlement();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

export function startEntitlementEffects(store: AppStore, { billing, api }: Services): Unsubscribe {
  return combineSubscriptions(
    billing.onEntitlementChange((entitlement) => store.dispatch(setEntitlement(entitlement))),
    api.onLocked(() => store.dispatch(markEntitlementRefused())),
    watchState(store, selectRefreshTriggers, (triggers) => (triggers ? startRefreshing(billing) : undefined)),
  );
}
