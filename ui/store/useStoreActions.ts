import { useCallback, useEffect, useState } from 'react';

import { type BillingFailure, getBillingFailure, type StoreProduct } from '@/services/billing';

import { useHost } from '../root/HostContext';

export type StoreAction = 'load' | 'purchase' | 'restore';

export interface StoreOutcome {
  action: StoreAction;
  failure: BillingFailure | null;
}

export function useStoreActions() {
  const { billing } = useHost().services;
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [pendingAction, setPendingAction] = useState<StoreAction | null>('load');
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  const trackRequest = useCallback((action: StoreAction, request: Promise<void>) => {
    void request
      .then(() => null, getBillingFailure)
      .then((failure) => {
        setOutcome({ action, failure });
        setPendingAction(null);
      });
  }, []);
  const startRequest = (action: StoreAction, request: Promise<void>) => {
    setOutcome(null);
    setPendingAction(action);
    trackRequest(action, request);
  };

  useEffect(() => trackRequest('load', billing.getProducts().then(setProducts)), [billing, trackRequest]);

  return {
    products,
    pendingAction,
    outcome,
    loadProducts: () => startRequest('load', billing.getProducts().then(setProducts)),
    purchase: (product: StoreProduct) => startRequest('purchase', billing.purchase(product.id)),
    restore: () => startRequest('restore', billing.restore()),
  };
}
