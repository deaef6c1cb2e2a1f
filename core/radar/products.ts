import { createFixedQuantity, createUnit, formatNumber, QUANTITIES, type Quantity } from '../units';
import {
  ECHO_TOP_PALETTE,
  HYDROMETEOR_PALETTE,
  INTEGRATED_LIQUID_PALETTE,
  ONE_HOUR_RAINFALL_PALETTE,
  RAIN_RATE_PALETTE,
  STORM_TOTAL_PALETTE,
} from './derivedPalettes';
import {
  CORRELATION_PALETTE,
  DIFFERENTIAL_PHASE_PALETTE,
  DIFFERENTIAL_REFLECTIVITY_PALETTE,
  type RadarPalette,
  REFLECTIVITY_PALETTE,
  SPECIFIC_PHASE_PALETTE,
  SPECTRUM_WIDTH_PALETTE,
  VELOCITY_PALETTE,
} from './palettes';

export interface ProductDefinition {
  name: string;
  /** Fits a chip or a column of the Inspector. */
  shortName: string;
  explanation: string;
  quantity: Quantity;
  palette: RadarPalette;
}

const CLASS_NUMBER = createFixedQuantity('', 0);
export const STORM_HEIGHT: Quantity = {
  metric: createUnit('km', 1, 0.001),
  imperial: createUnit('kft', 0, 1 / 304.8),
};

export const PRODUCTS = {
  REF: {
    name: 'Reflectivity',
    shortName: 'Reflectivity',
    explanation: 'How heavy the rain, hail or snow is',
    quantity: QUANTITIES.reflectivity,
    palette: REFLECTIVITY_PALETTE,
  },
  VEL: {
    name: 'Velocity',
    shortName: 'Velocity',
    explanation: 'Wind toward or away from the radar',
    quantity: QUANTITIES.speed,
    palette: VELOCITY_PALETTE,
  },
  SRV: {
    name: 'Storm-relative velocity',
    shortName: 'Storm-relative',
    explanation: 'Rotation, with storm motion removed',
    quantity: QUANTITIES.speed,
    palette: VELOCITY_PALETTE,
  },
  SW: {
    name: 'Spectrum width',
    shortName: 'Spectrum width',
    explanation: 'Turbulence and wind shear',
    quantity: QUANTITIES.speed,
    palette: SPECTRUM_WIDTH_PALETTE,
  },
  ZDR: {
    name: 'Differential reflectivity',
    shortName: 'Diff. reflectivity',
    explanation: 'High in big drops, near zero in hail',
    quantity: createFixedQuantity('dB', 1),
    palette: DIFFERENTIAL_REFLECTIVITY_PALETTE,
  },
  CC: {
    name: 'Correlation coefficient',
    shortName: 'Correlation',
    explanation: 'High in rain, low in tornado debris',
    quantity: createFixedQuantity('', 2),
    palette: CORRELATION_PALETTE,
  },
  PHI: {
    name: 'Differential phase',
    shortName: 'Diff. phase',
    explanation: 'Climbs along the beam in heavy rain',
    quantity: createFixedQuantity('deg', 0),
    palette: DIFFERENTIAL_PHASE_PALETTE,
  },
  KDP: {
    name: 'Specific differential phase',
    shortName: 'Specific phase',
    explanation: 'Heavy rain, even when mixed with hail',
    quantity: createFixedQuantity('deg/km', 2),
    palette: SPECIFIC_PHASE_PALETTE,
  },
  HCA: {
    name: 'Hydrometeor class',
    shortName: 'Hydro class',
    explanation: 'Rain, hail, snow or clutter at this tilt',
    quantity: CLASS_NUMBER,
    palette: HYDROMETEOR_PALETTE,
  },
  CREF: {
    name: 'Composite reflectivity',
    shortName: 'Composite',
    explanation: 'The strongest echo at any height',
    quantity: QUANTITIES.reflectivity,
    palette: REFLECTIVITY_PALETTE,
  },
  VIL: {
    name: 'Vertically integrated liquid',
    shortName: 'VIL',
    explanation: 'Water held aloft; high values mean hail',
    quantity: createFixedQuantity('kg/m²', 1),
    palette: INTEGRATED_LIQUID_PALETTE,
  },
  ET: {
    name: 'Echo tops',
    shortName: 'Echo tops',
    explanation: 'How tall the storm is, above sea level',
    quantity: STORM_HEIGHT,
    palette: ECHO_TOP_PALETTE,
  },
  HHC: {
    name: 'Hybrid hydrometeor class',
    shortName: 'Hybrid class',
    explanation: 'Rain, hail or snow nearest the ground',
    quantity: CLASS_NUMBER,
    palette: HYDROMETEOR_PALETTE,
  },
  RATE: {
    name: 'Rain rate',
    shortName: 'Rain rate',
    explanation: 'How fast rain is falling now',
    quantity: QUANTITIES.rainRate,
    palette: RAIN_RATE_PALETTE,
  },
  OHA: {
    name: 'One-hour rainfall',
    shortName: '1-hour rain',
    explanation: 'Estimated rain in the past hour',
    quantity: QUANTITIES.depth,
    palette: ONE_HOUR_RAINFALL_PALETTE,
  },
  STA: {
    name: 'Storm total rainfall',
    shortName: 'Storm total',
    explanation: 'Estimated rain since the storm began',
    quantity: QUANTITIES.depth,
    palette: STORM_TOTAL_PALETTE,
  },
} satisfies Record<string, ProductDefinition>;

export type ProductCode = keyof typeof PRODUCTS;

export const PRODUCT_CODES = Object.keys(PRODUCTS) as ProductCode[];

interface ProductGroup {
  title: string;
  hasTilts: boolean;
  codes: readonly ProductCode[];
}

/** In the order of the Product Picker. */
const PRODUCT_GROUPS: readonly ProductGroup[] = [
  { title: 'Reflectivity and wind', hasTilts: true, codes: ['REF', 'VEL', 'SRV', 'SW'] },
  { title: 'Dual polarization', hasTilts: true, codes: ['ZDR', 'CC', 'PHI', 'KDP', 'HCA'] },
  { title: 'Whole storm', hasTilts: false, codes: ['CREF', 'VIL', 'ET'] },
  { title: 'Precipitation', hasTilts: false, codes: ['HHC', 'RATE', 'OHA', 'STA'] },
];

export const TERMINAL_RADAR_PRODUCT_CODES: readonly ProductCode[] = ['REF', 'VEL'];

export function getProductGroups(availableCodes: readonly ProductCode[] = PRODUCT_CODES): ProductGroup[] {
  return PRODUCT_GROUPS.map((group) => ({
    ...group,
    codes: group.codes.filter((code) => availableCodes.includes(code)),
  })).filter((group) => group.codes.length > 0);
}

export function isReflectivity(productCode: ProductCode): boolean {
  return PRODUCTS[productCode].quantity === QUANTITIES.reflectivity;
}

export function hasTilts(productCode: ProductCode): boolean {
  return PRODUCT_GROUPS.some((group) => group.hasTilts && group.codes.includes(productCode));
}

/** Aliased velocity can show the wrong direction, so it is never labelled as plain velocity. */
export function getProductLabel(productCode: ProductCode, isRawVelocity = false): string {
  if (!isRawVelocity) return PRODUCTS[productCode].shortName;
  return productCode === 'SRV' ? 'Raw storm-relative' : 'Raw velocity';
}

export function formatTilt(tiltDeg: number): string {
  return `${formatNumber(tiltDeg, 1)}°`;
}
