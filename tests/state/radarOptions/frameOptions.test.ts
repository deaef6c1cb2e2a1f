import { BASE_ENTITLEMENT, type Tier } from '@/core/billing/entitlement';
import { MINUTE_MS } from '@/core/time';
import { setEntitlement } from '@/state/entitlement';
import {
  selectDisplayedScan,
  selectLoopScans,
  selectRadarProblem,
  selectTilt,
} from '@/state/radar/selectors';
import { setProduct, setTilt } from '@/state/radar/slice';
import { selectWeakEchoThreshold } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';

import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

async function startWithOptions(options: Parameters<typeof updateRadarOptions>[0], tier: Tier = 0) {
  const { services, server, radar } = createRadarServices({ tier });
  radar.publishLoop(3);
  const { store, stop } = await startRadar(services);
  const earlierRequestCount = server.requests.length;
  store.dispatch(updateRadarOptions(options));
  await advanceTime();
  const getLastPoll = () => server.getRequests('/scan').at(-1)!;
  return { services, server, radar, store, stop, earlierRequestCount, getLastPoll };
}

test('the default request has no option and no token', async () => {
  const { params, headers } = (await startWithOptions({})).getLastPoll();
  expect([params, headers.Authorization]).toEqual([{ site: 'KTLX', product: 'REF' }, undefined]);
});

test('the data saver loads the loop again, without since', async () => {
  const { getLastPoll } = await startWithOptions({ isDataSaverOn: true });
  expect(getLastPoll().params).toEqual({ site: 'KTLX', product: 'REF', dataSaver: true });
});

test('options survive a restart', async () => {
  const options = { isDataSaverOn: true, providerId: 'nws', minReflectivityDbz: 20 } as const;
  const { services, stop } = await startWithOptions(options);
  await stop();
  expect((await startRadar(services)).store.getState().radarOptions).toMatchObject(options);
});

test('a product without tilts ignores the chosen tilt', async () => {
  const { store, getLastPoll } = await startWithOptions({});
  store.dispatch(setTilt(2.4));
  store.dispatch(setProduct('VIL'));
  await advanceTime();
  expect([getLastPoll().params.tilt, selectTilt(store.getState())]).toEqual([undefined, null]);
});

describe('weak-echo filter', () => {
  test('makes no request', async () => {
    const { server, earlierRequestCount } = await startWithOptions({ minReflectivityDbz: 20 });
    expect(server.requests).toHaveLength(earlierRequestCount);
  });

  test('does not apply to velocity', async () => {
    const { store } = await startWithOptions({ minReflectivityDbz: 20 });
    store.dispatch(setProduct('VEL'));
    expect(selectWeakEchoThreshold(store.getState())).toBeNull();
  });
});

describe('providers', () => {
  test.each([
    ['nws', 0, 'nws', undefined],
    ['iowa', 2, 'iowa', 'Bearer tier-2'],
    ['iowa', 1, undefined, undefined],
  ] as const)('%s at tier %i is requested as %s', async (providerId, tier, ...expected) => {
    const { params, headers } = (await startWithOptions({ providerId }, tier)).getLastPoll();
    expect([params.provider, headers.Authorization]).toEqual(expected);
  });

  test('a lapsed tier falls back to the default provider', async () => {
    const { store, getLastPoll } = await startWithOptions({ providerId: 'iowa' }, 2);
    store.dispatch(setEntitlement(BASE_ENTITLEMENT));
    await advanceTime();
    expect(getLastPoll().params.provider).toBeUndefined();
  });

  test('without a token, the default provider keeps the loop current', async () => {
    const { services, store } = await startWithOptions({}, 2);
    services.billing.fetchTierToken = () => Promise.reject(new Error('the store is unreachable'));
    store.dispatch(updateRadarOptions({ providerId: 'iowa' }));
    await advanceTime();
    expect([selectLoopScans(store.getState()).length, selectRadarProblem(store.getState())]).toEqual([
      3,
      null,
    ]);
  });

  test('after a failover, the loop holds only the frames of the provider in use', async () => {
    const { server, radar, store } = await startWithOptions({});
    const scan = radar.publishScan(Date.now() + MINUTE_MS, { providerId: 'nws', providerName: 'NWS' });
    server.handlers.set('/scans', () => ({ data: [scan] }));
    await advanceTime(MINUTE_MS);
    expect([selectDisplayedScan(store.getState()), selectLoopScans(store.getState())]).toEqual([
      scan,
      [scan],
    ]);
  });
});
