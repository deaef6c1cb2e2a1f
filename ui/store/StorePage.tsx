import { useState } from 'react';

import { Button } from '../primitives/Button';
import { Columns } from '../primitives/Columns';
import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { CurrentPlan } from './CurrentPlan';
import { StoreOutcomeBanner } from './StoreOutcomeBanner';
import { TierFeatures } from './TierFeatures';
import { type PaidTier, TierOffer } from './TierOffer';
import { useStoreActions } from './useStoreActions';

export function StorePage({ initialTier }: { initialTier: PaidTier }) {
  const [tier, setTier] = useState(initialTier);
  const { products, pendingAction, outcome, loadProducts, purchase, restore } = useStoreActions();
  return (
    <Page title="Store">
      {outcome && <StoreOutcomeBanner outcome={outcome} onReload={loadProducts} />}
      <Columns
        first={
          <>
            <Section>
              <CurrentPlan />
            </Section>
            <TierOffer
              tier={tier}
              products={products}
              pendingAction={pendingAction}
              onSelectTier={setTier}
              onPurchase={purchase}
            />
            <Button
              variant="secondary"
              label="Restore purchases"
              disabled={pendingAction !== null}
              isBusy={pendingAction === 'restore'}
              onPress={restore}
            />
          </>
        }
        second={<TierFeatures tier={tier} />}
      />
    </Page>
  );
}
