import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { setEntitlement, selectEntitlement } from '@/state/entitlement';
import { setSite } from '@/state/sites/slice';

import { createWeatherServices, enableEveryFeature } from '../support/everyFeature';
import { advanceTime, startRadar } from './radar/startRadar';

/** Lets the requests in progress end, and RTK Query drop the entries that have lost their subscribers. */
const SETTLING_MS = 2 * MINUTE_MS;

async function startEveryFeature() {
  const services = createWeatherServices();
  const { store } = await startRadar(services);
  enableEveryFeature(store);
  await advanceTime(MINUTE_MS);
  const refreshEntitlement = jest.spyOn(services.billing, 'refresh');
  async function enterBackground() {
    services.foreground.emit(false);
    await advanceTime();
    services.server.requests.length = 0;
    refreshEntitlement.mockClear();
    await advanceTime(SETTLING_MS);
  }
  const getActivity = () => ({
    requestPaths: services.server.requests.map(({ url }) => url),
    entitlementRefreshCount: refreshEntitlement.mock.calls.length,
    timerCount: jest.getTimerCount(),
    socketCount: services.push.sockets.filter(({ isClosed }) => !isClosed).length,
    positionWatchCount: services.location.watchers.size,
  });
  return { store, services, enterBackground, getActivity };
}

const NO_ACTIVITY = {
  requestPaths: [],
  entitlementRefreshCount: 0,
  timerCount: 0,
  socketCount: 0,
  positionWatchCount: 0,
};

describe('with every feature on, nothing runs in the background', () => {
  test('while the server is healthy', async () => {
    const { enterBackground, getActivity } = await startEveryFeature();
    await enterBackground();
    await advanceTime(HOUR_MS);
    expect(getActivity()).toEqual(NO_ACTIVITY);
  });

  test('while every request fails', async () => {
    const { store, services, enterBackground, getActivity } = await startEveryFeature();
    services.server.handlers.get = () => undefined;
    store.dispatch(setSite('KINX'));
    await advanceTime(MINUTE_MS);
    await enterBackground();
    expect(getActivity()).toEqual(NO_ACTIVITY);
  });

  test('when the connection returns', async () => {
    const { services, enterBackground, getActivity } = await startEveryFeature();
    await enterBackground();
    [false, true].forEach(services.connectivity.emit);
    await advanceTime(SETTLING_MS);
    expect(getActivity()).toEqual(NO_ACTIVITY);
  });

  test('after the subscription has expired', async () => {
    const { store, enterBackground, getActivity } = await startEveryFeature();
    await enterBackground();
    const expiresAt = new Date(Date.now() - DAY_MS).toISOString();
    store.dispatch(setEntitlement({ ...selectEntitlement(store.getState()), expiresAt }));
    await advanceTime(SETTLING_MS);
    expect(getActivity()).toEqual(NO_ACTIVITY);
  });
});

test('a launch in the background sends no request', async () => {
  const services = createWeatherServices();
  services.foreground.subscribe = (listener) => {
    listener(false);
    return () => {};
  };
  await startRadar(services);
  await advanceTime(HOUR_MS);
  expect(services.server.requests).toEqual([]);
});

test('the return to the foreground refreshes every feed', async () => {
  const { services, enterBackground, getActivity } = await startEveryFeature();
  const isFeed = (path = '') => /^\/(scan|alerts|tracks|lightning|layer\/\w+)$/.test(path);
  const feedPaths = new Set(getActivity().requestPaths.filter(isFeed));
  await enterBackground();
  services.foreground.emit(true);
  await advanceTime();
  const disabledPaths = ['/layer/satellite', '/layer/mosaic', '/layer/analysis'];
  disabledPaths.forEach((path) => feedPaths.delete(path));
  expect(new Set(getActivity().requestPaths.filter(isFeed))).toEqual(feedPaths);
});
