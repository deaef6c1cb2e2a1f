import { convertToDisplay, type DisplayUnit, formatNumber } from '../units';

const MAX_TICK_COUNT = 7;
/** For labels of four digits or more. */
const MAX_LONG_TICK_COUNT = 4;

export interface LegendTick {
  label: string;
  /** Position along the legend, from 0 to 1. */
  fraction: number;
}

/** Returns ticks at round display values. */
export function getRoundTicks(min: number, max: number, unit: DisplayUnit): LegendTick[] {
  const [start, end] = [convertToDisplay(min, unit), convertToDisplay(max, unit)];
  const hasLongLabels = Math.max(-start, end) >= 1000;
  const minStep = (end - start) / (hasLongLabels ? MAX_LONG_TICK_COUNT : MAX_TICK_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const decimalCount = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  return Array.from({ length: MAX_TICK_COUNT + 1 }, (_, index) => (Math.ceil(start / step) + index) * step)
    .map((value) => ({ label: formatNumber(value, decimalCount), fraction: (value - start) / (end - start) }))
    .filter(({ fraction }) => fraction <= 1 + 1e-9);
}

/** For a legend whose width is not measured: the round ticks that leave its start free for the unit symbol. */
export function getLegendTicks(min: number, max: number, unit: DisplayUnit): LegendTick[] {
  const symbolFraction = 0.07 + 0.025 * unit.symbol.length;
  return getRoundTicks(min, max, unit).filter(({ fraction }) => fraction >= symbolFraction);
}
