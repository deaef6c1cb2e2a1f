import {
  appendStrikes,
  countStrikesNear,
  NO_STRIKES,
  parseStrike,
  projectStrikes,
} from '@/core/features/strikes';
import { getDestination } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';

import { CENTER, createStrikeColumns, VIEWPORT } from '../../support/featureResponses';

const createStrikes = (...parameters: Parameters<typeof createStrikeColumns>) =>
  appendStrikes(NO_STRIKES, createStrikeColumns(...parameters));

test('only strikes within the radius are counted', () => {
  const strikes = createStrikes([3, 2, 1], (index) =>
    getDestination(CENTER, 120 * index, [1000, 14_800, 15_200][index]!),
  );
  expect(countStrikesNear(strikes, CENTER, 15_000)).toBe(2);
});

test('of strikes at one point, the newest is drawn', () => {
  expect(projectStrikes(createStrikes([9, 5, 1]), VIEWPORT, 0).map(({ index }) => index)).toEqual([2]);
});

test('a strike across the antimeridian is on the screen', () => {
  const viewport = { ...VIEWPORT, ...toMercator({ lat: 50, lon: 179.9 }) };
  const [mark] = projectStrikes(
    createStrikes([1], () => ({ lat: 50, lon: -179.9 })),
    viewport,
    0,
  );
  expect(mark?.x).toBeCloseTo(136.4, 1);
});

test.each([{}, { timeMs: '1e99', lat: '35', lon: '-97' }, { timeMs: '0', lat: '135', lon: '-97' }])(
  'the link parameters %j are rejected',
  (params) => expect(parseStrike(params)).toBeNull(),
);
