import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector, useAppStore } from '@/state/hooks';
import {
  selectCamera,
  selectInspectedPosition,
  setInspectedPosition,
  UNITED_STATES_CAMERA,
} from '@/state/map';
import { closePanes } from '@/state/panes/actions';
import { PANE_INDICES, type PaneIndex, setPaneCount } from '@/state/panes/slice';
import { useColors } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { AlertBanners } from '../alerts/AlertBanners';
import { AlertCountButton } from '../alerts/AlertCountButton';
import { ArchiveBar } from '../archive/ArchiveBar';
import { MapSummary } from '../home/MapSummary';
import { SiteHeader } from '../home/SiteHeader';
import { useBackButton } from '../home/useBackButton';
import { useHomeLayout } from '../home/useHomeLayout';
import { useCamera } from '../map/useCamera';
import { IconButton } from '../primitives/IconButton';
import { PlaybackControls } from '../radar/PlaybackControls';
import { Pane } from './Pane';
import { usePaneLayout } from './usePaneLayout';

const PANE_GAP = 1.5;

function PaneGrid() {
  const store = useAppStore();
  const { left, right } = useSafeAreaInsets();
  const { paneCount, columnCount } = usePaneLayout();
  const dividerColor = useColors().textSecondary;
  const camera = useCamera(selectCamera(store.getState()) ?? UNITED_STATES_CAMERA);
  // A foldable or a resized window can change its size class while the panes are open.
  useEffect(() => void store.dispatch(setPaneCount(paneCount)), [store, paneCount]);
  const renderPane = (paneIndex: PaneIndex) => (
    <Pane key={paneIndex} paneIndex={paneIndex} camera={camera} isLast={paneIndex === paneCount - 1} />
  );
  return (
    <View style={[styles.grid, { marginLeft: left, marginRight: right, backgroundColor: dividerColor }]}>
      <View style={[styles.grid, columnCount === 2 && styles.row]}>
        {PANE_INDICES.slice(0, 2).map(renderPane)}
      </View>
      {paneCount === 4 && (
        <View style={[styles.grid, styles.row]}>{PANE_INDICES.slice(2).map(renderPane)}</View>
      )}
    </View>
  );
}

/** Closes the Inspector first, if it is open. */
function CloseButton() {
  const dispatch = useAppDispatch();
  const isInspecting = useAppSelector((state) => selectInspectedPosition(state) !== null);
  const { mapInsets } = useHomeLayout();
  const close = () => (isInspecting ? dispatch(setInspectedPosition(null)) : dispatch(closePanes(mapInsets)));
  useBackButton(close);
  const label = isInspecting ? 'Close Inspector' : 'Close Multi-pane';
  return <IconButton icon={XIcon} label={label} onPress={close} />;
}

/** The home screen with several maps. In a wide layout the header shares the row of the playback controls. */
export function MultiPane() {
  const { isWide, margins } = useHomeLayout();
  const sideMargins = { marginLeft: margins.left, marginRight: margins.right };
  const header = (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <SiteHeader />
      <AlertCountButton />
    </View>
  );
  return (
    <View style={[styles.screen, { marginTop: margins.top - SPACING.sm, marginBottom: margins.bottom }]}>
      <View style={[styles.top, sideMargins, !isWide && styles.narrowTop]}>
        {!isWide && header}
        <ArchiveBar />
        <AlertBanners />
      </View>
      <PaneGrid />
      <View style={[styles.bottom, sideMargins]}>
        {isWide && header}
        <View style={styles.playback}>
          <PlaybackControls trailing={<CloseButton />} />
        </View>
      </View>
      <MapSummary />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { gap: SPACING.xs + 2, paddingBottom: SPACING.xs / 2 },
  narrowTop: { paddingVertical: SPACING.sm, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.sm },
  wideHeader: { width: 400, maxWidth: '50%' },
  grid: { flex: 1, gap: PANE_GAP },
  row: { flexDirection: 'row' },
  bottom: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  playback: { flex: 1 },
});
