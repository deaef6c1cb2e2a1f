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

/** The launch nearest to `timeMs`. Without one within 12 hours, the nearest routine time, which is a gap. */
export function findNearestLaunchTime(slots: LaunchSlot[], timeMs: number): number {
  const getOffsetMs = (slot: LaunchSlot) => Math.abs(slot.timeMs - timeMs);
  const [nearest] = slots
    .filter((slot) => slot.isAvailable && getOffsetMs(slot) <= ROUTINE_INTERVAL_MS)
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  return nearest?.timeMs ?? Math.round(timeMs / ROUTINE_INTERVAL_MS) * ROUTINE_INTERVAL_MS;
}

/** Among the stations that had not closed by `timeMs`; null means the present. */
export function findNearestStation<Station extends LatLon & { lastLaunchDate: string | null }>(
  stations: Station[],
  position: LatLon,
  timeMs: number | null = null,
): Station | null {
  const operating = stations.filter(
    ({ lastLaunchDate }) =>
      lastLaunchDate === null || (timeMs !== null && timeMs < Date.parse(lastLaunchDate)),
  );
  return (
    operating.sort((first, second) => getDistanceM(first, position) - getDistanceM(second, position))[0] ??
    null
  );
}
