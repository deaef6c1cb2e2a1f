import { MINUTE_MS } from '../time';

export const STALE_AGE_MS = 15 * MINUTE_MS;
/** Longer than the slowest scan pattern. */
const MAX_FRAME_INTERVAL_MS = 15 * MINUTE_MS;
/** Half of the slowest scan pattern, with a margin. */
const MAX_CONCURRENT_OFFSET_MS = 8 * MINUTE_MS;

export interface TimedScan {
  scanTime: string;
}

export const getScanTimeMs = (scan: TimedScan): number => Date.parse(scan.scanTime);

export function isScanStale(scan: TimedScan, nowMs: number): boolean {
  return nowMs - getScanTimeMs(scan) > STALE_AGE_MS;
}

/** Returns one scan for each time, oldest first. A received scan replaces a stored one of the same time. */
export function mergeScans<Scan extends TimedScan>(
  stored: readonly Scan[],
  received: readonly Scan[],
): Scan[] {
  const scansByTime = new Map([...stored, ...received].map((scan) => [getScanTimeMs(scan), scan]));
  return [...scansByTime].sort(([first], [second]) => first - second).map(([, scan]) => scan);
}

/** Returns the newest `frameCount` of the ascending `scans`, without those left from a much earlier visit. */
export function getLoopScans<Scan extends TimedScan>(scans: readonly Scan[], frameCount: number): Scan[] {
  const newest = scans.at(-1);
  if (!newest) return [];
  const startMs = getScanTimeMs(newest) - frameCount * MAX_FRAME_INTERVAL_MS;
  return scans.slice(-frameCount).filter((scan) => getScanTimeMs(scan) >= startMs);
}

export function findNearestScan<Scan extends TimedScan>(
  scans: readonly Scan[],
  timeMs: number,
): Scan | undefined {
  const offsetsMs = scans.map((scan) => Math.abs(getScanTimeMs(scan) - timeMs));
  return scans[offsetsMs.indexOf(Math.min(...offsetsMs))];
}

/** The scan nearest in time to `reference`, unless it is too distant to show the same weather. */
export function findConcurrentScan<Scan extends TimedScan>(
  scans: readonly Scan[],
  reference: TimedScan,
): Scan | undefined {
  const timeMs = getScanTimeMs(reference);
  const scan = findNearestScan(scans, timeMs);
  return scan && Math.abs(getScanTimeMs(scan) - timeMs) <= MAX_CONCURRENT_OFFSET_MS ? scan : undefined;
}

/** Returns a copy of `scans`, nearest to `timeMs` first. */
export function sortByProximity<Scan extends TimedScan>(scans: readonly Scan[], timeMs: number): Scan[] {
  const getOffsetMs = (scan: Scan) => Math.abs(getScanTimeMs(scan) - timeMs);
  return [...scans].sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
}
