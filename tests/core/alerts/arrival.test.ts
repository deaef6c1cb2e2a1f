import { describeApproach, estimateWarningApproach } from '@/core/alerts/arrival';
import { getDestination, type LatLon } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';

import { getTimeAfter, MOORE, NOW_MS } from '../../support/alerts';

const CELL = { time: getTimeAfter(0), headingDeg: 90, speedMps: 20, positions: [[MOORE.lon, MOORE.lat]] };
const LINE = { ...CELL, positions: [0.3, -0.3].map((offsetDeg) => [MOORE.lon, MOORE.lat + offsetDeg]) };
const AHEAD = getDestination(MOORE, 90, 12_600);

function getText(motion: typeof CELL, target: LatLon, elapsedMin = 0) {
  const options = { nowMs: NOW_MS + elapsedMin * MINUTE_MS, units: 'metric', timeDisplay: 'utc' } as const;
  return describeApproach(estimateWarningApproach(motion, target)!, options)?.replaceAll('\u00A0', ' ');
}

test('a cell at 20 m/s reaches a position 12.6 km ahead in 10 minutes', () => {
  expect(getText(CELL, AHEAD)).toBe('Storm arrives about 21:10 UTC, in 10 min');
});

test('the arrival is counted from the time of the motion', () => {
  expect(getText(CELL, AHEAD, 6)).toBe('Storm arrives about 21:10 UTC, in 4 min');
});

test('a cell passes a position beside its track', () => {
  expect(getText(CELL, getDestination(MOORE, 45, 20_000))).toBe(
    'Storm passes 14.1 km from you about 21:11 UTC',
  );
});

test('a line reaches a position between its points', () => {
  expect(getText(LINE, AHEAD)).toBe('Storm arrives about 21:10 UTC, in 10 min');
});

test('a storm moves away from a position behind it', () => {
  expect(getText(CELL, getDestination(MOORE, 270, 12_000))).toBe('Storm is moving away from you');
});

test('a storm that has just arrived is not yet moving away', () => {
  expect(getText(CELL, AHEAD, 13)).toBe('Storm is at your location about now');
});

test('a stationary storm has no arrival time', () => {
  expect(getText({ ...CELL, speedMps: 0 }, AHEAD)).toBe('Storm is nearly stationary, 12.6 km from you');
});

test('an arrival more than two hours ahead is not estimated', () => {
  expect(getText(CELL, getDestination(MOORE, 90, 200_000))).toBeUndefined();
});
