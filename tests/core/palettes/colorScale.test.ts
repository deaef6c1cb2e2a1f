import { createColorLookup, getScaleColor } from '@/core/palettes/colorScale';
import { getLegendTicks } from '@/core/palettes/legendTicks';
import { QUANTITIES } from '@/core/units';

const STOPS = [
  { value: 10, rgba: '#00000000' },
  { value: 20, rgba: '#C86400' },
];

test.each([
  ['below the first stop is transparent', 9.9, [0, 0, 0, 0]],
  ['between stops is interpolated linearly', 15, [100, 50, 0, 128]],
  ['above the last stop has its colour', 99, [200, 100, 0, 255]],
])('a value %s', (_, value, expected) => {
  expect(getScaleColor(STOPS, value)).toEqual(expected);
});

test('a reserved code keeps its colour whatever its table value', () => {
  expect([...createColorLookup(STOPS, [20, 20], ['#77007D'])]).toEqual([119, 0, 125, 255, 200, 100, 0, 255]);
});

test('legend ticks are round in the display unit', () => {
  expect(getLegendTicks(-64, 64, QUANTITIES.speed.imperial).map((tick) => tick.label)).toEqual([
    '−100',
    '−50',
    '0',
    '50',
    '100',
  ]);
});

test('a legend with four-digit labels has fewer ticks', () => {
  expect(getLegendTicks(0, 6000, QUANTITIES.height.metric).map((tick) => tick.label)).toEqual([
    '2,000',
    '4,000',
    '6,000',
  ]);
});
