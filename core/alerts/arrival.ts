import { getBearingDeg, getDistanceM, type LatLon, toRadians } from '../geo/greatCircle';
import { SECOND_MS } from '../time';
import { toLatLon } from './geometry';
import type { StormMotion } from './types';

/** A position this close to the track of a cell, or of the end of a line, is in its path. */
const PATH_HALF_WIDTH_M = 8000;

/** Returns when the storm reaches `target` at its reported motion, or null when it passes to one side. */
export function getArrivalTimeMs(motion: StormMotion, target: LatLon): number | null {
  if (motion.speedMps <= 0) return null;
  const offsets = motion.positions.map(toLatLon).map((position) => {
    const distanceM = getDistanceM(position, target);
    const angle = toRadians(getBearingDeg(position, target) - motion.headingDeg);
    return { alongM: distanceM * Math.cos(angle), acrossM: distanceM * Math.sin(angle) };
  });
  const lineDistancesM = offsets.flatMap((start, index) => {
    const end = offsets[index + 1];
    if (!end || start.acrossM * end.acrossM >= 0) return [];
    return [start.alongM + ((end.alongM - start.alongM) * start.acrossM) / (start.acrossM - end.acrossM)];
  });
  const pointDistancesM = offsets
    .filter(({ acrossM }) => Math.abs(acrossM) <= PATH_HALF_WIDTH_M)
    .map(({ alongM }) => alongM);
  const distanceM = Math.min(...lineDistancesM, ...pointDistancesM);
  return Number.isFinite(distanceM)
    ? Date.parse(motion.time) + (distanceM / motion.speedMps) * SECOND_MS
    : null;
}
