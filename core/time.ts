export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type TimeDisplay = 'local' | 'utc';

/** An ISO 8601 string or epoch milliseconds. */
export type TimeInput = string | number;

export function floorTime(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const FORMAT_OPTIONS = {
  /** 3:16 PM CDT */
  time: { ...CLOCK, timeZoneName: 'short' },
  /** 3:16 PM, for use beside a time that names the zone */
  clock: CLOCK,
  /** 3:16:43 PM */
  seconds: { ...CLOCK, second: '2-digit' },
  /** May 20, 2013, 3:16 PM CDT */
  full: { year: 'numeric', month: 'short', day: 'numeric', ...CLOCK, timeZoneName: 'short' },
  /** May 20, 3:16 PM CDT */
  dateTime: { month: 'short', day: 'numeric', ...CLOCK, timeZoneName: 'short' },
  /** Mon 3:16 PM CDT */
  weekdayTime: { weekday: 'short', ...CLOCK, timeZoneName: 'short' },
  /** May 20, 2013 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type TimeFormat = keyof typeof FORMAT_OPTIONS;

// Constructing a DateTimeFormat takes milliseconds on Hermes.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatTime(time: TimeInput, display: TimeDisplay, format: TimeFormat = 'time'): string {
  // The offset is part of the key because a formatter keeps the zone that it was created in.
  const key = `${display} ${format} ${new Date(0).getTimezoneOffset()}`;
  const zoneOptions = display === 'utc' ? { timeZone: 'UTC', hourCycle: 'h23' as const } : {};
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[format], ...zoneOptions });
  formatters.set(key, formatter);
  return formatter.format(new Date(time));
}

/** As in "2013-05-20". */
export function formatUtcDate(time: TimeInput): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** As in "06Z", the name of a model run or a balloon launch. */
export function formatUtcHour(time: TimeInput): string {
  return `${String(new Date(time).getUTCHours()).padStart(2, '0')}Z`;
}

export function formatDuration(durationMs: number): string {
  const minuteCount = Math.floor(Math.max(0, durationMs) / MINUTE_MS);
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) return `${Math.floor(hourCount / 24)} days`;
  return hourCount >= 10 || minuteCount % 60 === 0
    ? `${hourCount} h`
    : `${hourCount} h ${minuteCount % 60} min`;
}

export function formatAge(time: TimeInput, nowMs: number): string {
  const ageMs = nowMs - new Date(time).getTime();
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
