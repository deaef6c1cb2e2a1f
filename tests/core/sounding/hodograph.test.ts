import { createHodographProjection, createSpeedRings, getLayerWinds } from '@/core/sounding/hodograph';
import { getSpeedMps } from '@/core/sounding/profile';
import { QUANTITIES } from '@/core/units';

import { createLevels } from '../../support/soundings';

const SIZE = { width: 320, height: 280 };
const LEVELS = createLevels([950, 0, 0, 0, 270, 10], [750, 2000, 0, 0, 270, 30]);
const getSpeeds = (...layer: Parameters<typeof getLayerWinds>) =>
  getLayerWinds(...layer).map((run) => run.map((wind) => Math.round(getSpeedMps(wind))));

test('a layer ends at the interpolated wind', () => {
  expect(getSpeeds(LEVELS, 0, 1000)).toEqual([[10, 20]]);
});

test('a layer stops where the winds end', () => {
  expect(getSpeeds(LEVELS, 1000, 3000)).toEqual([[20, 30]]);
});

test('a profile without winds has no layer', () => {
  expect(getSpeeds(createLevels([950, 0, 20], [750, 2000, 8]), 0, 1000)).toEqual([]);
});

test('a southwest wind plots up and to the right, inside the chart', () => {
  const wind = { uMps: 60, vMps: 40 };
  const { origin, getPoint } = createHodographProjection(SIZE, [wind]);
  const { x, y } = getPoint(wind);
  expect([x > origin.x, x < SIZE.width, y < origin.y, y > 0]).toEqual([true, true, true, true]);
});

test('rings are at round speeds of the display unit', () => {
  const projection = createHodographProjection(SIZE, [{ uMps: 40, vMps: 0 }]);
  const [ring] = createSpeedRings(SIZE, projection, QUANTITIES.speed.imperial.scale);
  expect(ring).toEqual({ speed: 20, radius: expect.closeTo(20 * 0.44704 * projection.pointsPerMps) });
});
