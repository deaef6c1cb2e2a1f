import { type FormattedValue, formatValue, type UnitSystem } from '../units';
import { type ProductCode, PRODUCTS } from './products';
import type { GateReading } from './sampling';

const READING_TEXTS = {
  rangeFolded: 'Range folded',
  noEcho: 'No echo',
  outOfRange: 'Out of range',
  notScanned: 'Not scanned',
};

export function formatReading(
  reading: GateReading,
  productCode: ProductCode,
  units: UnitSystem,
): FormattedValue {
  if (reading.kind !== 'value') return { value: READING_TEXTS[reading.kind], unit: '' };
  const { palette, quantity } = PRODUCTS[productCode];
  if (!palette.categories) return formatValue(reading.value, quantity[units]);
  const category = palette.categories.find(({ value }) => value === reading.value);
  return { value: category?.name ?? 'Unknown', unit: '' };
}

/** Radial velocity is negative toward the radar. Other readings have no direction. */
export function getReadingDirection(
  reading: GateReading,
  productCode: ProductCode,
): 'toward' | 'away' | null {
  const isVelocity = productCode === 'VEL' || productCode === 'SRV';
  if (!isVelocity || reading.kind !== 'value' || reading.value === 0) return null;
  return reading.value < 0 ? 'toward' : 'away';
}
