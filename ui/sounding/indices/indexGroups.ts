import type { Wind } from '@/core/sounding/profile';
import {
  createFixedQuantity,
  type FormattedValue,
  formatValue,
  QUANTITIES,
  type Quantity,
  type UnitSystem,
} from '@/core/units';
import type { ParcelKind, Sounding, SoundingIndices } from '@/state/sounding/endpoints';

import { formatWind, getMotion } from '../formatting';

export interface IndexEntry extends FormattedValue {
  label: string;
  explanation: string;
}

const ENERGY = createFixedQuantity('J/kg', 0);
const HELICITY = createFixedQuantity('m²/s²', 0);
const LAPSE_RATE = createFixedQuantity('°C/km', 1);
const RATIO = createFixedQuantity('', 1);

const CAPE_EXPLANATIONS: Record<ParcelKind, string> = {
  surfaceBased: 'air lifted from the ground',
  mixedLayer: 'the average air of the lowest 100 hPa',
  mostUnstable: 'the most unstable air in the lowest 300 hPa',
};

export function createIndexGroups({ indices, parcels }: Sounding, kind: ParcelKind, units: UnitSystem) {
  const createEntry = (
    label: string,
    key: keyof SoundingIndices,
    quantity: Quantity,
    explanation: string,
  ) => ({
    label,
    explanation,
    ...formatValue(indices[key], quantity[units]),
  });
  const createWindEntry = (label: string, wind: Wind | null, explanation: string) => ({
    label,
    explanation,
    ...formatWind(wind, units),
  });
  // The missing CAPE of a truncated profile would move the value away from zero.
  const markBound = (entry: IndexEntry, parcelKind: ParcelKind) =>
    parcels[parcelKind]?.isTruncated && /[1-9]/.test(entry.value)
      ? { ...entry, value: `${entry.value.startsWith('−') ? '≤' : '≥'}${entry.value}` }
      : entry;
  const { height, speed, depth } = QUANTITIES;
  return {
    parcel: [
      markBound(
        createEntry(
          'CAPE',
          `${kind}Cape`,
          ENERGY,
          `The energy that an updraft gains from ${CAPE_EXPLANATIONS[kind]}; more than 2,500 J/kg is strong instability.`,
        ),
        kind,
      ),
      createEntry(
        'CIN',
        `${kind}Cin`,
        ENERGY,
        'The energy needed to lift the parcel through the cap; storms rarely start below −100 J/kg without strong lift.',
      ),
      createEntry(
        'LCL',
        `${kind}LclAglM`,
        height,
        'The lifting condensation level is the cloud base above ground, and low bases favor tornadoes.',
      ),
      createEntry(
        'LFC',
        `${kind}LfcAglM`,
        height,
        'The level of free convection is the height above ground from which the parcel rises by itself.',
      ),
      createEntry(
        'EL',
        `${kind}ElAglM`,
        height,
        'The equilibrium level is the height above ground where the parcel stops being buoyant and the anvil spreads.',
      ),
    ],
    composites: [
      markBound(
        createEntry(
          'Significant tornado',
          'significantTornado',
          RATIO,
          'Combines surface CAPE, cloud base, 0–1 km helicity and 0–6 km shear; most EF2 or stronger tornadoes occur above 1.',
        ),
        'surfaceBased',
      ),
      markBound(
        createEntry(
          'Supercell',
          'supercellComposite',
          RATIO,
          'Combines most unstable CAPE with effective helicity and shear; values above 1 favor right-moving supercells.',
        ),
        'mostUnstable',
      ),
    ],
    shear: [
      createEntry(
        '0–1 km shear',
        'shear0To1KmMps',
        speed,
        'The change of the wind over the lowest kilometer, which is large near tornadic supercells.',
      ),
      createEntry(
        '0–6 km shear',
        'shear0To6KmMps',
        speed,
        'The change of the wind over the lowest 6 km; supercells become likely from about 18 m/s (40 mph).',
      ),
      createEntry(
        'Effective shear',
        'effectiveShearMps',
        speed,
        'The change of the wind from the base of the storm’s inflow to half of its depth, which also suits elevated storms.',
      ),
      createEntry(
        '0–1 km SRH',
        'srh0To1Km',
        HELICITY,
        'Storm-relative helicity is the spin that a right-moving storm can draw in; more than 100 in this layer raises the tornado threat.',
      ),
      createEntry(
        '0–3 km SRH',
        'srh0To3Km',
        HELICITY,
        'Storm-relative helicity in the lowest 3 km is twice the hodograph’s shaded area; more than 250 favors strongly rotating updrafts.',
      ),
      createEntry(
        'Effective SRH',
        'effectiveSrh',
        HELICITY,
        'Storm-relative helicity in only the layer whose air is unstable enough to feed a storm.',
      ),
    ],
    motion: [
      createWindEntry(
        'Right mover',
        getMotion(indices, 'rightMover'),
        'The direction that a right-moving supercell comes from, and its speed, by the Bunkers method (RM on the hodograph).',
      ),
      createWindEntry(
        'Left mover',
        getMotion(indices, 'leftMover'),
        'The direction that a left-moving supercell comes from, and its speed, by the Bunkers method (LM on the hodograph).',
      ),
      createWindEntry(
        'Mean wind',
        getMotion(indices, 'meanWind'),
        'The average wind of the lowest 6 km, which steers ordinary storms.',
      ),
    ],
    environment: [
      createEntry(
        '0–3 km lapse',
        'lapseRate0To3KmCPerKm',
        LAPSE_RATE,
        'How fast the air cools with height near the ground; more than 8 °C/km favors strong gusts and low-level updrafts.',
      ),
      createEntry(
        '700–500 lapse',
        'lapseRate700To500HpaCPerKm',
        LAPSE_RATE,
        'How fast the air cools from 700 to 500 hPa; more than 7 °C/km favors large hail.',
      ),
      createEntry(
        'Freezing level',
        'freezingLevelAglM',
        height,
        'The lowest height above ground at 0 °C or colder; the lower it is, the less hail melts as it falls.',
      ),
      createEntry(
        'DCAPE',
        'downdraftCape',
        ENERGY,
        'Downdraft CAPE is the energy of rain-cooled air that sinks to the ground; more than 1,000 J/kg favors damaging gusts.',
      ),
      createEntry(
        'Precip. water',
        'precipitableWaterMm',
        depth,
        'Precipitable water is the depth of rain if all the vapor overhead fell at once, and high values favor flooding rain.',
      ),
    ],
  } satisfies Record<string, IndexEntry[]>;
}
