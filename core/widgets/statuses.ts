import type { AlertOffset } from '../alerts/nearest';
import { getHazardColors } from '../alerts/style';
import { formatAlertTime } from '../alerts/times';
import type { AlertFields } from '../alerts/types';
import { getCompassPoint } from '../geo/greatCircle';
import { formatTime, HOUR_MS, type TimeDisplay } from '../time';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '../units';
import type { WidgetStatus, WidgetSymbol } from './types';

const CLEAR_COLOR = '#A3B4CA';
const UNKNOWN_COLOR = '#FFCF5C';
/** Within this distance from the present, a clock time needs no date. */
const MAX_CLOCK_ONLY_MS = 10 * HOUR_MS;

const SYMBOLS: Record<AlertFields['phenomenon'], WidgetSymbol> = {
  tornado: 'tornado',
  extremeWind: 'wind',
  thunderstorm: 'cloud.bolt.fill',
  flashFlood: 'drop.fill',
  snowSquall: 'snowflake',
  marine: 'sailboat.fill',
  hurricane: 'hurricane',
  stormSurge: 'water.waves',
  tropicalStorm: 'hurricane',
  other: 'exclamationmark.triangle.fill',
};

export type WidgetWarning = AlertFields & { title: string };

export interface DisplayOptions {
  nowMs: number;
  units: UnitSystem;
  timeDisplay: TimeDisplay;
}

/** Omits the local zone, for which a widget has no room. */
export function formatWidgetTime(timeMs: number, { nowMs, timeDisplay }: DisplayOptions): string {
  return timeDisplay === 'local' && Math.abs(timeMs - nowMs) <= MAX_CLOCK_ONLY_MS
    ? formatTime(timeMs, timeDisplay, 'clock').replaceAll(' ', '\u00A0')
    : formatAlertTime(timeMs, nowMs, timeDisplay);
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  const unit = { ...QUANTITIES.distance[units], decimalCount: 0 };
  return distanceM * unit.scale < 1 ? `<1 ${unit.symbol}` : formatValueWithUnit(distanceM, unit);
}

export function describeWarning(
  { alert, distanceM, bearingDeg }: AlertOffset<WidgetWarning>,
  options: DisplayOptions,
  insideLabel = 'Here',
): WidgetStatus {
  const isUrgent = bearingDeg === null;
  const distance = formatDistance(distanceM, options.units);
  const offset = isUrgent ? insideLabel : `${distance} ${getCompassPoint(bearingDeg)}`;
  return {
    title: alert.title,
    shortTitle: isUrgent ? insideLabel : distance,
    detail: `${offset} · until ${formatWidgetTime(Date.parse(alert.expires), options)}`,
    symbol: SYMBOLS[alert.phenomenon],
    color: getHazardColors(alert).outline,
    isUrgent,
  };
}

export function describeAllClear(radiusM: number, hasUnmapped: boolean, units: UnitSystem): WidgetStatus {
  return {
    title: hasUnmapped ? 'No mapped warnings' : 'No warnings',
    shortTitle: 'None',
    detail: `Within ${formatDistance(radiusM, units)}`,
    symbol: 'checkmark.circle',
    color: CLEAR_COLOR,
    isUrgent: false,
  };
}

export function describeUnknown(title: string, detail: string): WidgetStatus {
  const symbol = 'questionmark.circle';
  return { title, shortTitle: 'No data', detail, symbol, color: UNKNOWN_COLOR, isUrgent: false };
}
