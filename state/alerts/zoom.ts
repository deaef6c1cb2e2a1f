import { findBestCoverage, getOutlinePositions } from '@/core/alerts/geometry';

import type { Alert } from './types';
import { setLayerEnabled } from '../layers';
import { setCameraTarget } from '../map';
import { selectSite, selectSites, setSite } from '../sites/slice';
import type { AppThunk } from '../store';
import { LAYER_IDS } from './selectors';

/** Fits the alert's outline on the map, under a radar that covers it. */
export function zoomToAlert(alert: Alert): AppThunk {
  return (dispatch, getState) => {
    const currentSite = selectSite(getState());
    const operatingSites = selectSites(getState()).filter((site) => site.validUntil === null);
    const site = findBestCoverage(alert, operatingSites, currentSite);
    if (site && site.id !== currentSite?.id) dispatch(setSite(site.id));
    dispatch(setLayerEnabled({ id: LAYER_IDS[alert.kind], isEnabled: true }));
    dispatch(setCameraTarget({ positions: getOutlinePositions(alert) }));
  };
}
