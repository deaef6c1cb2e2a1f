/** The background curves of a skew-T. Every index and parcel path comes from the server instead. */
import { type Series, type SeriesPoint, TOP_PRESSURE_HPA } from './profile';

export const BOTTOM_PRESSURE_HPA = 1050;

const ZERO_CELSIUS_K = 273.15;
const DRY_GAS_CONSTANT = 287.05;
const DRY_HEAT_CAPACITY = 1004.7;
const LATENT_HEAT = 2.501e6;
const MOLAR_MASS_RATIO = 0.622;
const REFERENCE_PRESSURE_HPA = 1000;
const STEP_HPA = 10;

export function createRange(first: number, last: number, step: number): number[] {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

/** Bolton (1980), equation 10. */
function getSaturationVaporPressureHpa(temperatureC: number): number {
  return 6.112 * Math.exp((17.67 * temperatureC) / (temperatureC + 243.5));
}

export function getMixingRatioDewpointC(gramsPerKg: number, pressureHpa: number): number {
  const logRatio = Math.log((pressureHpa * gramsPerKg) / (1000 * MOLAR_MASS_RATIO + gramsPerKg) / 6.112);
  return (243.5 * logRatio) / (17.67 - logRatio);
}

/** The pseudoadiabatic temperature change per hPa. */
function getMoistLapseRate(temperatureC: number, pressureHpa: number): number {
  const vaporHpa = getSaturationVaporPressureHpa(temperatureC);
  const latentHeat = (LATENT_HEAT * MOLAR_MASS_RATIO * vaporHpa) / (pressureHpa - vaporHpa);
  const temperatureK = temperatureC + ZERO_CELSIUS_K;
  const heatCapacity =
    DRY_HEAT_CAPACITY +
    (latentHeat * LATENT_HEAT * MOLAR_MASS_RATIO) / (DRY_GAS_CONSTANT * temperatureK ** 2);
  return (DRY_GAS_CONSTANT * temperatureK + latentHeat) / heatCapacity / pressureHpa;
}

function integrateMoistAdiabat(referenceC: number, endHpa: number): SeriesPoint[] {
  const stepHpa = Math.sign(endHpa - REFERENCE_PRESSURE_HPA) * STEP_HPA;
  let value = referenceC;
  return createRange(REFERENCE_PRESSURE_HPA, endHpa, stepHpa).map((pressureHpa) => {
    const point = { pressureHpa, value };
    const midpointC = value + (getMoistLapseRate(value, pressureHpa) * stepHpa) / 2;
    value += getMoistLapseRate(midpointC, pressureHpa + stepHpa / 2) * stepHpa;
    return point;
  });
}

/** `referenceC` is the temperature at 1000 hPa. */
export function createMoistAdiabat(referenceC: number): SeriesPoint[] {
  const below = integrateMoistAdiabat(referenceC, BOTTOM_PRESSURE_HPA).slice(1).reverse();
  return [...below, ...integrateMoistAdiabat(referenceC, TOP_PRESSURE_HPA)];
}

export function createDryAdiabat(referenceC: number): SeriesPoint[] {
  return createRange(BOTTOM_PRESSURE_HPA, TOP_PRESSURE_HPA, -25).map((pressureHpa) => {
    const exner = (pressureHpa / REFERENCE_PRESSURE_HPA) ** (DRY_GAS_CONSTANT / DRY_HEAT_CAPACITY);
    return { pressureHpa, value: (referenceC + ZERO_CELSIUS_K) * exner - ZERO_CELSIUS_K };
  });
}

export function createIsotherm(value: number): SeriesPoint[] {
  return [BOTTOM_PRESSURE_HPA, TOP_PRESSURE_HPA].map((pressureHpa) => ({ pressureHpa, value }));
}

export const MIXING_RATIOS = [1, 2, 4, 8, 16];
const MIXING_RATIO_TOP_HPA = 600;

export const ISOTHERMS: Series = createRange(-130, 50, 10).map(createIsotherm);
export const DRY_ADIABATS: Series = createRange(-40, 200, 20).map(createDryAdiabat);
export const MOIST_ADIABATS: Series = createRange(0, 32, 8).map(createMoistAdiabat);
export const MIXING_RATIO_LINES: Series = MIXING_RATIOS.map((gramsPerKg) =>
  createRange(BOTTOM_PRESSURE_HPA, MIXING_RATIO_TOP_HPA, -150).map((pressureHpa) => ({
    pressureHpa,
    value: getMixingRatioDewpointC(gramsPerKg, pressureHpa),
  })),
);
