import { useAppDispatch } from '@/state/hooks';
import { openPanes } from '@/state/panes/actions';

import { useHomeLayout } from '../home/useHomeLayout';
import { returnToMap } from '../primitives/Sheet';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { GatedRow } from '../store/GatedRow';
import { usePaneLayout } from './usePaneLayout';

export function PaneToolRow() {
  const dispatch = useAppDispatch();
  const { paneCount } = usePaneLayout();
  const { mapInsets } = useHomeLayout();
  const { title, icon } = FEATURE_DESCRIPTIONS.multiPane;
  return (
    <GatedRow
      feature="multiPane"
      title={title}
      subtitle={`${paneCount} products side by side`}
      icon={icon}
      onPress={() => {
        dispatch(openPanes(paneCount, mapInsets));
        returnToMap();
      }}
    />
  );
}
