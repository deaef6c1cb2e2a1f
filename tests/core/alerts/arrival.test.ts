import { getArrivalTimeMs } from '@/core/alerts/arrival';
import { getDestination } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';

import { getTimeAfter, MOORE, NOW_MS } from '../../support/alerts';

const CELL = { time: getTimeAfter(0), headingDeg: 90, speedMps: 20, positions: [[MOORE.lon, MOORE.lat]] };
const getDelayMin = (arrivalMs: number | null) => (arrivalMs! - NOW_MS) / MINUTE_MS;

test('a cell at 20 m/s reaches a position 12 km ahead in 10 minutes', () => {
  expect(getDelayMin(getArrivalTimeMs(CELL, getDestination(MOORE, 90, 12_000)))).toBeCloseTo(10);
});

test('a cell does not reach a position beside its track', () => {
  expect(getArrivalTimeMs(CELL, getDestination(MOORE, 45, 20_000))).toBeNull();
});

test('a line reaches a position between its points', () => {
  const positions = [0.3, -0.3].map((offsetDeg) => [MOORE.lon, MOORE.lat + offsetDeg]);

  expect(
    getDelayMin(getArrivalTimeMs({ ...CELL, positions }, getDestination(MOORE, 90, 12_000))),
  ).toBeCloseTo(10, 0);
});

test('a stationary storm has no arrival time', () => {
  expect(getArrivalTimeMs({ ...CELL, speedMps: 0 }, getDestination(MOORE, 90, 12_000))).toBeNull();
});
