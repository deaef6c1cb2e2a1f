import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { MPS_PER_MPH } from '../units';

export type ReportTarget = 'spotter' | 'crowd';

export const DESTINATION_NAMES: Record<ReportTarget, string> = { spotter: 'Spotter Network', crowd: 'mPING' };

/** The server enforces the same limits. The app checks them too, because it may be offline. */
export const MAX_AGE_MS: Record<ReportTarget, number> = { spotter: 20 * MINUTE_MS, crowd: 3 * HOUR_MS };
export const MAX_NOTES_LENGTH = 500;
export const MAX_WIND_SPEED_MPS = 250 * MPS_PER_MPH;
export const MAX_ATTEMPT_COUNT = 5;

const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const BACKOFF_FACTOR = 3;
const MAX_POLL_DELAY_MS = 30 * SECOND_MS;

export function getRetryDelayMs(attemptCount: number): number {
  return FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (attemptCount - 1);
}

export function getPollDelayMs(pollCount: number): number {
  return Math.min(MAX_POLL_DELAY_MS, SECOND_MS * 2 ** pollCount);
}

export function isTooOld(target: ReportTarget, timeMs: number, nowMs: number): boolean {
  return nowMs - timeMs > MAX_AGE_MS[target];
}

/** A time picker keeps the date, so 23:58 that is picked at 00:05 would otherwise be in the future. */
export function moveToNearestDay(timeMs: number, nowMs: number): number {
  return timeMs - DAY_MS * Math.round((timeMs - nowMs) / DAY_MS);
}
