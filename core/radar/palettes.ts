import type { ColorStop } from '../palettes/colorScale';

export interface PaletteCategory extends ColorStop {
  name: string;
}

export interface RadarPalette {
  stops: readonly ColorStop[];
  rangeFoldedColor: string;
  /** The values that the legend spans, in API units. */
  legendRange: readonly [number, number];
  /** Present when the values are class numbers, which must not be interpolated. */
  categories?: readonly PaletteCategory[];
}

export function createPalette(legendRange: [number, number], stops: [number, string][]): RadarPalette {
  return { stops: stops.map(([value, rgba]) => ({ value, rgba })), rangeFoldedColor: '#77007D', legendRange };
}

// A value below the first stop is transparent. Of these palettes, only reflectivity uses that;
// every other one starts below the lowest value that a radar can report.

export const REFLECTIVITY_PALETTE = createPalette(
  [8, 75],
  [
    [5, '#1B3A5C00'],
    [10, '#27567D99'],
    [18, '#3A8FB7'],
    [22, '#3CC46B'],
    [32, '#128A38'],
    [36, '#F2E23A'],
    [44, '#F59B1E'],
    [50, '#EE3324'],
    [58, '#9E1020'],
    [61, '#F07BE0'],
    [68, '#8E3BD6'],
    [75, '#FFFFFF'],
  ],
);

export const VELOCITY_PALETTE = createPalette(
  [-64, 64],
  [
    [-128, '#D9FBFF'],
    [-64, '#D9FBFF'],
    [-45, '#39C8F0'],
    [-30, '#2BF06B'],
    [-10, '#0C7A33'],
    [0, '#6F7478'],
    [10, '#7E1620'],
    [30, '#F5303A'],
    [45, '#FF9D5C'],
    [64, '#FFF2B8'],
  ],
);

export const SPECTRUM_WIDTH_PALETTE = createPalette(
  [0, 20],
  [
    [0, '#2F3742'],
    [4, '#76818F'],
    [6, '#2FA85A'],
    [9, '#F2E23A'],
    [12, '#F59B1E'],
    [15, '#EE3324'],
    [20, '#FFFFFF'],
  ],
);

export const DIFFERENTIAL_REFLECTIVITY_PALETTE = createPalette(
  [-4, 8],
  [
    [-32, '#2A2D35'],
    [-4, '#2A2D35'],
    [-0.5, '#8F939C'],
    [0, '#B4AFCB'],
    [0.3, '#2434A8'],
    [1, '#2FB4E0'],
    [1.5, '#3CC46B'],
    [2, '#F2E23A'],
    [3, '#F58A1E'],
    [4, '#EE3324'],
    [5, '#9E1020'],
    [6, '#F07BC0'],
    [8, '#FFFFFF'],
  ],
);

export const CORRELATION_PALETTE = createPalette(
  [0.2, 1.05],
  [
    [0, '#9496A8'],
    [0.2, '#9496A8'],
    [0.45, '#1C1C96'],
    [0.65, '#2140E6'],
    [0.75, '#8C8CE6'],
    [0.8, '#5FE06B'],
    [0.85, '#86C814'],
    [0.9, '#F2E23A'],
    [0.95, '#F5821E'],
    [0.97, '#E62E20'],
    [0.99, '#A3101F'],
    [1, '#9C1F66'],
    [1.05, '#FFB4DC'],
  ],
);

export const DIFFERENTIAL_PHASE_PALETTE = createPalette(
  [0, 360],
  [
    [-180, '#4A5260'],
    [0, '#4A5260'],
    [30, '#2F55C8'],
    [60, '#2FB4E0'],
    [90, '#3CC46B'],
    [130, '#F2E23A'],
    [180, '#F59B1E'],
    [230, '#EE3324'],
    [290, '#F07BE0'],
    [360, '#FFFFFF'],
  ],
);

export const SPECIFIC_PHASE_PALETTE = createPalette(
  [-2, 8],
  [
    [-32, '#2A2D35'],
    [-2, '#2A2D35'],
    [0, '#76818F'],
    [0.5, '#2F55C8'],
    [1, '#2FB4E0'],
    [1.5, '#3CC46B'],
    [2.5, '#F2E23A'],
    [3.5, '#F59B1E'],
    [5, '#EE3324'],
    [6.5, '#F07BE0'],
    [8, '#FFFFFF'],
  ],
);
