import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { dismissBanner } from '@/state/alerts/bannerSlice';
import { selectBanners } from '@/state/alerts/selectors';
import type { Alert } from '@/state/alerts/types';
import { setSite } from '@/state/sites/slice';
import type { AppStore } from '@/state/store';

import { createAlert, createAlertList, createBox, getTimeAfter, MOORE, NOW_MS } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

const getBanners = (store: AppStore) =>
  selectBanners(store.getState()).map(({ alert, isUpgrade }) => [alert.id, isUpgrade]);

async function startAtMoore(alert: Alert, services = createFakeServices()) {
  const serve = (served: Alert) =>
    services.server.handlers.set('/alerts', () => ({ data: createAlertList([served]) }));
  serve(alert);
  services.location.allow(MOORE);
  const started = await startStore(services);
  started.store.dispatch(setSite('KOAX'));
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  return { ...started, serve };
}

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));

test('a warning over the user shows a banner while a distant radar is selected', async () => {
  const { store } = await startAtMoore(createAlert());

  expect(getBanners(store)).toEqual([['tornado', false]]);
});

test.each([
  ['a warning elsewhere', createAlert({ polygon: createBox(-90, 30, -89, 31) })],
  ['a watch', createAlert({ kind: 'watch' })],
])('%s shows no banner', async (_, alert) => {
  const { store } = await startAtMoore(alert);

  expect(getBanners(store)).toEqual([]);
});

test('driving into a warning shows its banner', async () => {
  const { store, services } = await startAtMoore(createAlert({ polygon: createBox(-97.4, 35, -97, 36) }));

  services.location.moveTo({ lat: 35.34, lon: -97.3 });

  expect(getBanners(store)).toEqual([['tornado', false]]);
});

test.each([
  ['a trimmed polygon does not repeat', createAlert({ polygon: createBox(-97.5, 35.3, -97.3, 35.4) }), []],
  ['an upgrade repeats', createAlert({ threatLevel: 3 }), [['tornado', true]]],
])('%s the banner', async (_, update, expectedBanners) => {
  const { store, serve } = await startAtMoore(createAlert());
  store.dispatch(dismissBanner('tornado'));
  serve(update);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getBanners(store)).toEqual(expectedBanners);
});

test('a restart does not repeat the banner', async () => {
  const { services, stop } = await startAtMoore(createAlert());
  stop();

  const { store } = await startAtMoore(createAlert(), services);

  expect(getBanners(store)).toEqual([]);
});

test('a warning that reuses the id of last year shows a banner', async () => {
  const { services, stop } = await startAtMoore(createAlert());
  stop();
  jest.setSystemTime(NOW_MS + 365 * DAY_MS);
  const [firstIssued, expires] = [getTimeAfter(365 * 24 * 60), getTimeAfter(366 * 24 * 60)];

  const { store } = await startAtMoore(createAlert({ firstIssued, expires }), services);

  expect(getBanners(store)).toEqual([['tornado', false]]);
});
