import { createPalette, type RadarPalette, REFLECTIVITY_PALETTE, VELOCITY_PALETTE } from '../radar/palettes';
import { flattenStops } from './paletteTable';

export interface BuiltInPalette {
  /** Stored as the user's choice, so it never changes. */
  id: string;
  name: string;
  description: string;
  palette: RadarPalette;
}

export const DEFAULT_PALETTE_ID = 'default';

function createBandedPalette(legendRange: [number, number], bands: [number, string][]): RadarPalette {
  const stops = flattenStops(bands.map(([value, rgba]) => ({ value, rgba, endRgba: rgba })));
  return { ...createPalette(legendRange, []), stops };
}

// prettier-ignore
const REFLECTIVITY_ALTERNATIVES: BuiltInPalette[] = [
  {
    id: 'classic',
    name: 'Classic',
    description: 'The weather service’s bands of 5 dBZ',
    palette: createBandedPalette([5, 80], [
      [5, '#04E9E7'], [10, '#019FF4'], [15, '#0300F4'], [20, '#02FD02'], [25, '#01C501'],
      [30, '#008E00'], [35, '#FDF802'], [40, '#E5BC00'], [45, '#FD9500'], [50, '#FD0000'],
      [55, '#D40000'], [60, '#BC0000'], [65, '#F800FD'], [70, '#9854C6'], [75, '#FDFDFD'],
    ]),
  },
  {
    id: 'color-safe',
    name: 'Color-blind safe',
    description: 'Brighter is heavier, with no red against green',
    palette: createPalette([8, 75], [
      [5, '#14204A00'], [10, '#1B2A66B3'], [20, '#2446A8'], [30, '#2F74C9'], [38, '#7C8FA8'],
      [45, '#C7A245'], [52, '#F5C01E'], [60, '#FFEB6B'], [68, '#FFFBDB'], [75, '#FFFFFF'],
    ]),
  },
  {
    id: 'storm-cores',
    name: 'Storm cores',
    description: 'Gray rain, and color from 40 dBZ',
    palette: createPalette([8, 75], [
      [5, '#3A445400'], [12, '#3A445499'], [25, '#667183'], [40, '#B4BCC9'], [40, '#F2E23A'],
      [47, '#F59B1E'], [53, '#EE3324'], [60, '#9E1020'], [60, '#F07BE0'], [68, '#8E3BD6'],
      [75, '#FFFFFF'],
    ]),
  },
];

// prettier-ignore
const VELOCITY_ALTERNATIVES: BuiltInPalette[] = [
  {
    id: 'classic',
    name: 'Classic',
    description: 'Green toward the radar and red away, in bands',
    palette: createBandedPalette([-40, 40], [
      [-128, '#02FC02'], [-33, '#01E401'], [-26, '#01C501'], [-18.5, '#07AC04'], [-13.5, '#068F03'],
      [-10, '#047202'], [-5, '#7C977B'], [0, '#987777'], [5, '#890000'], [10, '#A20000'],
      [13.5, '#B90000'], [18.5, '#D80000'], [26, '#EF0000'], [33, '#FE0000'],
    ]),
  },
  {
    id: 'color-safe',
    name: 'Color-blind safe',
    description: 'Blue toward the radar and orange away',
    palette: {
      ...createPalette([-64, 64], [
        [-128, '#E4F6FF'], [-64, '#E4F6FF'], [-42, '#7CCBFF'], [-24, '#2F86EB'], [-8, '#27498F'],
        [0, '#4D5057'], [8, '#7D5218'], [24, '#DB8612'], [42, '#FFC933'], [64, '#FFF7B0'],
      ]),
      // Purple would be confused with the inbound blue.
      rangeFoldedColor: '#A6A6A6',
    },
  },
];

const ALTERNATIVES = new Map([
  [REFLECTIVITY_PALETTE, REFLECTIVITY_ALTERNATIVES],
  [VELOCITY_PALETTE, VELOCITY_ALTERNATIVES],
]);

/** The default comes first. */
export function getBuiltInPalettes(defaultPalette: RadarPalette): BuiltInPalette[] {
  return [
    { id: DEFAULT_PALETTE_ID, name: 'Couplet', description: 'The standard colors', palette: defaultPalette },
    ...(ALTERNATIVES.get(defaultPalette) ?? []),
  ];
}
