import { EARTH_RADIUS_M, type LatLon, toRadians } from '../geo/greatCircle';
import { fromMercator, getNearestWorldCopy, getWorldSize, toMercator, type Viewport } from '../geo/mercator';
import type { ColorStop } from '../palettes/colorScale';
import { SECOND_MS } from '../time';

/** Parallel arrays, oldest first, so that a loop of 100,000 strikes is not 100,000 objects. */
export interface Strikes {
  timesMs: Float64Array;
  /** Web Mercator. */
  xs: Float64Array;
  ys: Float64Array;
  /** NaN where the sensor measures no current. */
  peaksKA: Float64Array;
}

export interface Strike extends LatLon {
  timeMs: number;
  peakKA: number | null;
}

export interface StrikeColumns {
  timestamps: number[];
  lon: number[];
  lat: number[];
  peakKA: (number | null)[];
}

/** A strike on the screen. */
export interface StrikeMark {
  index: number;
  x: number;
  y: number;
}

const EMPTY = new Float64Array();
export const NO_STRIKES: Strikes = { timesMs: EMPTY, xs: EMPTY, ys: EMPTY, peaksKA: EMPTY };

/** Colour by age, from 0 for a new strike to 1 for one that is about to disappear. */
export const STRIKE_AGE_STOPS: readonly ColorStop[] = [
  { value: 0, rgba: '#FFFFFF' },
  { value: 0.25, rgba: '#A8F0FF' },
  { value: 0.6, rgba: '#4FB4FFCC' },
  { value: 1, rgba: '#5B6CF066' },
];

/** Marks closer than this are indistinguishable, so only the newest is kept. */
const MARK_CELL_PT = 3;
const CELL_ROW_LENGTH = 4096;

/** Returns the index of the first strike at or after `timeMs`. */
function findTimeIndex({ timesMs }: Strikes, timeMs: number): number {
  let [low, high] = [0, timesMs.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((timesMs[middle] ?? 0) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a view of the strikes from `startMs` up to but excluding `endMs`. */
export function sliceStrikes(strikes: Strikes, startMs: number, endMs: number): Strikes {
  const [start, end] = [findTimeIndex(strikes, startMs), findTimeIndex(strikes, endMs)];
  return {
    timesMs: strikes.timesMs.subarray(start, end),
    xs: strikes.xs.subarray(start, end),
    ys: strikes.ys.subarray(start, end),
    peaksKA: strikes.peaksKA.subarray(start, end),
  };
}

export function appendStrikes(previous: Strikes, { timestamps, lon, lat, peakKA }: StrikeColumns): Strikes {
  const append = (column: Float64Array, values: number[]) => {
    const result = new Float64Array(column.length + values.length);
    result.set(column);
    result.set(values, column.length);
    return result;
  };
  const points = lon.map((value, index) => toMercator({ lon: value, lat: lat[index] ?? 0 }));
  const timesMs = timestamps.map((seconds) => seconds * SECOND_MS);
  const peaksKA = peakKA.map((value) => value ?? Number.NaN);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    timesMs: append(previous.timesMs, timesMs),
    xs: append(previous.xs, xs),
    ys: append(previous.ys, ys),
    peaksKA: append(previous.peaksKA, peaksKA),
  };
}

export function getStrike({ timesMs, xs, ys, peaksKA }: Strikes, index: number): Strike {
  const peakKA = peaksKA[index] ?? Number.NaN;
  const position = fromMercator({ x: xs[index] ?? 0, y: ys[index] ?? 0 });
  return { ...position, timeMs: timesMs[index] ?? 0, peakKA: Number.isNaN(peakKA) ? null : peakKA };
}

/** Returns the strikes within `marginPt` of the viewport, oldest first. */
export function projectStrikes({ xs, ys }: Strikes, viewport: Viewport, marginPt: number): StrikeMark[] {
  const worldSize = getWorldSize(viewport.zoom);
  const [halfWidth, halfHeight] = [viewport.width / 2, viewport.height / 2];
  const occupiedCells = new Set<number>();
  const marks: StrikeMark[] = [];
  for (let index = xs.length - 1; index >= 0; index--) {
    const worldX = getNearestWorldCopy(xs[index] ?? 0, viewport.x) * worldSize;
    const worldY = (ys[index] ?? 0) * worldSize;
    const offsetX = worldX - viewport.x * worldSize;
    const offsetY = worldY - viewport.y * worldSize;
    if (Math.abs(offsetX) > halfWidth + marginPt || Math.abs(offsetY) > halfHeight + marginPt) continue;
    // Cells are fixed to the world, so that a pan does not change which strikes show.
    const cell = Math.floor(worldY / MARK_CELL_PT) * CELL_ROW_LENGTH + Math.floor(worldX / MARK_CELL_PT);
    if (occupiedCells.has(cell)) continue;
    occupiedCells.add(cell);
    marks.push({ index, x: offsetX + halfWidth, y: offsetY + halfHeight });
  }
  return marks.reverse();
}

/** Counts the strikes within a short distance, over which the Mercator scale is constant. */
export function countStrikesNear({ xs, ys }: Strikes, position: LatLon, radiusM: number): number {
  const center = toMercator(position);
  const radius = radiusM / (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(position.lat)));
  const isNear = (x: number, index: number) =>
    Math.hypot(getNearestWorldCopy(x, center.x) - center.x, (ys[index] ?? 0) - center.y) <= radius;
  return xs.filter(isNear).length;
}

/** Reads a strike from route parameters, or returns null when a link has malformed ones. */
export function parseStrike(params: Partial<Record<keyof Strike, string>>): Strike | null {
  const [timeMs, lat, lon] = [Number(params.timeMs), Number(params.lat), Number(params.lon)];
  const isValid = !Number.isNaN(new Date(timeMs).getTime()) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const peakKA = Number(params.peakKA);
  return isValid ? { timeMs, lat, lon, peakKA: Number.isFinite(peakKA) ? peakKA : null } : null;
}
