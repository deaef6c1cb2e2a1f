import type { Schemas } from '../api/types';
import { BillingError, type BillingFailure } from './index';

export interface NativeOffer {
  productId: string;
  price: string;
  /** Google Play only. A base plan has a token and no ID. */
  offerId?: string | null;
  offerToken?: string;
}

export interface NativePurchase {
  id: string;
  productId: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
  isPending: boolean;
}

export interface PurchaseRequest {
  productId: string;
  /** This and the following fields apply to Google Play only. */
  offerToken?: string;
  replacedReceipt?: string;
  replacementMode?: number;
}

/** The module in modules/store-billing. A rejection has a `code`. */
export interface NativeStore {
  readonly storeName: Schemas['Receipt']['store'];
  getOffers(productIds: string[]): Promise<NativeOffer[]>;
  /** The store account's current subscriptions, from the device's own cache. */
  getPurchases(): Promise<NativePurchase[]>;
  purchase(request: PurchaseRequest): Promise<NativePurchase[]>;
  showSubscriptions(): Promise<void>;
  addListener(event: 'onPurchasesChange', listener: () => void): { remove(): void };
  /** App Store only. */
  finishPurchases?(purchaseIds: string[]): Promise<void>;
  /** App Store only. It may ask for the account's password. */
  syncPurchases?(): Promise<void>;
}

/** Google Play's ReplacementMode.WITH_TIME_PRORATION: the change is immediate and unused time is credited. */
export const REPLACEMENT_MODE = 1;

const FAILURES_BY_CODE: Record<string, BillingFailure> = {
  USER_CANCELLED: 'cancelled',
  PENDING: 'pending',
  PURCHASE_ERROR: 'refused',
  PRODUCT_UNAVAILABLE: 'refused',
  // BillingResponseCode: USER_CANCELED, BILLING_UNAVAILABLE (a declined payment too), ITEM_UNAVAILABLE.
  PLAY_1: 'cancelled',
  PLAY_3: 'refused',
  PLAY_4: 'refused',
};

export function toBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return new BillingError(FAILURES_BY_CODE[code] ?? 'unreachable');
}
