import { createFixedQuantity, formatNumber, QUANTITIES, type Quantity } from '../units';
import {
  CORRELATION_PALETTE,
  DIFFERENTIAL_PHASE_PALETTE,
  DIFFERENTIAL_REFLECTIVITY_PALETTE,
  type RadarPalette,
  REFLECTIVITY_PALETTE,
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
    explanation: 'Wind toward (green) or away (red)',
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
} satisfies Record<string, ProductDefinition>;

export type ProductCode = keyof typeof PRODUCTS;

export const PRODUCT_CODES = Object.keys(PRODUCTS) as ProductCode[];

/** Aliased velocity can show the wrong direction, so it is never labelled as plain velocity. */
export function getProductLabel(productCode: ProductCode, isRawVelocity = false): string {
  return isRawVelocity ? 'Raw velocity' : PRODUCTS[productCode].shortName;
}

export function formatTilt(tiltDeg: number): string {
  return `${formatNumber(tiltDeg, 1)}°`;
}
