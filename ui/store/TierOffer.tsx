import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { StyleSheet, View } from 'react-native';

import type { Tier } from '@/core/billing/entitlement';
import type { StoreProduct } from '@/services/billing';
import { selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { SPACING } from '@/theme/tokens';

import { Badge } from '../primitives/Badge';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ChipGroup } from '../primitives/ChipGroup';
import { Text } from '../primitives/Text';
import type { StoreAction } from './useStoreActions';

export type PaidTier = Exclude<Tier, 0>;

const TIER_OPTIONS = [
  { value: 1, label: 'Tier 1' },
  { value: 2, label: 'Tier 2' },
] as const;
const PITCHES = {
  1: {
    headline: 'Follow the storm',
    message: 'Longer loops, and what is happening around the radar picture.',
  },
  2: {
    headline: 'Read the atmosphere',
    message: 'The environment that feeds a storm, without leaving the radar.',
  },
};
const PERIOD_TEXTS = { annual: 'a year', monthly: 'a month' };

interface TierOfferProps {
  tier: PaidTier;
  products: StoreProduct[] | null;
  pendingAction: StoreAction | null;
  onSelectTier: (tier: PaidTier) => void;
  onPurchase: (product: StoreProduct) => void;
}

export function TierOffer({ tier, products, pendingAction, onSelectTier, onPurchase }: TierOfferProps) {
  const isOwned = useAppSelector(selectTier) >= tier;
  const offers = products?.filter((product) => product.tier === tier);
  return (
    <Card>
      <ChipGroup<PaidTier> label="Tier" options={TIER_OPTIONS} value={tier} onChange={onSelectTier} />
      <View style={styles.pitch}>
        <Text variant="heading">{PITCHES[tier].headline}</Text>
        <Text color="textSecondary" style={styles.centered}>
          {PITCHES[tier].message}
        </Text>
        {isOwned && <Badge tone="success" icon={CheckCircleIcon} label="Included in your plan" />}
      </View>
      {!isOwned && !offers && (
        <Button
          disabled
          variant="secondary"
          isBusy={pendingAction === 'load'}
          label={pendingAction === 'load' ? 'Loading prices' : 'Prices unavailable'}
        />
      )}
      {!isOwned &&
        offers?.map((product, index) => (
          <Button
            key={product.id}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={`Subscribe for ${product.price} ${PERIOD_TEXTS[product.period]}`}
            disabled={pendingAction !== null}
            isBusy={pendingAction === 'purchase'}
            onPress={() => onPurchase(product)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
});
