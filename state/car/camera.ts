import type { LatLon } from '@/core/geo/greatCircle';
import { fromMercator, type Point, toMercator, unprojectPoint } from '@/core/geo/mercator';

import { selectUserPosition } from '../location/slice';
import { UNITED_STATES_CAMERA } from '../map';
import { selectSite } from '../sites/slice';
import type { AppThunk, RootState } from '../store';
import { followCarPosition, setPannedCenter } from './slice';

const DEFAULT_CENTER = fromMercator(UNITED_STATES_CAMERA);

/** Without a position the map shows the phone's last radar. */
export const selectCarCenter = (state: RootState): LatLon =>
  state.car.center ?? selectSite(state) ?? DEFAULT_CENTER;

export const selectCarZoom = (state: RootState): number => state.car.zoom;

/** `translation` is how far the map moves, in points. */
export function panCarMap(translation: Point): AppThunk {
  return (dispatch, getState) => {
    const camera = { ...toMercator(selectCarCenter(getState())), zoom: selectCarZoom(getState()) };
    const center = unprojectPoint(
      { ...camera, width: 0, height: 0 },
      { x: -translation.x, y: -translation.y },
    );
    dispatch(setPannedCenter(center));
  };
}

export function locateCar(): AppThunk {
  return (dispatch, getState) => void dispatch(followCarPosition(selectUserPosition(getState())));
}
