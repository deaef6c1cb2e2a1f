import { getScaleColor } from '@/core/palettes/colorScale';
import { getProductGroups, getProductLabel, PRODUCT_CODES, PRODUCTS } from '@/core/radar/products';
import { formatReading, getReadingDirection } from '@/core/radar/readout';

test('every product is in exactly one group', () => {
  const groupedCodes = getProductGroups().flatMap((group) => group.codes);
  expect(groupedCodes.sort()).toEqual([...PRODUCT_CODES].sort());
});

test('the groups of a site hold only its products', () => {
  expect(getProductGroups(['VEL', 'REF']).map((group) => group.codes)).toEqual([['REF', 'VEL']]);
});

test.each(['VIL', 'ET', 'RATE', 'OHA', 'STA'] as const)('%s is transparent at 0', (code) => {
  expect(getScaleColor(PRODUCTS[code].palette.stops, 0)[3]).toBe(0);
});

test.each([
  ['HCA', 11, { value: 'Large hail', unit: '' }],
  ['HHC', 13, { value: 'Unknown', unit: '' }],
  ['ET', 15_240, { value: '50', unit: 'kft' }],
  ['OHA', 25.4, { value: '1.00', unit: 'in' }],
] as const)('%s formats %d in imperial units', (code, value, expected) => {
  expect(formatReading({ kind: 'value', value }, code, 'imperial')).toEqual(expected);
});

test('storm-relative velocity has a direction', () => {
  expect(getReadingDirection({ kind: 'value', value: -12 }, 'SRV')).toBe('toward');
});

test('aliased storm-relative velocity is labelled as raw', () => {
  expect(getProductLabel('SRV', true)).toBe('Raw storm-relative');
});
