import { MAX_LOCATION_COUNT } from '@/core/savedLocations/locations';
import { MINUTE_MS } from '@/core/time';
import { selectCameraTarget } from '@/state/map';
import { selectFeedNoticeAt, selectWarningsAt } from '@/state/savedLocations/selectors';
import { showLinkedLocation, showLocation } from '@/state/savedLocations/showLocation';
import {
  addLocation,
  deleteLocation,
  moveLocation,
  selectSavedLocations,
  undoDeletion,
} from '@/state/savedLocations/slice';
import { selectSite } from '@/state/sites/slice';

import { createAlert, createAlertList, createFeed, NOW_MS } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';
import { CABIN, HOME, WORK } from '../../support/savedLocations';
import { startStore } from '../../support/startStore';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function startWithLocations(alertList = createAlertList([createAlert()])) {
  const services = createFakeServices();
  services.server.handlers.set('/alerts', () => ({ data: alertList }));
  const started = await startStore(services);
  [HOME, WORK, CABIN].forEach((location) => started.store.dispatch(addLocation(location)));
  const getNames = () => selectSavedLocations(started.store.getState()).map(({ name }) => name);
  return { ...started, getNames };
}

test('a new order survives a restart', async () => {
  const { store, services, stop } = await startWithLocations();
  store.dispatch(moveLocation({ fromIndex: 2, toIndex: 0 }));
  await jest.advanceTimersByTimeAsync(100);
  stop();

  const restarted = await startStore(services);

  expect(selectSavedLocations(restarted.store.getState())).toMatchObject([CABIN, HOME, WORK]);
});

test('undo restores a location at its index', async () => {
  const { store, getNames } = await startWithLocations();
  store.dispatch(deleteLocation(WORK.id));

  store.dispatch(undoDeletion());

  expect(getNames()).toEqual(['Home', 'Work', 'Cabin']);
});

test('the list stops growing at its limit', async () => {
  const { store, getNames } = await startWithLocations();

  for (let index = 0; index < MAX_LOCATION_COUNT; index++)
    store.dispatch(addLocation({ ...HOME, id: `${index}` }));

  expect(getNames()).toHaveLength(MAX_LOCATION_COUNT);
});

test('each location has the warnings that cover it', async () => {
  const { store } = await startWithLocations();

  expect([HOME, WORK].map((location) => selectWarningsAt(store.getState(), location).length)).toEqual([1, 0]);
});

test('a failed request gives a location a notice', async () => {
  const { store, services } = await startWithLocations();
  services.server.handlers.delete('/alerts');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(selectFeedNoticeAt(store.getState(), WORK)).toMatch(/^Warnings unavailable since/);
});

test('an outage affects only the locations in its country', async () => {
  const feeds = [createFeed(), createFeed({ id: 'eccc', country: 'CA', isAvailable: false })];
  const { store } = await startWithLocations(createAlertList([], { feeds }));

  expect(selectFeedNoticeAt(store.getState(), WORK)).toBeNull();
  expect(selectFeedNoticeAt(store.getState(), { lat: 53.5, lon: -113.5 })).toMatch(/unavailable/);
});

test.each([
  ['Berlin', { lat: 52.5, lon: 13.4 }],
  ['Mexico City', { lat: 19.4, lon: -99.1 }],
])('%s has no warning feed', async (_, position) => {
  const { store } = await startWithLocations();

  expect(selectFeedNoticeAt(store.getState(), position)).toBe('Warnings aren’t available here');
});

test('opening a location selects its best long-range radar and centres the map', async () => {
  const { store } = await startWithLocations();

  store.dispatch(showLocation(WORK));

  expect(selectSite(store.getState())?.id).toBe('KINX');
  expect(selectCameraTarget(store.getState())).toMatchObject({ center: { lat: WORK.lat, lon: WORK.lon } });
});

test('a link to a deleted location centres the map on the device', async () => {
  const { store, services } = await startWithLocations();
  const position = { lat: 35.2, lon: -97.4 };
  services.location.allow(position);

  store.dispatch(showLinkedLocation({ id: 'deleted' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectCameraTarget(store.getState())).toMatchObject({ center: position });
});
