import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import type { Unsubscribe } from '../subscriptions';
import { savedLocationsSlice } from './slice';

export function createSavedLocationReducers(storage: Storage) {
  return {
    savedLocations: persistSlice(storage, savedLocationsSlice, { version: 1, keys: ['items', 'previewId'] }),
  };
}

export function startSavedLocationEffects(_store: AppStore, _services: Services): Unsubscribe {
  return () => {};
}
