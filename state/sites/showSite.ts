import { getSiteCameraTarget } from '@/core/sites/sites';

import { setCameraTarget } from '../map';
import type { AppThunk } from '../store';
import { type RadarSite, setSite } from './slice';

/** Selects `site` and moves the home map to its coverage. */
export function showSite(site: RadarSite): AppThunk {
  return (dispatch) => {
    dispatch(setSite(site.id));
    dispatch(setCameraTarget(getSiteCameraTarget(site)));
  };
}
