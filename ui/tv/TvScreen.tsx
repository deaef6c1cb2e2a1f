import { type ComponentType, useCallback } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsPlaying } from '@/state/radar/selectors';
import { selectMapStyle } from '@/state/settings';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';
import { selectVisibleMenu } from '@/state/tv/menus';
import { pressRemoteKey, type RemoteKey, selectIsBackHandled, TOOLBAR_BUTTONS } from '@/state/tv/remote';
import { ColorSchemeContext } from '@/theme/ThemeContext';

import type { RemoteProps } from './DeviceRemote';
import { TvHeader } from './TvHeader';
import { TvMap } from './TvMap';
import { TvMenuPanel } from './TvMenuPanel';
import { PAN_HINT, TvPanHint } from './TvPanHint';
import { createTvStyles, OVERSCAN } from './tvStyles';
import { describeToolbarButton, TvToolbar } from './TvToolbar';
import { TvWarningPanel } from './TvWarningPanel';

function selectFocusLabel(state: RootState): string {
  const menu = selectVisibleMenu(state);
  if (menu) {
    const item = menu.items[menu.focusedIndex];
    const isSelected = item && item.kind !== 'link' && item.isSelected;
    return [item?.title ?? menu.notice, item?.subtitle, isSelected && 'selected'].filter(Boolean).join(', ');
  }
  const { mode, toolbarIndex } = state.tv;
  if (mode !== 'toolbar') return mode === 'panning' ? PAN_HINT : 'Radar map';
  return describeToolbarButton(TOOLBAR_BUTTONS[toolbarIndex] ?? 'play', selectIsPlaying(state)).label;
}

function TvControls() {
  const styles = useStyles();
  const site = useAppSelector(selectSite);
  const menu = useAppSelector(selectVisibleMenu);
  const mode = useAppSelector((state) => state.tv.mode);
  return (
    <View style={styles.controls}>
      <View style={styles.panels}>
        {menu ? <TvMenuPanel {...menu} /> : site && <TvHeader site={site} />}
        {site && <TvWarningPanel />}
      </View>
      {!menu && mode === 'toolbar' && <TvToolbar />}
      {!menu && mode === 'panning' && <TvPanHint />}
    </View>
  );
}

export function TvScreen({ Remote }: { Remote: ComponentType<RemoteProps> }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const handleKey = useCallback((key: RemoteKey) => dispatch(pressRemoteKey(key)), [dispatch]);
  return (
    <ColorSchemeContext value={useAppSelector(selectMapStyle)}>
      <View style={styles.screen}>
        <TvMap />
        <TvControls />
        <Remote
          label={useAppSelector(selectFocusLabel)}
          isBackHandled={useAppSelector(selectIsBackHandled)}
          onKey={handleKey}
        />
      </View>
    </ColorSchemeContext>
  );
}

const useStyles = createTvStyles((_colors, scale) => ({
  screen: { flex: 1 },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: scale(OVERSCAN.horizontal),
    paddingVertical: scale(OVERSCAN.vertical),
  },
  panels: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: scale(16) },
}));
