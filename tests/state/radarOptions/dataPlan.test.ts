import { MINUTE_MS } from '@/core/time';
import { linkAccount, unlinkAccount } from '@/state/linkedAccounts/tokens';
import { selectDisplayedScan, selectLoopSelection } from '@/state/radar/selectors';
import { selectIsChosenKeyRevoked } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';

import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

async function startDataPlan() {
  const { services, server, radar } = createRadarServices();
  const [publicScan] = radar.publishLoop(1);
  const { store } = await startRadar(services);
  await store.dispatch(linkAccount('dataPlan', { label: 'key', status: 'active' }, 'plan-key'));
  store.dispatch(updateRadarOptions({ providerId: 'dataPlan' }));
  await advanceTime();
  return { store, server, radar, publicScan };
}

test('the key is the bearer token of the data plan’s lists and frames, and of nothing else', async () => {
  const { server, radar } = await startDataPlan();
  radar.publishScan(Date.now() + MINUTE_MS, { dataPath: '/data-plan/frame' });
  await advanceTime(MINUTE_MS);
  const keyedRequests = server.requests.filter(({ headers }) => headers.Authorization === 'Bearer plan-key');
  const expectedUrls = new Set(['/scan', '/scans', '/products', '/data-plan/frame']);
  expect(new Set(keyedRequests.map(({ url }) => url))).toEqual(expectedUrls);
});

test('a revoked key is reported while the public feed takes over', async () => {
  const { store, server, radar, publicScan } = await startDataPlan();
  server.handlers.set('/scan', (request) =>
    request.params.provider
      ? { status: 401, data: { code: 'data_plan_key_revoked' } }
      : radar.getNewestScan(request),
  );
  await advanceTime(MINUTE_MS);
  expect(selectIsChosenKeyRevoked(store.getState())).toBe(true);
  expect(selectDisplayedScan(store.getState())).toEqual(publicScan);
});

test('signing out returns to the default provider', async () => {
  const { store } = await startDataPlan();
  await store.dispatch(unlinkAccount('dataPlan'));
  expect(selectLoopSelection(store.getState())?.provider).toBeUndefined();
});
