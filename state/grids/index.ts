import type { Storage } from 'redux-persist';

import { GRID_KINDS } from '@/core/grids/kinds';
import type { Services } from '@/services/types';

import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import { storedGridOptions } from '../stored/choices';
import { combineSubscriptions, type Unsubscribe } from '../subscriptions';
import { gridDataSlice } from './data';
import { startListing } from './listing';
import { gridOptionsSlice, startSingleFillRule } from './options';
import { startGridPlayback } from './playback';
import { startTileLoading } from './tileLoading';

export function createGridReducers(storage: Storage) {
  return {
    // Times and runs are left out, so that the app never starts on old weather.
    gridOptions: persistSlice(storage, gridOptionsSlice, { version: 1, schema: storedGridOptions }),
    gridData: gridDataSlice.reducer,
  };
}

export function startGridEffects(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(
    startSingleFillRule(store),
    ...GRID_KINDS.flatMap((kind) => [startListing(store, kind), startTileLoading(store, services, kind)]),
    startGridPlayback(store),
  );
}
