import { getCompassPoint, toRadians } from '../geo/greatCircle';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '../units';

/** The API rounds to these steps, and refuses a higher speed. */
export const DIRECTION_STEP_DEG = 5;
export const SPEED_STEP_MPS = 0.5;
const MAX_SPEED_MPS = 60;

/** A smaller difference is less than one colour step of the velocity palette. */
const MIN_SIGNIFICANT_DIFFERENCE_MPS = 3;

export interface MotionVector {
  /** The direction that the storm comes from, as forecasters state it. */
  fromDeg: number;
  speedMps: number;
}

/** `headingDeg` is the direction that the storm moves toward. */
export function toMotionVector(motion: { headingDeg: number; speedMps: number }): MotionVector {
  return {
    fromDeg: (Math.round((motion.headingDeg + 180) / DIRECTION_STEP_DEG) * DIRECTION_STEP_DEG) % 360,
    speedMps: Math.min(MAX_SPEED_MPS, Math.round(motion.speedMps / SPEED_STEP_MPS) * SPEED_STEP_MPS),
  };
}

export function isSimilarMotion(first: MotionVector, second: MotionVector): boolean {
  const angle = toRadians(first.fromDeg - second.fromDeg);
  const differenceMps = Math.hypot(
    first.speedMps - second.speedMps * Math.cos(angle),
    second.speedMps * Math.sin(angle),
  );
  return differenceMps < MIN_SIGNIFICANT_DIFFERENCE_MPS;
}

export function formatMotionDirection(fromDeg: number): string {
  return `${fromDeg}° ${getCompassPoint(fromDeg)}`;
}

export function formatMotion({ fromDeg, speedMps }: MotionVector, units: UnitSystem): string {
  return `From ${formatMotionDirection(fromDeg)} at ${formatValueWithUnit(speedMps, QUANTITIES.speed[units])}`;
}
