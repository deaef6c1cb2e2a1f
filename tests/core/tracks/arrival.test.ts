import { getDestination } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';
import { estimateApproach } from '@/core/tracks/arrival';
import { getMeanMotion } from '@/core/tracks/motion';

const STORM = { lat: 35, lon: -98, headingDeg: 0, speedMps: 20, timeMs: Date.UTC(2013, 4, 20, 20, 16) };
const AHEAD = getDestination(STORM, 0, 36_000);

test('the arrival time counts from the observation time', () => {
  const { kind, timeMs, distanceM } = estimateApproach(STORM, AHEAD);
  expect(kind).toBe('arriving');
  expect((timeMs - STORM.timeMs) / MINUTE_MS).toBeCloseTo(30);
  expect(distanceM).toBeCloseTo(0);
});

test('a target beside the path gets the closest approach', () => {
  const { kind, timeMs, distanceM } = estimateApproach(STORM, getDestination(AHEAD, 270, 15_000));
  expect(kind).toBe('passing');
  expect((timeMs - STORM.timeMs) / MINUTE_MS).toBeCloseTo(30);
  expect(distanceM).toBeCloseTo(15_000);
});

test('a storm recedes from a target behind it', () => {
  expect(estimateApproach(STORM, getDestination(STORM, 170, 9000)).kind).toBe('receding');
});

test('a storm without speed is stationary', () => {
  expect(estimateApproach({ ...STORM, speedMps: 0 }, AHEAD).kind).toBe('stationary');
});

test('a path continues across the antimeridian', () => {
  const storm = { ...STORM, lat: 0, lon: 179.9, headingDeg: 90 };
  expect(estimateApproach(storm, { lat: 0, lon: -179.9 }).kind).toBe('arriving');
});

test('the mean of headings on both sides of north points north', () => {
  const motions = [340, 30].map((headingDeg) => ({ headingDeg, speedMps: 10 }));
  expect(getMeanMotion(motions)?.headingDeg).toBeCloseTo(5);
});
