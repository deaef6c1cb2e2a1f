export type UnitSystem = 'metric' | 'imperial';

export const MPS_PER_KNOT = 0.514444;
export const MPS_PER_MPH = 0.44704;
export const MM_PER_INCH = 25.4;
export const MISSING_VALUE = '–';

/** Displayed value = API value * scale + offset. */
export interface DisplayUnit {
  symbol: string;
  decimalCount: number;
  scale: number;
  offset: number;
}

export type Quantity = Record<UnitSystem, DisplayUnit>;

export interface FormattedValue {
  value: string;
  unit: string;
}

export function createUnit(symbol: string, decimalCount: number, scale = 1, offset = 0): DisplayUnit {
  return { symbol, decimalCount, scale, offset };
}

/** A quantity that has the same unit in both systems. */
export function createFixedQuantity(symbol: string, decimalCount: number): Quantity {
  const unit = createUnit(symbol, decimalCount);
  return { metric: unit, imperial: unit };
}

/** Inputs are in the API's units: m, m/s, °C, mm, mm/h and hPa. */
export const QUANTITIES = {
  distance: { metric: createUnit('km', 1, 0.001), imperial: createUnit('mi', 1, 1 / 1609.344) },
  height: { metric: createUnit('m', 0), imperial: createUnit('ft', 0, 1 / 0.3048) },
  speed: { metric: createUnit('m/s', 1), imperial: createUnit('mph', 0, 1 / MPS_PER_MPH) },
  temperature: { metric: createUnit('°C', 1), imperial: createUnit('°F', 0, 1.8, 32) },
  depth: { metric: createUnit('mm', 1), imperial: createUnit('in', 2, 1 / MM_PER_INCH) },
  rainRate: { metric: createUnit('mm/h', 1), imperial: createUnit('in/h', 2, 1 / MM_PER_INCH) },
  pressure: createFixedQuantity('hPa', 0),
  reflectivity: createFixedQuantity('dBZ', 1),
  percentage: createFixedQuantity('%', 0),
} satisfies Record<string, Quantity>;

export function convertToDisplay(value: number, unit: DisplayUnit): number {
  return value * unit.scale + unit.offset;
}

export function convertFromDisplay(displayValue: number, unit: DisplayUnit): number {
  return (displayValue - unit.offset) / unit.scale;
}

/** Groups thousands, uses a true minus sign and never prints a negative zero. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return sign + digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** As in "1 warning" and "1,200 strikes", for a noun whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatValue(value: number | null | undefined, unit: DisplayUnit): FormattedValue {
  if (value == null || !Number.isFinite(value)) return { value: MISSING_VALUE, unit: '' };
  return { value: formatNumber(convertToDisplay(value, unit), unit.decimalCount), unit: unit.symbol };
}

export function formatValueWithUnit(value: number | null | undefined, unit: DisplayUnit): string {
  const formatted = formatValue(value, unit);
  return `${formatted.value}${formatted.unit === '%' ? '' : ' '}${formatted.unit}`.trim();
}
