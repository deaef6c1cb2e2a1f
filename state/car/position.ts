import { MINUTE_MS } from '@/core/time';
import type { CarServices } from '@/services/car/types';
import type { Services } from '@/services/types';

import { failPositionWatch, setLocationPermission, setUserPosition } from '../location/slice';
import type { AppStore } from '../store';
import { followCarPosition } from './slice';

/** A car covers 2 km in this time, so an older fix would misplace it against a warning. */
const MAX_FIX_AGE_MS = MINUTE_MS;

/** Returns the function that takes one fix. */
export function createPositionUpdater(store: AppStore, services: Services, car: CarServices) {
  let fixTimeMs = services.getTime();
  return async function updatePosition(): Promise<void> {
    if (services.getTime() - fixTimeMs >= MAX_FIX_AGE_MS) store.dispatch(failPositionWatch());
    const permission = await services.location.getPermission();
    store.dispatch(setLocationPermission(permission));
    const position = permission === 'granted' && (await car.readPosition().catch(() => null));
    if (!position) return;
    fixTimeMs = services.getTime();
    store.dispatch(setUserPosition(position));
    if (store.getState().car.isFollowing) store.dispatch(followCarPosition(position));
  };
}
