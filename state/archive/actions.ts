import type { NotableEvent } from '@/core/archive/events';
import type { RadarLink } from '@/core/archive/links';
import {
  createArchiveWindow,
  DEFAULT_WINDOW_DURATION_MS,
  getAdjacentTimeMs,
  getDurationMs,
} from '@/core/archive/window';
import { findNearestRadar } from '@/core/sites/sites';

import { selectNow } from '../device';
import { setCameraTarget } from '../map';
import { selectVisiblePanes } from '../radar/selectors';
import { setProduct, setTilt } from '../radar/slice';
import { showSite } from '../sites/showSite';
import { type RadarSite, selectOperatingSites, selectSite, selectSites } from '../sites/slice';
import type { AppThunk } from '../store';
import { selectArchiveSpan } from './selectors';
import { selectArchiveWindow, setArchiveWindow, setLiveSite, updateListing } from './slice';

/** Keeps the camera when `site` is already on the map. */
function switchSite(site: RadarSite): AppThunk {
  return (dispatch, getState) => {
    if (site.id !== selectSite(getState())?.id) dispatch(showSite(site));
  };
}

export function openArchive(
  site: RadarSite,
  timeMs: number,
  durationMs = DEFAULT_WINDOW_DURATION_MS,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!state.archive.window) dispatch(setLiveSite(selectSite(state)?.id ?? null));
    // The window goes first, so that no live request is sent for a radar that has closed.
    dispatch(setArchiveWindow(createArchiveWindow(timeMs, durationMs, selectNow(state))));
    dispatch(switchSite(site));
  };
}

/** Returns to the radar that was live before. Without one, the nearest operating radar takes over. */
export function closeArchive(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!state.archive.window) return;
    const [sites, archiveSite] = [selectOperatingSites(state), selectSite(state)];
    const liveSite =
      sites.find(({ id }) => id === state.archive.liveSiteId) ??
      (archiveSite && findNearestRadar(sites, archiveSite));
    dispatch(setArchiveWindow(null));
    if (liveSite) dispatch(switchSite(liveSite));
  };
}

export function moveArchiveWindow(direction: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const [window, span] = [selectArchiveWindow(state), selectArchiveSpan(state)];
    if (!window || !span) return;
    const timeMs = Math.round(getAdjacentTimeMs(span, direction));
    dispatch(setArchiveWindow(createArchiveWindow(timeMs, getDurationMs(window), selectNow(state))));
  };
}

/** A cancelled load keeps the frames that have arrived, and can be resumed. */
export function setLoadCancelled(isCancelled: boolean): AppThunk {
  return (dispatch, getState) => {
    for (const pane of selectVisiblePanes(getState())) {
      const key = pane.selectLoopKey(getState());
      if (key) dispatch(updateListing({ key, isCancelled }));
    }
  };
}

export function openRadarLink(site: RadarSite, { productCode, tilt, timeMs }: RadarLink): AppThunk {
  return (dispatch) => {
    if (timeMs === null) {
      dispatch(setArchiveWindow(null));
      dispatch(switchSite(site));
    } else {
      dispatch(openArchive(site, timeMs));
    }
    dispatch(setProduct(productCode));
    dispatch(setTilt(tilt));
  };
}

export function openNotableEvent({ siteId, time, center, zoom }: NotableEvent): AppThunk {
  return (dispatch, getState) => {
    const site = selectSites(getState()).find(({ id }) => id === siteId);
    if (!site) return;
    dispatch(openRadarLink(site, { siteId, productCode: 'REF', tilt: null, timeMs: Date.parse(time) }));
    dispatch(setCameraTarget({ center, zoom }));
  };
}
