import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import type { Services } from '@/services/types';

import { selectEntitlement, setEntitlement } from '../entitlement';
import type { AppStore } from '../store';
import type { Unsubscribe } from '../subscriptions';
import { accountSlice, selectAccountEmail, setAccountStatus } from './slice';

export function createAccountReducers() {
  return { account: accountSlice.reducer };
}

export function startAccountEffects(store: AppStore, { account }: Services): Unsubscribe {
  return account.onStatusChange((status) => {
    const state = store.getState();
    // The next verification would do the same, but it fails while the store or server is unreachable.
    const isSigningOut = status.email === null && selectAccountEmail(state) !== null;
    if (isSigningOut && selectEntitlement(state).source === 'shared') {
      store.dispatch(setEntitlement(BASE_ENTITLEMENT));
    }
    store.dispatch(setAccountStatus(status));
  });
}
