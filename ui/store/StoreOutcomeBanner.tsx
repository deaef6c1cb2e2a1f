import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import type { BillingFailure } from '@/services/billing';
import { selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Banner } from '../primitives/Banner';
import type { StoreOutcome } from './useStoreActions';

const FAILURE_TEXTS: Record<BillingFailure, { title: string; message: string }> = {
  cancelled: { title: 'Cancelled', message: 'You were not charged, and your plan has not changed.' },
  pending: {
    title: 'Waiting for approval',
    message: 'Your plan starts by itself once the purchase is approved or paid.',
  },
  unconfirmed: {
    title: 'Couplet could not confirm your purchases',
    message: 'Nothing is lost. Couplet keeps trying, and unlocks what you paid for once it connects.',
  },
  rejected: {
    title: 'The purchase could not be verified',
    message: 'If you were charged, try Restore purchases, or ask the store for a refund.',
  },
  refused: {
    title: 'The purchase was declined',
    message: 'Check your payment method. Your plan has not changed.',
  },
  timeout: { title: 'The store took too long to answer', message: 'Your plan has not changed. Try again.' },
  unreachable: {
    title: 'The store cannot be reached',
    message: 'Check your connection. Your plan has not changed.',
  },
};

export function StoreOutcomeBanner({ outcome, onReload }: { outcome: StoreOutcome; onReload: () => void }) {
  const tier = useAppSelector(selectTier);
  if (outcome.failure) {
    const action = outcome.action === 'load' ? { label: 'Retry', onPress: onReload } : undefined;
    return (
      <Banner tone="danger" icon={WarningCircleIcon} action={action} {...FAILURE_TEXTS[outcome.failure]} />
    );
  }
  if (outcome.action === 'load') return null;
  if (tier === 0) return <Banner tone="accent" icon={InfoIcon} title="No active subscription was found" />;
  const title = outcome.action === 'purchase' ? `Tier ${tier} is unlocked` : `Tier ${tier} is restored`;
  return <Banner tone="success" icon={CheckCircleIcon} title={title} />;
}
