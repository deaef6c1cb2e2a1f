import type { Icon } from 'phosphor-react-native';
import { ArrowsOutCardinalIcon } from 'phosphor-react-native/src/icons/ArrowsOutCardinal';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectIsPlaying } from '@/state/radar/selectors';
import { TOOLBAR_BUTTONS, type ToolbarButton } from '@/state/tv/remote';
import { RADIUS } from '@/theme/tokens';

import { TvLegend } from './TvLegend';
import { createTvStyles, useSurfaceStyles } from './tvStyles';
import { TvGlyph, TvText } from './TvText';
import { TvTimeline } from './TvTimeline';

const BUTTONS: Record<ToolbarButton, { label: string; icon: Icon }> = {
  play: { label: 'Play', icon: PlayIcon },
  sites: { label: 'Radar', icon: BroadcastIcon },
  products: { label: 'Products', icon: CloudRainIcon },
  layers: { label: 'Layers', icon: StackIcon },
  warnings: { label: 'Warnings', icon: WarningIcon },
  pan: { label: 'Move', icon: ArrowsOutCardinalIcon },
  zoomOut: { label: 'Zoom out', icon: MinusIcon },
  zoomIn: { label: 'Zoom in', icon: PlusIcon },
};

export function describeToolbarButton(button: ToolbarButton, isPlaying: boolean) {
  return button === 'play' && isPlaying ? { label: 'Pause', icon: PauseIcon } : BUTTONS[button];
}

export function TvToolbar() {
  const styles = useStyles();
  const { surface } = useSurfaceStyles();
  const focusedIndex = useAppSelector((state) => state.tv.toolbarIndex);
  const isPlaying = useAppSelector(selectIsPlaying);
  return (
    <View role="toolbar" style={[surface, styles.toolbar]}>
      <View style={styles.scales}>
        <TvTimeline />
        <TvLegend />
      </View>
      <View style={styles.buttons}>
        {TOOLBAR_BUTTONS.map((button, index) => {
          const { label, icon } = describeToolbarButton(button, isPlaying);
          const isFocused = index === focusedIndex;
          const color = isFocused ? 'background' : 'text';
          return (
            <View
              key={button}
              testID={isFocused ? 'tv-focus' : undefined}
              style={[styles.button, isFocused && styles.focused]}
            >
              <TvGlyph icon={icon} size={17} color={color} weight={button === 'play' ? 'fill' : 'bold'} />
              <TvText color={color}>{label}</TvText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createTvStyles((colors, scale) => ({
  toolbar: { gap: scale(8), padding: scale(12), paddingTop: scale(14) },
  scales: { flexDirection: 'row', gap: scale(48), paddingHorizontal: scale(10) },
  buttons: { flexDirection: 'row', gap: scale(7) },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(6),
    minWidth: scale(84),
    height: scale(36),
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { backgroundColor: colors.text, transform: [{ scale: 1.06 }] },
}));
