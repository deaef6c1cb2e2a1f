import { DAY_MS, formatUtcHour, MINUTE_MS, SECOND_MS } from '../time';

const LOOP_STEP_MS = 5 * MINUTE_MS;
// The margin keeps a chosen time inside the server's range while it is being viewed.
export const CONTOUR_ARCHIVE_MS = 30 * DAY_MS - 10 * MINUTE_MS;

interface Timed {
  timeMs: number;
}

/** Returns the frame that was current at `timeMs`, or undefined for a gap. `frames` is oldest first. */
export function findObservedFrame<Frame extends Timed>(
  { frames, maxAgeS }: { frames: readonly Frame[]; maxAgeS: number },
  timeMs: number,
): Frame | undefined {
  const frame = frames.findLast((candidate) => candidate.timeMs <= timeMs);
  return frame && timeMs - frame.timeMs <= maxAgeS * SECOND_MS ? frame : undefined;
}

export function findNearestFrame<Frame extends Timed>(frames: readonly Frame[], timeMs: number) {
  return frames.reduce<Frame | undefined>(
    (nearest, frame) =>
      nearest && Math.abs(nearest.timeMs - timeMs) <= Math.abs(frame.timeMs - timeMs) ? nearest : frame,
    undefined,
  );
}

/** Keeps the first frame of every five minutes, and the newest frame. */
export function thinFrames<Frame extends Timed>(frames: readonly Frame[]): Frame[] {
  const getStep = (frame: Frame | undefined) => frame && Math.floor(frame.timeMs / LOOP_STEP_MS);
  return frames.filter(
    (frame, index) => index === frames.length - 1 || getStep(frame) !== getStep(frames[index - 1]),
  );
}

export function clampToContourArchive(timeMs: number, nowMs: number): number {
  return Math.max(nowMs - CONTOUR_ARCHIVE_MS, Math.min(nowMs, timeMs));
}

/** As in "Wed 06Z". The weekday is that of UTC. */
export function formatRun(runTime: string): string {
  const weekday = new Date(runTime).toUTCString().slice(0, 3);
  return `${weekday} ${formatUtcHour(runTime)}`;
}
