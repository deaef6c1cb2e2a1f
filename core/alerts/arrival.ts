import { getDistanceM, type LatLon } from '../geo/greatCircle';
import { formatDuration, formatTime, HOUR_MS, MINUTE_MS, type TimeDisplay } from '../time';
import { type Approach, estimateApproach, getTrackOffset } from '../tracks/arrival';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '../units';
import { containsPosition, toLatLon } from './geometry';
import type { AlertFields, StormMotion } from './types';

/** A storm's motion says little about where it is after this long. */
const MAX_LEAD_TIME_MS = 2 * HOUR_MS;
/** The reported position is the storm's centre or leading edge, and the rest of it follows. */
const PASSAGE_DURATION_MS = 10 * MINUTE_MS;
/** A storm that passes farther from a saved location is not listed for it. */
const MAX_PASSING_DISTANCE_M = 25_000;

/** Returns the points of a line of storms whose tracks lead exactly through `target`. */
function getAlignedPoints(line: LatLon[], headingDeg: number, target: LatLon): LatLon[] {
  return line.flatMap((start, index) => {
    const end = line[index + 1];
    if (!end) return [];
    const startOffsetM = getTrackOffset(start, headingDeg, target).acrossM;
    const endOffsetM = getTrackOffset(end, headingDeg, target).acrossM;
    if (startOffsetM * endOffsetM >= 0) return [];
    const ratio = startOffsetM / (startOffsetM - endOffsetM);
    return { lat: start.lat + ratio * (end.lat - start.lat), lon: start.lon + ratio * (end.lon - start.lon) };
  });
}

/** The approach of the cell, or of the part of the line, that matters most to `target`. */
export function estimateWarningApproach(motion: StormMotion, target: LatLon): Approach | null {
  const positions = motion.positions
    .map(toLatLon)
    .concat(getAlignedPoints(motion.positions.map(toLatLon), motion.headingDeg, target))
    .sort((first, second) => getDistanceM(first, target) - getDistanceM(second, target));
  const { headingDeg, speedMps } = motion;
  const approaches = positions.map((position) =>
    estimateApproach({ ...position, headingDeg, speedMps, timeMs: Date.parse(motion.time) }, target),
  );
  return approaches.find(({ kind }) => kind === 'arriving') ?? approaches[0] ?? null;
}

interface DisplayOptions {
  nowMs: number;
  units: UnitSystem;
  timeDisplay: TimeDisplay;
}

const USER_WORDING = { object: 'you', place: 'at your location' };
const PLACE_WORDING = { object: 'it', place: 'there' };

function hasPassed({ kind, timeMs }: Approach, nowMs: number): boolean {
  return kind === 'receding' || timeMs - nowMs < (kind === 'arriving' ? -PASSAGE_DURATION_MS : 0);
}

/** Returns null when the closest approach is too far ahead for an estimate. */
export function describeApproach(
  approach: Approach,
  { nowMs, units, timeDisplay }: DisplayOptions,
  { object, place } = USER_WORDING,
): string | null {
  const { kind, distanceM, timeMs } = approach;
  const remainingMs = timeMs - nowMs;
  const time = formatTime(timeMs, timeDisplay).replaceAll(' ', '\u00A0');
  const distance = formatValueWithUnit(distanceM, QUANTITIES.distance[units]).replace(' ', '\u00A0');
  if (kind === 'stationary') return `Storm is nearly stationary, ${distance} from ${object}`;
  if (hasPassed(approach, nowMs)) return `Storm is moving away from ${object}`;
  if (remainingMs > MAX_LEAD_TIME_MS) return null;
  if (kind === 'passing') return `Storm passes ${distance} from ${object} about ${time}`;
  if (remainingMs < MINUTE_MS) return `Storm is ${place} about now`;
  return `Storm arrives about ${time}, in\u00A0${formatDuration(remainingMs).replaceAll(' ', '\u00A0')}`;
}

/** What `alert` means for a saved location; null when it neither covers nor approaches the location. */
export function describeLocationImpact(
  alert: AlertFields,
  location: LatLon & { name: string },
  options: DisplayOptions,
): { title: string; estimate: string | null } | null {
  const { motion } = alert.hazards;
  const approach = motion && estimateWarningApproach(motion, location);
  const estimate = approach && describeApproach(approach, options, PLACE_WORDING);
  if (containsPosition(alert, location))
    return { title: `${location.name} is inside this ${alert.kind}`, estimate };
  if (!approach || !estimate || hasPassed(approach, options.nowMs)) return null;
  if (approach.distanceM > MAX_PASSING_DISTANCE_M) return null;
  return { title: `${location.name} is ${approach.kind === 'arriving' ? 'in' : 'near'} the path`, estimate };
}
