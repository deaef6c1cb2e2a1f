import type { LatLon } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import { createStore } from '@/state/store';
import type { ColorScheme } from '@/theme/tokens';
import { createGroundLayer, createLineLayer } from '@/ui/basemap/shapeLayers';

import { createFakeServices } from '../../support/fakeServices';
import { loadTestTypefaces, renderPixels } from '../../support/skia';

const SIZE = { width: 40, height: 40 };
const DARK_LAND = [0x0a, 0x11, 0x1e, 255];
const DARK_WATER = [0x10, 0x23, 0x3f, 255];
const services = createFakeServices();

/** Returns the pixels of the middle row. */
async function renderRow(
  createLayer: typeof createGroundLayer,
  center: LatLon,
  zoom: number,
  style: ColorScheme = 'dark',
) {
  const context = { store: await createStore(services), services, typefaces: loadTestTypefaces() };
  let redraw = () => {};
  const opened = new Promise<void>((resolve) => (redraw = resolve));
  const layer = createLayer({ ...context, redraw });
  await opened;
  const getPixel = renderPixels(SIZE, (canvas) =>
    layer.draw(canvas, { ...toMercator(center), zoom, ...SIZE }, style),
  );
  return Array.from({ length: SIZE.width }, (_, x) => getPixel(x, SIZE.height / 2));
}

const fillRow = (pixel: number[]) => Array(SIZE.width).fill(pixel);

test.each([
  ['the Gulf of Mexico', { lat: 26, lon: -90 }, 9, DARK_WATER],
  ['Lake Michigan', { lat: 43, lon: -87 }, 8, DARK_WATER],
  ['Guam', { lat: 13.35, lon: 144.72 }, 12, DARK_LAND],
  ['a tile edge in Kansas', { lat: 38.6, lon: -101.25001 }, 13.3, DARK_LAND],
  ['the Sahara, which has no detailed tiles', { lat: 23, lon: 10 }, 11, DARK_LAND],
  ['Chukotka, across the antimeridian', { lat: 67.5, lon: 180 }, 6, DARK_LAND],
])('fills %s', async (_title, center, zoom, expectedPixel) => {
  expect(await renderRow(createGroundLayer, center, zoom)).toEqual(fillRow(expectedPixel));
});

test('the light style fills land with paper', async () => {
  const row = await renderRow(createGroundLayer, { lat: 38.6, lon: -101 }, 12, 'light');
  expect(row).toEqual(fillRow([0xf5, 0xf1, 0xe8, 255]));
});

test.each([
  ['a tile edge', { lat: 23, lon: 0 }],
  ['the antimeridian', { lat: 67.5, lon: 180 }],
])('draws no coast along %s', async (_title, center) => {
  expect(await renderRow(createLineLayer, center, 6)).toEqual(fillRow([0, 0, 0, 0]));
});

test('draws the line between Colorado and Kansas', async () => {
  const row = await renderRow(createLineLayer, { lat: 38.5, lon: -102.045 }, 8);
  expect(Math.max(...row.slice(18, 22).map((pixel) => pixel[3]!))).toBeGreaterThan(90);
});
