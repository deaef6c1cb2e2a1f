import { describeUpdate } from '@/core/alerts/changes';
import { describeAllHazards } from '@/core/alerts/hazards';
import { formatValidPeriod } from '@/core/alerts/times';

import { createAlert, createHazards, getTimeAfter, NOW_MS } from '../../support/alerts';

const PREVIOUS = {
  threatLevel: 0,
  expires: getTimeAfter(30),
  hazards: createHazards({ hailIn: 1 }),
  areaRatio: 1,
} as const;

test('a new warning has no update', () => {
  expect(describeUpdate(createAlert(), 'imperial', 'utc')).toBeNull();
});

test('an upgrade names the damage threat and each changed hazard', () => {
  const hazards = createHazards({ hailIn: 2.75, tornado: 'OBSERVED', damageThreat: 'CATASTROPHIC' });

  expect(
    describeUpdate(createAlert({ threatLevel: 3, hazards, previous: PREVIOUS }), 'imperial', 'utc'),
  ).toEqual({
    verb: 'Upgraded',
    changes: [
      'Damage threat raised to catastrophic',
      'Tornado now observed',
      'Hail now 2.75 in, was 1.00 in',
    ],
  });
});

test('an update names a trimmed area and an extension', () => {
  const previous = { ...PREVIOUS, areaRatio: 0.6 };
  const alert = createAlert({ hazards: PREVIOUS.hazards, expires: getTimeAfter(60), previous });

  expect(describeUpdate(alert, 'imperial', 'utc')).toEqual({
    verb: 'Updated',
    changes: ['Area reduced by 40%', 'Extended to 22:00 UTC'],
  });
});

test('hail is converted to metric units and keeps its upper bound', () => {
  expect(describeAllHazards(createHazards({ hailIn: 1, isHailUpperBound: true }), 'metric')).toEqual([
    { label: 'Hail', value: 'Up to 25.4', unit: 'mm' },
  ]);
});

test('a hail size of zero is not a hazard', () => {
  expect(describeAllHazards(createHazards({ hailIn: 0 }), 'imperial')).toEqual([]);
});

test('a valid period of more than 10 hours names its dates', () => {
  const alert = createAlert({ expires: getTimeAfter(24 * 60) });

  expect(formatValidPeriod(alert, NOW_MS, 'utc')).toMatch(/^May 20.*20:55 UTC to May 21.*21:00 UTC$/);
});
