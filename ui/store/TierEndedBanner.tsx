import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { acknowledgeTierEnd, selectEndedTier } from '@/state/entitlement';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { Banner } from '../primitives/Banner';
import { IconButton } from '../primitives/IconButton';
import { openStore } from './useStoreRedirect';

/** Keeps a map whose paid layers have locked from looking like one without lightning or reports. */
export function TierEndedBanner() {
  const dispatch = useAppDispatch();
  const tier = useAppSelector(selectEndedTier);
  if (tier === null) return null;
  return (
    <Banner
      icon={LockSimpleIcon}
      title={`Tier ${tier} has ended`}
      message="Its layers and tools are off."
      action={{ label: 'Store', onPress: () => openStore(tier) }}
      control={
        <IconButton
          icon={XIcon}
          label="Dismiss"
          variant="plain"
          onPress={() => dispatch(acknowledgeTierEnd())}
        />
      }
    />
  );
}
