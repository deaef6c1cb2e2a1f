import { formatDuration, formatTime, HOUR_MS, MINUTE_MS, type TimeDisplay, type TimeInput } from '../time';
import type { AlertFields } from './types';

/** Beyond this distance from the present, a clock time alone is ambiguous. */
const MAX_CLOCK_ONLY_MS = 10 * HOUR_MS;

const isDistant = (time: TimeInput, nowMs: number) =>
  Math.abs(new Date(time).getTime() - nowMs) > MAX_CLOCK_ONLY_MS;

export function formatAlertTime(time: TimeInput, nowMs: number, display: TimeDisplay): string {
  // Non-breaking spaces keep the time and its zone on one line.
  return formatTime(time, display, isDistant(time, nowMs) ? 'dateTime' : 'time').replaceAll(' ', '\u00A0');
}

export function formatValidPeriod(
  { firstIssued, expires }: AlertFields,
  nowMs: number,
  display: TimeDisplay,
): string {
  const hasDates = isDistant(firstIssued, nowMs) || isDistant(expires, nowMs);
  const start = formatTime(firstIssued, display, hasDates ? 'dateTime' : 'clock');
  const end = formatTime(expires, display, hasDates ? 'dateTime' : 'time');
  const [dayPeriod = ''] = /\s[AP]M$/.exec(start) ?? [];
  return `${end.includes(dayPeriod) ? start.replace(dayPeriod, '') : start} to ${end}`;
}

export function formatTimeLeft(alert: AlertFields, nowMs: number): string {
  const remainingMs = Date.parse(alert.expires) - nowMs;
  return remainingMs < MINUTE_MS ? '<1 min left' : `${formatDuration(remainingMs)} left`;
}
