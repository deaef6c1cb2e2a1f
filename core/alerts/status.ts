import { SECOND_MS, type TimeDisplay } from '../time';
import { formatAlertTime } from './times';

/** A list that has not been confirmed for this long, as after a launch, is not presented as current. */
const MAX_CONFIRMED_AGE_MS = 90 * SECOND_MS;

export type FeedState = 'checking' | 'current' | 'unavailable';

export interface FeedHealth {
  /** When the list was last known to be complete; null when it never was. */
  confirmedMs: number | null;
  isFeedAvailable: boolean;
  hasRequestFailed: boolean;
}

export function getFeedState(
  { confirmedMs, isFeedAvailable, hasRequestFailed }: FeedHealth,
  nowMs: number,
): FeedState {
  if (hasRequestFailed || !isFeedAvailable) return 'unavailable';
  return confirmedMs !== null && nowMs - confirmedMs <= MAX_CONFIRMED_AGE_MS ? 'current' : 'checking';
}

export function describeOutage(confirmedMs: number | null, nowMs: number, display: TimeDisplay): string {
  if (confirmedMs === null) return 'Warnings unavailable';
  return `Warnings unavailable since ${formatAlertTime(confirmedMs, nowMs, display)}`;
}
