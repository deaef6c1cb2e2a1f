import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { linkedAccountsSlice } from '../linkedAccounts/slice';
import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import type { Unsubscribe } from '../subscriptions';

export function createReportReducers(storage: Storage) {
  return {
    linkedAccounts: persistSlice(storage, linkedAccountsSlice, { version: 1, keys: ['spotter', 'dataPlan'] }),
  };
}

export function startReportEffects(_store: AppStore, _services: Services): Unsubscribe {
  return () => {};
}
