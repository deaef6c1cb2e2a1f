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
  return reading.kind === 'value'
    ? formatValue(reading.value, PRODUCTS[productCode].quantity[units])
    : { value: READING_TEXTS[reading.kind], unit: '' };
}

/** Radial velocity is negative toward the radar. Other readings have no direction. */
export function getReadingDirection(
  reading: GateReading,
  productCode: ProductCode,
): 'toward' | 'away' | null {
  if (productCode !== 'VEL' || reading.kind !== 'value' || reading.value === 0) return null;
  return reading.value < 0 ? 'toward' : 'away';
}
