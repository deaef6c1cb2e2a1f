import { getDistanceM, type LatLon } from '../geo/greatCircle';
import { HOUR_MS } from '../time';

const ROUTINE_INTERVAL_MS = 12 * HOUR_MS;
// A launch reaches the archive a little over an hour after its nominal time.
const PUBLICATION_DELAY_MS = 3 * HOUR_MS;

export interface LaunchListing {
  startTime: string;
  endTime: string;
  times: string[];
}

export interface LaunchSlot {
  timeMs: number;
  /** False for a routine time at which no sounding exists. */
  isAvailable: boolean;
}

export const isRoutineTime = (timeMs: number): boolean => timeMs % ROUTINE_INTERVAL_MS === 0;

/** Every launch, and every routine time that is overdue without one, oldest first. */
export function createLaunchSlots(listing: LaunchListing): LaunchSlot[] {
  const launchTimesMs = new Set(listing.times.map(Date.parse));
  const timesMs = new Set(launchTimesMs);
  const firstMs = Math.ceil(Date.parse(listing.startTime) / ROUTINE_INTERVAL_MS) * ROUTINE_INTERVAL_MS;
  const lastMs = Date.parse(listing.endTime) - PUBLICATION_DELAY_MS;
  for (let timeMs = firstMs; timeMs <= lastMs; timeMs += ROUTINE_INTERVAL_MS) timesMs.add(timeMs);
  return [...timesMs]
    .sort((first, second) => first - second)
    .map((timeMs) => ({ timeMs, isAvailable: launchTimesMs.has(timeMs) }));
}

export interface AdjacentTimes {
  earlierMs: number | null;
  laterMs: number | null;
}

export function findAdjacentTimes(slots: LaunchSlot[], timeMs: number): AdjacentTimes {
  return {
    earlierMs: slots.filter((slot) => slot.timeMs < timeMs).at(-1)?.timeMs ?? null,
    laterMs: slots.find((slot) => slot.timeMs > timeMs)?.timeMs ?? null,
  };
}

export function findNearestStation<Station extends LatLon & { lastLaunchDate: string | null }>(
  stations: Station[],
  position: LatLon,
): Station | null {
  const operating = stations.filter((station) => station.lastLaunchDate === null);
  return (
    operating.sort((first, second) => getDistanceM(first, position) - getDistanceM(second, position))[0] ??
    null
  );
}
