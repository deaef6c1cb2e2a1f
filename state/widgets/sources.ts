import { MINUTE_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { refreshAlerts } from '../alerts/endpoint';
import { selectNow, setTime } from '../device';
import { selectUserPosition } from '../location/slice';
import { selectNewestScan } from '../radar/selectors';
import { selectSavedLocations } from '../savedLocations/slice';
import { selectSettings } from '../settings';
import { sitesApi } from '../sites/api';
import { selectAvailableSites } from '../sites/availability';
import { type AppStore, type AppThunk, createStore, type RootState } from '../store';

/** Updates what a snapshot reads from a store whose polling and clock are not running. */
export function refreshWidgetSources(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getTime }) => {
    const outageRequest = sitesApi.endpoints.getSiteOutages.initiate(undefined, { subscribe: false });
    await Promise.all([dispatch(refreshAlerts()), dispatch(outageRequest)]);
    dispatch(setTime(getTime()));
  };
}

/** A store for work without the app's root. It never writes, because the app's own store may be open. */
export function createReadOnlyStore(services: Services): Promise<AppStore> {
  const skipWrite = async () => {};
  const getItem = (key: string) => services.storage.getItem(key);
  return createStore({ ...services, storage: { getItem, setItem: skipWrite, removeItem: skipWrite } });
}

/** A change of any field makes the snapshots obsolete. The position counts in steps of about 1 km. */
export function selectSnapshotInputs(state: RootState) {
  const position = selectUserPosition(state);
  const { feeds, hasRequestFailed, respondedMs } = state.alertHealth;
  return {
    scanTime: selectNewestScan(state)?.scanTime,
    alerts: state.alertList.alerts,
    feeds,
    hasRequestFailed,
    hasRecentResponse: selectNow(state) - (respondedMs ?? 0) < MINUTE_MS,
    sites: selectAvailableSites(state),
    locations: selectSavedLocations(state),
    previewId: state.savedLocations.previewId,
    settings: selectSettings(state),
    position: position && `${position.lat.toFixed(2)},${position.lon.toFixed(2)}`,
  };
}
