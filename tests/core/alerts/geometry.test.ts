import { containsPosition, getCoverageBbox, intersectsCoverage } from '@/core/alerts/geometry';

import { createAlert, createBox, MOORE } from '../../support/alerts';

test('a polygon that is split at the antimeridian contains both sides and excludes longitude 0', () => {
  const alert = createAlert({
    polygon: [...createBox(179.8, 51, 180, 52), ...createBox(-180, 51, -179.8, 52)],
  });

  expect([179.9, -179.9, 0].map((lon) => containsPosition(alert, { lat: 51.5, lon }))).toEqual([
    true,
    true,
    false,
  ]);
});

test('an alert without geometry contains no position', () => {
  expect(containsPosition(createAlert({ polygon: [] }), MOORE)).toBe(false);
});

test('a watch that encloses the whole range of a radar intersects it', () => {
  const watch = createAlert({ polygon: createBox(-100, 33, -95, 38) });

  expect(intersectsCoverage(watch, { ...MOORE, rangeM: 90_000 })).toBe(true);
});

test('the bbox of a radar near the antimeridian has west above east', () => {
  expect(getCoverageBbox({ lat: 52, lon: 178 })).toBe('171,47,-175,57');
});
