/** What a screen reader says in place of each chart. */
import { getLevelWind, type Wind } from '@/core/sounding/profile';
import {
  createFixedQuantity,
  formatValueWithUnit,
  QUANTITIES,
  type Quantity,
  type UnitSystem,
} from '@/core/units';
import type { ParcelKind, Sounding } from '@/state/sounding/endpoints';

import { formatWind, getMotion, PARCEL_NAMES } from './formatting';

const ENERGY = createFixedQuantity('joules per kilogram', 0);
const HELICITY = createFixedQuantity('square meters per square second', 0);

function describeValue(
  name: string,
  value: number | null | undefined,
  quantity: Quantity,
  units: UnitSystem,
): string {
  return value == null ? '' : `${name} ${formatValueWithUnit(value, quantity[units])}.`;
}

const joinSentences = (sentences: string[]) => sentences.filter(Boolean).join(' ');

export function describeThermodynamics(
  { levels, parcels, indices }: Sounding,
  kind: ParcelKind,
  units: UnitSystem,
): string {
  const { temperature, height } = QUANTITIES;
  const capeName = `${PARCEL_NAMES[kind]} parcel CAPE${parcels[kind]?.isTruncated ? ' at least' : ''}`;
  return joinSentences([
    'Skew-T diagram.',
    describeValue('Surface temperature', levels[0]?.temperatureC, temperature, units),
    describeValue('Dewpoint', levels[0]?.dewpointC, temperature, units),
    describeValue(capeName, indices[`${kind}Cape`], ENERGY, units),
    describeValue('Inhibition', indices[`${kind}Cin`], ENERGY, units),
    describeValue('Cloud base', indices[`${kind}LclAglM`], height, units),
    describeValue('Freezing level', indices.freezingLevelAglM, height, units),
    describeValue('The profile ends at', levels.at(-1)?.heightAglM, height, units),
  ]);
}

export function describeWinds({ levels: [surface], indices }: Sounding, units: UnitSystem): string {
  const describeWind = (name: string, wind: Wind | null | undefined) => {
    const { value, unit } = formatWind(wind, units);
    return wind ? `${`${name} ${value.replace('/', ' at ')} ${unit}`.trim()}.` : '';
  };
  return joinSentences([
    'Hodograph.',
    describeWind('Surface wind from', surface && getLevelWind(surface)),
    describeValue('Shear in the lowest 6 kilometers', indices.shear0To6KmMps, QUANTITIES.speed, units),
    describeValue('Helicity in the lowest 3 kilometers', indices.srh0To3Km, HELICITY, units),
    describeWind('A right-moving supercell comes from', getMotion(indices, 'rightMover')),
  ]);
}
