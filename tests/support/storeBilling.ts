import { BASE_ENTITLEMENT, type Entitlement } from '@/core/billing/entitlement';
import type { Schemas } from '@/services/api/types';
import type { NativePurchase, NativeStore } from '@/services/billing/nativeStore';
import { StoreBilling } from '@/services/billing/StoreBilling';

import { createFakeServices, type FakeResponse, type FakeServices } from './fakeServices';

export const TIER_2: Entitlement = {
  tier: 2,
  period: 'annual',
  expiresAt: '2099-01-01T00:00:00Z',
  source: 'store',
};
export const SHARED_TIER_2: Entitlement = { ...TIER_2, source: 'shared' };
export const PURCHASE: NativePurchase = {
  id: '1',
  productId: 'tier2.annual',
  receipt: 'receipt',
  isPending: false,
};

export const createError = (status: number, code: string): FakeResponse => ({ status, data: { code } });

export function createEntitlementResponse(
  entitlement: Entitlement,
  sharing: Schemas['EntitlementResponse']['sharing'] = null,
): FakeResponse {
  return { data: { entitlement, sharing, tierToken: entitlement.tier > 0 ? { token: 'tier-token' } : null } };
}

export function signIn({ server, account }: Pick<FakeServices, 'server' | 'account'>): Promise<void> {
  server.handlers.set('/account/session', () => ({
    data: { accessToken: 'access-1', refreshToken: 'refresh-1' },
  }));
  return account.signIn('storm@example.org', 'correct horse battery');
}

/** The real Billing over a mock native module. Any receipt gives tier 2, and so does any account. */
export function createStoreBilling(storeName: NativeStore['storeName'] = 'apple') {
  const services = createFakeServices();
  const nativeStore = {
    storeName,
    getOffers: jest.fn<ReturnType<NativeStore['getOffers']>, [string[]]>(async (productIds) =>
      productIds.map((productId) => ({ productId, price: '€1' })),
    ),
    getPurchases: jest.fn(async (): Promise<NativePurchase[]> => []),
    purchase: jest.fn(async () => [PURCHASE]),
    showSubscriptions: jest.fn(async () => {}),
    finishPurchases: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
    addListener: jest.fn((_event: string, _listener: () => void) => ({ remove() {} })),
  };
  services.server.handlers.set('/entitlement', ({ data, headers }) => {
    if (JSON.parse(data).receipts.length > 0) return createEntitlementResponse(TIER_2);
    return createEntitlementResponse(headers.Authorization ? SHARED_TIER_2 : BASE_ENTITLEMENT, 'active');
  });
  const billing = new StoreBilling(nativeStore, services.account);
  const announced: Entitlement[] = [];
  billing.onEntitlementChange((entitlement) => announced.push(entitlement));
  return { ...services, billing, nativeStore, announced };
}
