import { HOUR_MS } from '../time';

export const DEFAULT_WINDOW_DURATION_MS = HOUR_MS;

/** The period of an archive loop, in epoch milliseconds. */
export interface ArchiveWindow {
  startMs: number;
  endMs: number;
  /** The chosen time. The frame nearest to it loads and shows first. */
  timeMs: number;
}

/** Centres a window on `timeMs`, or ends it at `nowMs` when it would reach into the future. */
export function createArchiveWindow(timeMs: number, durationMs: number, nowMs: number): ArchiveWindow {
  const endMs = Math.min(timeMs + durationMs / 2, nowMs);
  return { startMs: endMs - durationMs, endMs, timeMs: Math.min(timeMs, nowMs) };
}
