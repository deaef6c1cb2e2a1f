import bundledSites from '@/core/generated/sites.json';
import { selectCameraTarget } from '@/state/map';
import {
  selectFavoriteSiteIds,
  selectOperatingSites,
  selectSite,
  selectSites,
  setSite,
  toggleFavoriteSite,
} from '@/state/sites/slice';

import { createFakeServices, type FakeServices } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

const NORMAN = { lat: 35.2226, lon: -97.4395 };
const NEW_SITE = { ...bundledSites[0]!, id: 'KNEW' };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-05-20T21:00:00Z') }));

async function restart({ services, stop }: { services: FakeServices; stop: () => void }) {
  await jest.advanceTimersByTimeAsync(100);
  stop();
  return (await startStore(services)).store;
}

function startLocatedStore() {
  const services = createFakeServices();
  services.location.allow(NORMAN);
  return startStore(services);
}

function startStoreWithSiteResponse(data: unknown) {
  const services = createFakeServices();
  services.server.handlers.set('/sites', () => ({ data }));
  return startStore(services);
}

test('a first launch with location selects the nearest radar', async () => {
  const { store } = await startLocatedStore();
  expect(selectSite(store.getState())?.id).toBe('KTLX');
});

test('a first launch with location moves the map to the radar', async () => {
  const { store } = await startLocatedStore();
  expect(selectCameraTarget(store.getState())).toMatchObject({
    positions: expect.arrayContaining([{ lat: expect.closeTo(37, 0), lon: expect.closeTo(-97.28, 1) }]),
  });
});

test('a first launch without location selects no radar', async () => {
  const { store } = await startStore();
  expect(selectSite(store.getState())).toBeNull();
});

test('a later launch keeps the chosen radar instead of the nearest', async () => {
  const app = await startLocatedStore();
  app.store.dispatch(setSite('KFWS'));
  expect(selectSite((await restart(app)).getState())?.id).toBe('KFWS');
});

test('a restored radar that has closed gives way to its nearest neighbour', async () => {
  const app = await startStore();
  app.store.dispatch(setSite('KLIX'));
  expect(selectSite((await restart(app)).getState())?.id).toBe('KHDC');
});

test('a closed radar is not offered live', async () => {
  const { store } = await startStore();
  expect(selectOperatingSites(store.getState()).map(({ id }) => id)).not.toContain('KLIX');
});

test('the bundled list serves an offline first launch', async () => {
  const { store } = await startStore();
  expect(selectSites(store.getState())).toEqual(bundledSites);
});

test('the list from the server survives an offline restart', async () => {
  const app = await startStoreWithSiteResponse([NEW_SITE]);
  app.services.server.handlers.delete('/sites');
  expect(selectSites((await restart(app)).getState())).toEqual([NEW_SITE]);
});

test('an unchanged list from the server keeps its identity', async () => {
  const { store } = await startStoreWithSiteResponse(JSON.parse(JSON.stringify(bundledSites)));
  expect(selectSites(store.getState())).toBe(bundledSites);
});

test('a captive portal page does not replace the list', async () => {
  const { store } = await startStoreWithSiteResponse('<html>Sign in</html>');
  expect(selectSites(store.getState())).toEqual(bundledSites);
});

test('favourites survive a restart', async () => {
  const app = await startStore();
  app.store.dispatch(toggleFavoriteSite('KINX'));
  expect(selectFavoriteSiteIds((await restart(app)).getState())).toEqual(['KINX']);
});

test('toggling a favourite again removes it', async () => {
  const { store } = await startStore();
  store.dispatch(toggleFavoriteSite('KINX'));
  store.dispatch(toggleFavoriteSite('KINX'));
  expect(selectFavoriteSiteIds(store.getState())).toEqual([]);
});
