import type { Storage } from 'redux-persist';

import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import { storedFeatureOptions } from '../stored/choices';
import { combineSubscriptions, type Unsubscribe } from '../subscriptions';
import { lightningQuery } from './lightning';
import { observationQuery } from './observations';
import { featureOptionsSlice } from './options';
import { probabilityQuery } from './probabilities';
import { featureSelectionSlice } from './selection';

export function createFeatureReducers(storage: Storage) {
  return {
    featureSelection: featureSelectionSlice.reducer,
    featureOptions: persistSlice(storage, featureOptionsSlice, { version: 1, schema: storedFeatureOptions }),
  };
}

export function startFeatureEffects(store: AppStore): Unsubscribe {
  const queries = [observationQuery, probabilityQuery, lightningQuery];
  return combineSubscriptions(...queries.map((query) => query.startPolling(store)));
}
