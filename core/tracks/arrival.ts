import { EARTH_RADIUS_M, getBearingDeg, getDistanceM, type LatLon, toRadians } from '../geo/greatCircle';
import { SECOND_MS } from '../time';
import type { Motion } from './motion';

/** A position this close to a storm's track is in its path. */
export const PATH_HALF_WIDTH_M = 8000;
/** The heading of a slower storm is noise. */
const MIN_SPEED_MPS = 1;

/** A storm's position and motion at the time when it was observed. */
export interface MovingStorm extends LatLon, Motion {
  timeMs: number;
}

/** `distanceM` and `timeMs` describe the closest approach, which is the observation unless it approaches. */
export interface Approach {
  /** `arriving` has the target in its path, and `passing` approaches to one side of it. */
  kind: 'arriving' | 'passing' | 'receding' | 'stationary';
  distanceM: number;
  timeMs: number;
}

/** Distances of `target` along the great circle that leaves `origin` on `headingDeg`, and to its right. */
export function getTrackOffset(origin: LatLon, headingDeg: number, target: LatLon) {
  const arc = getDistanceM(origin, target) / EARTH_RADIUS_M;
  const angle = toRadians(getBearingDeg(origin, target) - headingDeg);
  return {
    alongM: EARTH_RADIUS_M * Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)),
    acrossM: EARTH_RADIUS_M * Math.asin(Math.sin(arc) * Math.sin(angle)),
  };
}

/** Extrapolates the motion from `storm.timeMs`, so the age of the observation never delays the result. */
export function estimateApproach(storm: MovingStorm, target: LatLon): Approach {
  const observed = { distanceM: getDistanceM(storm, target), timeMs: storm.timeMs };
  if (storm.speedMps < MIN_SPEED_MPS) return { kind: 'stationary', ...observed };
  const { alongM, acrossM } = getTrackOffset(storm, storm.headingDeg, target);
  if (alongM < 0) return { kind: 'receding', ...observed };
  return {
    kind: Math.abs(acrossM) <= PATH_HALF_WIDTH_M ? 'arriving' : 'passing',
    distanceM: Math.abs(acrossM),
    timeMs: storm.timeMs + (alongM / storm.speedMps) * SECOND_MS,
  };
}
