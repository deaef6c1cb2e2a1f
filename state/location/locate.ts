import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { findNearestRadar } from '@/core/sites/sites';

import { selectCamera, setCameraTarget } from '../map';
import { selectOperatingSites, selectSite, setSite } from '../sites/slice';
import type { AppThunk } from '../store';
import { retryPositionWatch, selectUserPosition, setLocatePending, setLocationPermission } from './slice';

const MIN_LOCATE_ZOOM = 8;

/** Moves the map to the user as soon as there is a position, asking for permission where necessary. */
export function locateUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { location }) => {
    if (!selectUserPosition(getState())) {
      dispatch(setLocationPermission(await location.requestPermission()));
      dispatch(retryPositionWatch());
    }
    dispatch(setLocatePending(true));
  };
}

/** Also leaves a radar that does not cover `position`, because its empty map would read as clear weather. */
export function centerOnPosition(position: LatLon): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const site = selectSite(state);
    if (site && getDistanceM(site, position) > site.rangeM) {
      dispatch(setSite((findNearestRadar(selectOperatingSites(state), position) ?? site).id));
    }
    const zoom = Math.max(MIN_LOCATE_ZOOM, selectCamera(state)?.zoom ?? 0);
    dispatch(setCameraTarget({ center: position, zoom }));
    dispatch(setLocatePending(false));
  };
}

export function openLocationSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { location }) => location.openSettings();
}
