import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { selectAccountStatus } from '@/state/account/slice';
import { selectEntitlement } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { useColors } from '@/theme/ThemeContext';

import { CoupletAccountRow } from '../account/CoupletAccountRow';
import { DeviceList } from '../account/DeviceList';
import { SharingBanner } from '../account/SharingBanner';
import { Columns } from '../primitives/Columns';
import { ListRow } from '../primitives/ListRow';
import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { CurrentPlan } from './CurrentPlan';
import { StoreOutcomeBanner } from './StoreOutcomeBanner';
import { TierComparison } from './TierComparison';
import { type PaidTier, TierOffer } from './TierOffer';
import { useStoreActions } from './useStoreActions';

export function StorePage({ initialTier }: { initialTier: PaidTier }) {
  const [tier, setTier] = useState(initialTier);
  const { products, pendingAction, outcome, ...actions } = useStoreActions();
  const entitlement = useAppSelector(selectEntitlement);
  const { sharing } = useAppSelector(selectAccountStatus);
  const progress = <ActivityIndicator aria-label="Working" color={useColors().accent} />;
  const isWaiting = pendingAction !== null && pendingAction !== 'load';
  const banner = outcome && <StoreOutcomeBanner outcome={outcome} onReload={actions.loadProducts} />;
  const isOfferOutcome = outcome?.action === 'load' || outcome?.action === 'purchase';
  return (
    <Page title="Store">
      <Columns
        first={
          <>
            <SharingBanner />
            {sharing === 'deviceLimitReached' && <DeviceList />}
            <Section title="Your plan">
              <CurrentPlan />
            </Section>
            <TierOffer
              tier={tier}
              products={products}
              pendingAction={pendingAction}
              banner={isOfferOutcome && banner}
              onSelectTier={setTier}
              onPurchase={actions.purchase}
            />
            {!isOfferOutcome && banner}
            <Section>
              <ListRow
                title="Restore purchases"
                icon={ArrowCounterClockwiseIcon}
                accessory={pendingAction === 'restore' && progress}
                onPress={isWaiting ? undefined : actions.restore}
              />
              {entitlement.tier > 0 && entitlement.source === 'store' && (
                <ListRow
                  title="Manage subscription"
                  subtitle="Change or cancel it in the store"
                  icon={CreditCardIcon}
                  accessory={pendingAction === 'manage' ? progress : undefined}
                  onPress={isWaiting ? undefined : actions.manageSubscription}
                />
              )}
              <CoupletAccountRow />
              <ListRow title="Terms and privacy" icon={ScrollIcon} onPress={() => router.push('/terms')} />
            </Section>
            {sharing === 'active' && <DeviceList />}
          </>
        }
        second={<TierComparison selectedTier={tier} />}
      />
    </Page>
  );
}
