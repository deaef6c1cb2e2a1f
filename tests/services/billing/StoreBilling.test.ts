import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import { getBillingFailure } from '@/services/billing';

import type { FakeResponse } from '../../support/fakeServices';
import {
  createEntitlementResponse,
  createError,
  createStoreBilling,
  PURCHASE,
  SHARED_TIER_2,
  signIn,
  TIER_2,
} from '../../support/storeBilling';

jest.useFakeTimers();

const getFailure = (request: Promise<unknown>) => request.then(() => null, getBillingFailure);

test("products carry the store's base price, not a promotional one", async () => {
  const { billing, nativeStore } = createStoreBilling('google');
  nativeStore.getOffers.mockResolvedValue([
    { productId: 'tier2.monthly', price: '€0', offerId: 'trial' },
    { productId: 'tier2.monthly', price: '€15', offerId: null },
  ]);
  expect(await billing.getProducts()).toEqual([
    { id: 'tier2.monthly', tier: 2, period: 'monthly', price: '€15' },
  ]);
});

test('a purchase sends its receipt and announces what the server grants', async () => {
  const { billing, server, announced } = createStoreBilling();
  await billing.purchase('tier2.annual');
  expect(JSON.parse(server.requests[0]!.data)).toEqual({ receipts: [{ store: 'apple', value: 'receipt' }] });
  expect(announced.at(-1)).toEqual(TIER_2);
});

test('a verified transaction is finished', async () => {
  const { billing, nativeStore } = createStoreBilling();
  await billing.purchase('tier2.annual');
  expect(nativeStore.finishPurchases).toHaveBeenCalledWith([PURCHASE.id]);
});

test('a purchase stays unconfirmed and unfinished while the server is unreachable', async () => {
  const { billing, server, nativeStore } = createStoreBilling();
  server.handlers.clear();
  expect(await getFailure(billing.purchase('tier2.annual'))).toBe('unconfirmed');
  expect(nativeStore.finishPurchases).not.toHaveBeenCalled();
});

test('a receipt that the server refuses unlocks nothing', async () => {
  const { billing, server, announced } = createStoreBilling();
  server.handlers.set('/entitlement', () => createError(422, 'invalid_receipt'));
  expect([await getFailure(billing.purchase('tier2.annual')), announced.at(-1)]).toEqual([
    'rejected',
    BASE_ENTITLEMENT,
  ]);
});

test.each([
  ['USER_CANCELLED', 'cancelled'],
  ['PLAY_1', 'cancelled'],
  ['PENDING', 'pending'],
  ['PURCHASE_ERROR', 'refused'],
  ['PLAY_3', 'refused'],
  ['NETWORK_ERROR', 'unreachable'],
])('native error %s is the failure %s', async (code, expected) => {
  const { billing, nativeStore } = createStoreBilling();
  nativeStore.purchase.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await getFailure(billing.purchase('tier2.annual'))).toBe(expected);
});

test('an unpaid Google Play purchase is pending and is not sent', async () => {
  const { billing, nativeStore, server } = createStoreBilling('google');
  nativeStore.purchase.mockResolvedValue([{ ...PURCHASE, isPending: true }]);
  expect([await getFailure(billing.purchase('tier2.annual')), server.requests]).toEqual(['pending', []]);
});

test('a purchase that is approved later unlocks by itself', async () => {
  const { nativeStore, announced } = createStoreBilling();
  nativeStore.getPurchases.mockResolvedValue([PURCHASE]);
  nativeStore.addListener.mock.calls[0]![1]();
  await jest.advanceTimersByTimeAsync(0);
  expect(announced).toEqual([TIER_2]);
});

test('a Google Play upgrade replaces the current subscription', async () => {
  const { billing, nativeStore } = createStoreBilling('google');
  nativeStore.getPurchases.mockResolvedValue([{ ...PURCHASE, productId: 'tier1.annual', receipt: 'old' }]);
  await billing.purchase('tier2.annual');
  expect(nativeStore.purchase).toHaveBeenCalledWith(expect.objectContaining({ replacedReceipt: 'old' }));
});

test('buying a product that Google Play already lists restores it', async () => {
  const { billing, nativeStore, announced } = createStoreBilling('google');
  nativeStore.getPurchases.mockResolvedValue([PURCHASE]);
  await billing.purchase('tier2.annual');
  expect([nativeStore.purchase.mock.calls, announced.at(-1)]).toEqual([[], TIER_2]);
});

test('a silent store times out after 10 s', async () => {
  const { billing, nativeStore } = createStoreBilling();
  nativeStore.getOffers.mockReturnValue(new Promise(() => {}));
  const failure = getFailure(billing.purchase('tier2.annual'));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await failure).toBe('timeout');
});

test('the purchase sheet may stay open for longer than the timeout', async () => {
  const { billing, nativeStore } = createStoreBilling();
  nativeStore.purchase.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 60_000, [PURCHASE])),
  );
  const failure = getFailure(billing.purchase('tier2.annual'));
  await jest.advanceTimersByTimeAsync(61_000);
  expect(await failure).toBeNull();
});

test('a restore syncs with the App Store when the device lists nothing', async () => {
  const { billing, nativeStore, announced } = createStoreBilling();
  nativeStore.syncPurchases.mockImplementation(
    async () => void nativeStore.getPurchases.mockResolvedValue([PURCHASE]),
  );
  await billing.restore();
  expect(announced.at(-1)).toEqual(TIER_2);
});

test('a device with no purchase and no account sends no request', async () => {
  const { billing, server, announced } = createStoreBilling();
  await billing.refresh();
  expect([server.requests, announced]).toEqual([[], [BASE_ENTITLEMENT]]);
});

test('an unreachable store announces no downgrade', async () => {
  const { billing, nativeStore, announced } = createStoreBilling();
  nativeStore.getPurchases.mockRejectedValue(new Error());
  expect([await getFailure(billing.refresh()), announced]).toEqual(['unreachable', []]);
});

test('a device without a working store gets the shared tier', async () => {
  const services = createStoreBilling();
  services.nativeStore.getPurchases.mockRejectedValue(new Error());
  await signIn(services);
  await services.billing.refresh();
  expect(services.announced).toEqual([SHARED_TIER_2]);
});

test('a new tier token does not announce an unchanged entitlement', async () => {
  const { billing, nativeStore, announced } = createStoreBilling();
  nativeStore.getPurchases.mockResolvedValue([PURCHASE]);
  await billing.refresh();
  expect([await billing.fetchTierToken(), announced]).toEqual(['tier-token', [TIER_2]]);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const { billing, server, nativeStore, announced } = createStoreBilling();
  const responses: Promise<FakeResponse>[] = [
    new Promise((resolve) => setTimeout(resolve, 5000, createEntitlementResponse({ ...TIER_2, tier: 1 }))),
    Promise.resolve(createEntitlementResponse(TIER_2)),
  ];
  server.handlers.set('/entitlement', () => responses.shift()!);
  nativeStore.getPurchases.mockResolvedValue([PURCHASE]);
  void billing.refresh();
  await jest.advanceTimersByTimeAsync(0);
  await billing.purchase('tier2.annual');
  await jest.advanceTimersByTimeAsync(5000);
  expect(announced.at(-1)).toEqual(TIER_2);
});
