import { getScaleColor } from '@/core/palettes/colorScale';
import { PRODUCT_CODES, PRODUCTS } from '@/core/radar/products';

test.each(PRODUCT_CODES)('the stops of %s ascend', (code) => {
  const values = PRODUCTS[code].palette.stops.map((stop) => stop.value);
  expect(values).toEqual([...new Set(values)].sort((first, second) => first - second));
});

test.each([
  ['VEL', -120],
  ['SW', 0],
  ['ZDR', -13],
  ['CC', 0.2],
  ['PHI', 0],
] as const)('%s is opaque at %d', (code, value) => {
  expect(getScaleColor(PRODUCTS[code].palette.stops, value)[3]).toBe(255);
});
