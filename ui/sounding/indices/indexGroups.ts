import { type FormattedValue, formatValue, type UnitSystem } from '@/core/units';
import type { ParcelKind, Sounding } from '@/state/sounding/endpoints';

import { formatWind, getMotion } from '../formatting';
import {
  COMPOSITE_DEFINITIONS,
  ENVIRONMENT_DEFINITIONS,
  getParcelDefinitions,
  type IndexDefinition,
  MOTION_DEFINITIONS,
  SHEAR_DEFINITIONS,
} from './definitions';

export interface IndexEntry extends FormattedValue {
  label: string;
  explanation: string;
}

/** The CAPE above a truncated profile would move a nonzero value away from zero. */
function formatBound(value: string): string {
  if (!/[1-9]/.test(value)) return value;
  return `${value.startsWith('−') ? '≤' : '≥'}${value}`;
}

export function createIndexGroups({ indices, parcels }: Sounding, kind: ParcelKind, units: UnitSystem) {
  const createEntry = ({ label, key, quantity, capeParcel, explanation }: IndexDefinition): IndexEntry => {
    const { value, unit } = formatValue(indices[key], quantity[units]);
    const isBound = capeParcel && parcels[capeParcel]?.isTruncated;
    return { label, explanation, unit, value: isBound ? formatBound(value) : value };
  };
  return {
    parcel: getParcelDefinitions(kind).map(createEntry),
    composites: COMPOSITE_DEFINITIONS.map(createEntry),
    shear: SHEAR_DEFINITIONS.map(createEntry),
    environment: ENVIRONMENT_DEFINITIONS.map(createEntry),
    motion: MOTION_DEFINITIONS.map(({ name, ...text }): IndexEntry => ({
      ...text,
      ...formatWind(getMotion(indices, name), units),
    })),
  };
}
