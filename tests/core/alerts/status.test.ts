import { getCountriesAround } from '@/core/alerts/countries';
import { describeOutage, getFeedHealth, getFeedState } from '@/core/alerts/status';
import sites from '@/core/generated/sites.json';

import { createFeed, getTimeAfter, MOORE, NOW_MS } from '../../support/alerts';

const FEEDS = [
  createFeed(),
  createFeed({ country: 'CA', isAvailable: false, updated: getTimeAfter(-48) }),
  createFeed({ country: 'AU', isEnabled: false, isAvailable: false, updated: null }),
];

function getStatus(countries: string[], radarCountry?: string, hasRequestFailed = false) {
  const health = getFeedHealth(
    { feeds: FEEDS, respondedMs: NOW_MS, hasRequestFailed },
    countries,
    radarCountry,
  );
  return describeOutage(health, NOW_MS, 'utc')?.replace('\u00A0', ' ') ?? getFeedState(health, NOW_MS);
}

test.each([
  ['Oklahoma', MOORE, ['US']],
  ['Ottawa', { lat: 45.42, lon: -75.7 }, ['CA', 'US']],
  ['Edmonton', { lat: 53.55, lon: -113.5 }, ['CA']],
  ['Yellowknife', { lat: 62.45, lon: -114.4 }, ['CA']],
  ['Sydney', { lat: -33.87, lon: 151.2 }, ['AU']],
  ['Nairobi', { lat: -1.3, lon: 36.8 }, []],
])('the countries around %s', (_, position, expected) => {
  expect(getCountriesAround(position, sites)).toEqual(expected);
});

test('failed and disabled feeds of other countries are not an outage', () => {
  expect(getStatus(['US'], 'US')).toBe('current');
});

test('the failure of the only local feed is a full outage', () => {
  expect(getStatus(['CA'], 'CA')).toBe('Warnings unavailable since 20:12 UTC');
});

test('near a border the outage names its country', () => {
  expect(getStatus(['US', 'CA'], 'US')).toBe('Canadian warnings unavailable since 20:12 UTC');
});

test('a user in Australia is told that its feed is unavailable', () => {
  expect(getStatus(['US', 'AU'], 'US')).toBe('Australian warnings unavailable');
});

test.each([false, true])('a radar without a feed is unsupported when hasRequestFailed is %s', (hasFailed) => {
  expect(getStatus(['DE'], 'DE', hasFailed)).toBe('unsupported');
});

test('a user in Germany sees the status of a US radar', () => {
  expect(getStatus(['US', 'DE'], 'US')).toBe('current');
});
