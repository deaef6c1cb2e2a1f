import { PRODUCT_STYLES } from '@/core/grids/products';
import { formatCode } from '@/core/grids/readout';

const VALUE_TABLE = [null, null, 12];

test('the stops of every palette ascend', () => {
  for (const { palette } of Object.values(PRODUCT_STYLES)) {
    const values = palette.stops.map(({ value }) => value);
    expect(values).toEqual([...new Set(values)].sort((first, second) => first - second));
  }
});

test.each([
  [0, 'composite-reflectivity', 'No coverage'],
  [1, 'composite-reflectivity', 'No echo'],
  [2, 'composite-reflectivity', '12.0 dBZ'],
  [2, 'hail-size', '0.47 in'],
  [2, 'low-level-rotation', '0.012 /s'],
] as const)('code %d of %s reads "%s"', (code, productId, expectedText) => {
  expect(formatCode(code, VALUE_TABLE, PRODUCT_STYLES[productId], 'imperial')).toBe(expectedText);
});
