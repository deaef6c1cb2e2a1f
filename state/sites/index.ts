import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import { combineSubscriptions, type Unsubscribe } from '../subscriptions';
import { sitesSlice } from './slice';

export function createSiteReducers(storage: Storage) {
  return { sites: persistSlice(storage, sitesSlice, { version: 1, keys: ['selectedId'] }) };
}

export function startSiteEffects(_store: AppStore, _services: Services): Unsubscribe {
  return combineSubscriptions();
}
