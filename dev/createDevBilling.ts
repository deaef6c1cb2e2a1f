import { randomUUID } from 'expo-crypto';
import type { Storage } from 'redux-persist';

import { AccountClient } from '@/services/account/AccountClient';
import { createHttpClient } from '@/services/api/client';
import { StoreBilling } from '@/services/billing/StoreBilling';
import type { SecureStorage } from '@/services/secureStorage';

import { DevBilling } from './DevBilling';
import { FakeBilling } from './FakeBilling';
import { FakeStore } from './FakeStore';

const DEVICES = {
  apple: { platform: 'ios', name: 'iPhone' },
  google: { platform: 'android', name: 'Pixel 9' },
} as const;

interface DevBillingOptions {
  apiUrl: string;
  storage: Storage;
  secureStorage: SecureStorage;
  getTime: () => number;
}

export function createDevBilling({ apiUrl, storage, secureStorage, getTime }: DevBillingOptions) {
  const http = createHttpClient(apiUrl);
  const fakeBilling = new FakeBilling({
    storage,
    getTime,
    requestToken: async ({ tier, expiresAt }) =>
      (await http.post<{ token: string }>('/dev/token', { tier, expiresAt })).data.token,
  });
  const getFailure = () => fakeBilling.getState().failure;
  const fakeStore = new FakeStore({ http, storage, createUuid: randomUUID, getFailure });
  const describeDevice = () => DEVICES[fakeStore.storeName];
  const account = new AccountClient({ http, secureStorage, createUuid: randomUUID, describeDevice });
  const billing = new DevBilling(new StoreBilling(fakeStore, account), fakeBilling);
  return { billing, account, fakeBilling, fakeStore };
}
