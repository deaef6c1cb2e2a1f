import type { LatLon } from '@/core/geo/greatCircle';
import { SECOND_MS } from '@/core/time';
import type { LocationService } from '@/services/location';
import type { Services } from '@/services/types';

import { selectIsForeground } from '../device';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { centerOnPosition } from './locate';
import {
  failPositionWatch,
  locationSlice,
  selectIsLocatePending,
  selectUserPosition,
  setLocationPermission,
  setUserPosition,
} from './slice';

const FIRST_FIX_TIMEOUT_MS = 8 * SECOND_MS;

export function createLocationReducers() {
  return { location: locationSlice.reducer };
}

/** Prompts at launch only. Later reads pick up a change that the user made in the system settings. */
function watchPermission(store: AppStore, location: LocationService): Unsubscribe {
  let isLaunch = true;
  async function updatePermission(canPrompt: boolean) {
    const permission = await location.getPermission();
    const needsPrompt = canPrompt && permission === 'undetermined';
    store.dispatch(setLocationPermission(needsPrompt ? await location.requestPermission() : permission));
  }
  return watchState(store, selectIsForeground, (isForeground) => {
    if (!isForeground) return;
    void updatePermission(isLaunch);
    isLaunch = false;
  });
}

/** The timeout also clears a position from before the app was in the background. */
function watchPosition(store: AppStore, location: LocationService): Unsubscribe {
  let isActive = true;
  const reportFailure = () => isActive && store.dispatch(failPositionWatch());
  const timeout = setTimeout(reportFailure, FIRST_FIX_TIMEOUT_MS);
  function reportPosition(position: LatLon) {
    clearTimeout(timeout);
    if (isActive) store.dispatch(setUserPosition(position));
  }
  const watch = location.watchPosition(reportPosition, reportFailure).catch(() => void reportFailure());
  return () => {
    isActive = false;
    clearTimeout(timeout);
    void watch.then((stopWatching) => stopWatching?.());
  };
}

const selectWatchConditions = (state: RootState) => ({
  isAllowed: selectIsForeground(state) && state.location.permission === 'granted',
  retryCount: state.location.retryCount,
});

const selectPendingPosition = (state: RootState) =>
  selectIsLocatePending(state) ? selectUserPosition(state) : null;

export function startLocationEffects(store: AppStore, { location }: Services): Unsubscribe {
  return combineSubscriptions(
    watchPermission(store, location),
    watchState(store, selectWatchConditions, ({ isAllowed }) =>
      isAllowed ? watchPosition(store, location) : undefined,
    ),
    watchState(store, selectPendingPosition, (position) => {
      if (position) store.dispatch(centerOnPosition(position));
    }),
  );
}
