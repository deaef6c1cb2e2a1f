import { useCallback, useEffect, useState } from 'react';

import type { Tier } from '@/core/billing/entitlement';
import { type BillingFailure, getBillingFailure, type StoreProduct } from '@/services/billing';
import { selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { useHost } from '../root/HostContext';

export type StoreAction = 'load' | 'purchase' | 'restore' | 'manage';

export interface StoreOutcome {
  action: StoreAction;
  failure: BillingFailure | null;
  /** The tier that a purchase would newly unlock. */
  purchasedTier?: Tier;
}

export function useStoreActions() {
  const { billing } = useHost().services;
  const tier = useAppSelector(selectTier);
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [pendingAction, setPendingAction] = useState<StoreAction | null>('load');
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  const trackRequest = useCallback((action: StoreAction, request: Promise<void>, purchasedTier?: Tier) => {
    void request
      .then(() => null, getBillingFailure)
      .then((failure) => {
        setOutcome({ action, failure, purchasedTier });
        setPendingAction(null);
      });
  }, []);
  const startRequest = (action: StoreAction, request: Promise<void>, purchasedTier?: Tier) => {
    setOutcome(null);
    setPendingAction(action);
    trackRequest(action, request, purchasedTier);
  };

  useEffect(() => trackRequest('load', billing.getProducts().then(setProducts)), [billing, trackRequest]);

  return {
    products,
    pendingAction,
    outcome,
    loadProducts: () => startRequest('load', billing.getProducts().then(setProducts)),
    purchase: (product: StoreProduct) =>
      startRequest('purchase', billing.purchase(product.id), product.tier > tier ? product.tier : undefined),
    manageSubscription: () => startRequest('manage', billing.manageSubscription()),
    restore: () => startRequest('restore', billing.restore()),
  };
}
