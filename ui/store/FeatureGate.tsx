import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';

import { type Feature, getRequiredTier } from '@/core/billing/entitlement';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { StateView } from '../primitives/StateView';
import { FEATURE_DESCRIPTIONS } from './featureDescriptions';
import { openStore } from './useStoreRedirect';

/** Mounts `children` only while `feature` is unlocked, so that a deep link cannot start a locked request. */
export function FeatureGate({ feature, children }: { feature: Feature; children: ReactNode }) {
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, feature));
  if (isUnlocked) return children;
  const tier = getRequiredTier(feature);
  const { title, summary } = FEATURE_DESCRIPTIONS[feature];
  return (
    <StateView
      icon={LockSimpleIcon}
      title={`${title}: part of Tier\u00A0${tier}`}
      message={`${summary}.`}
      action={{ label: `See Tier ${tier}`, onPress: () => openStore(tier) }}
    />
  );
}
