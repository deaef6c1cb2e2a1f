import sites from '@/core/generated/sites.json';
import { getDistanceM } from '@/core/geo/greatCircle';
import { findNearestRadar, getRangeRing, isSiteOperating } from '@/core/sites/sites';

const getSite = (id: string) => sites.find((site) => site.id === id)!;

test('KLIX operates in 2005', () => {
  expect(isSiteOperating(getSite('KLIX'), '2005-08-29')).toBe(true);
});

test('KLIX does not operate after its replacement', () => {
  expect(isSiteOperating(getSite('KLIX'), '2026-05-20')).toBe(false);
});

test.each([
  ['2019-12-31', false],
  ['2020-01-01', true],
  ['2020-12-31', true],
  ['2021-01-01', false],
])('validity dates are inclusive: %s gives %s', (date, expected) => {
  expect(isSiteOperating({ validFrom: '2020-01-01', validUntil: '2020-12-31' }, date)).toBe(expected);
});

test('the nearest radar is a WSR-88D even beside a TDWR', () => {
  expect(findNearestRadar(sites, getSite('TOKC'))?.id).toBe('KTLX');
});

test('the nearest radar can be across the antimeridian', () => {
  expect(findNearestRadar(sites, { lat: 63, lon: 179 })?.id).toBe('PAEC');
});

test('the range ring lies at the range of the site', () => {
  const site = getSite('KTLX');
  const distancesM = getRangeRing(site, 4).map((position) => Math.round(getDistanceM(site, position)));
  expect(distancesM).toEqual(Array(4).fill(site.rangeM));
});
