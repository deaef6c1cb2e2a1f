import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { BillingPeriod, Tier } from '@/core/billing/entitlement';
import type { StoreProduct } from '@/services/billing';
import { selectEntitlement, selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Badge } from '../primitives/Badge';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ChipGroup } from '../primitives/ChipGroup';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { useIsShortWindow } from '../primitives/useIsShortWindow';
import { listHighlights } from './featureDescriptions';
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
  /** Shown where the button was pressed, so that it cannot be out of view. */
  banner: ReactNode;
  onSelectTier: (tier: PaidTier) => void;
  onPurchase: (product: StoreProduct) => void;
}

const formatPrice = ({ price, period }: StoreProduct) => `${price} ${PERIOD_TEXTS[period].interval}`;

export function TierOffer({
  tier,
  products,
  pendingAction,
  banner,
  onSelectTier,
  onPurchase,
}: TierOfferProps) {
  const styles = useStyles();
  const colors = useColors();
  const isShort = useIsShortWindow();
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
        <View style={isShort ? styles.hidden : styles.highlights}>
          {listHighlights(tier).map(({ title, icon }) => (
            <View key={title} style={styles.disc}>
              <Glyph icon={icon} size={24} color="accent" />
            </View>
          ))}
        </View>
        <Text role="heading" variant="heading" style={styles.centered}>
          {PITCHES[tier].headline}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {PITCHES[tier].message}
        </Text>
        {isOwned && <Badge tone="success" icon={CheckCircleIcon} label="Included in your plan" />}
      </View>
      {!isOwned && pendingAction === 'load' && (
        <ActivityIndicator aria-label="Loading prices" color={colors.accent} />
      )}
      {!isOwned && !offer && pendingAction !== 'load' && (
        <Text variant="label" color="textSecondary" style={styles.centered}>
          Prices unavailable
        </Text>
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
      {banner}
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

const useStyles = createThemedStyles((colors) => ({
  pitch: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  prices: { gap: SPACING.sm },
  centered: { textAlign: 'center' },
  highlights: { flexDirection: 'row', gap: SPACING.sm },
  hidden: { display: 'none' },
  disc: { padding: SPACING.sm + 2, borderRadius: RADIUS.pill, backgroundColor: colors.accentMuted },
}));
