import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import { MINUTE_MS } from '@/core/time';
import { selectTier } from '@/state/entitlement';
import { selectFrameCount, selectSettings, updateSettings } from '@/state/settings';

import type { FakeServices } from '../support/fakeServices';
import { startStore } from '../support/startStore';
import {
  createEntitlementResponse,
  createStoreBilling,
  PURCHASE,
  signIn,
  TIER_2,
} from '../support/storeBilling';

jest.useFakeTimers();

async function startWithRealBilling(purchases = [PURCHASE], services = createStoreBilling()) {
  services.nativeStore.getPurchases.mockResolvedValue(purchases);
  const { store } = await startStore(services as unknown as FakeServices);
  return { ...services, store, getTier: () => selectTier(store.getState()) };
}

test('a renewal is picked up when the cached entitlement expires', async () => {
  const services = createStoreBilling();
  const expiresAt = new Date(Date.now() + MINUTE_MS).toISOString();
  services.server.handlers.set('/entitlement', () => createEntitlementResponse({ ...TIER_2, expiresAt }));
  const { server, getTier } = await startWithRealBilling([PURCHASE], services);
  server.handlers.set('/entitlement', () => createEntitlementResponse(TIER_2));
  await jest.advanceTimersByTimeAsync(MINUTE_MS + 6000);
  expect(getTier()).toBe(2);
});

test('the tier holds while the server is unreachable', async () => {
  const { server, connectivity, getTier } = await startWithRealBilling();
  server.handlers.clear();
  connectivity.emit(false);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(getTier()).toBe(2);
});

test('an unconfirmed purchase is sent again after a minute', async () => {
  const services = createStoreBilling();
  services.server.handlers.clear();
  const { server, getTier } = await startWithRealBilling([PURCHASE], services);
  server.handlers.set('/entitlement', () => createEntitlementResponse(TIER_2));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getTier()).toBe(2);
});

test('a refund clamps the loop and keeps the settings', async () => {
  const { store, server, foreground } = await startWithRealBilling();
  store.dispatch(updateSettings({ frames: 50 }));
  server.handlers.set('/entitlement', () => createEntitlementResponse(BASE_ENTITLEMENT));
  foreground.emit(false);
  foreground.emit(true);
  await jest.advanceTimersByTimeAsync(0);
  expect([selectFrameCount(store.getState()), selectSettings(store.getState()).frames]).toEqual([10, 50]);
});

test('the shared tier follows sign-in and sign-out while the store is unreachable', async () => {
  const services = await startWithRealBilling([]);
  services.nativeStore.getPurchases.mockRejectedValue(new Error());
  const tiers = [];
  for (const changeSession of [
    () => signIn(services),
    () => services.account.signOut(),
    () => signIn(services),
  ]) {
    await changeSession();
    await jest.advanceTimersByTimeAsync(0);
    tiers.push(services.getTier());
  }
  expect(tiers).toEqual([2, 0, 2]);
});
