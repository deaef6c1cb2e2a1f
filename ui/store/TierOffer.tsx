import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BillingPeriod, Tier } from '@/core/billing/entitlement';
import type { StoreProduct } from '@/services/billing';
import { selectEntitlement, selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { SPACING } from '@/theme/tokens';

import { Badge } from '../primitives/Badge';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ChipGroup } from '../primitives/ChipGroup';
import { Text } from '../primitives/Text';
import { PERIOD_TEXTS, PriceOption } from './PriceOption';
import type { StoreAction } from './useStoreActions';

export type PaidTier = Exclude<Tier, 0>;

const TIER_OPTIONS = [
  { value: 1, label: 'Tier 1' },
  { value: 2, label: 'Tier 2' },
] as const;
const PITCHES = {
  1: {
    headline: 'Follow the storm',
    message: 'Longer loops, lightning, outlooks, storm reports and products side by side.',
  },
  2: {
    headline: 'Read the atmosphere',
    message: 'All of Tier 1, plus satellite, models, soundings and 30 years of radar.',
  },
};

interface TierOfferProps {
  tier: PaidTier;
  products: StoreProduct[] | null;
  pendingAction: StoreAction | null;
  onSelectTier: (tier: PaidTier) => void;
  onPurchase: (product: StoreProduct) => void;
}

const formatPrice = ({ price, period }: StoreProduct) => `${price} ${PERIOD_TEXTS[period].interval}`;

export function TierOffer({ tier, products, pendingAction, onSelectTier, onPurchase }: TierOfferProps) {
  const isOwned = useAppSelector(selectTier) >= tier;
  const owned = useAppSelector(selectEntitlement);
  const [period, setPeriod] = useState<BillingPeriod>('annual');
  const offers = products?.filter((product) => product.tier === tier) ?? [];
  const canSwitchPeriod = owned.tier === tier && owned.source === 'store' && owned.period !== null;
  const offer = isOwned
    ? offers.find((product) => canSwitchPeriod && product.period !== owned.period)
    : (offers.find((product) => product.period === period) ?? offers[0]);
  return (
    <Card>
      <ChipGroup<PaidTier> label="Tier" options={TIER_OPTIONS} value={tier} onChange={onSelectTier} />
      <View style={styles.pitch}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {PITCHES[tier].headline}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {PITCHES[tier].message}
        </Text>
        {isOwned && <Badge tone="success" icon={CheckCircleIcon} label="Included in your plan" />}
      </View>
      {!isOwned && !offer && (
        <Button
          disabled
          variant="secondary"
          isBusy={pendingAction === 'load'}
          label={pendingAction === 'load' ? 'Loading prices' : 'Prices unavailable'}
        />
      )}
      {!isOwned && offer && (
        <View role="radiogroup" aria-label="Billing period" style={styles.prices}>
          {offers.map((product) => (
            <PriceOption
              key={product.id}
              product={product}
              isSelected={product === offer}
              onPress={() => setPeriod(product.period)}
            />
          ))}
        </View>
      )}
      {offer && (
        <>
          <Button
            variant={isOwned ? 'secondary' : 'primary'}
            label={`${isOwned ? 'Switch to' : 'Subscribe for'} ${formatPrice(offer)}`}
            disabled={pendingAction !== null}
            isBusy={pendingAction === 'purchase'}
            onPress={() => onPurchase(offer)}
          />
          <Text variant="caption" color="textSecondary" style={styles.centered}>
            Renews automatically until you cancel.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  prices: { gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
