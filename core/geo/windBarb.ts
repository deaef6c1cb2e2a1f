import { MPS_PER_KNOT } from '../units';
import { toRadians } from './greatCircle';
import type { Point } from './mercator';

/** Screen offsets from the station. A calm wind has no line and no pennant. */
export interface WindBarb {
  lines: [Point, Point][];
  pennants: [Point, Point, Point][];
}

/** Builds the standard barb: a pennant is 50 kt, a full feather 10 kt and a half feather 5 kt. */
export function createWindBarb(speedMps: number, directionFromDeg: number, staffLength: number): WindBarb {
  let remainingKnots = Math.round(speedMps / MPS_PER_KNOT / 5) * 5;
  if (remainingKnots === 0) return { lines: [], pennants: [] };

  const [sin, cos] = [Math.sin(toRadians(directionFromDeg)), Math.cos(toRadians(directionFromDeg))];
  const getPoint = (along: number, across: number): Point => ({
    x: (along * sin + across * cos) * staffLength,
    y: (across * sin - along * cos) * staffLength,
  });
  const barb: WindBarb = { lines: [[getPoint(0, 0), getPoint(1, 0)]], pennants: [] };
  // A lone half feather is set in from the tip, so that it is not read as a full one.
  let along = remainingKnots === 5 ? 0.85 : 1;
  for (; remainingKnots >= 50; remainingKnots -= 50, along -= 0.26) {
    barb.pennants.push([getPoint(along, 0), getPoint(along, 0.4), getPoint(along - 0.2, 0)]);
  }
  for (; remainingKnots > 0; remainingKnots -= 10, along -= 0.15) {
    const fraction = Math.min(1, remainingKnots / 10);
    barb.lines.push([getPoint(along, 0), getPoint(along + 0.14 * fraction, 0.4 * fraction)]);
  }
  return barb;
}
