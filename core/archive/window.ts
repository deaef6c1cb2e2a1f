import type { TimeSpan } from '../radar/timeline';
import { HOUR_MS, MINUTE_MS } from '../time';

export const DEFAULT_WINDOW_DURATION_MS = HOUR_MS;
/** A later window would add less than one volume. */
const MIN_ADVANCE_MS = 5 * MINUTE_MS;

/** The period of an archive loop, in epoch milliseconds. */
export interface ArchiveWindow extends TimeSpan {
  /** The chosen time. The frame nearest to it loads and shows first. */
  timeMs: number;
}

/** Centres a window on `timeMs`, or ends it at `nowMs` when it would reach into the future. */
export function createArchiveWindow(timeMs: number, durationMs: number, nowMs: number): ArchiveWindow {
  const endMs = Math.min(timeMs + durationMs / 2, nowMs);
  return { startMs: endMs - durationMs, endMs, timeMs: Math.min(timeMs, nowMs) };
}

export const getDurationMs = ({ startMs, endMs }: TimeSpan): number => endMs - startMs;

/** The centre of the period of equal length that precedes (-1) or follows (1) `span`. */
export const getAdjacentTimeMs = (span: TimeSpan, direction: -1 | 1): number =>
  (span.startMs + span.endMs) / 2 + direction * getDurationMs(span);

export const hasLaterWindow = (span: TimeSpan, nowMs: number): boolean =>
  nowMs - span.endMs >= MIN_ADVANCE_MS;
