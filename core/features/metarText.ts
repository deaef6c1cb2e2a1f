import { getCompassPoint } from '../geo/greatCircle';
import { type DisplayUnit, type FormattedValue, formatValue } from '../units';

export const SKY_COVER_NAMES = {
  CLR: 'Clear',
  FEW: 'Few clouds',
  SCT: 'Scattered clouds',
  BKN: 'Broken clouds',
  OVC: 'Overcast',
  OVX: 'Sky obscured',
};

export type SkyCover = keyof typeof SKY_COVER_NAMES;

const WEATHER_WORDS: Record<string, string> = {
  MI: 'shallow',
  PR: 'partial',
  BC: 'patchy',
  DR: 'drifting',
  BL: 'blowing',
  FZ: 'freezing',
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'ice pellets',
  GR: 'hail',
  GS: 'small hail',
  UP: 'unknown precipitation',
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'dust storm',
};
const INTENSITY_WORDS: Record<string, string> = { '-': 'light', '+': 'heavy' };
const GROUP_PATTERN = /^([-+]|VC)?(TS|SH|MI|PR|BC|DR|BL|FZ)?((?:[A-Z]{2})*)$/;

const joinWords = (...words: (string | false | undefined)[]) => words.filter(Boolean).join(' ');

function describeWeatherGroup(group: string): string {
  if (group === '+FC') return 'tornado or waterspout';
  const match = GROUP_PATTERN.exec(group);
  if (!match) return group;
  const [, qualifier = '', descriptor = '', codes = ''] = match;
  const phenomena = (codes.match(/../g) ?? []).map((code) => WEATHER_WORDS[code] ?? code).join(' and ');
  const weather = joinWords(INTENSITY_WORDS[qualifier], WEATHER_WORDS[descriptor], phenomena);
  return joinWords(
    descriptor === 'TS' && (phenomena ? 'thunderstorm with' : 'thunderstorm'),
    descriptor === 'TS' && !phenomena ? '' : weather,
    descriptor === 'SH' && 'showers',
    qualifier === 'VC' && 'nearby',
  );
}

/** Turns present weather groups such as `-TSRA BR` into words. An unknown code is kept as it is. */
export function describeWeather(groups: string): string {
  const text = groups.split(' ').map(describeWeatherGroup).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatWind(
  { windSpeedMps, windDirectionDeg }: { windSpeedMps: number | null; windDirectionDeg: number | null },
  unit: DisplayUnit,
): FormattedValue {
  if (windSpeedMps === 0) return { value: 'Calm', unit: '' };
  const speed = formatValue(windSpeedMps, unit);
  if (windSpeedMps === null) return speed;
  const direction = windDirectionDeg === null ? 'Variable' : getCompassPoint(windDirectionDeg);
  return { ...speed, value: `${direction} ${speed.value}` };
}

/** Percent, by the Magnus formula. */
export function getRelativeHumidity(temperatureC: number | null, dewpointC: number | null): number | null {
  if (temperatureC === null || dewpointC === null) return null;
  const getExponent = (valueC: number) => (17.625 * valueC) / (243.04 + valueC);
  return Math.min(100, 100 * Math.exp(getExponent(dewpointC) - getExponent(temperatureC)));
}
