import type { LatLon } from '@/core/geo/greatCircle';
import { LOCATION_ZOOM } from '@/core/savedLocations/locations';
import { findNearestRadar } from '@/core/sites/sites';

import { setArchiveWindow } from '../archive/slice';
import { locateUser } from '../location/locate';
import { setCameraTarget } from '../map';
import { selectAvailableSites } from '../sites/availability';
import { showSite } from '../sites/showSite';
import { selectOperatingSites, setSite } from '../sites/slice';
import type { AppThunk } from '../store';
import { selectBestSite } from './selectors';
import { selectSavedLocation } from './slice';

/** Shows the live map at `position`, under its best radar or, outside all coverage, the nearest one. */
export function showLocation(position: LatLon): AppThunk {
  return (dispatch, getState) => {
    dispatch(setArchiveWindow(null));
    const state = getState();
    const site = selectBestSite(state, position) ?? findNearestRadar(selectAvailableSites(state), position);
    if (site) dispatch(setSite(site.id));
    dispatch(setCameraTarget({ center: { lat: position.lat, lon: position.lon }, zoom: LOCATION_ZOOM }));
  };
}

/** Follows a widget's link. A link to neither a saved location nor a site shows the device's position. */
export function showLinkedLocation({ id, siteId }: { id?: string; siteId?: string }): AppThunk {
  return (dispatch, getState) => {
    const location = selectSavedLocation(getState(), id);
    if (location) return dispatch(showLocation(location));
    dispatch(setArchiveWindow(null));
    const site = selectOperatingSites(getState()).find((candidate) => candidate.id === siteId);
    if (site) dispatch(showSite(site));
    else void dispatch(locateUser());
  };
}
