import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import { ACCOUNT_RULES } from '@/core/billing/entitlement';
import { selectAccountStatus } from '@/state/account/slice';
import { useAppSelector } from '@/state/hooks';

import { Banner } from '../primitives/Banner';

const PROBLEMS = {
  deviceLimitReached: {
    title: 'Device limit reached – remove a device.',
    message: `Tier 2 is shared with ${ACCOUNT_RULES.maxDeviceCount} devices. Remove one, and this device takes its place.`,
  },
  heldByAnotherAccount: {
    title: 'Another Couplet account shares this subscription',
    message: 'It still works on this device. To share it, sign in to that account.',
  },
  revoked: {
    title: 'This device was signed out',
    message: 'It was removed from your account, or your password changed. Sign in again to share Tier 2.',
  },
};

/** Says why this device does not share its account's tier. */
export function SharingBanner() {
  const { sharing, wasRevoked } = useAppSelector(selectAccountStatus);
  if (wasRevoked) return <Banner icon={WarningCircleIcon} {...PROBLEMS.revoked} />;
  if (sharing !== 'deviceLimitReached' && sharing !== 'heldByAnotherAccount') return null;
  return <Banner icon={WarningCircleIcon} {...PROBLEMS[sharing]} />;
}
