import type { Storage } from 'redux-persist';

import { findNearestRadar } from '@/core/sites/sites';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { createTickedApiClient } from '@/services/car/tickedApiClient';
import { type CarServices, TICK_INTERVAL_MS } from '@/services/car/types';
import type { Services } from '@/services/types';

import { selectAlertBbox } from '../alerts/bbox';
import { refreshAlerts } from '../alerts/endpoint';
import { api } from '../api';
import { setTime } from '../device';
import { startScanPolling } from '../radar/polling';
import { retryRadar } from '../radar/slice';
import { updateRadarOptions } from '../radarOptions/slice';
import { updateSettings } from '../settings';
import { sitesApi } from '../sites/api';
import { selectAvailableSites } from '../sites/availability';
import { setSite } from '../sites/slice';
import { type AppStore, createStore, type RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { createPositionUpdater } from './position';

const WEATHER_TICK_COUNT = (30 * SECOND_MS) / TICK_INTERVAL_MS;
const OUTAGE_TICK_COUNT = (5 * MINUTE_MS) / TICK_INTERVAL_MS;
/** Hides insects and ground clutter, and keeps light snow. */
const MIN_REFLECTIVITY_DBZ = 10;
const INHERITED_KEYS = ['persist:settings', 'persist:sites', 'persist:radarOptions'];

export interface CarSession {
  store: AppStore;
  services: Services;
  stop: Unsubscribe;
}

/** Reads the phone's units and last radar where it can, and never writes. */
function createInheritedStorage(storage: Storage): Storage {
  return {
    getItem: async (key: string) =>
      INHERITED_KEYS.includes(key) ? storage.getItem(key).catch(() => null) : null,
    setItem: async () => {},
    removeItem: async () => {},
  };
}

/** The radar follows the map, because an area beyond its range would look dry. */
function selectSiteIdAtCenter(state: RootState): string | undefined {
  const { center } = state.car;
  return center ? findNearestRadar(selectAvailableSites(state), center)?.id : undefined;
}

/**
 * The car has a store of its own, so that an archive or another product on the phone never reaches the driver.
 * The ticker drives everything that the phone does with timers.
 */
export async function startCarSession(phoneServices: Services, car: CarServices): Promise<CarSession> {
  const client = createTickedApiClient(phoneServices.api, phoneServices.getTime);
  const services = { ...phoneServices, api: client, storage: createInheritedStorage(phoneServices.storage) };
  const store = await createStore(services);
  store.dispatch(updateSettings({ frames: 1, smoothing: true }));
  store.dispatch(updateRadarOptions({ minReflectivityDbz: MIN_REFLECTIVITY_DBZ }));

  const outageQuery = store.dispatch(sitesApi.endpoints.getSiteOutages.initiate());
  const updatePosition = createPositionUpdater(store, services, car);
  let tickCount = 0;
  function handleTick() {
    tickCount += 1;
    store.dispatch(setTime(services.getTime()));
    client.abortOverdueRequests();
    void updatePosition();
    if (tickCount % OUTAGE_TICK_COUNT === 0) void outageQuery.refetch();
    if (tickCount % WEATHER_TICK_COUNT === 0) {
      store.dispatch(retryRadar());
      void store.dispatch(refreshAlerts());
    }
  }

  void updatePosition();
  const stop = combineSubscriptions(
    watchState(store, selectSiteIdAtCenter, (siteId) => void (siteId && store.dispatch(setSite(siteId)))),
    watchState(store, selectAlertBbox, () => void store.dispatch(refreshAlerts())),
    startScanPolling(store, services),
    car.startTicker(handleTick),
    () => store.dispatch(api.util.resetApiState()),
  );
  return { store, services, stop };
}
