import type { Storage } from 'redux-persist';

import { MINUTE_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { persistSlice } from '../persistence';
import type { AppStore, RootState } from '../store';
import { storedRadar } from '../stored/weather';
import { combineSubscriptions, pollQuery, type Unsubscribe } from '../subscriptions';
import { radarApi } from './api';
import { startPlayback } from './playback';
import { startScanPolling } from './polling';
import { selectProductListParams } from './productList';
import { selectDisplayedScan, selectRadarProblem } from './selectors';
import { radarSlice } from './slice';

const PRODUCT_POLL_INTERVAL_MS = 10 * MINUTE_MS;

export function createRadarReducers(storage: Storage) {
  return {
    radar: persistSlice(storage, radarSlice, { version: 1, schema: storedRadar }),
  };
}

/** The product list is fetched ahead of the Product Picker, but after the first frame. */
const selectPrefetchParams = (state: RootState) =>
  selectDisplayedScan(state) || ['missingProduct', 'refused'].includes(selectRadarProblem(state) ?? '')
    ? selectProductListParams(state)
    : null;

/** Frames are Skia images, so `startFrameCache` in ui/ starts their loading. */
export function startRadarEffects(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(
    startScanPolling(store, services),
    startPlayback(store),
    pollQuery(store, radarApi.endpoints.getProducts, selectPrefetchParams, PRODUCT_POLL_INTERVAL_MS),
  );
}
