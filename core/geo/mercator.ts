import { type LatLon, normalizeLongitude, toDegrees, toRadians } from './greatCircle';

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 14;
const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85.0511;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The map's centre in Web Mercator: the world is the unit square, y points south, and x wraps. */
export interface Camera extends Point {
  zoom: number;
}

export type Viewport = Camera & Size;

/** Width of the world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function toMercator({ lat, lon }: LatLon): Point {
  const boundedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(boundedLat))) / (2 * Math.PI) };
}

export function fromMercator({ x, y }: Point): LatLon {
  const lat = toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)));
  return { lat, lon: normalizeLongitude((x - 0.5) * 360) };
}

/** Returns the copy of `x` that is nearest to `referenceX`, so that the antimeridian is not a seam. */
export function getNearestWorldCopy(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}

export function projectMercator(viewport: Viewport, point: Point): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (getNearestWorldCopy(point.x, viewport.x) - viewport.x) * worldSize + viewport.width / 2,
    y: (point.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function projectPosition(viewport: Viewport, position: LatLon): Point {
  return projectMercator(viewport, toMercator(position));
}

export function unprojectPoint(viewport: Viewport, point: Point): LatLon {
  const worldSize = getWorldSize(viewport.zoom);
  return fromMercator({
    x: viewport.x + (point.x - viewport.width / 2) / worldSize,
    y: viewport.y + (point.y - viewport.height / 2) / worldSize,
  });
}
