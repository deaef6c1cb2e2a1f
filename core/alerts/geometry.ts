import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getDestination, getDistanceM, type LatLon } from '../geo/greatCircle';
import { fromMercator, getNearestWorldCopy, toMercator } from '../geo/mercator';
import type { AlertFields } from './types';

/** Reflectivity reaches this far, which is twice the range ring of a WSR-88D. */
const WATCH_RADIUS_M = 460_000;

interface Coverage extends LatLon {
  rangeM: number;
}

export const toLatLon = ([lon = 0, lat = 0]: readonly number[]): LatLon => ({ lat, lon });

export function getOutlinePositions(alert: AlertFields): LatLon[] {
  return alert.polygon.flatMap(([shell = []]) => shell.map(toLatLon));
}

export function containsPosition(alert: AlertFields, { lat, lon }: LatLon): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates: alert.polygon });
}

export function intersectsCoverage(alert: AlertFields, coverage: Coverage): boolean {
  const isInRange = (position: LatLon) => getDistanceM(coverage, position) <= coverage.rangeM;
  return getOutlinePositions(alert).some(isInRange) || containsPosition(alert, coverage);
}

export function getOutlineCenter(alert: AlertFields): LatLon {
  const points = getOutlinePositions(alert).map(toMercator);
  const getMiddle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  return fromMercator({
    x: getMiddle(points.map(({ x }) => getNearestWorldCopy(x, points[0]?.x ?? 0))),
    y: getMiddle(points.map(({ y }) => y)),
  });
}

/** The `bbox` parameter for the watches around a radar, in whole degrees. */
export function getCoverageBbox(site: LatLon): string {
  const getEdge = (bearingDeg: number) => getDestination(site, bearingDeg, WATCH_RADIUS_M);
  const [west, south, east, north] = [getEdge(270).lon, getEdge(180).lat, getEdge(90).lon, getEdge(0).lat];
  return [Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north)].join(',');
}
