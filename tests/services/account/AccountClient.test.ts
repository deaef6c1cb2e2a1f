import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import type { AccountStatus } from '@/services/account/AccountClient';

import { createFakeServices } from '../../support/fakeServices';
import { createEntitlementResponse, createError, SHARED_TIER_2, signIn } from '../../support/storeBilling';

const REFRESH_PATH = '/account/session/refresh';

async function startSession() {
  const services = createFakeServices();
  const statuses: AccountStatus[] = [];
  services.account.onStatusChange((status) => statuses.push(status));
  await signIn(services);
  return { ...services, statuses };
}

async function startExpiredSession() {
  const services = await startSession();
  services.server.handlers.set('/devices', ({ headers }) =>
    headers.Authorization === 'Bearer access-2' ? { data: [] } : createError(401, 'token_expired'),
  );
  services.server.handlers.set(REFRESH_PATH, () => ({
    data: { accessToken: 'access-2', refreshToken: 'refresh-2' },
  }));
  return services;
}

test('the tokens are kept in secure storage only', async () => {
  const { secureStorage, storage } = await startSession();
  const hasToken = (records: Map<string, string>) => [...records.values()].join().includes('refresh-1');
  expect([hasToken(secureStorage.records), hasToken(storage.records)]).toEqual([true, false]);
});

test('concurrent requests with an expired token share one rotation', async () => {
  const { account, server } = await startExpiredSession();
  await Promise.all([account.listDevices(), account.listDevices()]);
  expect(server.getRequests(REFRESH_PATH)).toHaveLength(1);
});

test('a rotation whose response was lost is repeated with the same request ID', async () => {
  const { account, server } = await startExpiredSession();
  server.handlers.delete(REFRESH_PATH);
  await account.listDevices().catch(() => {});
  await account.listDevices().catch(() => {});
  const [first, second] = server.getRequests(REFRESH_PATH).map(({ data }) => JSON.parse(data));
  expect([first.requestId, second]).toEqual([expect.any(String), first]);
});

test('a refused refresh token signs the device out and says so', async () => {
  const { account, server, statuses } = await startExpiredSession();
  server.handlers.set(REFRESH_PATH, () => createError(401, 'invalid_token'));
  await account.listDevices().catch(() => {});
  expect(statuses.at(-1)).toEqual({ email: null, sharing: null, wasRevoked: true });
});

test('a wrong password at deletion keeps the session', async () => {
  const { account, server, statuses } = await startSession();
  server.handlers.set('/account/deletion', () => createError(401, 'invalid_credentials'));
  await account.deleteAccount('wrong').catch(() => {});
  expect([server.getRequests(REFRESH_PATH), statuses.at(-1)?.email]).toEqual([[], 'storm@example.org']);
});

test('signing out offline deletes the tokens', async () => {
  const { account, server, secureStorage } = await startSession();
  server.handlers.clear();
  await account.signOut();
  expect(secureStorage.records.size).toBe(0);
});

test('a new device registers itself and gets the shared tier', async () => {
  const { account, server } = await startSession();
  server.handlers.set('/devices', () => ({}));
  server.handlers.set('/entitlement', () =>
    server.getRequests('/devices').length > 0
      ? createEntitlementResponse(SHARED_TIER_2, 'active')
      : createEntitlementResponse(BASE_ENTITLEMENT, 'deviceNotRegistered'),
  );
  expect((await account.fetchEntitlement([]))?.entitlement).toEqual(SHARED_TIER_2);
});

test('a 409 is reported as the device limit', async () => {
  const { account, server, statuses } = await startSession();
  server.handlers.set('/devices', () => createError(409, 'device_limit_reached'));
  server.handlers.set('/entitlement', () =>
    createEntitlementResponse(BASE_ENTITLEMENT, 'deviceNotRegistered'),
  );
  await account.fetchEntitlement([]);
  expect(statuses.at(-1)?.sharing).toBe('deviceLimitReached');
});
