import type { Point, Size } from '../geo/mercator';
import {
  createSampler,
  createSeries,
  getLevelWind,
  getPressureAtHeight,
  type Level,
  type Wind,
} from './profile';
import { createRange } from './referenceLines';

export const HODOGRAPH_TOP_M = 10_000;

const MARGIN = 28;
const MIN_SPAN_MPS = 20;
const MIN_RING_SPACING = 38;
const RING_STEPS = [5, 10, 20, 40];

/** The winds between two heights above ground, as runs that a gap separates, with interpolated ends. */
export function getLayerWinds(levels: Level[], bottomM: number, topM: number): Wind[][] {
  const bottomHpa = getPressureAtHeight(levels, bottomM);
  if (bottomHpa === null) return [];
  const topHpa = getPressureAtHeight(levels, topM) ?? 0;
  const getSample = createSampler(levels);
  return createSeries(levels, (level) => getLevelWind(level)?.uMps)
    .map((run) => {
      const [first = 0, last = 0] = [run[0]?.pressureHpa, run.at(-1)?.pressureHpa];
      const [startHpa, endHpa] = [Math.min(first, bottomHpa), Math.max(last, topHpa)];
      if (startHpa < endHpa) return [];
      const inner = run
        .map((point) => point.pressureHpa)
        .filter((value) => value < startHpa && value > endHpa);
      return [startHpa, ...inner, endHpa].flatMap((pressureHpa) => getSample(pressureHpa).wind ?? []);
    })
    .filter((run) => run.length > 0);
}

export interface HodographProjection {
  origin: Point;
  pointsPerMps: number;
  getPoint: (wind: Wind) => Point;
}

/** Fits `winds` and the calm origin into `size`, with one scale on both axes. */
export function createHodographProjection(size: Size, winds: Wind[]): HodographProjection {
  const getExtent = (values: number[]) => {
    const [min, max] = [Math.min(0, ...values), Math.max(0, ...values)];
    return { center: (min + max) / 2, span: Math.max(MIN_SPAN_MPS, max - min) };
  };
  const east = getExtent(winds.map((wind) => wind.uMps));
  const north = getExtent(winds.map((wind) => wind.vMps));
  const pointsPerMps = Math.min(
    (size.width - 2 * MARGIN) / east.span,
    (size.height - 2 * MARGIN) / north.span,
  );
  const origin = {
    x: size.width / 2 - east.center * pointsPerMps,
    y: size.height / 2 + north.center * pointsPerMps,
  };
  const getPoint = (wind: Wind) => ({
    x: origin.x + wind.uMps * pointsPerMps,
    y: origin.y - wind.vMps * pointsPerMps,
  });
  return { origin, pointsPerMps, getPoint };
}

/** Rings at round speeds of the display unit, out to the farthest corner. */
export function createSpeedRings(
  size: Size,
  { origin, pointsPerMps }: HodographProjection,
  unitsPerMps: number,
): { speed: number; radius: number }[] {
  const pointsPerUnit = pointsPerMps / unitsPerMps;
  const step = RING_STEPS.find((candidate) => candidate * pointsPerUnit >= MIN_RING_SPACING) ?? 80;
  const maxRadius = Math.hypot(
    Math.max(origin.x, size.width - origin.x),
    Math.max(origin.y, size.height - origin.y),
  );
  return createRange(step, maxRadius / pointsPerUnit, step).map((speed) => ({
    speed,
    radius: speed * pointsPerUnit,
  }));
}
