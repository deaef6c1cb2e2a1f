import { clampZoom } from '@/core/geo/camera';
import { fromMercator, type Point, toMercator, unprojectPoint, type Viewport } from '@/core/geo/mercator';

import { selectViewport, setCameraTarget } from '../map';
import type { AppThunk } from '../store';
import { setPendingCamera } from './slice';

/** The share of the screen's height that one key press pans. */
const PAN_STEP_RATIO = 0.2;

function moveCamera(getCamera: (viewport: Viewport) => Viewport): AppThunk {
  return (dispatch, getState) => {
    const viewport = selectViewport(getState());
    if (!viewport) return;
    const { x, y, zoom } = getCamera({ ...viewport, ...getState().tv.pendingCamera });
    dispatch(setPendingCamera({ x, y, zoom }));
    dispatch(setCameraTarget({ center: fromMercator({ x, y }), zoom }));
  };
}

/** `direction` is a unit vector on the screen. */
export function panTvMap(direction: Point): AppThunk {
  return moveCamera((viewport) => {
    const stepPt = PAN_STEP_RATIO * viewport.height;
    const point = {
      x: viewport.width / 2 + direction.x * stepPt,
      y: viewport.height / 2 + direction.y * stepPt,
    };
    return { ...viewport, ...toMercator(unprojectPoint(viewport, point)) };
  });
}

export function zoomTvMap(zoomChange: number): AppThunk {
  return moveCamera((viewport) => ({ ...viewport, zoom: clampZoom(viewport.zoom + zoomChange) }));
}
