import { getBearingDeg, getCompassPoint, getDestination, getDistanceM } from '@/core/geo/greatCircle';

test('one degree of latitude is 111.195 km', () => {
  expect(getDistanceM({ lat: 35, lon: -97 }, { lat: 36, lon: -97 })).toBeCloseTo(111_195, 0);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test('bearing to a destination is the bearing that was travelled', () => {
  const start = { lat: 60, lon: 179.9 };
  expect(getBearingDeg(start, getDestination(start, 80, 50_000))).toBeCloseTo(80);
});

test.each([
  [0, 'N'],
  [355, 'N'],
  [267, 'W'],
  [30, 'NNE'],
])('bearing %d is %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
