import type { AxiosInstance } from 'axios';
import type { Storage } from 'redux-persist';

import type { BillingFailure } from '@/services/billing';
import type {
  NativeOffer,
  NativePurchase,
  NativeStore,
  PurchaseRequest,
} from '@/services/billing/nativeStore';

import { FAKE_PRICES } from './FakeBilling';

const STORAGE_KEY = 'fake-store';
const PURCHASE_ERROR_CODES: Partial<Record<BillingFailure, string>> = {
  refused: 'PURCHASE_ERROR',
  cancelled: 'USER_CANCELLED',
  pending: 'PENDING',
};

export interface FakeStoreState {
  storeName: NativeStore['storeName'];
  /** The store account. Devices with the same one have the same purchases. */
  customer: string;
  /** The App Store of a new device lists no purchase until it buys or restores. */
  isSynced: boolean;
}

interface FakeStoreOptions {
  http: AxiosInstance;
  storage: Storage;
  createUuid: () => string;
  getFailure: () => BillingFailure | null;
}

/** Stands in for the native module. Its receipts come from the development server's fake stores. */
export class FakeStore implements NativeStore {
  private state: FakeStoreState;
  private readonly listeners = new Set<() => void>();
  private readonly stateLoaded: Promise<void>;

  constructor(private readonly options: FakeStoreOptions) {
    this.state = { storeName: 'apple', customer: options.createUuid(), isSynced: false };
    this.stateLoaded = options.storage.getItem(STORAGE_KEY).then((stored: string | null) => {
      this.state = { ...this.state, ...JSON.parse(stored ?? '{}') };
    });
  }

  get storeName() {
    return this.state.storeName;
  }

  getState(): FakeStoreState {
    return this.state;
  }

  /** Without a `customer`, it creates a store account that has bought nothing. */
  switchAccount(storeName: FakeStoreState['storeName'], customer = this.options.createUuid()): void {
    this.saveState({ storeName, customer, isSynced: false });
    this.listeners.forEach((listener) => listener());
  }

  async getOffers(productIds: string[]): Promise<NativeOffer[]> {
    await this.connect();
    return productIds.map((productId) => ({ productId, price: FAKE_PRICES[productId] ?? '' }));
  }

  async getPurchases(): Promise<NativePurchase[]> {
    await this.connect();
    if (this.storeName === 'apple' && !this.state.isSynced) return [];
    return (await this.options.http.get<NativePurchase[]>(this.getPurchasesPath())).data;
  }

  async purchase({ productId }: PurchaseRequest): Promise<NativePurchase[]> {
    const failure = this.options.getFailure();
    if (failure) throw Object.assign(new Error(failure), { code: PURCHASE_ERROR_CODES[failure] });
    const { data } = await this.options.http.post<NativePurchase>(this.getPurchasesPath(), { productId });
    await this.syncPurchases();
    return [data];
  }

  async syncPurchases(): Promise<void> {
    this.saveState({ ...this.state, isSynced: true });
  }

  async showSubscriptions(): Promise<void> {
    throw new Error('The fake store has no subscription page');
  }

  addListener(_event: 'onPurchasesChange', listener: () => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  private getPurchasesPath(): string {
    return `/dev/stores/${this.storeName}/customers/${this.state.customer}/purchases`;
  }

  private saveState(state: FakeStoreState): void {
    this.state = state;
    void this.options.storage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  private async connect(): Promise<void> {
    await this.stateLoaded;
    const failure = this.options.getFailure();
    if (failure === 'unreachable') throw new Error('The fake store is set to be unreachable');
    if (failure === 'timeout') await new Promise(() => {});
  }
}
