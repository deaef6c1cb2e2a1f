import {
  BASE_ENTITLEMENT,
  type Entitlement,
  HIGHEST_TIER,
  isSameEntitlement,
} from '@/core/billing/entitlement';

import type { AccountClient } from '../account/AccountClient';
import { toApiFailure } from '../api/failure';
import { BillingError } from './index';
import type { NativePurchase, NativeStore } from './nativeStore';
import { withTimeout } from './withTimeout';

export interface Verification {
  entitlement: Entitlement;
  tierToken: string | null;
  hasRejectedPurchase: boolean;
  hasPendingPurchase: boolean;
}

/** Has the server verify the device's purchases and its account, and announces the result. */
export class EntitlementTracker {
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  private announced: Entitlement | null = null;
  private newestRequest: Promise<Verification> | null = null;
  private requestCount = 0;
  private announcedRequestNumber = 0;

  constructor(
    private readonly store: NativeStore,
    private readonly account: AccountClient,
  ) {
    // A sign-out drops the shared tier from the app's state, so the same tier is news after a sign-in.
    account.onStatusChange(({ email }) => {
      if (email === null && this.announced?.source === 'shared') this.announced = null;
    });
  }

  addListener(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    if (this.announced) listener(this.announced);
    return () => this.listeners.delete(listener);
  }

  /** Shares a request that is already running. */
  joinVerification(): Promise<Verification> {
    return this.newestRequest ?? this.startVerification();
  }

  /** `newPurchases` covers a store whose cache does not list them yet. */
  startVerification(newPurchases: NativePurchase[] = []): Promise<Verification> {
    const requestNumber = ++this.requestCount;
    const request = this.verifyPurchases(newPurchases)
      .then((verification) => {
        // A slow request from before a purchase or a sign-out must not undo it.
        if (requestNumber > this.announcedRequestNumber) {
          this.announcedRequestNumber = requestNumber;
          if (!isSameEntitlement(verification.entitlement, this.announced)) {
            this.announced = verification.entitlement;
            this.announceEntitlement();
          }
        }
        return verification;
      })
      .finally(() => {
        if (this.newestRequest === request) this.newestRequest = null;
      });
    this.newestRequest = request;
    return request;
  }

  announceEntitlement(): void {
    this.listeners.forEach((listener) => listener(this.announced ?? BASE_ENTITLEMENT));
  }

  private async verifyPurchases(newPurchases: NativePurchase[]): Promise<Verification> {
    let storedPurchases: NativePurchase[];
    try {
      storedPurchases = await withTimeout(this.store.getPurchases());
    } catch (storeError) {
      // Without the store's list, only the highest tier is certain not to be a false downgrade.
      const verification = await this.askServer(newPurchases);
      if (verification.entitlement.tier < HIGHEST_TIER && newPurchases.length === 0) throw storeError;
      return verification;
    }
    const isNew = ({ id }: NativePurchase) => newPurchases.some((purchase) => purchase.id === id);
    return this.askServer([...newPurchases, ...storedPurchases.filter((purchase) => !isNew(purchase))]);
  }

  private async askServer(purchases: NativePurchase[]): Promise<Verification> {
    const paidPurchases = purchases.filter(({ isPending }) => !isPending);
    const receipts = paidPurchases.map(({ receipt }) => ({ store: this.store.storeName, value: receipt }));
    try {
      const response = await this.account.fetchEntitlement(receipts);
      // Until it is finished, the App Store delivers a transaction again at each launch.
      this.store.finishPurchases?.(paidPurchases.map(({ id }) => id)).catch(() => {});
      return {
        entitlement: response?.entitlement ?? BASE_ENTITLEMENT,
        tierToken: response?.tierToken?.token ?? null,
        hasRejectedPurchase: false,
        hasPendingPurchase: paidPurchases.length < purchases.length,
      };
    } catch (error) {
      if (toApiFailure(error).code !== 'invalid_receipt') throw new BillingError('unconfirmed');
      // The account may still share a subscription with this device.
      return { ...(await this.askServer([])), hasRejectedPurchase: true };
    }
  }
}
