import { CaretLineDownIcon } from 'phosphor-react-native/src/icons/CaretLineDown';
import { CaretLineUpIcon } from 'phosphor-react-native/src/icons/CaretLineUp';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsPanelCollapsed } from '@/state/radar/selectors';
import { setPanelCollapsed } from '@/state/radar/slice';
import { SPACING } from '@/theme/tokens';

import { IconButton } from '../primitives/IconButton';
import { PlaybackControls } from '../radar/PlaybackControls';
import { ProductCaption } from '../radar/ProductCaption';
import { ProductControls } from '../radar/ProductControls';
import { ActionBar } from './ActionBar';
import { MapPanel } from './MapPanel';

export function ControlPanel() {
  const dispatch = useAppDispatch();
  const isCollapsed = useAppSelector(selectIsPanelCollapsed);
  const collapseButton = (
    <IconButton
      variant="muted"
      icon={isCollapsed ? CaretLineUpIcon : CaretLineDownIcon}
      label={isCollapsed ? 'Show controls' : 'Hide controls'}
      onPress={() => dispatch(setPanelCollapsed(!isCollapsed))}
    />
  );
  return (
    <MapPanel>
      {isCollapsed ? (
        <View style={styles.collapsed}>
          <ProductCaption />
          <PlaybackControls trailing={collapseButton} />
        </View>
      ) : (
        <View style={styles.expanded}>
          <ProductControls />
          <PlaybackControls trailing={collapseButton} />
          <ActionBar />
        </View>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  collapsed: { gap: SPACING.xs + 2, padding: SPACING.md },
  expanded: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.xs + 2 },
});
