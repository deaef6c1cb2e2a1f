import { getDirectionDeg, getSpeedMps, type Wind } from '@/core/sounding/profile';
import { formatTime, formatUtcHour } from '@/core/time';
import { type FormattedValue, formatValue, MISSING_VALUE, QUANTITIES, type UnitSystem } from '@/core/units';
import type { ParcelKind, SoundingIndices, SoundingStation } from '@/state/sounding/endpoints';

const CALM_SPEED_MPS = 0.25;

export const PARCEL_NAMES: Record<ParcelKind, string> = {
  surfaceBased: 'Surface',
  mixedLayer: 'Mixed layer',
  mostUnstable: 'Most unstable',
};

export function getMotion(
  indices: SoundingIndices,
  name: 'rightMover' | 'leftMover' | 'meanWind',
): Wind | null {
  const [uMps, vMps] = [indices[`${name}UMps`], indices[`${name}VMps`]];
  return uMps === null || vMps === null ? null : { uMps, vMps };
}

/** The direction that the wind blows from and its speed, such as 240°/25. */
export function formatWind(wind: Wind | null | undefined, units: UnitSystem): FormattedValue {
  if (!wind) return { value: MISSING_VALUE, unit: '' };
  if (getSpeedMps(wind) < CALM_SPEED_MPS) return { value: 'Calm', unit: '' };
  const { value, unit } = formatValue(getSpeedMps(wind), { ...QUANTITIES.speed[units], decimalCount: 0 });
  return { value: `${Math.round(getDirectionDeg(wind))}°/${value}`, unit };
}

export function formatLaunchTime(timeMs: number): string {
  return `${formatUtcHour(timeMs)} ${formatTime(timeMs, 'utc', 'date')}`;
}

export function formatStationName({ name, state }: SoundingStation): string {
  return state ? `${name}, ${state}` : name;
}
