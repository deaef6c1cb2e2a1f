import { formatAge, formatTime, MINUTE_MS, type TimeDisplay } from '../time';

export type LayerStatusKind = 'loading' | 'ready' | 'gap' | 'outOfCoverage' | 'offline' | 'error';

export interface LayerStatus {
  kind: LayerStatusKind;
  /** Epoch milliseconds of the data on the map, or null when the layer shows none. */
  validTimeMs: number | null;
}

const PROBLEM_TEXTS = {
  loading: 'Loading…',
  gap: 'No data for this time',
  outOfCoverage: 'Not available in this area',
  offline: 'Offline',
  error: 'Unavailable',
};

export function describeLayerStatus(
  { kind, validTimeMs }: LayerStatus,
  nowMs: number,
  display: TimeDisplay,
): string {
  if (validTimeMs === null) return kind === 'ready' ? 'Up to date' : PROBLEM_TEXTS[kind];
  if (validTimeMs > nowMs + MINUTE_MS) {
    const forecast = `Valid ${formatTime(validTimeMs, display, 'weekdayTime')}`;
    return kind === 'ready' ? forecast : `${PROBLEM_TEXTS[kind]} · ${forecast}`;
  }
  const age = formatAge(validTimeMs, nowMs);
  return kind === 'ready'
    ? `${formatTime(validTimeMs, display)} · ${age}`
    : `${PROBLEM_TEXTS[kind]} · from ${age}`;
}
