import { formatValueWithUnit, type UnitSystem } from '../units';
import type { ProductStyle } from './products';
import { FIRST_VALUE_CODE, NO_COVERAGE_CODE } from './tiles';

export function formatCode(
  code: number,
  valueTable: readonly (number | null)[],
  style: ProductStyle,
  units: UnitSystem,
): string {
  if (code === NO_COVERAGE_CODE) return 'No coverage';
  if (code < FIRST_VALUE_CODE) return style.emptyText;
  return formatValueWithUnit(valueTable[code], style.quantity[units]);
}
