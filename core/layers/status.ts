import { DAY_MS, formatAge, formatTime, MINUTE_MS, type TimeDisplay } from '../time';

export type LayerStatusKind = 'loading' | 'ready' | 'gap' | 'outOfCoverage' | 'offline' | 'error';

export interface LayerStatus {
  kind: LayerStatusKind;
  /** Epoch milliseconds of the data on the map, or null when the layer shows none. */
  validTimeMs: number | null;
  /** What a working layer has found, such as "No risk area". It takes the place of the clock time. */
  summary?: string;
}

const PROBLEM_TEXTS = {
  loading: 'Loading…',
  gap: 'No data for this time',
  outOfCoverage: 'Not available in this area',
  offline: 'Offline',
  error: 'Unavailable',
};

const MAX_RELATIVE_AGE_MS = 2 * DAY_MS;

/** The age of recent data, and the date of older data. */
export function formatAgeOrDate(timeMs: number, nowMs: number, display: TimeDisplay): string {
  return nowMs - timeMs < MAX_RELATIVE_AGE_MS
    ? formatAge(timeMs, nowMs)
    : formatTime(timeMs, display, 'date');
}

export function describeLayerStatus(
  { kind, validTimeMs, summary }: LayerStatus,
  nowMs: number,
  display: TimeDisplay,
): string {
  if (validTimeMs === null) return summary ?? (kind === 'ready' ? 'Up to date' : PROBLEM_TEXTS[kind]);
  if (validTimeMs > nowMs + MINUTE_MS) {
    const forecast = `Valid ${formatTime(validTimeMs, display, 'weekdayTime')}`;
    return kind === 'ready' ? forecast : `${PROBLEM_TEXTS[kind]} · ${forecast}`;
  }
  const age = formatAgeOrDate(validTimeMs, nowMs, display);
  return kind === 'ready'
    ? `${summary ?? formatTime(validTimeMs, display)} · ${age}`
    : `${PROBLEM_TEXTS[kind]} · from ${age}`;
}
