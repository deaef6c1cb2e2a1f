import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';

import { getActiveTier } from '@/core/billing/entitlement';
import { formatTime } from '@/core/time';
import { selectNow } from '@/state/device';
import { selectEntitlement, selectIsRefusedByServer } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

import { ListRow } from '../primitives/ListRow';

const SOURCE_TEXTS = {
  store: 'Your subscription',
  family: 'Shared by your family',
  shared: 'Shared from your account',
};

export function CurrentPlan() {
  const entitlement = useAppSelector(selectEntitlement);
  const tier = useAppSelector((state) => getActiveTier(entitlement, selectNow(state)));
  const isRefused = useAppSelector(selectIsRefusedByServer);
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const expiryDate = entitlement.expiresAt && formatTime(entitlement.expiresAt, timeDisplay, 'date');

  function describePlan(): string {
    if (tier > 0 && isRefused)
      return 'This subscription could not be confirmed. Restore purchases to unlock it.';
    if (tier > 0) return SOURCE_TEXTS[entitlement.source] + (expiryDate ? `, until ${expiryDate}` : '');
    return entitlement.tier > 0
      ? `Tier ${entitlement.tier} ended ${expiryDate}`
      : 'Live radar, loops and warnings';
  }

  return (
    <ListRow
      title={tier === 0 ? 'Couplet Base' : `Couplet Tier ${tier}`}
      subtitle={describePlan()}
      subtitleColor={tier > 0 && isRefused ? 'caution' : undefined}
      icon={SealCheckIcon}
    />
  );
}
