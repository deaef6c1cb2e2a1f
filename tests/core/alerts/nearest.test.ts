import { findNearestAlert } from '@/core/alerts/nearest';

import { createAlert, createBox, createThunderstormWarning, MOORE } from '../../support/alerts';

test('the distance is measured to the closest edge, not to a vertex', () => {
  const alert = createAlert({ polygon: createBox(-99, 36.34, -96, 37) });

  const nearest = findNearestAlert([alert], MOORE)!;

  expect([Math.round(nearest.distanceM / 1000), Math.round(nearest.bearingDeg!) % 360]).toEqual([111, 0]);
});

test('the first of the alerts that cover the origin has no distance and no bearing', () => {
  const nearest = findNearestAlert([createAlert(), createThunderstormWarning()], MOORE);

  expect(nearest).toMatchObject({ alert: { id: 'tornado' }, distanceM: 0, bearingDeg: null });
});

test('an alert without an outline is never the nearest', () => {
  expect(findNearestAlert([createAlert({ polygon: [] })], MOORE)).toBeNull();
});
