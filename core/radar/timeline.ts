import { MINUTE_MS } from '../time';

const DEFAULT_INTERVAL_MS = 5 * MINUTE_MS;
/** A repeated tilt has uneven intervals, so only a clearly longer one is a gap. */
const MIN_GAP_RATIO = 1.9;

/** In epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** The part of the frame slider that one frame occupies, as fractions of its length. */
export interface TimelineSegment {
  timeMs: number;
  start: number;
  end: number;
}

function getMedianIntervalMs(timesMs: readonly number[]): number {
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - (timesMs[index] ?? timeMs));
  return intervalsMs.sort((first, second) => first - second)[intervalsMs.length >> 1] ?? DEFAULT_INTERVAL_MS;
}

/**
 * Lays ascending times out in proportion over `span`. Without one, it leaves room at the start for the frames
 * that are missing from `frameCount`.
 */
export function getTimelineSegments(
  timesMs: readonly number[],
  frameCount: number,
  span: TimeSpan | null = null,
): TimelineSegment[] {
  const intervalMs = getMedianIntervalMs(timesMs);
  const startMs = span?.startMs ?? (timesMs[0] ?? 0) - Math.max(0, frameCount - timesMs.length) * intervalMs;
  const durationMs = Math.max((timesMs.at(-1) ?? 0) + intervalMs, span?.endMs ?? 0) - startMs;
  return timesMs.map((timeMs, index) => {
    const nextTimeMs = timesMs[index + 1] ?? Infinity;
    const endMs = nextTimeMs - timeMs < MIN_GAP_RATIO * intervalMs ? nextTimeMs : timeMs + intervalMs;
    return { timeMs, start: (timeMs - startMs) / durationMs, end: (endMs - startMs) / durationMs };
  });
}

export function findNearestSegment(
  segments: readonly TimelineSegment[],
  fraction: number,
): TimelineSegment | undefined {
  const distances = segments.map(({ start, end }) => Math.max(start - fraction, fraction - end));
  return segments[distances.indexOf(Math.min(...distances))];
}
