import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';

import { type Feature, getRequiredTier } from '@/core/billing/entitlement';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Badge } from '../primitives/Badge';
import { StateView } from '../primitives/StateView';
import { FEATURE_DESCRIPTIONS } from './featureDescriptions';
import { openStore } from './useStoreRedirect';

export function LockedView({ feature }: { feature: Feature }) {
  const tier = getRequiredTier(feature);
  const { icon, title, summary } = FEATURE_DESCRIPTIONS[feature];
  return (
    <StateView
      icon={icon}
      title={title}
      message={summary}
      badge={<Badge icon={LockSimpleIcon} label={`Part of Tier ${tier}`} />}
      action={{ label: `See Tier ${tier}`, onPress: () => openStore(tier) }}
    />
  );
}

/** Mounts `children` only while `feature` is unlocked, so that a deep link cannot start a locked request. */
export function FeatureGate({ feature, children }: { feature: Feature; children: ReactNode }) {
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, feature));
  return isUnlocked ? children : <LockedView feature={feature} />;
}
