import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { toLatLon } from '../alerts/geometry';
import type { LatLon } from '../geo/greatCircle';
import { getWorldSize, type Point, projectMercator, toMercator, type Viewport } from '../geo/mercator';

/** The coordinates of a GeoJSON MultiPolygon. */
export type Area = number[][][][];

export function isWithinArea(area: Area, { lat, lon }: LatLon): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates: area });
}

export const getAreaPositions = (area: Area): LatLon[] => area.flat(2).map(toLatLon);

/** Returns each ring in screen points. All its vertices lie in the world copy of its first one. */
export function projectArea(area: Area, viewport: Viewport): Point[][] {
  const worldSize = getWorldSize(viewport.zoom);
  return area.flat().map((ring) => {
    const vertices = ring.map(toLatLon).map(toMercator);
    const [first = viewport] = vertices;
    const origin = projectMercator(viewport, first);
    return vertices.map(({ x, y }) => ({
      x: origin.x + (x - first.x) * worldSize,
      y: origin.y + (y - first.y) * worldSize,
    }));
  });
}

function findNearestOnSegment(start: Point, end: Point, target: Point): Point {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const product = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
  const fraction = Math.max(0, Math.min(1, product / (deltaX ** 2 + deltaY ** 2 || 1)));
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}

export function findNearestOutlinePoint(rings: Point[][], target: Point): Point | undefined {
  const getDistance = ({ x, y }: Point) => Math.hypot(x - target.x, y - target.y);
  return rings
    .flatMap((ring) =>
      ring.map((start, index) => findNearestOnSegment(start, ring[index + 1] ?? start, target)),
    )
    .reduce<Point | undefined>(
      (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
      undefined,
    );
}
