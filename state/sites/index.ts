import type { Storage } from 'redux-persist';

import type { LatLon } from '@/core/geo/greatCircle';
import { findNearestRadar } from '@/core/sites/sites';
import { DAY_MS, MINUTE_MS } from '@/core/time';

import { selectUserPosition } from '../location/slice';
import { selectCamera, setCameraTarget } from '../map';
import { persistSlice } from '../persistence';
import type { AppStore, RootState } from '../store';
import { storedSites } from '../stored/weather';
import { combineSubscriptions, pollQuery, type Unsubscribe, watchState } from '../subscriptions';
import { sitesApi } from './api';
import { selectAvailableSites } from './availability';
import { showSite } from './showSite';
import { selectOperatingSites, selectSite, sitesSlice } from './slice';

const OUTAGE_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const UNITED_STATES_CORNERS: LatLon[] = [
  { lat: 49, lon: -124.7 },
  { lat: 24.5, lon: -67 },
];

export function createSiteReducers(storage: Storage) {
  return {
    sites: persistSlice(storage, sitesSlice, { version: 1, schema: storedSites }),
  };
}

function showNearestRadar(store: AppStore, position: LatLon): void {
  const site = findNearestRadar(selectAvailableSites(store.getState()), position);
  if (site) store.dispatch(showSite(site));
}

/** A restored site that has closed since would never show data, so its nearest neighbour replaces it. */
function replaceClosedSite(store: AppStore): void {
  const site = selectSite(store.getState());
  if (site && !selectOperatingSites(store.getState()).includes(site)) showNearestRadar(store, site);
}

/** The map's default camera does not know the screen's size or what the controls cover. */
function fitUnitedStatesOnFirstLaunch(store: AppStore): void {
  const state = store.getState();
  if (!selectSite(state) && !selectCamera(state))
    store.dispatch(setCameraTarget({ positions: UNITED_STATES_CORNERS }));
}

const selectPositionWithoutSite = (state: RootState) =>
  selectSite(state) ? null : selectUserPosition(state);

export function startSiteEffects(store: AppStore): Unsubscribe {
  replaceClosedSite(store);
  fitUnitedStatesOnFirstLaunch(store);
  return combineSubscriptions(
    pollQuery(store, sitesApi.endpoints.getSites, () => undefined, DAY_MS),
    pollQuery(store, sitesApi.endpoints.getSiteOutages, () => undefined, OUTAGE_POLL_INTERVAL_MS),
    watchState(store, selectPositionWithoutSite, (position) => {
      if (position) showNearestRadar(store, position);
    }),
  );
}
