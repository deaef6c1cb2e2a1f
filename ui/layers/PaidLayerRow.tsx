import { router } from 'expo-router';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactNode } from 'react';

import type { LayerStatus } from '@/core/layers/status';
import { useAppSelector } from '@/state/hooks';
import { type PaidLayerId, selectIsLayerActive } from '@/state/layers';

import { Glyph } from '../primitives/Glyph';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { GatedRow } from '../store/GatedRow';
import { LayerToggle } from './LayerToggle';
import { useLayerStatusText } from './useLayerStatusText';

export function openLayerOptions(id: PaidLayerId): void {
  router.push(`/layers/${id}`);
}

interface PaidLayerRowProps {
  id: PaidLayerId;
  status: LayerStatus;
  /** A control under the title. */
  children?: ReactNode;
}

/** A row of the Layers sheet: its lock, or its toggle, its status and a link to its options. */
export function PaidLayerRow({ id, status, children }: PaidLayerRowProps) {
  const { title, summary, icon } = FEATURE_DESCRIPTIONS[id];
  const isActive = useAppSelector((state) => selectIsLayerActive(state, id));
  const statusText = useLayerStatusText(status);
  return (
    <GatedRow
      feature={id}
      title={title}
      subtitle={isActive ? statusText.text : summary}
      subtitleColor={isActive ? statusText.color : undefined}
      icon={icon}
      accessory={<Glyph icon={SlidersHorizontalIcon} size={18} color="textSecondary" />}
      control={<LayerToggle id={id} label={title} />}
      onPress={() => openLayerOptions(id)}
    >
      {children}
    </GatedRow>
  );
}
