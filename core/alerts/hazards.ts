import { getCompassPoint } from '../geo/greatCircle';
import { formatValue, MM_PER_INCH, MPS_PER_MPH, QUANTITIES, type UnitSystem } from '../units';
import type { Hazards } from './types';

export interface HazardValue {
  label: string;
  value: string;
  unit?: string;
}

function describeTag(label: string, tag: string | null): HazardValue | null {
  return tag ? { label, value: tag.charAt(0) + tag.slice(1).toLowerCase() } : null;
}

function describeAmount(
  label: string,
  amount: number,
  quantity: 'depth' | 'speed',
  units: UnitSystem,
  prefix: string,
) {
  const { value, unit } = formatValue(amount, QUANTITIES[quantity][units]);
  return amount > 0 ? { label, value: prefix + value, unit } : null;
}

/** Every tagged hazard except the damage threat and the motion. */
export function describeHazards(hazards: Hazards, units: UnitSystem): HazardValue[] {
  const getPrefix = (isUpperBound: boolean) => (isUpperBound ? 'Up to ' : '');
  return [
    describeTag('Risk level', hazards.riskColor),
    describeTag('Tornado', hazards.tornado),
    describeTag('Waterspout', hazards.waterspout),
    describeTag('Flash flood', hazards.flashFlood),
    describeTag('Snow squall', hazards.snowSquall),
    describeAmount(
      'Hail',
      (hazards.hailIn ?? 0) * MM_PER_INCH,
      'depth',
      units,
      getPrefix(hazards.isHailUpperBound),
    ),
    describeAmount(
      'Wind',
      (hazards.windMph ?? 0) * MPS_PER_MPH,
      'speed',
      units,
      getPrefix(hazards.isWindUpperBound),
    ),
  ].filter((hazard) => hazard !== null);
}

export function describeAllHazards(hazards: Hazards, units: UnitSystem): HazardValue[] {
  const { motion } = hazards;
  const movement =
    motion &&
    describeAmount('Moving', motion.speedMps, 'speed', units, `${getCompassPoint(motion.headingDeg)} `);
  return [
    ...describeHazards(hazards, units),
    movement,
    describeTag('Damage threat', hazards.damageThreat),
  ].filter((hazard) => hazard !== null);
}

export const formatHazardValue = ({ value, unit = '' }: HazardValue): string =>
  `${value.toLowerCase()} ${unit}`.trim();
