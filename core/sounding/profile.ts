import { toDegrees, toRadians } from '../geo/greatCircle';

export interface Level {
  pressureHpa: number;
  heightAglM: number;
  temperatureC: number | null;
  dewpointC: number | null;
  windDirectionDeg: number | null;
  windSpeedMps: number | null;
}

export interface Wind {
  uMps: number;
  vMps: number;
}

export interface SeriesPoint {
  pressureHpa: number;
  value: number;
}

/** A variable from the surface upward, as runs of points that a gap separates. */
export type Series = SeriesPoint[][];

/** The state of the air at one cursor position. */
export interface Sample {
  pressureHpa: number;
  heightAglM: number;
  temperatureC: number | null;
  dewpointC: number | null;
  wind: Wind | null;
}

export const TOP_PRESSURE_HPA = 100;
// The standard levels at 700 and 500 hPa are the widest spacing in a complete report.
const MAX_GAP_HPA = 210;
const SAMPLE_INTERVAL_HPA = 2;

export function getLevelWind({ windDirectionDeg, windSpeedMps }: Level): Wind | null {
  if (windDirectionDeg === null || windSpeedMps === null) return null;
  const directionRad = toRadians(windDirectionDeg);
  return { uMps: -windSpeedMps * Math.sin(directionRad), vMps: -windSpeedMps * Math.cos(directionRad) };
}

export const getSpeedMps = (wind: Wind): number => Math.hypot(wind.uMps, wind.vMps);

/** The direction that the wind blows from. */
export const getDirectionDeg = (wind: Wind): number =>
  (toDegrees(Math.atan2(wind.uMps, wind.vMps)) + 180) % 360;

export function createSeries<Row extends { pressureHpa: number }>(
  rows: Row[],
  getValue: (row: Row) => number | null | undefined,
): Series {
  const runs: Series = [];
  for (const row of rows) {
    const value = getValue(row);
    if (value == null) continue;
    const previous = runs.at(-1)?.at(-1);
    if (!previous || previous.pressureHpa - row.pressureHpa > MAX_GAP_HPA) runs.push([]);
    runs.at(-1)?.push({ pressureHpa: row.pressureHpa, value });
  }
  return runs;
}

/** Interpolates in log pressure. Returns null in a gap and beyond the ends. */
function interpolateSeries(series: Series, pressureHpa: number): number | null {
  for (const run of series) {
    const index = run.findIndex((point) => point.pressureHpa <= pressureHpa);
    const [below, above] = [run[index - 1], run[index]];
    if (above?.pressureHpa === pressureHpa) return above.value;
    if (!below || !above) continue;
    const fraction =
      Math.log(pressureHpa / below.pressureHpa) / Math.log(above.pressureHpa / below.pressureHpa);
    return below.value + fraction * (above.value - below.value);
  }
  return null;
}

/** Returns null when the profile ends below `heightAglM`. */
export function getPressureAtHeight(levels: Level[], heightAglM: number): number | null {
  const index = levels.findIndex((level) => level.heightAglM >= heightAglM);
  const [below, above] = [levels[index - 1], levels[index]];
  if (!below || !above) return above?.pressureHpa ?? null;
  const fraction = (heightAglM - below.heightAglM) / (above.heightAglM - below.heightAglM);
  return below.pressureHpa * (above.pressureHpa / below.pressureHpa) ** fraction;
}

export function createSampler(levels: Level[]): (pressureHpa: number) => Sample {
  const heights = [levels.map(({ pressureHpa, heightAglM }) => ({ pressureHpa, value: heightAglM }))];
  const temperatures = createSeries(levels, (level) => level.temperatureC);
  const dewpoints = createSeries(levels, (level) => level.dewpointC);
  const eastwardWinds = createSeries(levels, (level) => getLevelWind(level)?.uMps);
  const northwardWinds = createSeries(levels, (level) => getLevelWind(level)?.vMps);
  return (pressureHpa) => {
    const uMps = interpolateSeries(eastwardWinds, pressureHpa);
    const vMps = interpolateSeries(northwardWinds, pressureHpa);
    return {
      pressureHpa,
      heightAglM: interpolateSeries(heights, pressureHpa) ?? 0,
      temperatureC: interpolateSeries(temperatures, pressureHpa),
      dewpointC: interpolateSeries(dewpoints, pressureHpa),
      wind: uMps === null || vMps === null ? null : { uMps, vMps },
    };
  };
}

/** The cursor's positions from the surface upward: every reported level, and a regular grid between them. */
export function createSamples(levels: Level[]): Sample[] {
  const reported = levels.map((level) => level.pressureHpa);
  const [surfaceHpa = 0, topHpa = 0] = [reported[0], reported.at(-1)];
  const pressures = new Set(reported.filter((pressureHpa) => pressureHpa >= TOP_PRESSURE_HPA));
  for (let pressureHpa = TOP_PRESSURE_HPA; pressureHpa < surfaceHpa; pressureHpa += SAMPLE_INTERVAL_HPA) {
    if (pressureHpa > topHpa) pressures.add(pressureHpa);
  }
  return [...pressures].sort((first, second) => second - first).map(createSampler(levels));
}
