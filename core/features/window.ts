import { isWithinBounds } from '../geo/bounds';
import type { LatLon } from '../geo/greatCircle';
import { SECOND_MS } from '../time';

export interface Period {
  startMs: number;
  endMs: number;
}

/** The area and the time span that the map needs. */
export interface WindowRequest {
  bbox: string;
  startMs: number;
  /** The end of the archive window, or null for live data. */
  endMs: number | null;
}

export interface ResponseMetadata {
  validTime: string;
  periods: { start: string; end: string }[];
  maxLagS: number;
  isComplete: boolean;
  credit: string;
  coverage: [west: number, south: number, east: number, north: number][];
  unavailableSources: string[];
}

/** A layer's data for the whole loop, so that a loop step needs no request. */
export interface FeatureWindow<Content> {
  request: WindowRequest;
  metadata: ResponseMetadata;
  periods: Period[];
  /** The time that the newest frame shows: when the data was received, or its valid time if that is later. */
  liveTimeMs: number;
  content: Content;
}

export function coversRequest(window: FeatureWindow<unknown>, request: WindowRequest): boolean {
  return (
    window.metadata.isComplete &&
    window.request.bbox === request.bbox &&
    window.request.endMs === request.endMs &&
    window.request.startMs <= request.startMs
  );
}

/** Adds the periods of a response to those held before it, and drops those that ended before `startMs`. */
export function mergePeriods(
  previous: readonly Period[],
  metadata: ResponseMetadata,
  startMs: number,
): Period[] {
  const added = metadata.periods.map(({ start, end }) => ({
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  }));
  const earliestMs = startMs - metadata.maxLagS * SECOND_MS;
  const replacedFromMs = added[0]?.startMs ?? Infinity;
  return [
    ...previous.filter((period) => period.endMs >= earliestMs && period.startMs < replacedFromMs),
    ...added,
  ];
}

/** Returns the time of the data that describes `timeMs`, or null for a gap. */
export function getValidTime({ periods, metadata }: FeatureWindow<unknown>, timeMs: number): number | null {
  const period = periods.findLast(({ startMs }) => startMs <= timeMs);
  if (!period || timeMs - period.endMs > metadata.maxLagS * SECOND_MS) return null;
  return Math.min(timeMs, period.endMs);
}

/** Whether the window was requested for an area that includes `position`. */
export function isWithinRequest({ request }: FeatureWindow<unknown>, position: LatLon): boolean {
  return isWithinBounds(request.bbox.split(',').map(Number), position);
}

export function isWithinCoverage({ metadata }: FeatureWindow<unknown>, position: LatLon): boolean {
  return metadata.coverage.some((bounds) => isWithinBounds(bounds, position));
}
