import { toDegrees, toRadians } from '../geo/greatCircle';

export interface Motion {
  /** The direction that the storm moves toward, clockwise from true north. */
  headingDeg: number;
  speedMps: number;
}

/** Returns the vector mean, or null for an empty list. */
export function getMeanMotion(motions: readonly Motion[]): Motion | null {
  if (motions.length === 0) return null;
  let [eastMps, northMps] = [0, 0];
  for (const { headingDeg, speedMps } of motions) {
    eastMps += (speedMps * Math.sin(toRadians(headingDeg))) / motions.length;
    northMps += (speedMps * Math.cos(toRadians(headingDeg))) / motions.length;
  }
  return {
    headingDeg: (toDegrees(Math.atan2(eastMps, northMps)) + 360) % 360,
    speedMps: Math.hypot(eastMps, northMps),
  };
}
