import { getDirectionDeg, getSpeedMps, type Sample, type Wind } from '@/core/sounding/profile';
import {
  createUnit,
  type FormattedValue,
  formatValue,
  formatValueWithUnit,
  MPS_PER_KNOT,
  QUANTITIES,
  type UnitSystem,
} from '@/core/units';

const KNOTS = createUnit('kt', 0, 1 / MPS_PER_KNOT);

export interface ReadoutValue extends FormattedValue {
  label: string;
  /** The value in the chart's own units, which are °C and knots in both unit systems. */
  detail?: string;
}

function createTemperatureValue(label: string, valueC: number | null, units: UnitSystem): ReadoutValue {
  const { temperature } = QUANTITIES;
  const detail =
    valueC === null || units === 'metric' ? undefined : formatValueWithUnit(valueC, temperature.metric);
  return { label, detail, ...formatValue(valueC, temperature[units]) };
}

function createWindValue(label: string, wind: Wind | null, units: UnitSystem): ReadoutValue {
  const speedMps = wind && getSpeedMps(wind);
  const detail =
    wind && speedMps
      ? `${Math.round(getDirectionDeg(wind))}° · ${formatValueWithUnit(speedMps, KNOTS)}`
      : undefined;
  return { label, detail, ...formatValue(speedMps, QUANTITIES.speed[units]) };
}

export function getSkewTValues(sample: Sample, units: UnitSystem): ReadoutValue[] {
  return [
    createTemperatureValue('Temperature', sample.temperatureC, units),
    createTemperatureValue('Dewpoint', sample.dewpointC, units),
    createWindValue('Wind', sample.wind, units),
  ];
}

export function getHodographValues(
  { wind }: Sample,
  rightMover: Wind | null,
  units: UnitSystem,
): ReadoutValue[] {
  const relativeWind = wind &&
    rightMover && { uMps: wind.uMps - rightMover.uMps, vMps: wind.vMps - rightMover.vMps };
  return [createWindValue('Wind', wind, units), createWindValue('Storm-relative wind', relativeWind, units)];
}
