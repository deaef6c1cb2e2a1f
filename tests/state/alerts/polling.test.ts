import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { selectActiveAlerts, selectFeedState, selectOutageText } from '@/state/alerts/selectors';
import { zoomToAlert } from '@/state/alerts/zoom';
import { setLayerEnabled } from '@/state/layers';
import { selectCameraTarget } from '@/state/map';
import { updateSettings } from '@/state/settings';
import { selectSite, setSite } from '@/state/sites/slice';
import type { AppStore } from '@/state/store';

import {
  createAlert,
  createAlertList,
  createBox,
  createFeed,
  createThunderstormWarning,
  FAILED_FEEDS,
  NOW_MS,
} from '../../support/alerts';
import { createFakeServices, type FakeHandler, type FakeResponse } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

const getIds = (store: AppStore) => selectActiveAlerts(store.getState()).map((alert) => alert.id);

async function startAtKtlx(data = createAlertList([createAlert()]), services = createFakeServices()) {
  const serve = (handler: FakeHandler) => services.server.handlers.set('/alerts', handler);
  serve(() => ({ data, headers: { etag: 'W/"1"' } }));
  const started = await startStore(services);
  started.store.dispatch(setSite('KTLX'));
  started.store.dispatch(updateSettings({ timeDisplay: 'utc' }));
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  return { ...started, serve, getRequests: () => services.server.getRequests('/alerts') };
}

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));

test('a poll after 30 s asks only for changes', async () => {
  const { getRequests } = await startAtKtlx();

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  const request = getRequests().at(-1)!;
  expect([request.params.since, request.headers['If-None-Match']]).toEqual([1, 'W/"1"']);
});

test('a return to the foreground polls at once', async () => {
  const { store, services, serve } = await startAtKtlx();
  services.foreground.emit(false);
  serve(() => ({ data: createAlertList([]) }));

  services.foreground.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getIds(store)).toEqual([]);
});

test('304 responses keep the list current', async () => {
  const { store, serve } = await startAtKtlx();
  serve(() => ({ status: 304 }));

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect([getIds(store), selectFeedState(store.getState())]).toEqual([['tornado'], 'current']);
});

test('changed and unchanged alerts are merged in severity order', async () => {
  const { store, serve } = await startAtKtlx(
    createAlertList([createThunderstormWarning(), createAlert({ id: 'ended' })]),
  );
  serve(() => ({ data: createAlertList([createAlert()], { unchangedIds: ['thunderstorm'] }) }));

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getIds(store)).toEqual(['tornado', 'thunderstorm']);
});

test('an omitted alert that the app does not have causes a request for the whole list', async () => {
  const { store, serve } = await startAtKtlx();
  serve(({ params }) => ({
    data: params.since
      ? createAlertList([], { unchangedIds: ['thunderstorm'] })
      : createAlertList([createThunderstormWarning()]),
  }));

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getIds(store)).toEqual(['thunderstorm']);
});

test('a late response for the previous radar is ignored', async () => {
  const { store, serve } = await startAtKtlx();
  let resolveLateResponse = (_: FakeResponse) => {};
  serve(() => new Promise((resolve) => (resolveLateResponse = resolve)));
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
  serve(() => ({ data: createAlertList([createThunderstormWarning()]) }));
  store.dispatch(setSite('KOAX'));
  await jest.advanceTimersByTimeAsync(0);

  resolveLateResponse({ data: createAlertList([]) });
  await jest.advanceTimersByTimeAsync(0);

  expect(getIds(store)).toEqual(['thunderstorm']);
});

test('a return to the previous radar loads its watches again', async () => {
  const { store, getRequests } = await startAtKtlx();
  const ktlxBbox = getRequests().at(-1)!.params.bbox;
  store.dispatch(setSite('KOAX'));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  store.dispatch(setSite('KTLX'));
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequests().at(-1)!.params).toEqual({ bbox: ktlxBbox });
});

test('the list survives a restart offline, with the time of its last confirmation', async () => {
  const { services, stop } = await startAtKtlx();
  stop();
  services.server.handlers.clear();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  const { store } = await startStore(services);

  expect(getIds(store)).toEqual(['tornado']);
  expect(selectOutageText(store.getState())).toBe('Warnings unavailable since 21:00\u00A0UTC');
});

test('an alert expires on the timer while offline', async () => {
  const { store, services } = await startAtKtlx();
  services.server.handlers.clear();

  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS + 10 * SECOND_MS);

  expect(getIds(store)).toEqual([]);
});

test('a failed feed reports its own last update, also after a 304', async () => {
  const { store, serve } = await startAtKtlx(createAlertList([], { feeds: FAILED_FEEDS }));
  serve(() => ({ status: 304 }));

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(selectOutageText(store.getState())).toBe('Warnings unavailable since 20:12\u00A0UTC');
});

test.each([
  ['KTLX', 'current'],
  ['CASKR', 'unavailable'],
])('while the Canadian feed fails, the state at %s is %s', async (siteId, expectedState) => {
  const feeds = [createFeed(), createFeed({ country: 'CA', isAvailable: false })];
  const { store } = await startAtKtlx(createAlertList([], { feeds }));

  store.dispatch(setSite(siteId));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(selectFeedState(store.getState())).toBe(expectedState);
});

test('an outage ends by itself', async () => {
  const { store, serve } = await startAtKtlx();
  serve(() => ({ status: 503 }));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  serve(() => ({ status: 304 }));

  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(selectFeedState(store.getState())).toBe('current');
});

test.each([
  [0, 0],
  [1, 1],
] as const)('at tier %i the statement layer sends %i requests', async (tier, expectedCount) => {
  const { store, getRequests } = await startAtKtlx(undefined, createFakeServices({ tier }));

  store.dispatch(setLayerEnabled({ id: 'statement', isEnabled: true }));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getRequests().filter(({ params }) => params.kind === 'statement')).toHaveLength(expectedCount);
});

test.each([
  ['inside the range keeps the radar', createBox(-98.3, 36.4, -98, 36.6), 'KTLX'],
  ['outside the range selects the radar with the lowest beam', createBox(-96.5, 41.3, -96.3, 41.4), 'KOAX'],
  ['that no radar covers keeps the radar', createBox(150, -34, 151, -33), 'KTLX'],
])('Zoom on a warning %s', async (_, polygon, expectedSiteId) => {
  const { store } = await startAtKtlx();

  store.dispatch(zoomToAlert(createAlert({ polygon })));

  expect(selectSite(store.getState())?.id).toBe(expectedSiteId);
  expect(selectCameraTarget(store.getState())).toHaveProperty('positions.length', 5);
});
