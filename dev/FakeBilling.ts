import type { Storage } from 'redux-persist';

import { BASE_ENTITLEMENT, type Entitlement, PRODUCTS } from '@/core/billing/entitlement';
import { DAY_MS } from '@/core/time';
import { REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { type Billing, BillingError, type BillingFailure, type StoreProduct } from '@/services/billing';

const STORAGE_KEY = 'fake-billing';
const PERIOD_DURATIONS_MS = { annual: 365 * DAY_MS, monthly: 30 * DAY_MS };

export const FAKE_PRICES: Record<string, string> = {
  'tier1.annual': '$9.99',
  'tier2.annual': '$99.99',
  'tier2.monthly': '$14.99',
};

export interface FakeBillingState {
  entitlement: Entitlement;
  failure: BillingFailure | null;
}

interface FakeBillingOptions {
  storage: Storage;
  getTime: () => number;
  requestToken: (entitlement: Entitlement) => Promise<string>;
}

/** Billing whose entitlement and failures the developer menu and the tests control. */
export class FakeBilling implements Billing {
  private state: FakeBillingState = { entitlement: BASE_ENTITLEMENT, failure: null };
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  readonly stateLoaded: Promise<void>;

  constructor(private readonly options: FakeBillingOptions) {
    this.stateLoaded = options.storage.getItem(STORAGE_KEY).then((stored: string | null) => {
      this.state = { ...this.state, ...JSON.parse(stored ?? '{}') };
    });
  }

  getState(): FakeBillingState {
    return this.state;
  }

  update(changes: Partial<FakeBillingState>): void {
    this.state = { ...this.state, ...changes };
    void this.options.storage.setItem(STORAGE_KEY, JSON.stringify(this.state));
    this.listeners.forEach((listener) => this.notify(listener));
  }

  async getProducts(): Promise<StoreProduct[]> {
    await this.connect();
    return PRODUCTS.map((product) => ({ ...product, price: FAKE_PRICES[product.id] ?? '' }));
  }

  async purchase(tierId: string): Promise<void> {
    await this.connect();
    const product = PRODUCTS.find(({ id }) => id === tierId);
    if (!product || this.state.failure) throw new BillingError(this.state.failure ?? 'refused');
    const expiresAt = new Date(this.options.getTime() + PERIOD_DURATIONS_MS[product.period]).toISOString();
    this.update({ entitlement: { tier: product.tier, period: product.period, expiresAt, source: 'store' } });
  }

  async restore(): Promise<void> {
    await this.connect();
    this.update({});
  }

  refresh(): Promise<void> {
    return this.connect();
  }

  manageSubscription(): Promise<void> {
    return this.connect();
  }

  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    void this.stateLoaded.then(() => this.listeners.has(listener) && this.notify(listener));
    return () => this.listeners.delete(listener);
  }

  async fetchTierToken(): Promise<string> {
    await this.stateLoaded;
    return this.options.requestToken(this.state.entitlement);
  }

  private notify(listener: (entitlement: Entitlement) => void): void {
    const { failure, entitlement } = this.state;
    if (failure !== 'timeout' && failure !== 'unreachable') listener(entitlement);
  }

  private async connect(): Promise<void> {
    await this.stateLoaded;
    const { failure } = this.state;
    if (failure === 'timeout') await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    if (failure === 'timeout' || failure === 'unreachable') throw new BillingError(failure);
  }
}
