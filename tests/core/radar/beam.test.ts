import { getBeamHeightM, getSlantRangeM } from '@/core/radar/beam';

test('a 0.5° beam is 1,461 m above the antenna at 100 km', () => {
  expect(getBeamHeightM(100_000, 0.5)).toBeCloseTo(1461, 0);
});

test('50 km along a 19.5° beam is 47.0 km over the ground', () => {
  expect(getSlantRangeM(47_040, 19.5) / 1000).toBeCloseTo(50, 1);
});

test('a point beyond the beam’s reach has an infinite slant range', () => {
  expect(getSlantRangeM(15_000_000, 0.5)).toBe(Infinity);
});
