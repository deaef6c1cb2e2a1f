import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getDestination, getDistanceM, type LatLon } from '../geo/greatCircle';
import type { AlertFields } from './types';

/** Reflectivity reaches this far, which is twice the range ring of a WSR-88D. */
const WATCH_RADIUS_M = 460_000;

export interface Coverage extends LatLon {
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

/** Returns `current` when it covers the whole alert, and otherwise the nearest radar that does. */
export function findBestCoverage<Site extends Coverage>(
  alert: AlertFields,
  sites: readonly Site[],
  current: Site | null,
) {
  const positions = getOutlinePositions(alert);
  const getFarthestM = (site: Site) => Math.max(...positions.map((position) => getDistanceM(site, position)));
  if (current && getFarthestM(current) <= current.rangeM) return current;
  const candidates = sites
    .map((site) => ({ site, farthestM: getFarthestM(site) }))
    .sort((first, second) => first.farthestM - second.farthestM);
  const covering = candidates.find(({ site, farthestM }) => farthestM <= site.rangeM);
  if (covering) return covering.site;
  // No single radar covers a large watch, so any radar that sees part of it will do.
  if (current && intersectsCoverage(alert, current)) return current;
  return (candidates.find(({ site }) => intersectsCoverage(alert, site)) ?? candidates[0])?.site ?? current;
}

/** The `bbox` parameter for the watches around a radar, in whole degrees. */
export function getCoverageBbox(site: LatLon): string {
  const getEdge = (bearingDeg: number) => getDestination(site, bearingDeg, WATCH_RADIUS_M);
  const [west, south, east, north] = [getEdge(270).lon, getEdge(180).lat, getEdge(90).lon, getEdge(0).lat];
  return [Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north)].join(',');
}
