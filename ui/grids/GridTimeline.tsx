import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StyleSheet, View } from 'react-native';

import type { GridKind } from '@/core/grids/kinds';
import { formatTime } from '@/core/time';
import { FRAME_SELECTORS } from '@/state/grids/frames';
import { selectGridOptions, setPlayingKind } from '@/state/grids/options';
import { seekGridFrame, selectTimelineIndex } from '@/state/grids/playback';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { ValueSlider } from '../primitives/ValueSlider';

export function useHasTimeline(kind: GridKind): boolean {
  return useAppSelector((state) => FRAME_SELECTORS[kind].selectTimelineFrames(state).length > 1);
}

/** The forecast hours of a model, or the last hour of a layer that has no radar loop to follow. */
export function GridTimeline({ kind }: { kind: GridKind }) {
  const dispatch = useAppDispatch();
  const frames = useAppSelector(FRAME_SELECTORS[kind].selectTimelineFrames);
  const index = useAppSelector((state) => selectTimelineIndex(state, kind));
  const isPlaying = useAppSelector((state) => selectGridOptions(state).playingKind === kind);
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const frame = frames[index];
  if (!frame) return null;
  const subject = kind === 'model' ? 'forecast' : kind;
  return (
    <View style={styles.row}>
      <IconButton
        hasHaptic
        variant="muted"
        weight="fill"
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={`${isPlaying ? 'Pause' : 'Play'} ${subject}`}
        onPress={() => dispatch(setPlayingKind(isPlaying ? null : kind))}
      />
      <View style={styles.slider}>
        <ValueSlider
          label={kind === 'model' ? 'Forecast hour' : `Time of the ${subject}`}
          value={index}
          min={0}
          max={frames.length - 1}
          step={1}
          onChange={(nextIndex) => {
            if (nextIndex === index) return;
            dispatch(setPlayingKind(null));
            dispatch(seekGridFrame(kind, nextIndex));
          }}
        />
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.time}>
        {kind === 'model' ? `+${frame.forecastHour} h` : formatTime(frame.timeMs, timeDisplay, 'clock')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
  time: { minWidth: MIN_TOUCH_SIZE, textAlign: 'right' },
});
