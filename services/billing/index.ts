import type { BillingPeriod, Entitlement, Tier } from '@/core/billing/entitlement';

export interface StoreProduct {
  id: string;
  tier: Tier;
  period: BillingPeriod;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/**
 * `pending` awaits a parent's approval or a cash payment. `unconfirmed` is a purchase that the server
 * could not be asked about, and `rejected` one that it found invalid.
 */
export type BillingFailure =
  'refused' | 'cancelled' | 'pending' | 'timeout' | 'unreachable' | 'unconfirmed' | 'rejected';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`The billing request failed: ${failure}`);
  }
}

export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  purchase(tierId: StoreProduct['id']): Promise<void>;
  restore(): Promise<void>;
  /** Checks the entitlement again. Unlike `restore`, it never prompts the user. */
  refresh(): Promise<void>;
  /** Opens the store's own page for changing or cancelling a subscription. */
  manageSubscription(): Promise<void>;
  /** Called once the entitlement is first known, after each change, and after a purchase or restore. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
  /** Requests a new short-lived JWT that proves the tier to the server. */
  fetchTierToken(): Promise<string>;
}

/** Anything that is not a BillingError, such as a failed native call, counts as an unreachable store. */
export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'unreachable';
}
