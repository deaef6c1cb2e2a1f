import { toMercator } from '@/core/geo/mercator';
import { isWithinBounds } from '@/core/geo/bounds';
import { getNeighborhood, getTileKey, getTilePatches, locateCode, sampleCode } from '@/core/grids/tiles';

const TILE_VIEWPORT = { x: 5.5 / 8, y: 3.5 / 8, zoom: 4, width: 512, height: 512 };

const getPatches = (loadedKeys: string[]) =>
  getTilePatches(TILE_VIEWPORT, 3, 0, (tile) => loadedKeys.includes(getTileKey(tile)));

test('an ancestor replaces a tile that is not loaded', () => {
  expect(getPatches(['1/1/0'])).toEqual([
    {
      source: { z: 1, x: 1, y: 0, rect: { x: -512, y: -1536, width: 2048, height: 2048 } },
      clip: { x: 0, y: 0, width: 512, height: 512 },
    },
  ]);
});

test('children replace a tile that has no loaded ancestor', () => {
  expect(getPatches(['4/11/6']).map(({ clip }) => clip)).toEqual([{ x: 256, y: 0, width: 256, height: 256 }]);
});

test.each([
  [-0.01, 0, 511],
  [0.01, 1, 0],
  [179.99, 1, 511],
  [180.01, 0, 0],
])('longitude %d is in tile column %d at code column %d', (lon, tileColumn, codeColumn) => {
  const { tile, index } = locateCode(toMercator({ lat: 10, lon }), 1);
  expect([tile.x, index % 512]).toEqual([tileColumn, codeColumn]);
});

test('neighbours wrap at the antimeridian', () => {
  expect(getNeighborhood({ z: 2, x: 3, y: 1 }).slice(3, 6).map(getTileKey)).toEqual([
    '2/2/1',
    '2/3/1',
    '2/0/1',
  ]);
});

test('a sample comes from the most detailed loaded tile', () => {
  const getCodes = ({ z }: { z: number }) => (z <= 3 ? new Uint8Array(512 ** 2).fill(10 + z) : undefined);
  expect(sampleCode(getCodes, { x: 0.3, y: 0.3 }, 6)).toBe(13);
});

test.each([
  [178, true],
  [-100, true],
  [-80, false],
  [170, false],
])('bounds across the antimeridian contain longitude %d: %s', (lon, isExpected) => {
  expect(isWithinBounds([175, 14, -89, 54], { lat: 30, lon })).toBe(isExpected);
});
