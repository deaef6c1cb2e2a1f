import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import type { AppStore } from '../store';
import { combineSubscriptions, type Unsubscribe } from '../subscriptions';

export function createTrackReducers(_storage: Storage) {
  return {};
}

export function startTrackEffects(_store: AppStore, _services: Services): Unsubscribe {
  return combineSubscriptions();
}
