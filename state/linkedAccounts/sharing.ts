import { MINUTE_MS } from '@/core/time';
import { toApiFailure } from '@/services/api/failure';
import type { Schemas } from '@/services/api/types';
import type { TrackedPosition } from '@/services/location';
import type { Services } from '@/services/types';

import { selectIsForeground } from '../device';
import { setLocationPermission } from '../location/slice';
import type { AppStore, AppThunk, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { recordSharedPosition, resetSharing, selectSharing, setSharingProblem } from './sharingSlice';
import { selectIsSpotterLinked, selectLinkedAccount } from './slice';
import { readLinkedHeaders, revokeLinkedAccount } from './tokens';

export const SHARING_INTERVAL_MS = MINUTE_MS;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

const selectIsTracking = (state: RootState) =>
  selectSharing(state).isOn && selectIsSpotterLinked(state) && state.location.permission === 'granted';

export function turnSharingOn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    const permission = await location.requestTrackingPermission();
    dispatch(setLocationPermission(permission));
    dispatch(resetSharing(permission === 'granted' ? { isOn: true } : { wasDenied: true }));
  };
}

/** Resolves once the token has been read, so that a sign-out may then delete it. */
export function turnSharingOff({ wasDenied = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const wasOn = selectSharing(getState()).isOn;
    const marker = selectLinkedAccount(getState(), 'spotter')?.marker;
    dispatch(resetSharing({ wasDenied }));
    const headers = wasOn && marker !== undefined ? await readLinkedHeaders(services, 'spotter') : null;
    if (!headers) return;
    // When this fails, Spotter Network drops the position after 180 minutes.
    services.api.send({ method: 'DELETE', url: `/spotter/positions/${marker}`, headers }).catch(() => {});
  };
}

function sharePosition({ ageMs, ...position }: TrackedPosition): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const time = new Date(services.getTime() - ageMs).toISOString();
    const headers = await readLinkedHeaders(services, 'spotter');
    if (!selectIsTracking(getState())) return;
    if (!headers) return dispatch(revokeLinkedAccount('spotter'));
    try {
      const data: Schemas['SpotterPosition'] = { time, ...position };
      await services.api.send({ method: 'POST', url: '/spotter/positions', data, headers });
      dispatch(recordSharedPosition(services.getTime()));
    } catch (error) {
      const { code } = toApiFailure(error);
      const isRefused = code === 'spotter_token_revoked' || code === 'spotter_account_suspended';
      if (isRefused) await dispatch(revokeLinkedAccount('spotter'));
      else dispatch(setSharingProblem('notDelivered'));
    }
  };
}

/** Positions drive the updates, because timers do not run in the background. */
function startTracking(store: AppStore, { location, getTime }: Services): Promise<void> {
  let lastRequestAtMs = -Infinity;
  function handlePosition(position: TrackedPosition) {
    if (position.ageMs > MAX_POSITION_AGE_MS || getTime() - lastRequestAtMs < SHARING_INTERVAL_MS) return;
    lastRequestAtMs = getTime();
    return store.dispatch(sharePosition(position));
  }
  async function handleError() {
    store.dispatch(setSharingProblem('noPosition'));
    store.dispatch(setLocationPermission(await location.getPermission()));
  }
  return location.startTracking(handlePosition, handleError).catch(handleError);
}

function watchTracking(store: AppStore, services: Services): Unsubscribe {
  // Starts and stops run in order, so that a quick toggle never leaves the system tracking.
  let lastChange = Promise.resolve();
  function applyTracking(isTracking: boolean) {
    lastChange = lastChange
      .then(() => (isTracking ? startTracking(store, services) : services.location.stopTracking()))
      .catch(() => {});
  }
  return combineSubscriptions(
    // The first call also ends tracking that the system has kept from an earlier launch.
    watchState(store, selectIsTracking, applyTracking),
    watchState(store, selectIsForeground, (isForeground) => {
      const state = store.getState();
      const needsRestart = selectIsTracking(state) && selectSharing(state).problem === 'noPosition';
      if (isForeground && needsRestart) applyTracking(true);
    }),
  );
}

function selectStopReason(state: RootState): 'signedOut' | 'denied' | null {
  const { permission } = state.location;
  if (!selectSharing(state).isOn) return null;
  if (!selectIsSpotterLinked(state)) return 'signedOut';
  return permission !== null && permission !== 'granted' ? 'denied' : null;
}

export function startSharingEffects(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(
    watchTracking(store, services),
    watchState(store, selectStopReason, (reason) => {
      if (reason) void store.dispatch(turnSharingOff({ wasDenied: reason === 'denied' }));
    }),
  );
}
