import { NOTABLE_EVENTS } from '@/core/archive/events';
import { formatRadarLink, type RadarLink } from '@/core/archive/links';
import { getDistanceM } from '@/core/geo/greatCircle';
import { resolveRadarLink } from '@/state/archive/links';
import type { RootState } from '@/state/store';

import { createRadarServices, startRadar } from '../radar/startRadar';

let state: RootState;

beforeEach(async () => {
  state = (await startRadar(createRadarServices().services)).store.getState();
});

const resolveQuery = (query: string) =>
  resolveRadarLink(state, Object.fromEntries(new URLSearchParams(query)));

test('a formatted link resolves to the same frame', () => {
  const link: RadarLink = {
    siteId: 'KTLX',
    productCode: 'CC',
    tilt: 0.9,
    timeMs: Date.UTC(2013, 4, 20, 20, 16, 43),
  };
  expect(resolveQuery(new URL(formatRadarLink(link)).search)).toMatchObject({ link });
});

test('a link with only a site, in any case, opens live reflectivity', () => {
  expect(resolveQuery('site=ktlx')).toMatchObject({
    site: { id: 'KTLX' },
    link: { productCode: 'REF', timeMs: null },
  });
});

test('a time needs no seconds', () => {
  const timeMs = Date.UTC(2013, 4, 20, 20, 16);
  expect(resolveQuery('site=KTLX&time=2013-05-20T15:16-05:00')).toMatchObject({ link: { timeMs } });
});

test.each([
  ['', /doesn’t name a radar/],
  ['site=KZZZ', /no radar called “KZZZ”/],
  ['site=KTLX&product=RAIN', /names a product/],
  ['site=KTLX&tilt=high', /tilt isn’t an angle/],
  ['site=KTLX&time=2013-02-30T20:16Z', /time isn’t a date/],
  ['site=KTLX&time=2013-05-20T20:16', /time isn’t a date/],
  ['site=KTLX&time=2030-01-01T00:00Z', /in the future/],
  ['site=KHDC&time=2005-08-28T18:00Z', /KHDC didn’t exist yet It has no scans before Mar 1, 2024/],
  ['site=KLIX', /It has no scans after Nov 27, 2023/],
])('"%s" is refused with its own message', (query, expected) => {
  const target = resolveQuery(query);
  expect('refusal' in target && `${target.refusal.title} ${target.refusal.message}`).toMatch(expected);
});

test('every notable event is within range of a radar that was in service', () => {
  const invalidEvents = NOTABLE_EVENTS.filter(({ siteId, time, center }) => {
    const target = resolveRadarLink(state, { site: siteId, time });
    return !('site' in target) || getDistanceM(target.site, center) > target.site.rangeM;
  });
  expect(invalidEvents).toEqual([]);
});
