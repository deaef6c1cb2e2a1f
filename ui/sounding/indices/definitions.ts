import { createFixedQuantity, QUANTITIES, type Quantity } from '@/core/units';
import type { ParcelKind, SoundingIndices } from '@/state/sounding/endpoints';

export interface IndexDefinition {
  label: string;
  key: keyof SoundingIndices;
  quantity: Quantity;
  /** The parcel whose CAPE the index is proportional to. */
  capeParcel?: ParcelKind;
  explanation: string;
}

const ENERGY = createFixedQuantity('J/kg', 0);
const HELICITY = createFixedQuantity('m²/s²', 0);
const LAPSE_RATE = createFixedQuantity('°C/km', 1);
const RATIO = createFixedQuantity('', 1);
const { height, speed, depth } = QUANTITIES;

const PARCEL_SOURCES: Record<ParcelKind, string> = {
  surfaceBased: 'air lifted from the ground',
  mixedLayer: 'the average air of the lowest 100 hPa',
  mostUnstable: 'the most unstable air in the lowest 300 hPa',
};

export const getParcelDefinitions = (kind: ParcelKind): IndexDefinition[] => [
  {
    label: 'CAPE',
    key: `${kind}Cape`,
    quantity: ENERGY,
    capeParcel: kind,
    explanation: `The energy that an updraft gains from ${PARCEL_SOURCES[kind]}; more than 2,500 J/kg is strong instability.`,
  },
  {
    label: 'CIN',
    key: `${kind}Cin`,
    quantity: ENERGY,
    explanation:
      'The energy needed to lift the parcel through the cap; storms rarely start below −100 J/kg without strong lift.',
  },
  {
    label: 'LCL',
    key: `${kind}LclAglM`,
    quantity: height,
    explanation:
      'The lifting condensation level is the cloud base above ground, and low bases favor tornadoes.',
  },
  {
    label: 'LFC',
    key: `${kind}LfcAglM`,
    quantity: height,
    explanation:
      'The level of free convection is the height above ground from which the parcel rises by itself.',
  },
  {
    label: 'EL',
    key: `${kind}ElAglM`,
    quantity: height,
    explanation:
      'The equilibrium level is the height above ground where the parcel stops being buoyant and the anvil spreads.',
  },
];

export const COMPOSITE_DEFINITIONS: IndexDefinition[] = [
  {
    label: 'Significant tornado',
    key: 'significantTornado',
    quantity: RATIO,
    capeParcel: 'surfaceBased',
    explanation:
      'Combines surface CAPE, cloud base, 0–1 km helicity and 0–6 km shear; most EF2 or stronger tornadoes occur above 1.',
  },
  {
    label: 'Supercell',
    key: 'supercellComposite',
    quantity: RATIO,
    capeParcel: 'mostUnstable',
    explanation:
      'Combines most unstable CAPE with effective helicity and shear; values above 1 favor right-moving supercells.',
  },
];

export const SHEAR_DEFINITIONS: IndexDefinition[] = [
  {
    label: '0–1 km shear',
    key: 'shear0To1KmMps',
    quantity: speed,
    explanation: 'The change of the wind over the lowest kilometer, which is large near tornadic supercells.',
  },
  {
    label: '0–6 km shear',
    key: 'shear0To6KmMps',
    quantity: speed,
    explanation:
      'The change of the wind over the lowest 6 km; supercells become likely from about 18 m/s (40 mph).',
  },
  {
    label: 'Effective shear',
    key: 'effectiveShearMps',
    quantity: speed,
    explanation:
      'The change of the wind from the base of the storm’s inflow to half of its depth, which also suits elevated storms.',
  },
  {
    label: '0–1 km SRH',
    key: 'srh0To1Km',
    quantity: HELICITY,
    explanation:
      'Storm-relative helicity is the spin that a right-moving storm can draw in; more than 100 in this layer raises the tornado threat.',
  },
  {
    label: '0–3 km SRH',
    key: 'srh0To3Km',
    quantity: HELICITY,
    explanation:
      'Storm-relative helicity in the lowest 3 km is twice the hodograph’s shaded area; more than 250 favors strongly rotating updrafts.',
  },
  {
    label: 'Effective SRH',
    key: 'effectiveSrh',
    quantity: HELICITY,
    explanation: 'Storm-relative helicity in only the layer whose air is unstable enough to feed a storm.',
  },
];

export const ENVIRONMENT_DEFINITIONS: IndexDefinition[] = [
  {
    label: '0–3 km lapse',
    key: 'lapseRate0To3KmCPerKm',
    quantity: LAPSE_RATE,
    explanation:
      'How fast the air cools with height near the ground; more than 8 °C/km favors strong gusts and low-level updrafts.',
  },
  {
    label: '700–500 lapse',
    key: 'lapseRate700To500HpaCPerKm',
    quantity: LAPSE_RATE,
    explanation: 'How fast the air cools from 700 to 500 hPa; more than 7 °C/km favors large hail.',
  },
  {
    label: 'Freezing level',
    key: 'freezingLevelAglM',
    quantity: height,
    explanation:
      'The lowest height above ground at 0 °C or colder; the lower it is, the less hail melts as it falls.',
  },
  {
    label: 'DCAPE',
    key: 'downdraftCape',
    quantity: ENERGY,
    explanation:
      'Downdraft CAPE is the energy of rain-cooled air that sinks to the ground; more than 1,000 J/kg favors damaging gusts.',
  },
  {
    label: 'Precip. water',
    key: 'precipitableWaterMm',
    quantity: depth,
    explanation:
      'Precipitable water is the depth of rain if all the vapor overhead fell at once, and high values favor flooding rain.',
  },
];

export const MOTION_DEFINITIONS = [
  {
    label: 'Right mover',
    name: 'rightMover',
    explanation:
      'The direction that a right-moving supercell comes from, and its speed, by the Bunkers method (RM on the hodograph).',
  },
  {
    label: 'Left mover',
    name: 'leftMover',
    explanation:
      'The direction that a left-moving supercell comes from, and its speed, by the Bunkers method (LM on the hodograph).',
  },
  {
    label: 'Mean wind',
    name: 'meanWind',
    explanation: 'The average wind of the lowest 6 km, which steers ordinary storms (MW on the hodograph).',
  },
] as const;
