import { fromMercator } from '@/core/geo/mercator';
import type { TileAddress } from '@/core/geo/tiles';
import { getWind } from '@/core/grids/barbs';
import { projectIsolines } from '@/core/grids/isolines';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { getTileKey, getTilePatches } from '@/core/grids/tiles';
import { BarbPainter } from '@/ui/grids/BarbPainter';
import { type FillDrawing, FillPainter } from '@/ui/grids/FillPainter';
import { IsolinePainter } from '@/ui/grids/IsolinePainter';

import { createCodes, VALUE_TABLE } from '../../support/gridLayers';
import { loadTestTypefaces, renderPixels } from '../../support/skia';

// The red channel of a pixel equals its code.
const STOPS = [
  { value: 0, rgba: '#000000' },
  { value: 127.5, rgba: '#FF0000' },
];
// The four tiles of zoom 1 meet at the centre, and a code is 16 pt wide.
const VIEWPORT = { x: 0.5, y: 0.5, zoom: 6, width: 48, height: 48 };
const COLUMNS = Array.from({ length: 48 }, (_, x) => x);

function renderFill(codesByTile: Record<string, number>, drawing: Partial<FillDrawing> = {}, centerX = 0.5) {
  const viewport = { ...VIEWPORT, x: centerX };
  const tiles = new Map(Object.entries(codesByTile).map(([key, code]) => [key, createCodes(code)]));
  const painter = new FillPainter({ getCodes: (_, tile) => tiles.get(getTileKey(tile)) });
  const patches = getTilePatches(viewport, 1, 0, (tile: TileAddress) => tiles.has(getTileKey(tile)));
  const defaults = {
    template: '{z}/{x}/{y}',
    stops: STOPS,
    valueTable: VALUE_TABLE,
    isInterpolated: true,
    opacity: 1,
  };
  return renderPixels(viewport, (canvas) =>
    painter.draw(canvas, viewport, { ...defaults, patches, ...drawing }),
  );
}

describe('fill', () => {
  test('a code has the colour of its value, at the opacity of the layer', () => {
    const getPixel = renderFill({ '1/0/0': 255 }, { opacity: 0.6 });
    expect(getPixel(5, 5)).toEqual([255, 0, 0, 153]);
  });

  test.each([
    ['longitude 0', 0.5, { '1/0/0': 40, '1/1/0': 200 }],
    ['the antimeridian', 1, { '1/1/0': 40, '1/0/0': 200 }],
  ])('interpolation has no seam at %s', (_, centerX, codesByTile) => {
    const getPixel = renderFill(codesByTile, {}, centerX);
    expect([22, 23, 24, 25].map((x) => getPixel(x, 5)[0])).toEqual([105, 115, 125, 135]);
  });

  test('interpolation has no seam at the corner of four tiles', () => {
    const getPixel = renderFill({ '1/0/0': 40, '1/1/0': 40, '1/0/1': 40, '1/1/1': 200 });
    expect([getPixel(23, 23)[0], getPixel(24, 24)[0]]).toEqual([75, 85]);
  });

  test.each([0, 1])('interpolation never blends code %d into a value', (code) => {
    const getPixel = renderFill({ '1/0/0': 200, '1/1/0': code });
    expect(getPixel(23, 5)).toEqual([200, 0, 0, 255]);
  });

  test('cell maxima keep their edges', () => {
    const getPixel = renderFill({ '1/0/0': 40, '1/1/0': 200 }, { isInterpolated: false });
    expect([getPixel(23, 5)[0], getPixel(24, 5)[0]]).toEqual([40, 200]);
  });

  test('no coverage is hatched and no echo is transparent', () => {
    const getPixel = renderFill({ '1/0/0': 0, '1/1/0': 1 });
    const alphas = COLUMNS.map((x) => getPixel(x, 5)[3]!);
    expect(Math.max(...alphas.slice(0, 24))).toBeGreaterThan(2 * Math.min(...alphas.slice(0, 24)));
    expect(Math.max(...alphas.slice(24))).toBe(0);
  });

  test('the parent tile shows only where a child is not loaded', () => {
    const getPixel = renderFill({ '0/0/0': 60, '1/0/0': 200 });
    expect([getPixel(5, 5)[0], getPixel(40, 5)[0]]).toEqual([200, 60]);
  });
});

test('a contour is drawn at its position in the colour of its threshold', () => {
  const positions = [0.499, 0.4995].map((x): [number, number] => {
    const { lon, lat } = fromMercator({ x, y: 0.5 - 12 / 16384 });
    return [lon, lat];
  });
  const feature = {
    geometry: { coordinates: [positions] },
    properties: { value: 25.4, level: 1, unit: 'in' },
  };
  const [patch] = getTilePatches(VIEWPORT, 1, 0, () => true);
  const patches = [{ ...patch!, isolines: projectIsolines([feature], patch!.source) }];
  const painter = new IsolinePainter(loadTestTypefaces());
  const getPixel = renderPixels(VIEWPORT, (canvas) =>
    painter.draw(canvas, VIEWPORT, patches, PRODUCT_STYLES['hail-size'], 1),
  );
  expect([getPixel(12, 12), getPixel(12, 17)[3]]).toEqual([[0x38, 0xc6, 0xff, 255], 0]);
});

describe('barb of a west wind', () => {
  function renderBarb(worldY: number) {
    const position = { screen: { x: 30, y: 24 }, world: { x: 0.5, y: worldY } };
    const colors = { line: '#FFFFFF', casing: '#000000' };
    const getPixel = renderPixels(VIEWPORT, (canvas) =>
      new BarbPainter().draw(canvas, position, getWind(25.7, 0), colors),
    );
    return (x: number, y: number) => getPixel(x, y)[3]! > 0;
  }

  test('has its staff on the west side', () => {
    const isPainted = renderBarb(0.4);
    expect([isPainted(20, 24), isPainted(40, 24)]).toEqual([true, false]);
  });

  test.each([
    ['north', 0.4, [true, false]],
    ['south', 0.6, [false, true]],
  ])('has its pennant toward the pole in the %s', (_, worldY, expected) => {
    const isPainted = renderBarb(worldY);
    expect([isPainted(10, 20), isPainted(10, 28)]).toEqual(expected);
  });
});
