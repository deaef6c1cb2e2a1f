import { findNearestRadar } from '@/core/sites/sites';
import { searchItems } from '@/core/sites/search';
import { MINUTE_MS } from '@/core/time';
import { selectRadarProblem } from '@/state/radar/selectors';
import { setProduct } from '@/state/radar/slice';
import {
  selectAvailableSites,
  selectLowestBeamSite,
  selectReplacementSite,
  type SiteOutage,
} from '@/state/sites/availability';
import { selectPickerItems } from '@/state/sites/pickerItems';

import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

const TORONTO = { lat: 43.7, lon: -79.4 };

async function startWithOutages(reasons: Record<string, SiteOutage['reason']> | null, scanAgeMs = 0) {
  const { services, server, radar } = createRadarServices();
  radar.publishScan(Date.now() - scanAgeMs);
  const data = Object.entries(reasons ?? {}).map(([siteId, reason]) => ({
    siteId,
    reason,
    lastDataTime: null,
  }));
  if (reasons) server.handlers.set('/sites/outages', () => ({ data }));
  return { server, ...(await startRadar(services)) };
}

test.each([
  [40, 'noRecentData'],
  [1, null],
])('a listed site whose newest frame is %i min old has the problem %s', async (ageMinutes, expected) => {
  const { store } = await startWithOutages({ KTLX: 'no_recent_data' }, ageMinutes * MINUTE_MS);
  expect(selectRadarProblem(store.getState())).toBe(expected);
});

test('a licensed feed that is off is not reported as a failure of the service', async () => {
  const { store, server } = await startWithOutages({});
  server.handlers.set('/scan', () => ({ status: 503, data: { code: 'feed_not_licensed' } }));
  await advanceTime(MINUTE_MS);
  expect(selectRadarProblem(store.getState())).toBe('feedOff');
});

describe('replacement', () => {
  test('is the radar with the lowest beam', async () => {
    const { store } = await startWithOutages({});
    expect(selectReplacementSite(store.getState())?.id).toBe('TOKC');
  });

  test('is never a radar that is down', async () => {
    const { store } = await startWithOutages({ TOKC: 'no_recent_data' });
    expect(selectReplacementSite(store.getState())?.network).toBe('WSR-88D');
  });

  test('is no terminal radar for a product that it lacks', async () => {
    const { store } = await startWithOutages({});
    store.dispatch(setProduct('CC'));
    expect(selectReplacementSite(store.getState())?.network).toBe('WSR-88D');
  });

  test('prefers a low radar to a nearer one on a mountain', async () => {
    const { store } = await startWithOutages({});
    // 80 km from KRGX, at 2,559 m, and 100 km from KBBX, at 67 m.
    expect(selectLowestBeamSite(store.getState(), { lat: 39.65, lon: -120.4 })?.id).toBe('KBBX');
  });

  test('does not exist outside all coverage', async () => {
    const { store } = await startWithOutages({});
    expect(selectLowestBeamSite(store.getState(), { lat: 30, lon: -50 })).toBeUndefined();
  });
});

test.each([
  ['on', {}, 'CASKR'],
  ['unknown', null, 'KBUF'],
])(
  'with the Canadian feed %s, the nearest radar to Toronto is chosen accordingly',
  async (_, reasons, expectedId) => {
    const { store } = await startWithOutages(reasons);
    expect(findNearestRadar(selectAvailableSites(store.getState()), TORONTO)?.id).toBe(expectedId);
  },
);

test('a site whose feed is off is never the nearest radar', async () => {
  const { store } = await startWithOutages({ CASKR: 'feed_not_licensed' });
  expect(findNearestRadar(selectAvailableSites(store.getState()), TORONTO)?.id).not.toBe('CASKR');
});

describe('Radar Picker', () => {
  test.each([
    ['Germany', 'DE'],
    ['Finland', 'FI'],
    ['Denmark', 'DK'],
    ['Canada', 'CA'],
    ['United States', 'US'],
  ])('a search for %s finds the radars of %s', async (query, country) => {
    const { store } = await startWithOutages({});
    const items = searchItems(selectPickerItems(store.getState()), query);
    expect(new Set(items.map((item) => item.country))).toEqual(new Set([country]));
  });

  test('marks a site that is down', async () => {
    const { store } = await startWithOutages({ KINX: 'no_recent_data' });
    expect(selectPickerItems(store.getState()).filter((item) => item.problem)).toMatchObject([
      { id: 'KINX', problem: 'Down' },
    ]);
  });
});
