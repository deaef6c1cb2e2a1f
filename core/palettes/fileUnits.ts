import { PRODUCTS, STORM_HEIGHT } from '../radar/products';
import {
  createUnit,
  type DisplayUnit,
  MM_PER_INCH,
  MPS_PER_KNOT,
  MPS_PER_MPH,
  QUANTITIES,
  type Quantity,
} from '../units';
import type { PaletteTable } from './paletteTable';
import { getTarget, type TargetId } from './targets';

/** A stop's value is the API value * `scale` + `offset`. */
export type StopUnit = Pick<DisplayUnit, 'symbol' | 'scale' | 'offset'>;

/** Each pattern matches a Units line that `normalizeLabel` has reduced to letters and digits. */
const NAMED_UNITS = new Map<Quantity, [RegExp, DisplayUnit][]>([
  [QUANTITIES.reflectivity, [[/^dbz$/, createUnit('dBZ', 0)]]],
  [
    QUANTITIES.speed,
    [
      [/^(kts?|kn|knots?)$/, createUnit('kt', 0, 1 / MPS_PER_KNOT)],
      [/^(mph|mih)$/, createUnit('mph', 0, 1 / MPS_PER_MPH)],
      [/^(kmh|kmhr|kph|kmph)$/, createUnit('km/h', 0, 3.6)],
      [/^(ms|mps|ms1|msec)$/, QUANTITIES.speed.metric],
    ],
  ],
  [
    STORM_HEIGHT,
    [
      [/^kft$/, STORM_HEIGHT.imperial],
      [/^km$/, STORM_HEIGHT.metric],
      [/^(ft|feet)$/, QUANTITIES.height.imperial],
      [/^m$/, QUANTITIES.height.metric],
    ],
  ],
  [
    QUANTITIES.depth,
    [
      [/^(in|inch|inches)$/, QUANTITIES.depth.imperial],
      [/^cm$/, createUnit('cm', 1, 0.1)],
      [/^mm$/, QUANTITIES.depth.metric],
    ],
  ],
  [
    QUANTITIES.rainRate,
    [
      [/^(in|inch|inches)(h|hr|hour)$/, createUnit('in/h', 2, 1 / MM_PER_INCH)],
      [/^mm(h|hr|hour)$/, QUANTITIES.rainRate.metric],
    ],
  ],
  [
    QUANTITIES.temperature,
    [
      [/^(deg)?f(ahrenheit)?$/, QUANTITIES.temperature.imperial],
      [/^(deg)?c(elsius)?$/, QUANTITIES.temperature.metric],
      [/^k(elvin)?$/, createUnit('K', 0, 1, 273.15)],
    ],
  ],
  [
    QUANTITIES.pressure,
    [
      [/^(hpa|mb|mbar)$/, QUANTITIES.pressure.metric],
      [/^inhg$/, createUnit('inHg', 2, 0.02953)],
    ],
  ],
]);

const MAX_CORRELATION = 2;
const MAX_CLASS_NUMBER = 20;

export function normalizeLabel(label: string | null): string {
  return (label ?? '').toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function findNamedUnit(units: string | null, targetId: TargetId): DisplayUnit | undefined {
  const label = normalizeLabel(units);
  return NAMED_UNITS.get(getTarget(targetId).quantity)?.find(([pattern]) => pattern.test(label))?.[1];
}

/** Tables without a Scale line give correlation in percent, and classes as Level III codes, in tens. */
function getImpliedScale({ stops }: PaletteTable, quantity: Quantity): number {
  const maxValue = stops.at(-1)?.value ?? 0;
  if (quantity === PRODUCTS.CC.quantity && maxValue > MAX_CORRELATION) return 100;
  return quantity === PRODUCTS.HCA.quantity && maxValue > MAX_CLASS_NUMBER ? 10 : 1;
}

/** The unit of a table's values when it colours a product. */
export function resolveStopUnit(table: PaletteTable, targetId: TargetId): StopUnit {
  const { quantity } = getTarget(targetId);
  const namedUnit = findNamedUnit(table.units, targetId);
  // The format defines Scale from m/s and dBZ. For other quantities its base differs between programs.
  const hasDefinedBase = quantity === QUANTITIES.speed || quantity === QUANTITIES.reflectivity;
  if (namedUnit && !hasDefinedBase) {
    return { symbol: namedUnit.symbol, scale: namedUnit.scale, offset: namedUnit.offset };
  }
  const unscaledUnit = namedUnit ?? quantity.metric;
  const impliedScale = unscaledUnit.scale * getImpliedScale(table, quantity);
  const scale = table.scale === 1 ? impliedScale : table.scale;
  const isPercent = quantity === PRODUCTS.CC.quantity && scale === 100;
  const symbol = namedUnit || scale === unscaledUnit.scale ? unscaledUnit.symbol : '';
  return { symbol: isPercent ? '%' : symbol, scale, offset: table.offset };
}
