import { describeLocationImpact } from '@/core/alerts/arrival';
import { getDestination, type LatLon } from '@/core/geo/greatCircle';

import { createAlert, createHazards, getTimeAfter, MOORE, NOW_MS } from '../../support/alerts';

const MOTION = {
  time: getTimeAfter(0),
  headingDeg: 90,
  speedMps: 20,
  positions: [[MOORE.lon, MOORE.lat] as [number, number]],
};
const WARNING = createAlert({ hazards: createHazards({ motion: MOTION }) });

const getImpact = (position: LatLon, alert = WARNING) =>
  describeLocationImpact(
    alert,
    { ...position, name: 'Home' },
    { nowMs: NOW_MS, units: 'metric', timeDisplay: 'utc' },
  );

test('a location ahead of the storm and outside the outline gets an arrival time', () => {
  expect(getImpact(getDestination(MOORE, 90, 36_600))).toEqual({
    title: 'Home is in the path',
    estimate: 'Storm arrives about 21:30\u00A0UTC, in\u00A030\u00A0min',
  });
});

test('a location beside the path gets the passing distance', () => {
  const position = getDestination(getDestination(MOORE, 90, 36_600), 0, 15_000);

  expect(getImpact(position)).toEqual({
    title: 'Home is near the path',
    estimate: expect.stringMatching(/^Storm passes 15.0.km from it/),
  });
});

test('a location inside a warning without a motion is listed without an estimate', () => {
  expect(getImpact(MOORE, createAlert())).toEqual({ title: 'Home is inside this warning', estimate: null });
});

test.each([
  ['behind', 270, 20_000],
  ['far beside', 45, 80_000],
])('a location %s the storm is not listed', (_, bearingDeg, distanceM) => {
  expect(getImpact(getDestination(MOORE, bearingDeg, distanceM))).toBeNull();
});
