import { describeLayerStatus } from '@/core/layers/status';
import { formatAge, formatTime, MINUTE_MS } from '@/core/time';
import { formatNumber, formatValueWithUnit, QUANTITIES } from '@/core/units';

const NOW_MS = Date.parse('2013-05-20T20:18:00Z');

test.each([
  [-26, QUANTITIES.speed.imperial, '−58 mph'],
  [50_000, QUANTITIES.distance.imperial, '31.1 mi'],
  [3048, QUANTITIES.height.imperial, '10,000 ft'],
  [20, QUANTITIES.temperature.imperial, '68 °F'],
  [null, QUANTITIES.depth.metric, '–'],
])('%s is converted and formatted', (value, unit, expected) => {
  expect(formatValueWithUnit(value, unit)).toBe(expected);
});

test('a value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});

test('a UTC time uses the 24-hour clock and names the zone', () => {
  expect(formatTime(NOW_MS, 'utc')).toBe('20:18 UTC');
});

test.each([
  [-1, 'just now'],
  [2.9, '2 min ago'],
  [75, '1 h 15 min ago'],
  [4320, '3 days ago'],
])('an age of %d min reads "%s"', (minuteCount, expected) => {
  expect(formatAge(NOW_MS - minuteCount * MINUTE_MS, NOW_MS)).toBe(expected);
});

test('an offline layer states the age of the data that it still shows', () => {
  expect(describeLayerStatus({ kind: 'offline', validTimeMs: NOW_MS - 20 * MINUTE_MS }, NOW_MS, 'utc')).toBe(
    'Offline · from 20 min ago',
  );
});
