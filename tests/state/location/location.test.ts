import { locateUser } from '@/state/location/locate';
import { selectLocationStatus, selectUserPosition } from '@/state/location/slice';
import { selectCameraTarget } from '@/state/map';
import { selectSite, setSite } from '@/state/sites/slice';

import type { FakeLocation } from '../../support/fakeLocation';
import { createFakeServices, type FakeServices } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

const NORMAN = { lat: 35.2226, lon: -97.4395 };
const MOORE = { lat: 35.3395, lon: -97.4867 };

beforeEach(() => jest.useFakeTimers());

function startStoreWithLocation(fields: Partial<FakeLocation>, position: typeof NORMAN | null = NORMAN) {
  const services = createFakeServices();
  Object.assign(services.location, fields).moveTo(position);
  return startStore(services);
}

async function setForeground(services: FakeServices, isForeground: boolean) {
  services.foreground.emit(isForeground);
  await jest.advanceTimersByTimeAsync(0);
}

test('allowing the launch prompt gives a position', async () => {
  const { store } = await startStoreWithLocation({ permission: 'undetermined', promptAnswer: 'granted' });
  expect(selectUserPosition(store.getState())).toEqual(NORMAN);
});

test('refusing the launch prompt gives the denied status', async () => {
  const { store } = await startStoreWithLocation({ permission: 'undetermined', promptAnswer: 'denied' });
  expect(selectLocationStatus(store.getState())).toBe('denied');
});

test('the position follows the device', async () => {
  const { store, services } = await startStoreWithLocation({ permission: 'granted' });
  services.location.moveTo(MOORE);
  expect(selectUserPosition(store.getState())).toEqual(MOORE);
});

test('the watch stops in the background', async () => {
  const { services } = await startStoreWithLocation({ permission: 'granted' });
  await setForeground(services, false);
  expect(services.location.watchers.size).toBe(0);
});

test('permission granted in the system settings applies on return', async () => {
  const { store, services } = await startStoreWithLocation({ permission: 'denied' });
  await setForeground(services, false);
  services.location.allow(MOORE);
  await setForeground(services, true);
  expect(selectUserPosition(store.getState())).toEqual(MOORE);
});

test('permission revoked in the system settings removes the position on return', async () => {
  const { store, services } = await startStoreWithLocation({ permission: 'granted' });
  await setForeground(services, false);
  services.location.permission = 'denied';
  await setForeground(services, true);
  expect(selectUserPosition(store.getState())).toBeNull();
});

test('a position from before the background is dropped when no new fix arrives', async () => {
  const { store, services } = await startStoreWithLocation({ permission: 'granted' });
  await setForeground(services, false);
  services.location.moveTo(null);
  await setForeground(services, true);
  await jest.advanceTimersByTimeAsync(8000);
  expect(selectLocationStatus(store.getState())).toBe('unavailable');
});

test('a watch that cannot start gives the unavailable status', async () => {
  const watchPosition = () => Promise.reject(new Error('Location services are disabled'));
  const { store } = await startStoreWithLocation({ permission: 'granted', watchPosition });
  expect(selectLocationStatus(store.getState())).toBe('unavailable');
});

test('a fix after the timeout recovers', async () => {
  const { store, services } = await startStoreWithLocation({ permission: 'granted' }, null);
  await jest.advanceTimersByTimeAsync(8000);
  services.location.moveTo(MOORE);
  expect(selectLocationStatus(store.getState())).toBe('located');
});

test('the position is neither stored nor sent', async () => {
  const { services } = await startStoreWithLocation({ permission: 'granted' });
  await jest.advanceTimersByTimeAsync(60_000);
  const sent = services.server.requests.map(({ url, params, data }) => [url, params, data]);
  expect(JSON.stringify([sent, [...services.storage.records]])).not.toMatch(/35\.22|97\.43/);
});

test('locating moves the map to the user', async () => {
  const { store } = await startStoreWithLocation({ permission: 'granted' });
  await store.dispatch(locateUser());
  expect(selectCameraTarget(store.getState())).toEqual({ center: NORMAN, zoom: 8 });
});

test('locating before the first fix moves the map when it arrives', async () => {
  const { store, services } = await startStoreWithLocation({ permission: 'granted' }, null);
  store.dispatch(setSite('KTLX'));
  await store.dispatch(locateUser());
  services.location.moveTo(MOORE);
  expect(selectCameraTarget(store.getState())).toMatchObject({ center: MOORE });
});

test.each([
  ['keeps a radar that covers the user', 'KFDR', 'KFDR'],
  ['leaves a radar that does not cover the user', 'KLOT', 'KTLX'],
])('locating %s', async (_title, siteId, expectedId) => {
  const { store } = await startStoreWithLocation({ permission: 'granted' });
  store.dispatch(setSite(siteId));
  await store.dispatch(locateUser());
  expect(selectSite(store.getState())?.id).toBe(expectedId);
});
