import type { Icon } from 'phosphor-react-native';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { View } from 'react-native';

import { findAdjacentTimes, isRoutineTime, type LaunchSlot } from '@/core/sounding/launches';
import { DAY_MS, formatAge, formatTime } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { formatLaunchTime } from './formatting';

const MAX_SHOWN_AGE_MS = 30 * DAY_MS;
/** Keeps the launch time on one line between the buttons. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

function LaunchCaption({ timeMs }: { timeMs: number }) {
  const styles = useStyles();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const age = useAppSelector((state) => {
    const nowMs = selectNow(state);
    return nowMs - timeMs < MAX_SHOWN_AGE_MS && formatAge(timeMs, nowMs).replaceAll(' ', '\u00A0');
  });
  const parts = [
    isRoutineTime(timeMs)
      ? formatTime(timeMs, timeDisplay, 'weekdayTime')
      : `Special, ${formatTime(timeMs, timeDisplay)}`,
    age,
  ];
  return (
    <Text variant="caption" color="textSecondary" style={styles.centered} {...TEXT_PROPS}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

interface TimeStepperProps {
  /** Null while the newest launch is unknown. */
  timeMs: number | null;
  slots: LaunchSlot[] | null;
  onOpenPicker: () => void;
  onChange: (timeMs: number | null) => void;
}

export function TimeStepper({ timeMs, slots, onOpenPicker, onChange }: TimeStepperProps) {
  const styles = useStyles();
  const { earlierMs, laterMs } = findAdjacentTimes(slots ?? [], timeMs ?? Infinity);
  const renderStep = (icon: Icon, label: string, targetMs: number | null) => (
    <IconButton
      hasHaptic
      variant="muted"
      icon={icon}
      label={label}
      disabled={targetMs === null}
      onPress={() => onChange(targetMs)}
    />
  );
  return (
    <View style={styles.stepper}>
      {renderStep(ArrowLeftIcon, 'Earlier launch', earlierMs)}
      <Touchable
        testID="launch-time"
        accessibilityHint="Chooses a date"
        onPress={onOpenPicker}
        style={styles.time}
      >
        <View style={styles.title}>
          <Glyph icon={CalendarBlankIcon} size={16} color="accent" />
          <Text variant="bodyStrong" style={styles.centered} {...TEXT_PROPS}>
            {timeMs === null ? 'Newest launch' : formatLaunchTime(timeMs)}
          </Text>
        </View>
        {timeMs !== null && <LaunchCaption timeMs={timeMs} />}
      </Touchable>
      {renderStep(ArrowRightIcon, 'Later launch', laterMs)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    minWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  time: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs + 2 },
  centered: { flexShrink: 1, textAlign: 'center' },
}));
