import { convertToDisplay, type DisplayUnit, formatNumber } from '../units';

const MAX_TICK_COUNT = 7;
/** For labels of four digits or more. */
const MAX_LONG_TICK_COUNT = 4;

export interface LegendTick {
  label: string;
  /** Position along the legend, from 0 to 1. */
  fraction: number;
}

/** Returns ticks at round display values. The start of the legend is left free for the unit symbol. */
export function getLegendTicks(min: number, max: number, unit: DisplayUnit): LegendTick[] {
  const [start, end] = [convertToDisplay(min, unit), convertToDisplay(max, unit)];
  const hasLongLabels = Math.max(-start, end) >= 1000;
  const minStep = (end - start) / (hasLongLabels ? MAX_LONG_TICK_COUNT : MAX_TICK_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const decimalCount = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const symbolFraction = 0.07 + 0.025 * unit.symbol.length;
  return Array.from({ length: MAX_TICK_COUNT + 1 }, (_, index) => (Math.ceil(start / step) + index) * step)
    .map((value) => ({ label: formatNumber(value, decimalCount), fraction: (value - start) / (end - start) }))
    .filter(({ fraction }) => fraction >= symbolFraction && fraction <= 1 + 1e-9);
}
