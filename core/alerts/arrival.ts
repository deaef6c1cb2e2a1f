import { getDistanceM, type LatLon } from '../geo/greatCircle';
import { formatDuration, formatTime, HOUR_MS, MINUTE_MS, type TimeDisplay } from '../time';
import { type Approach, estimateApproach, getTrackOffset } from '../tracks/arrival';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '../units';
import { toLatLon } from './geometry';
import type { StormMotion } from './types';

/** A storm's motion says little about where it is after this long. */
const MAX_LEAD_TIME_MS = 2 * HOUR_MS;
/** The reported position is the storm's centre or leading edge, and the rest of it follows. */
const PASSAGE_DURATION_MS = 10 * MINUTE_MS;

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

/** Returns null when the closest approach is too far ahead for an estimate. */
export function describeApproach(
  { kind, distanceM, timeMs }: Approach,
  { nowMs, units, timeDisplay }: DisplayOptions,
): string | null {
  const remainingMs = timeMs - nowMs;
  const time = formatTime(timeMs, timeDisplay).replaceAll(' ', '\u00A0');
  const distance = formatValueWithUnit(distanceM, QUANTITIES.distance[units]).replace(' ', '\u00A0');
  if (kind === 'stationary') return `Storm is nearly stationary, ${distance} from you`;
  if (kind === 'receding' || remainingMs < (kind === 'arriving' ? -PASSAGE_DURATION_MS : 0)) {
    return 'Storm is moving away from you';
  }
  if (remainingMs > MAX_LEAD_TIME_MS) return null;
  if (kind === 'passing') return `Storm passes ${distance} from you about ${time}`;
  if (remainingMs < MINUTE_MS) return 'Storm is at your location about now';
  return `Storm arrives about ${time}, in\u00A0${formatDuration(remainingMs).replaceAll(' ', '\u00A0')}`;
}
