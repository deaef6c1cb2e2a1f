import { getProfileLevels } from '@/core/radar/profile';

const reading = { kind: 'value', value: 40 } as const;

test('a level is at the beam height above sea level', () => {
  // 47.0 km of ground range is 50 km of slant range at 19.5°, where the beam is 16.82 km above the antenna.
  const [level] = getProfileLevels([{ tilt: 19.5, reading }], 47_040, 390);
  expect(level!.heightM).toBeCloseTo(17_210, -2);
});

test('a beam above every storm top is left out', () => {
  const levels = getProfileLevels(
    [0.5, 19.5].map((tilt) => ({ tilt, reading })),
    150_000,
    0,
  );
  expect(levels.map(({ tilt }) => tilt)).toEqual([0.5]);
});

test('a sweep that ends before the point is left out', () => {
  expect(getProfileLevels([{ tilt: 0.5, reading: { kind: 'outOfRange' } }], 50_000, 0)).toEqual([]);
});
