import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import type { BillingFailure } from '@/services/billing';
import { selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import type { Tone } from '../primitives/Badge';
import { Banner } from '../primitives/Banner';
import type { StoreOutcome } from './useStoreActions';

const ERROR_STYLE = { tone: 'danger', icon: WarningCircleIcon } as const;
const FAILURE_BANNERS: Record<BillingFailure, { title: string; message: string; tone: Tone; icon: Icon }> = {
  refused: {
    ...ERROR_STYLE,
    title: 'The purchase was declined',
    message: 'Check your payment method. Your plan has not changed.',
  },
  timeout: {
    ...ERROR_STYLE,
    title: 'The store took too long to answer',
    message: 'Your plan has not changed. Try again.',
  },
  unreachable: {
    ...ERROR_STYLE,
    title: 'The store cannot be reached',
    message: 'Check your connection. Your plan has not changed.',
  },
  rejected: {
    ...ERROR_STYLE,
    title: 'The purchase could not be verified',
    message: 'If you were charged, restore purchases or ask the store for a refund.',
  },
  cancelled: {
    tone: 'accent',
    icon: InfoIcon,
    title: 'You canceled',
    message: 'You were not charged, and your plan has not changed.',
  },
  pending: {
    tone: 'caution',
    icon: HourglassMediumIcon,
    title: 'Waiting for approval',
    message: 'Your plan starts by itself once the purchase is approved or paid.',
  },
  unconfirmed: {
    tone: 'caution',
    icon: HourglassMediumIcon,
    title: 'Your purchases are not confirmed yet',
    message: 'Couplet cannot reach its server. It keeps trying, and then unlocks what you paid for.',
  },
};

export function StoreOutcomeBanner({ outcome, onReload }: { outcome: StoreOutcome; onReload: () => void }) {
  const tier = useAppSelector(selectTier);
  const { action, failure, purchasedTier } = outcome;
  const isDelivered = purchasedTier !== undefined && tier >= purchasedTier;
  const hasArrivedLate = isDelivered && (failure === 'pending' || failure === 'unconfirmed');
  if (failure && !hasArrivedLate) {
    const retry = action === 'load' ? { label: 'Retry', onPress: onReload } : undefined;
    return <Banner action={retry} {...FAILURE_BANNERS[failure]} />;
  }
  if (action === 'load' || action === 'manage') return null;
  if (tier === 0) {
    return (
      <Banner
        tone="accent"
        icon={InfoIcon}
        title="No active subscription was found"
        message="If you subscribed on another platform, sign in to your Couplet account."
      />
    );
  }
  const title = action === 'purchase' ? `Tier ${tier} is unlocked` : `Tier ${tier} is restored`;
  return <Banner tone="success" icon={CheckCircleIcon} title={title} />;
}
