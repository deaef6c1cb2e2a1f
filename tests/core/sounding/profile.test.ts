import {
  createSampler,
  createSamples,
  createSeries,
  getDirectionDeg,
  getPressureAtHeight,
} from '@/core/sounding/profile';

import { createLevels } from '../../support/soundings';

test('interpolates temperature in log pressure across a level without one', () => {
  const getSample = createSampler(createLevels([900, 0, 20], [850, 500], [729, 1800, 10]));
  expect(getSample(810).temperatureC).toBeCloseTo(15);
});

test('interpolates wind by components, through north', () => {
  const getSample = createSampler(createLevels([900, 0, 0, 0, 340, 10], [729, 1800, 0, 0, 30, 10]));
  expect(getDirectionDeg(getSample(810).wind!)).toBeCloseTo(5);
});

test('breaks a series at a gap', () => {
  const levels = createLevels([950, 0, 20], [850, 1000, 15], [700, 2600], [500, 5300, -10]);
  expect(createSeries(levels, (level) => level.temperatureC).map((run) => run.length)).toEqual([2, 1]);
});

test('reads no value inside a gap', () => {
  const getSample = createSampler(createLevels([850, 0, 15], [700, 1600], [500, 4300, -10]));
  expect(getSample(700)).toMatchObject({ temperatureC: null, heightAglM: 1600 });
});

test('reads no dewpoint above the last one', () => {
  const getSample = createSampler(createLevels([850, 0, 15, 10], [700, 1600, 5]));
  expect(getSample(800).dewpointC).toBeNull();
});

test('samples each reported level and a grid between the surface and the top', () => {
  const samples = createSamples(createLevels([925.5, 0, 20], [921, 40, 19]));
  expect(samples.map((sample) => sample.pressureHpa)).toEqual([925.5, 924, 922, 921]);
});

test('finds no pressure for a height above the profile', () => {
  expect(getPressureAtHeight(createLevels([900, 0], [800, 1000]), 3000)).toBeNull();
});
