import { describeTrend, getTrend, splitAtGaps } from '@/core/features/storms';

import { createStorm } from '../../support/featureResponses';

const getSevereTrend = (...storms: ReturnType<typeof createStorm>[]) =>
  getTrend(storms, storms.at(-1)!, 'severe');

test('a trend has only the same storm in the 30 minutes up to the tapped outline', () => {
  const tapped = createStorm(4, 60);
  const history = [
    createStorm(36, 5),
    createStorm(34, 10),
    createStorm(10, 99, '8'),
    tapped,
    createStorm(2, 70),
  ];
  expect(getTrend(history, tapped, 'severe').map(({ percent }) => percent)).toEqual([10, 60]);
});

test('a trend line is broken where files are missing', () => {
  const trend = getSevereTrend(createStorm(14, 1), createStorm(12, 2), createStorm(2, 3), createStorm(0, 4));
  expect(splitAtGaps(trend).map((run) => run.length)).toEqual([2, 2]);
});

test.each([
  [20, 'Up from 20% to 60% in 18 min'],
  [90, 'Down from 90% to 60% in 18 min'],
  [58, 'About the same as 18 min earlier'],
])('a change from %d to 60 percent is "%s"', (percent, expected) => {
  expect(describeTrend(getSevereTrend(createStorm(18, percent), createStorm(0, 60)))).toBe(expected);
});

test('a new storm has no trend', () => {
  expect(describeTrend(getSevereTrend(createStorm(0, 60)))).toBe('No earlier data for this storm');
});
