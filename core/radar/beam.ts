import { EARTH_RADIUS_M, toRadians } from '../geo/greatCircle';

/** Standard refraction bends the beam as if it were straight over a larger earth. */
export const EFFECTIVE_EARTH_RADIUS_M = (4 / 3) * EARTH_RADIUS_M;

/** Height of the beam's centre above the antenna. */
export function getBeamHeightM(slantRangeM: number, tiltDeg: number): number {
  const radiusM = EFFECTIVE_EARTH_RADIUS_M;
  const crossTerm = 2 * slantRangeM * radiusM * Math.sin(toRadians(tiltDeg));
  return Math.sqrt(slantRangeM ** 2 + radiusM ** 2 + crossTerm) - radiusM;
}

/** Returns Infinity where the beam never passes over `groundRangeM`. */
export function getSlantRangeM(groundRangeM: number, tiltDeg: number): number {
  const arc = groundRangeM / EFFECTIVE_EARTH_RADIUS_M;
  const angle = arc + toRadians(tiltDeg);
  return angle < Math.PI / 2 ? (EFFECTIVE_EARTH_RADIUS_M * Math.sin(arc)) / Math.cos(angle) : Infinity;
}
