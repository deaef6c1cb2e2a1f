import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';

import { type Feature, getRequiredTier, type Tier } from '@/core/billing/entitlement';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Badge } from '../primitives/Badge';
import { ListRow, type ListRowProps } from '../primitives/ListRow';
import { openStore } from './useStoreRedirect';

function TierBadge({ tier }: { tier: Tier }) {
  return <Badge label={`Tier ${tier}`} icon={LockSimpleIcon} />;
}

/** A row that, while `feature` is locked, shows its tier and opens Store instead of its own action. */
export function GatedRow({ feature, ...props }: ListRowProps & { feature: Feature | undefined }) {
  const isUnlocked = useAppSelector((state) => !feature || selectIsUnlocked(state, feature));
  if (isUnlocked || !feature) return <ListRow {...props} />;
  const tier = getRequiredTier(feature);
  return (
    <ListRow
      title={props.title}
      subtitle={props.subtitle}
      icon={props.icon}
      accessory={<TierBadge tier={tier} />}
      onPress={() => openStore(tier)}
    />
  );
}
