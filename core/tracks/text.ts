import { getCompassPoint } from '../geo/greatCircle';
import { formatAge, formatDuration, HOUR_MS, MINUTE_MS } from '../time';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '../units';
import type { Approach } from './arrival';
import type { Motion } from './motion';

/** Few cells live longer, so a later time would be false precision. */
const MAX_LEAD_TIME_MS = 3 * HOUR_MS;

export function describeMotion({ headingDeg, speedMps }: Motion, units: UnitSystem): string {
  return `${getCompassPoint(headingDeg)} at ${formatValueWithUnit(speedMps, QUANTITIES.speed[units])}`;
}

export function describeCountdown(timeMs: number, nowMs: number): string {
  if (Math.abs(timeMs - nowMs) < MINUTE_MS) return 'now';
  return timeMs > nowMs ? `in ${formatDuration(timeMs - nowMs)}` : formatAge(timeMs, nowMs);
}

/** `hasTime` is false when the approach has no time worth showing. */
export function describeApproach({ kind, timeMs }: Approach, observedTimeMs: number) {
  if (kind === 'receding') return { title: 'Moving away', hasTime: false };
  if (kind === 'stationary') return { title: 'Nearly stationary', hasTime: false };
  if (timeMs - observedTimeMs > MAX_LEAD_TIME_MS) return { title: 'More than 3 hours away', hasTime: false };
  return { title: kind === 'arriving' ? 'Arrival' : 'Passes by', hasTime: true };
}
