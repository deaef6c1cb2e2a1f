import { BASE_ENTITLEMENT, type Entitlement } from '@/core/billing/entitlement';
import type { Billing, StoreProduct } from '@/services/billing';
import { combineSubscriptions } from '@/state/subscriptions';

import type { FakeBilling } from './FakeBilling';

/** The real Billing, except that a paid tier from the developer menu overrides it until the next purchase. */
export class DevBilling implements Billing {
  constructor(
    private readonly real: Billing,
    private readonly fake: FakeBilling,
  ) {}

  getProducts(): Promise<StoreProduct[]> {
    return this.real.getProducts();
  }

  async purchase(tierId: string): Promise<void> {
    await this.real.purchase(tierId);
    this.fake.update({ entitlement: BASE_ENTITLEMENT });
  }

  async restore(): Promise<void> {
    return (await this.selectBilling()).restore();
  }

  async refresh(): Promise<void> {
    await this.fake.stateLoaded;
    return this.real.refresh();
  }

  manageSubscription(): Promise<void> {
    return this.real.manageSubscription();
  }

  async fetchTierToken(): Promise<string> {
    return (await this.selectBilling()).fetchTierToken();
  }

  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void {
    let verified: Entitlement | null = null;
    return combineSubscriptions(
      this.real.onEntitlementChange((entitlement) => {
        verified = entitlement;
        if (!this.isOverridden()) listener(entitlement);
      }),
      this.fake.onEntitlementChange((entitlement) => {
        if (this.isOverridden()) listener(entitlement);
        else if (verified) listener(verified);
      }),
    );
  }

  private isOverridden(): boolean {
    return this.fake.getState().entitlement.tier > 0;
  }

  private async selectBilling(): Promise<Billing> {
    await this.fake.stateLoaded;
    return this.isOverridden() ? this.fake : this.real;
  }
}
