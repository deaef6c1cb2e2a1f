import { formatValueWithUnit, MM_PER_INCH, MPS_PER_MPH, QUANTITIES, type UnitSystem } from '../units';

/** The reference objects of the National Weather Service, by diameter in inches. */
const HAIL_DIAMETERS_IN = {
  Pea: 0.25,
  Mothball: 0.5,
  Penny: 0.75,
  Nickel: 0.88,
  Quarter: 1,
  'Half dollar': 1.25,
  'Ping-pong': 1.5,
  'Golf ball': 1.75,
  'Hen egg': 2,
  'Tennis ball': 2.5,
  Baseball: 2.75,
  'Large apple': 3,
  Softball: 4,
  Grapefruit: 4.5,
  DVD: 4.75,
};

export const HAIL_SIZES = Object.entries(HAIL_DIAMETERS_IN).map(([name, diameterIn]) => ({
  name,
  sizeMm: diameterIn * MM_PER_INCH,
}));

export const WIND_ESTIMATES = [
  { effect: 'Small branches break', speedMps: 50 * MPS_PER_MPH },
  { effect: 'Large limbs break', speedMps: 60 * MPS_PER_MPH },
  { effect: 'Shallow trees fall', speedMps: 70 * MPS_PER_MPH },
  { effect: 'Roofs peel off', speedMps: 85 * MPS_PER_MPH },
];

export function formatHailSize(sizeMm: number, units: UnitSystem): string {
  const unit = QUANTITIES.depth[units];
  return formatValueWithUnit(sizeMm, units === 'metric' ? { ...unit, decimalCount: 0 } : unit);
}
