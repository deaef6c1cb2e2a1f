import { ArrowLineRightIcon } from 'phosphor-react-native/src/icons/ArrowLineRight';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { closeArchive } from '@/state/archive/actions';
import { selectIsArchive } from '@/state/archive/slice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { seekToScan, togglePlayback } from '@/state/radar/playback';
import {
  selectIsDataStale,
  selectIsPastFrame,
  selectIsPlaying,
  selectLoadedScans,
  selectRadarProblem,
} from '@/state/radar/selectors';
import type { RootState } from '@/state/store';
import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FrameSlider } from './FrameSlider';

const selectHasLoop = (state: RootState) => selectLoadedScans(state).length > 1;
const selectIsFeedCurrent = (state: RootState) => !selectIsDataStale(state) && !selectRadarProblem(state);
const selectIsOnNewestFrame = (state: RootState) =>
  selectLoadedScans(state).length > 0 && !selectIsPastFrame(state) && !selectIsPlaying(state);

/** Returns to the newest frame, which is called live only while the feed is current. */
function LiveButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFeedCurrent = useAppSelector(selectIsFeedCurrent);
  const isLive = useAppSelector(selectIsOnNewestFrame) && isFeedCurrent;
  const label = isFeedCurrent ? 'Live' : 'Latest';
  return (
    <Touchable
      hasHaptic
      aria-label={isLive ? label : `Go to ${label.toLowerCase()}`}
      onPress={() => dispatch(seekToScan())}
      style={styles.liveTarget}
    >
      <View style={[styles.pill, isLive ? styles.livePill : styles.idlePill]}>
        <Text
          variant="captionStrong"
          color={isLive ? 'success' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function LeaveArchiveButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Touchable
      hasHaptic
      aria-label="Return to live"
      onPress={() => dispatch(closeArchive())}
      style={styles.liveTarget}
    >
      <View style={[styles.pill, styles.leavePill]}>
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.4}>
          Live
        </Text>
        <Glyph icon={ArrowLineRightIcon} size={13} color="accent" weight="bold" />
      </View>
    </Touchable>
  );
}

export function PlaybackControls({ trailing }: { trailing?: ReactNode }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const isArchive = useAppSelector(selectIsArchive);
  const hasLoop = useAppSelector(selectHasLoop);
  return (
    <View style={styles.row}>
      <IconButton
        hasHaptic
        variant="primary"
        weight="fill"
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={isPlaying ? 'Pause' : 'Play'}
        disabled={!hasLoop && !isPlaying}
        onPress={() => dispatch(togglePlayback())}
      />
      <FrameSlider />
      {isArchive ? <LeaveArchiveButton /> : <LiveButton />}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  liveTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: SPACING.xs - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  livePill: { backgroundColor: colors.successMuted, borderColor: colors.successMuted },
  leavePill: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, borderColor: colors.accent },
  idlePill: { borderColor: colors.track },
}));
