import { getOutlineCenter, getOutlinePositions } from '@/core/alerts/geometry';
import { getDistanceM } from '@/core/geo/greatCircle';

import type { Alert } from './types';
import { closeArchive } from '../archive/actions';
import { setLayerEnabled } from '../layers';
import { setCameraTarget } from '../map';
import { selectLowestBeamSite } from '../sites/availability';
import { selectSite, setSite } from '../sites/slice';
import type { AppThunk } from '../store';
import { LAYER_IDS } from './selectors';

/** Fits the alert's outline on the map, under a radar that covers it when there is one. */
export function zoomToAlert(alert: Alert): AppThunk {
  return (dispatch, getState) => {
    // Only the live map draws a current alert.
    if (!alert.archive) dispatch(closeArchive());
    const center = getOutlineCenter(alert);
    const currentSite = selectSite(getState());
    const isCovered = currentSite && getDistanceM(currentSite, center) <= currentSite.rangeM;
    if (!isCovered && !alert.archive) {
      const coveringSite = selectLowestBeamSite(getState(), center);
      if (coveringSite) dispatch(setSite(coveringSite.id));
    }
    dispatch(setLayerEnabled({ id: LAYER_IDS[alert.kind], isEnabled: true }));
    dispatch(setCameraTarget({ positions: getOutlinePositions(alert) }));
  };
}
