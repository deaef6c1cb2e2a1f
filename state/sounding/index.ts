import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import { combineSubscriptions, type Unsubscribe } from '../subscriptions';
import { soundingSlice } from './slice';

export function createSoundingReducers(storage: Storage) {
  return {
    sounding: persistSlice(storage, soundingSlice, {
      version: 1,
      keys: ['stations', 'chosenStationId', 'parcelKind', 'isComparing', 'lastViewed'],
    }),
  };
}

export function startSoundingEffects(_store: AppStore, _services: Services): Unsubscribe {
  return combineSubscriptions();
}
