import type { LatLon } from './greatCircle';
import {
  type Camera,
  getNearestWorldCopy,
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
  type Size,
  toMercator,
  type Viewport,
} from './mercator';

const MAX_FIT_ZOOM = 11;

/** Points of the view that controls cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Either a centre, at the current zoom by default, or positions that must all be visible. */
export type CameraTarget = { center: LatLon; zoom?: number } | { positions: LatLon[] };

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Changes the zoom while the map position under the screen point `focus` stays there. */
export function zoomAroundPoint(viewport: Viewport, focus: Point, requestedZoom: number): Camera {
  'worklet';
  const zoom = clampZoom(requestedZoom);
  const unitChange = 1 / getWorldSize(viewport.zoom) - 1 / getWorldSize(zoom);
  return {
    x: viewport.x + (focus.x - viewport.width / 2) * unitChange,
    y: viewport.y + (focus.y - viewport.height / 2) * unitChange,
    zoom,
  };
}

function fitPositions(positions: LatLon[], size: Size): Camera {
  const points = positions.map(toMercator);
  const xs = points.map((point) => getNearestWorldCopy(point.x, points[0]?.x ?? 0));
  const ys = points.map((point) => point.y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(size.width / (right - left), size.height / (bottom - top));
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / getWorldSize(0)));
  return { x: (left + right) / 2, y: (top + bottom) / 2, zoom };
}

/** Returns the camera that centres, within the insets `to`, what `camera` centres within the insets `from`. */
export function shiftCameraForInsets({ x, y, zoom }: Camera, from: Insets, to: Insets): Camera {
  const factor = 1 / 2 / getWorldSize(zoom);
  return {
    x: x + (from.left - from.right - to.left + to.right) * factor,
    y: y + (from.top - from.bottom - to.top + to.bottom) * factor,
    zoom,
  };
}

/** Returns the camera that shows `target` in the part of the viewport that `insets` leave free. */
export function getTargetCamera(target: CameraTarget, viewport: Viewport, insets: Insets): Camera {
  const freeSize = {
    width: Math.max(1, viewport.width - insets.left - insets.right),
    height: Math.max(1, viewport.height - insets.top - insets.bottom),
  };
  const fitted =
    'center' in target
      ? { ...toMercator(target.center), zoom: target.zoom ?? viewport.zoom }
      : fitPositions(target.positions, freeSize);
  const camera = { x: getNearestWorldCopy(fitted.x, viewport.x), y: fitted.y, zoom: clampZoom(fitted.zoom) };
  return shiftCameraForInsets(camera, NO_INSETS, insets);
}
