import { createPalette, type PaletteCategory, type RadarPalette } from './palettes';

// These products report 0 over dry areas, so each palette starts above 0.

const HYDROMETEOR_CLASSES: readonly PaletteCategory[] = [
  { value: 1, name: 'Birds, insects', rgba: '#7F8896' },
  { value: 2, name: 'Clutter', rgba: '#454D5A' },
  { value: 3, name: 'Ice crystals', rgba: '#FFC2D1' },
  { value: 4, name: 'Dry snow', rgba: '#6FE3F5' },
  { value: 5, name: 'Wet snow', rgba: '#2F7BE8' },
  { value: 6, name: 'Rain', rgba: '#4FD67A' },
  { value: 7, name: 'Heavy rain', rgba: '#128A38' },
  { value: 8, name: 'Big drops', rgba: '#F2E23A' },
  { value: 9, name: 'Graupel', rgba: '#F59B1E' },
  { value: 10, name: 'Hail, rain', rgba: '#EE3324' },
  { value: 11, name: 'Large hail', rgba: '#F04BE0' },
  { value: 12, name: 'Giant hail', rgba: '#FFFFFF' },
  { value: 14, name: 'Unknown', rgba: '#A58BF0' },
];

export const HYDROMETEOR_PALETTE: RadarPalette = {
  ...createPalette(
    [1, 12],
    HYDROMETEOR_CLASSES.map(({ value, rgba }) => [value, rgba]),
  ),
  categories: HYDROMETEOR_CLASSES,
};

/** In kg/m². */
export const INTEGRATED_LIQUID_PALETTE = createPalette(
  [0.5, 80],
  [
    [0.1, '#1B3A5C00'],
    [0.5, '#27567D99'],
    [4, '#3A8FB7'],
    [10, '#3CC46B'],
    [20, '#128A38'],
    [28, '#F2E23A'],
    [38, '#F59B1E'],
    [48, '#EE3324'],
    [58, '#9E1020'],
    [64, '#F07BE0'],
    [72, '#8E3BD6'],
    [80, '#FFFFFF'],
  ],
);

/** In metres above sea level. */
export const ECHO_TOP_PALETTE = createPalette(
  [500, 21_000],
  [
    [1, '#27415E'],
    [3000, '#2F55C8'],
    [5000, '#2FB4E0'],
    [7000, '#3CC46B'],
    [9000, '#128A38'],
    [11_000, '#F2E23A'],
    [13_000, '#F59B1E'],
    [15_000, '#EE3324'],
    [18_000, '#F07BE0'],
    [21_000, '#FFFFFF'],
  ],
);

/** Colours by the fraction of the legend's maximum. Most rain is light, so the low end has most colours. */
const RAINFALL_RAMP: [number, string][] = [
  [0.0005, '#1B3A5C00'],
  [0.003, '#27567DB3'],
  [0.025, '#3A8FB7'],
  [0.07, '#3CC46B'],
  [0.16, '#128A38'],
  [0.25, '#F2E23A'],
  [0.38, '#F59B1E'],
  [0.5, '#EE3324'],
  [0.66, '#9E1020'],
  [0.75, '#F07BE0'],
  [0.88, '#8E3BD6'],
  [1, '#FFFFFF'],
];

function createRainfallPalette(maxValue: number): RadarPalette {
  return createPalette(
    [0.003 * maxValue, maxValue],
    RAINFALL_RAMP.map(([fraction, rgba]) => [fraction * maxValue, rgba]),
  );
}

/** In mm/h. */
export const RAIN_RATE_PALETTE = createRainfallPalette(150);
/** In mm. */
export const ONE_HOUR_RAINFALL_PALETTE = createRainfallPalette(100);
/** In mm. */
export const STORM_TOTAL_PALETTE = createRainfallPalette(300);
