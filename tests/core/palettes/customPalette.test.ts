import { getBuiltInPalettes } from '@/core/palettes/builtInPalettes';
import { getScaleColor } from '@/core/palettes/colorScale';
import { createDraft, createTable, resolvePalette } from '@/core/palettes/customPalette';
import { guessTarget } from '@/core/palettes/fileProducts';
import { EMPTY_TABLE, type PaletteTable } from '@/core/palettes/paletteTable';
import { addStop, removeStop, replaceStop } from '@/core/palettes/stopEditing';
import { getTarget, TARGET_IDS, type TargetId } from '@/core/palettes/targets';

const [BLACK, RED] = ['#000000ff', '#c80000ff'];
const STOPS = [
  { value: 0, rgba: BLACK },
  { value: 100, rgba: RED },
];

test.each<[TargetId, Partial<PaletteTable>, number]>([
  ['VEL', { units: 'KTS' }, 51.44],
  ['VEL', { units: 'KTS', scale: 2 }, 50],
  ['VEL', { units: 'km/h' }, 27.78],
  ['VEL', { units: 'furlongs' }, 100],
  ['REF', { units: 'dBZ', scale: 2, offset: 10 }, 45],
  ['ET', { units: 'KFT', scale: 3.281 }, 30_480],
  ['OHA', { units: 'in' }, 2540],
  ['CC', { units: '%' }, 1],
  ['HCA', {}, 10],
  ['temperature', { units: '°F' }, 37.78],
  ['infrared', { units: 'K' }, -173.15],
])('for %s, the value 100 with %j is %d in API units', (targetId, header, expected) => {
  const { stops } = resolvePalette(createDraft('A', { ...EMPTY_TABLE, ...header, stops: STOPS }, targetId));
  expect(stops[1]?.value).toBeCloseTo(expected);
});

test.each<[Partial<PaletteTable>, TargetId, TargetId]>([
  [{ product: 'bv' }, 'REF', 'VEL'],
  [{ product: 'BV' }, 'SRV', 'SRV'],
  [{ product: 'BR' }, 'composite-reflectivity', 'composite-reflectivity'],
  [{ units: 'KT' }, 'SW', 'SW'],
  [{ product: 'unheard of' }, 'KDP', 'KDP'],
])('a file with %j, imported while viewing %s, is assigned to %s', (header, viewedId, expected) => {
  expect(guessTarget({ ...EMPTY_TABLE, ...header }, viewedId)).toBe(expected);
});

test.each(['metric', 'imperial'] as const)(
  'a copy of each built-in palette keeps its colours in %s units',
  (units) => {
    for (const targetId of TARGET_IDS) {
      for (const { palette } of getBuiltInPalettes(getTarget(targetId).defaultPalette)) {
        const copy = resolvePalette(createDraft('A', createTable(palette, targetId, units), targetId));
        const [min, max] = palette.legendRange;
        const errors = [0.137, 0.411, 0.693, 0.917].flatMap((fraction) => {
          const value = min + fraction * (max - min);
          const copiedColor = getScaleColor(copy.stops, value);
          return getScaleColor(palette.stops, value).map((channel, index) =>
            Math.abs(channel - copiedColor[index]!),
          );
        });
        expect([targetId, Math.max(...errors) <= 2]).toEqual([targetId, true]);
      }
    }
  },
);

test('the legend has room for the last of solid bands', () => {
  const stops = STOPS.map((stop) => ({ ...stop, endRgba: stop.rgba }));
  expect(resolvePalette(createDraft('A', { ...EMPTY_TABLE, stops }, 'REF')).legendRange).toEqual([0, 105]);
});

test('the export of any product names that product', () => {
  const guesses = TARGET_IDS.map((id) =>
    guessTarget(createTable(getTarget(id).defaultPalette, id, 'metric'), id),
  );
  expect(guesses).toEqual(TARGET_IDS);
});

describe('the colour-blind safe palettes', () => {
  const getStops = (targetId: TargetId) =>
    getBuiltInPalettes(getTarget(targetId).defaultPalette).find(({ id }) => id === 'color-safe')!.palette
      .stops;

  test('reflectivity grows brighter with every 5 dBZ', () => {
    const lumas = Array.from({ length: 14 }, (_, index) => {
      const [red, green, blue] = getScaleColor(getStops('REF'), 10 + 5 * index);
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    });
    expect(lumas).toEqual([...lumas].sort((first, second) => first - second));
  });

  test.each([8, 20, 40, 64])('velocity of %d m/s differs by direction on the blue-yellow axis', (speed) => {
    const getBlueness = (value: number) => {
      const [red, green, blue] = getScaleColor(getStops('VEL'), value);
      return blue - (red + green) / 2;
    };
    expect(getBlueness(-speed) - getBlueness(speed)).toBeGreaterThan(80);
  });
});

describe('editing stops', () => {
  test('a new stop lies halfway to the next, in the colour there', () => {
    expect(addStop({ stops: STOPS, index: 0 })).toEqual({
      stops: [STOPS[0], { value: 50, rgba: '#640000ff' }, STOPS[1]],
      index: 1,
    });
  });

  test('a stop that moves past its neighbour stays selected', () => {
    const moved = { value: 120, rgba: BLACK };
    expect(replaceStop({ stops: STOPS, index: 0 }, moved)).toEqual({ stops: [STOPS[1], moved], index: 1 });
  });

  test('the last two stops cannot be removed', () => {
    expect(removeStop({ stops: STOPS, index: 1 }).stops).toEqual(STOPS);
  });
});
