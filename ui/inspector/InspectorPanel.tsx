import { useIsFocused } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useState } from 'react';
import { BackHandler, type LayoutRectangle, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectInspectedPosition, setInspectedPosition } from '@/state/map';
import { SPACING } from '@/theme/tokens';

import { CoveringAlerts } from '../alerts/slots';
import { FeatureReadouts } from '../features/slots';
import { GridReadouts } from '../grids/slots';
import { MapPanel } from '../home/MapPanel';
import { IconButton } from '../primitives/IconButton';
import { useIsWideLayout } from '../primitives/useIsWideLayout';
import { RadarReadouts } from './RadarReadouts';
import { useRevealPosition } from './useRevealPosition';

/** While a sheet or page is open, Android's back button closes that instead. */
function useCloseOnBackButton(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(setInspectedPosition(null));
      return true;
    });
    return () => subscription.remove();
  }, [dispatch, isFocused]);
}

/** Everything that is known at the inspected position. */
export function InspectorPanel({ bannerHeight }: { bannerHeight: number }) {
  const dispatch = useAppDispatch();
  const position = useAppSelector(selectInspectedPosition);
  const isWide = useIsWideLayout();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const closeInspector = () => dispatch(setInspectedPosition(null));
  useCloseOnBackButton();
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
        <RadarReadouts position={position} />
        <CoveringAlerts position={position} />
        <GridReadouts position={position} />
        <FeatureReadouts position={position} />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  bottomPanel: { maxHeight: '54%' },
  content: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md + 2 },
  close: { position: 'absolute', top: SPACING.md + 2, right: SPACING.md + 2 },
});
