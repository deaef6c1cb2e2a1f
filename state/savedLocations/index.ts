import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import type { AppStore } from '../store';
import type { Unsubscribe } from '../subscriptions';

export function createSavedLocationReducers(_storage: Storage) {
  return {};
}

export function startSavedLocationEffects(_store: AppStore, _services: Services): Unsubscribe {
  return () => {};
}
