import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectInspectedPosition, setInspectedPosition } from '@/state/map';
import { SPACING } from '@/theme/tokens';

import { CoveringAlerts } from '../alerts/CoveringAlerts';
import { FeatureReadouts } from '../features/FeatureReadouts';
import { GridReadouts } from '../grids/GridReadouts';
import { MapPanel } from '../home/MapPanel';
import { useBackButton } from '../home/useBackButton';
import { IconButton } from '../primitives/IconButton';
import { useIsWideLayout } from '../primitives/useIsWideLayout';
import { RadarReadouts } from './RadarReadouts';
import { useRevealPosition } from './useRevealPosition';

/** Everything that is known at the inspected position. */
export function InspectorPanel({ bannerHeight }: { bannerHeight: number }) {
  const dispatch = useAppDispatch();
  const position = useAppSelector(selectInspectedPosition);
  const isWide = useIsWideLayout();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const closeInspector = () => dispatch(setInspectedPosition(null));
  useBackButton(closeInspector);
  useRevealPosition(position, layout, bannerHeight);
  if (!position) return null;
  return (
    <MapPanel
      testID="inspector"
      style={!isWide && styles.bottomPanel}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      control={
        <IconButton
          variant="muted"
          icon={XIcon}
          label="Close Inspector"
          onPress={closeInspector}
          style={styles.close}
        />
      }
    >
      <View style={styles.content}>
        <RadarReadouts position={position}>
          <CoveringAlerts position={position} />
          <GridReadouts position={position} />
          <FeatureReadouts position={position} />
        </RadarReadouts>
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  bottomPanel: { maxHeight: '54%' },
  content: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md + 2 },
  close: { position: 'absolute', top: SPACING.md + 2, right: SPACING.md + 2 },
});
