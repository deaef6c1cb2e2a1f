import { AxiosError } from 'axios';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import {
  selectDisplayedScan,
  selectIsDataStale,
  selectLoadedScans,
  selectLoopScans,
  selectProductLabel,
  selectRadarProblem,
} from '@/state/radar/selectors';
import { retryRadar, setProduct, setTilt } from '@/state/radar/slice';
import { updateSettings } from '@/state/settings';
import { setSite } from '@/state/sites/slice';

import { advanceTime, createRadarServices, delayResponses, disconnectServer, startRadar } from './startRadar';

describe('polling', () => {
  test('after 60 s it asks only for a scan newer than the newest one', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    await startRadar(services);
    await advanceTime(MINUTE_MS);
    expect(server.getRequests('/scan').map(({ params }) => params.since)).toEqual([
      undefined,
      loop[2]!.scanTime,
    ]);
    expect(server.getRequests('/scans')).toHaveLength(1);
  });

  test('every sweep that finished between two polls becomes a frame', async () => {
    const { services, radar } = createRadarServices();
    const loop = radar.publishLoop(2);
    const { store } = await startRadar(services);
    const repeats = [20, 50].map((delayS) => radar.publishScan(Date.now() + delayS * SECOND_MS));
    await advanceTime(MINUTE_MS);
    expect(selectLoadedScans(store.getState())).toEqual([...loop, ...repeats]);
  });

  test('a list that lacks the newest scan does not remove it', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    server.handlers.set('/scans', () => ({ data: loop.slice(0, -1) }));
    const { store } = await startRadar(services);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
  });

  test('a list removes a scan that is an hour ahead of it', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    radar.publishScan(Date.now() + HOUR_MS);
    server.handlers.set('/scans', () => ({ data: loop }));
    const { store } = await startRadar(services);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
  });

  test('the oldest frame drops off at the cap', async () => {
    const { services, radar } = createRadarServices();
    const loop = radar.publishLoop(10);
    const { store } = await startRadar(services);
    const newest = radar.publishScan(Date.now() + MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(selectLoadedScans(store.getState())).toEqual([...loop.slice(1), newest]);
  });

  test('a loop that the server is still filling is requested again after Retry-After', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(4);
    server.handlers.set('/scans', () => ({ data: loop.slice(-1), headers: { 'retry-after': '1' } }));
    const { store } = await startRadar(services);
    server.handlers.set('/scans', radar.getScans);
    await advanceTime(SECOND_MS);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
  });

  test('nothing is requested in the background', async () => {
    const { services, server, radar } = createRadarServices();
    radar.publishLoop(2);
    await startRadar(services);
    services.foreground.emit(false);
    await advanceTime(10 * MINUTE_MS);
    expect(server.getRequests('/scan')).toHaveLength(1);
  });

  test('returning to the foreground polls at once', async () => {
    const { services, radar } = createRadarServices();
    radar.publishLoop(2);
    const { store } = await startRadar(services);
    services.foreground.emit(false);
    const newest = radar.publishScan(Date.now() + SECOND_MS);
    services.foreground.emit(true);
    await advanceTime();
    expect(selectDisplayedScan(store.getState())).toEqual(newest);
  });

  test('frames from a visit hours ago do not join the loop', async () => {
    const { services, server, radar } = createRadarServices();
    radar.publishLoop(3);
    const { store } = await startRadar(services);
    const newest = radar.publishScan(Date.now() + 6 * HOUR_MS);
    server.handlers.set('/scans', () => ({ data: [newest], headers: { 'retry-after': '1' } }));
    await advanceTime(MINUTE_MS);
    expect(selectLoopScans(store.getState())).toEqual([newest]);
  });
});

describe('frame cap', () => {
  test.each([
    [0, 10, undefined],
    [1, 30, 'Bearer tier-1'],
    [2, 50, 'Bearer tier-2'],
  ] as const)('tier %i loops %i frames', async (tier, frameCount, authorization) => {
    const { services, server, radar } = createRadarServices({ tier });
    radar.publishLoop(55);
    const { store } = await startRadar(services);
    store.dispatch(updateSettings({ frames: 50 }));
    await advanceTime(SECOND_MS);
    expect(selectLoadedScans(store.getState())).toHaveLength(frameCount);
    expect(server.getRequests('/scans').at(-1)!.headers.Authorization).toBe(authorization);
  });

  test('a subscriber without a token still gets the base 10 frames', async () => {
    const { services, radar } = createRadarServices({ tier: 2 });
    jest.spyOn(services.billing, 'fetchTierToken').mockRejectedValue(new Error('unreachable'));
    radar.publishLoop(20, { productCode: 'VEL' });
    const { store } = await startRadar(services);
    store.dispatch(updateSettings({ frames: 50 }));
    store.dispatch(setProduct('VEL'));
    await advanceTime(SECOND_MS);
    expect(selectLoadedScans(store.getState())).toHaveLength(10);
    expect(selectRadarProblem(store.getState())).toBeNull();
  });
});

describe('selection', () => {
  test('a late response for the previous product is never displayed', async () => {
    const { services, server, radar } = createRadarServices();
    radar.publishLoop(2);
    const velocityLoop = radar.publishLoop(2, { productCode: 'VEL' });
    delayResponses(server, '/scan', ({ product }) => (product === 'REF' ? 5000 : 100));
    const { store } = await startRadar(services);
    store.dispatch(setProduct('VEL'));
    await advanceTime(6000);
    expect(selectLoadedScans(store.getState())).toEqual(velocityLoop);
  });

  test('the previous site’s frame leaves the map at once', async () => {
    const { services, radar } = createRadarServices();
    radar.publishLoop(2);
    const { store } = await startRadar(services);
    store.dispatch(setSite('KINX'));
    expect(selectDisplayedScan(store.getState())).toBeUndefined();
  });

  test('site, product and tilt survive a restart', async () => {
    const { services, radar } = createRadarServices();
    const [expected] = radar.publishLoop(1, { siteId: 'KINX', productCode: 'CC', tilt: 1.3 });
    const firstRun = await startRadar(services);
    for (const action of [setSite('KINX'), setProduct('CC'), setTilt(1.3)]) firstRun.store.dispatch(action);
    await firstRun.stop();
    const { store } = await startRadar(services);
    expect(selectDisplayedScan(store.getState())).toEqual(expected);
  });

  test('velocity that has not been dealiased is labelled raw', async () => {
    const { services, radar } = createRadarServices();
    radar.publishLoop(1, { productCode: 'VEL', isRawVelocity: true });
    const { store } = await startRadar(services);
    store.dispatch(setProduct('VEL'));
    await advanceTime();
    expect(selectProductLabel(store.getState())).toBe('Raw velocity');
  });
});

describe('failures', () => {
  test('a 5xx keeps the frames and reports the outage', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    const { store } = await startRadar(services);
    server.handlers.set('/scan', () => ({ status: 502 }));
    await advanceTime(MINUTE_MS);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
    expect(selectRadarProblem(store.getState())).toBe('unavailable');
  });

  test('a request that times out after 10 s keeps the frames and reports offline', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    const { store } = await startRadar(services);
    server.handlers.set('/scan', async ({ timeout }) => {
      await new Promise((resolve) => setTimeout(resolve, timeout));
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
    });
    await advanceTime(MINUTE_MS + 10 * SECOND_MS);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
    expect(selectRadarProblem(store.getState())).toBe('offline');
  });

  test('polling recovers by itself within 10 s', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    const reconnect = disconnectServer(server);
    const { store } = await startRadar(services);
    reconnect();
    await advanceTime(10 * SECOND_MS);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
    expect(selectRadarProblem(store.getState())).toBeNull();
  });

  test('Retry polls at once', async () => {
    const { services, server, radar } = createRadarServices();
    radar.publishLoop(1);
    const reconnect = disconnectServer(server);
    const { store } = await startRadar(services);
    reconnect();
    store.dispatch(retryRadar());
    await advanceTime();
    expect(selectRadarProblem(store.getState())).toBeNull();
  });

  test('an offline restart shows the cached loop', async () => {
    const { services, server, radar } = createRadarServices();
    const loop = radar.publishLoop(3);
    await (await startRadar(services)).stop();
    disconnectServer(server);
    const { store } = await startRadar(services);
    expect(selectLoadedScans(store.getState())).toEqual(loop);
    expect(selectRadarProblem(store.getState())).toBe('offline');
  });

  test('a radar without recent data differs from an outage', async () => {
    const { store } = await startRadar(createRadarServices().services);
    expect(selectRadarProblem(store.getState())).toBe('noRecentData');
  });

  test('a product that the site lacks is reported as missing', async () => {
    const { services, radar } = createRadarServices();
    radar.publishLoop(1, { productCode: 'VEL' });
    const { store } = await startRadar(services);
    expect(selectRadarProblem(store.getState())).toBe('missingProduct');
  });

  test('data is stale only after 15 minutes', async () => {
    const { services, radar } = createRadarServices();
    radar.publishLoop(1);
    const { store } = await startRadar(services);
    await advanceTime(15 * MINUTE_MS);
    expect(selectIsDataStale(store.getState())).toBe(false);
    await advanceTime(5 * SECOND_MS);
    expect(selectIsDataStale(store.getState())).toBe(true);
  });
});
