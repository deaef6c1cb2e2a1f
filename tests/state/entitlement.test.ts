import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import { acknowledgeTierEnd, selectEndedTier, selectTier } from '@/state/entitlement';
import { selectIsLayerActive, setLayerEnabled } from '@/state/layers';
import { selectFrameCount, updateSettings } from '@/state/settings';

import { createFakeServices } from '../support/fakeServices';
import { startStore } from '../support/startStore';

jest.useFakeTimers();

test.each([
  [0, 10],
  [1, 30],
  [2, 50],
] as const)('tier %d caps the loop at %d frames', async (tier, expected) => {
  const { store } = await startStore(createFakeServices({ tier }));
  store.dispatch(updateSettings({ frames: 50 }));
  expect(selectFrameCount(store.getState())).toBe(expected);
});

test('an enabled layer locks when the entitlement expires', async () => {
  const { store, services } = await startStore();
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  services.billing.update({ entitlement: { ...BASE_ENTITLEMENT, tier: 2, expiresAt } });
  store.dispatch(setLayerEnabled({ id: 'satellite', isEnabled: true }));
  const wasActive = selectIsLayerActive(store.getState(), 'satellite');
  await jest.advanceTimersByTimeAsync(65_000);
  expect([wasActive, selectIsLayerActive(store.getState(), 'satellite')]).toEqual([true, false]);
});

test('the cached entitlement holds after a restart while the store is unreachable', async () => {
  const { services, stop } = await startStore(createFakeServices({ tier: 2 }));
  await jest.advanceTimersByTimeAsync(100);
  stop();
  services.billing.update({ failure: 'unreachable', entitlement: BASE_ENTITLEMENT });
  const { store } = await startStore(services);
  expect(selectTier(store.getState())).toBe(2);
});

test('a 403 locks the paid features', async () => {
  const { store, services } = await startStore(createFakeServices({ tier: 2 }));
  services.server.handlers.set('/layer', () => ({ status: 403 }));
  await services.api.send({ url: '/layer', requiresTier: true }).catch(() => {});
  expect(selectTier(store.getState())).toBe(0);
});

test('an expired tier is reported', async () => {
  const { store, services } = await startStore();
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  services.billing.update({ entitlement: { ...BASE_ENTITLEMENT, tier: 2, expiresAt } });
  const endedTierBefore = selectEndedTier(store.getState());
  await jest.advanceTimersByTimeAsync(65_000);
  expect([endedTierBefore, selectEndedTier(store.getState())]).toEqual([null, 2]);
});

test('a withdrawn tier is reported until it is acknowledged', async () => {
  const { store, services } = await startStore(createFakeServices({ tier: 2 }));
  services.billing.update({ entitlement: { ...BASE_ENTITLEMENT, tier: 1 } });
  const endedTierBefore = selectEndedTier(store.getState());
  store.dispatch(acknowledgeTierEnd());
  expect([endedTierBefore, selectEndedTier(store.getState())]).toEqual([2, null]);
});
