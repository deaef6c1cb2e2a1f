import { FilmStripIcon } from 'phosphor-react-native/src/icons/FilmStrip';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState } from 'react';

import { getFrameCap, getTierForFrameCount } from '@/core/billing/entitlement';
import { selectTier } from '@/state/entitlement';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectFrameCount, updateSettings } from '@/state/settings';

import { Banner } from '../primitives/Banner';
import { ChipGroup } from '../primitives/ChipGroup';
import { ListRow } from '../primitives/ListRow';
import { openStore } from '../store/useStoreRedirect';

const FRAME_COUNTS = [5, 10, 20, 30, 50];

export function FrameCountRow() {
  const dispatch = useAppDispatch();
  const frameCount = useAppSelector(selectFrameCount);
  const frameCap = getFrameCap(useAppSelector(selectTier));
  const [requestedCount, setRequestedCount] = useState(0);
  const requiredTier = getTierForFrameCount(requestedCount);
  const options = FRAME_COUNTS.map((value) => ({
    value,
    label: String(value),
    icon: value > frameCap ? LockSimpleIcon : undefined,
  }));
  return (
    <ListRow title="Frames in the loop" icon={FilmStripIcon}>
      <ChipGroup
        label="Frames in the loop"
        options={options}
        value={frameCount}
        onChange={(frames) => {
          setRequestedCount(frames);
          dispatch(updateSettings({ frames }));
        }}
      />
      {requestedCount > frameCap && (
        <Banner
          tone="accent"
          icon={LockSimpleIcon}
          title={`Limited to ${frameCap} frames`}
          message={`${requestedCount} frames need Tier ${requiredTier}.`}
          action={{ label: `See Tier ${requiredTier}`, onPress: () => openStore(requiredTier) }}
        />
      )}
    </ListRow>
  );
}
