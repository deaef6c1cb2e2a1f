import { type Entitlement, PRODUCTS } from '@/core/billing/entitlement';

import type { AccountClient } from '../account/AccountClient';
import { EntitlementTracker, type Verification } from './EntitlementTracker';
import { type Billing, BillingError, type StoreProduct } from './index';
import { type NativeOffer, type NativeStore, REPLACEMENT_MODE, toBillingError } from './nativeStore';
import { withTimeout } from './withTimeout';

function rethrowAsBillingError(error: unknown): never {
  throw toBillingError(error);
}

/** Sells through the App Store or Google Play. Only the server decides what a purchase grants. */
export class StoreBilling implements Billing {
  private readonly tracker: EntitlementTracker;

  constructor(
    private readonly store: NativeStore,
    account: AccountClient,
  ) {
    this.tracker = new EntitlementTracker(store, account);
    // A failure is repeated by the next periodic refresh.
    store.addListener('onPurchasesChange', () => void this.refresh().catch(() => {}));
  }

  async getProducts(): Promise<StoreProduct[]> {
    const offers = await this.fetchBaseOffers();
    return PRODUCTS.flatMap((product) => {
      const offer = offers.find(({ productId }) => productId === product.id);
      return offer ? [{ ...product, price: offer.price }] : [];
    });
  }

  async purchase(productId: string): Promise<void> {
    const [offers, purchases] = await Promise.all([
      this.fetchBaseOffers(),
      withTimeout(this.store.getPurchases()),
    ]);
    const offer = offers.find((candidate) => candidate.productId === productId);
    if (!offer) throw new BillingError('refused');
    const isGoogle = this.store.storeName === 'google';
    // Google Play refuses to sell a product twice, and bills two products unless one replaces the other.
    if (isGoogle && purchases.some((purchase) => purchase.productId === productId)) return this.restore();
    const replaced = isGoogle ? purchases.find(({ isPending }) => !isPending) : undefined;
    const newPurchases = await this.store
      .purchase({
        productId,
        ...(offer.offerToken && { offerToken: offer.offerToken }),
        ...(replaced && { replacedReceipt: replaced.receipt, replacementMode: REPLACEMENT_MODE }),
      })
      .catch(rethrowAsBillingError);
    if (newPurchases.some(({ isPending }) => isPending)) throw new BillingError('pending');
    this.completeUserAction(await this.tracker.startVerification(newPurchases));
  }

  async restore(): Promise<void> {
    let verification = await this.tracker.startVerification();
    // The App Store keeps its list current by itself, and asks for a password when it is told to sync.
    if (verification.entitlement.tier === 0 && this.store.syncPurchases) {
      await this.store.syncPurchases().catch(rethrowAsBillingError);
      verification = await this.tracker.startVerification();
    }
    this.completeUserAction(verification);
    if (verification.hasPendingPurchase) throw new BillingError('pending');
  }

  async refresh(): Promise<void> {
    await this.tracker.startVerification();
  }

  manageSubscription(): Promise<void> {
    return this.store.showSubscriptions().catch(rethrowAsBillingError);
  }

  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void {
    return this.tracker.addListener(listener);
  }

  async fetchTierToken(): Promise<string> {
    const { tierToken } = await this.tracker.joinVerification();
    if (tierToken === null) throw new BillingError('rejected');
    return tierToken;
  }

  /** Promotional offers are left out, so that the price on the button is the price that renews. */
  private async fetchBaseOffers(): Promise<NativeOffer[]> {
    const offers = await withTimeout(this.store.getOffers(PRODUCTS.map(({ id }) => id)));
    const baseOffers = offers.filter(({ offerId }) => !offerId);
    if (baseOffers.length === 0) throw new BillingError('unreachable');
    return baseOffers;
  }

  private completeUserAction({ hasRejectedPurchase }: Verification): void {
    // Also when it has not changed, which lifts the lock that follows a 403.
    this.tracker.announceEntitlement();
    if (hasRejectedPurchase) throw new BillingError('rejected');
  }
}
