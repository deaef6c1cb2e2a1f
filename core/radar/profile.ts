import { getBeamHeightM, getSlantRangeM } from './beam';
import type { GateReading } from './sampling';

/** No storm reaches this height, and a higher beam would flatten the rest of the plot. */
const MAX_HEIGHT_M = 22_000;

export interface ProfileLevel {
  tilt: number;
  /** The beam's centre above sea level. */
  heightM: number;
  /** Undefined until the sweep has loaded. */
  reading: GateReading | undefined;
}

/** Returns the tilts that pass over a point, in the order of `samples`. */
export function getProfileLevels(
  samples: readonly Omit<ProfileLevel, 'heightM'>[],
  groundRangeM: number,
  antennaElevationM: number,
): ProfileLevel[] {
  return samples
    .map((sample) => ({
      ...sample,
      heightM: antennaElevationM + getBeamHeightM(getSlantRangeM(groundRangeM, sample.tilt), sample.tilt),
    }))
    .filter(({ heightM, reading }) => heightM <= MAX_HEIGHT_M && reading?.kind !== 'outOfRange');
}

export function getLevelValue({ reading }: ProfileLevel): number | null {
  return reading?.kind === 'value' ? reading.value : null;
}
