import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

import type { LatLon } from '../geo/greatCircle';
import type { ColorStop } from '../palettes/colorScale';
import { MINUTE_MS } from '../time';

export const TREND_DURATION_MS = 30 * MINUTE_MS;
// Files are 2 minutes apart, so a longer interval means that at least two are missing.
const MAX_SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
const STEADY_CHANGE_PERCENT = 5;

export const HAZARD_NAMES = { severe: 'Any severe', hail: 'Hail', wind: 'Wind', tornado: 'Tornado' };
export type Hazard = keyof typeof HAZARD_NAMES;
export const HAZARDS = Object.keys(HAZARD_NAMES) as Hazard[];

/** Lightness rises with probability, in hues that no warning outline uses. */
export const PROBABILITY_STOPS: readonly ColorStop[] = [
  { value: 0, rgba: '#98A3B5' },
  { value: 25, rgba: '#4FA8F0' },
  { value: 50, rgba: '#9490FF' },
  { value: 75, rgba: '#D49BFF' },
  { value: 100, rgba: '#FBD9FF' },
];

export interface StormOutline {
  timeMs: number;
  geometry: Polygon;
  properties: { stormId: string } & Record<`${Hazard}Percent`, number | null>;
}

export interface TrendSample {
  timeMs: number;
  percent: number;
}

export const getPercent = (storm: StormOutline, hazard: Hazard): number | null =>
  storm.properties[`${hazard}Percent`];

/** The mean of the outline's corners. */
export function getStormCenter({ geometry }: Pick<StormOutline, 'geometry'>): LatLon {
  const corners = geometry.coordinates[0]?.slice(1) ?? [];
  const getMean = (axis: number) =>
    corners.reduce((sum, corner) => sum + (corner[axis] ?? 0), 0) / corners.length;
  return { lon: getMean(0), lat: getMean(1) };
}

export function findStormAt<Storm extends StormOutline>(
  storms: readonly Storm[],
  { lat, lon }: LatLon,
): Storm | undefined {
  return storms.findLast((storm) => booleanPointInPolygon([lon, lat], storm.geometry));
}

/** Returns the probabilities of `storm` in the 30 minutes up to its time. `outlines` are oldest first. */
export function getTrend(
  outlines: readonly StormOutline[],
  storm: StormOutline,
  hazard: Hazard,
): TrendSample[] {
  return outlines.flatMap((outline) => {
    const ageMs = storm.timeMs - outline.timeMs;
    const percent = getPercent(outline, hazard);
    const isSameStorm = outline.properties.stormId === storm.properties.stormId;
    const isSample = isSameStorm && percent !== null && ageMs >= 0 && ageMs <= TREND_DURATION_MS;
    return isSample ? [{ timeMs: outline.timeMs, percent }] : [];
  });
}

/** Splits a trend wherever data is missing, so that a chart draws no line across the gap. */
export function splitAtGaps(samples: readonly TrendSample[]): TrendSample[][] {
  const runs: TrendSample[][] = [];
  for (const sample of samples) {
    const previousMs = runs.at(-1)?.at(-1)?.timeMs ?? -Infinity;
    if (sample.timeMs - previousMs > MAX_SAMPLE_INTERVAL_MS) runs.push([]);
    runs.at(-1)?.push(sample);
  }
  return runs;
}

export function describeTrend(samples: readonly TrendSample[]): string {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || first === last) return 'No earlier data for this storm';
  const change = last.percent - first.percent;
  const duration = `${Math.round((last.timeMs - first.timeMs) / MINUTE_MS)} min`;
  if (Math.abs(change) < STEADY_CHANGE_PERCENT) return `About the same as ${duration} earlier`;
  return `${change > 0 ? 'Up' : 'Down'} from ${first.percent}% to ${last.percent}% in ${duration}`;
}
