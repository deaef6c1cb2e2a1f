import { type RadarPalette, REFLECTIVITY_PALETTE } from '../radar/palettes';
import { createFixedQuantity, createUnit, QUANTITIES, type Quantity } from '../units';
import * as palettes from './palettes';

export interface ProductStyle {
  /** Short enough for a chip. */
  label: string;
  palette: RadarPalette;
  quantity: Quantity;
  hasIsolines: boolean;
  /** False for fields of cell maxima, which follow the radar's smoothing setting. */
  isContinuous: boolean;
  /** The Inspector's text for a covered position where nothing was detected. */
  emptyText: string;
}

const ENERGY = createFixedQuantity('J/kg', 0);
const HELICITY = createFixedQuantity('m²/s²', 0);
const PER_SECOND = createUnit('/s', 3, 0.001);
const AZIMUTHAL_SHEAR: Quantity = { metric: PER_SECOND, imperial: PER_SECOND };
const { depth, percentage, pressure, rainRate, reflectivity, speed, temperature } = QUANTITIES;

function createField(label: string, palette: RadarPalette, quantity: Quantity): ProductStyle {
  return { label, palette, quantity, hasIsolines: true, isContinuous: true, emptyText: 'None' };
}

function createImagery(...field: Parameters<typeof createField>): ProductStyle {
  return { ...createField(...field), hasIsolines: false };
}

function createMaxima(emptyText: string, ...field: Parameters<typeof createField>): ProductStyle {
  return { ...createImagery(...field), isContinuous: false, emptyText };
}

const createEchoes = (label: string) => createMaxima('No echo', label, REFLECTIVITY_PALETTE, reflectivity);
const createHail = (label: string, palette = palettes.HAIL_SIZE, quantity: Quantity = depth) => ({
  ...createMaxima('No hail', label, palette, quantity),
  hasIsolines: true,
});
const createRotation = (label: string) => ({
  ...createMaxima('None detected', label, palettes.ROTATION, AZIMUTHAL_SHEAR),
  hasIsolines: true,
});

export const PRODUCT_STYLES = {
  infrared: createImagery('Infrared', palettes.INFRARED, temperature),
  visible: createImagery('Visible', palettes.VISIBLE, percentage),
  'water-vapor': createImagery('Water vapor', palettes.WATER_VAPOR, temperature),
  'composite-reflectivity': createEchoes('Composite'),
  'lowest-reflectivity': createEchoes('Lowest altitude'),
  'precipitation-rate': createMaxima('None', 'Rain rate', palettes.PRECIPITATION_RATE, rainRate),
  'precipitation-1h': createMaxima('None', '1 h total', palettes.HOURLY_PRECIPITATION, depth),
  'precipitation-24h': createMaxima('None', '24 h total', palettes.TOTAL_PRECIPITATION, depth),
  temperature: createField('Temperature', palettes.TEMPERATURE, temperature),
  dewpoint: createField('Dewpoint', palettes.DEWPOINT, temperature),
  wind: createField('Wind', palettes.WIND, speed),
  gust: createField('Gust', palettes.WIND, speed),
  cape: createField('CAPE', palettes.CAPE, ENERGY),
  mucape: createField('MUCAPE', palettes.CAPE, ENERGY),
  cin: createField('CIN', palettes.CIN, ENERGY),
  'helicity-1km': createField('0–1 km helicity', palettes.HELICITY, HELICITY),
  'helicity-3km': createField('0–3 km helicity', palettes.HELICITY, HELICITY),
  'shear-6km': createField('0–6 km shear', palettes.SHEAR, speed),
  'simulated-reflectivity': createEchoes('Reflectivity'),
  pressure: createField('Pressure', palettes.PRESSURE, pressure),
  'precipitation-total': createField('Precipitation', palettes.TOTAL_PRECIPITATION, depth),
  'updraft-helicity': createMaxima('None', 'Updraft helicity', palettes.UPDRAFT_HELICITY, HELICITY),
  'hail-size': createHail('Hail size'),
  'hail-swath-1h': createHail('1 h hail swath'),
  'hail-swath-24h': createHail('24 h hail swath'),
  'hail-probability': createHail('Hail probability', palettes.HAIL_PROBABILITY, percentage),
  'low-level-rotation': createRotation('Low-level rotation'),
  'mid-level-rotation': createRotation('Mid-level rotation'),
  'rotation-track-1h': createRotation('1 h rotation track'),
  'rotation-track-24h': createRotation('24 h rotation track'),
} satisfies Record<string, ProductStyle>;

export type ProductId = keyof typeof PRODUCT_STYLES;

const EQUIVALENT_PRODUCTS: Partial<Record<ProductId, ProductId>> = { cape: 'mucape', mucape: 'cape' };

/** Returns `productId` if a model offers it, or else its equivalent, or else the model's first product. */
export function chooseOfferedProduct(productId: ProductId, offeredIds: readonly ProductId[]): ProductId {
  const preferredIds = [productId, EQUIVALENT_PRODUCTS[productId], offeredIds[0]];
  return preferredIds.find((id) => id && offeredIds.includes(id)) ?? productId;
}
