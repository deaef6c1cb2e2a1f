import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { use } from 'react';
import { View } from 'react-native';

import type { TimeSpan } from '@/core/radar/timeline';
import { formatTime } from '@/core/time';
import { formatCount } from '@/core/units';
import { moveArchiveWindow, setLoadCancelled } from '@/state/archive/actions';
import {
  selectArchiveSpan,
  selectHasLaterWindow,
  selectIsLoadCancelled,
  selectLoadProgress,
  selectUnreadableVolumeCount,
} from '@/state/archive/selectors';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectMapClock } from '@/state/radar/frameTime';
import { selectTimeDisplay } from '@/state/settings';
import { ColorSchemeContext, createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const TEXT_PROPS = { maxFontSizeMultiplier: 1.3 };

function useStatusText({ startMs, endMs }: TimeSpan, percentage: number, isCancelled: boolean): string {
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const unreadableCount = useAppSelector(selectUnreadableVolumeCount);
  if (percentage < 100) return `${isCancelled ? 'Stopped at' : 'Loading scans ·'} ${percentage}%`;
  const period = `${formatTime(startMs, timeDisplay, 'clock')} to ${formatTime(endMs, timeDisplay)}`;
  if (unreadableCount === 0) return period;
  return `${period}\n${formatCount(unreadableCount, 'unreadable scan')} skipped`;
}

function WindowControls({ span }: { span: TimeSpan }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const date = useAppSelector((state) => formatTime(selectMapClock(state), selectTimeDisplay(state), 'date'));
  const percentage = useAppSelector((state) => Math.floor(100 * selectLoadProgress(state)));
  const isCancelled = useAppSelector(selectIsLoadCancelled);
  const hasLaterWindow = useAppSelector(selectHasLaterWindow);
  const statusText = useStatusText(span, percentage, isCancelled);
  const isIncomplete = percentage < 100;
  return (
    <View testID="archive-bar" style={styles.bar}>
      {isIncomplete && (
        <View
          role="progressbar"
          aria-label="Archive scans"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.progressTrack}
        >
          <View style={[styles.progress, { width: `${percentage}%` }]} />
        </View>
      )}
      <IconButton
        hasHaptic
        variant="plain"
        icon={CaretLeftIcon}
        label="Previous period"
        onPress={() => dispatch(moveArchiveWindow(-1))}
      />
      <Touchable
        accessibilityHint="Changes the date or radar"
        onPress={() => router.push('/archive')}
        style={styles.summary}
      >
        <Text variant="label" style={styles.centered} {...TEXT_PROPS}>
          <Text variant="section" color="accent" {...TEXT_PROPS}>
            Archive
          </Text>
          {`  ${date}`}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.centered} {...TEXT_PROPS}>
          {statusText}
        </Text>
      </Touchable>
      {isIncomplete && (
        <Touchable onPress={() => dispatch(setLoadCancelled(!isCancelled))} style={styles.action}>
          <Text variant="label" color="accent" {...TEXT_PROPS}>
            {isCancelled ? 'Resume' : 'Cancel'}
          </Text>
        </Touchable>
      )}
      <IconButton
        hasHaptic
        variant="plain"
        icon={CaretRightIcon}
        label="Next period"
        disabled={!hasLaterWindow}
        onPress={() => dispatch(moveArchiveWindow(1))}
      />
    </View>
  );
}

/** The archive's date, progress and stepping. Its colours are the opposite of the map's, so it cannot be missed. */
export function ArchiveBar() {
  const span = useAppSelector(selectArchiveSpan);
  const colorScheme = use(ColorSchemeContext);
  if (!span) return null;
  return (
    <ColorSchemeContext value={colorScheme === 'dark' ? 'light' : 'dark'}>
      <WindowControls span={span} />
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
    boxShadow: SHADOW.floating,
  },
  progressTrack: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADIUS.card },
  progress: {
    height: '100%',
    backgroundColor: colors.accentMuted,
    borderBottomWidth: 3,
    borderColor: colors.accent,
  },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs + 1 },
  centered: { textAlign: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
