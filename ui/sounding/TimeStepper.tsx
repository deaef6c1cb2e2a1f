import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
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
import { LaunchPicker } from './LaunchPicker';

const MAX_SHOWN_AGE_MS = 30 * DAY_MS;

function LaunchCaption({ timeMs }: { timeMs: number }) {
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const age = useAppSelector((state) => {
    const nowMs = selectNow(state);
    return nowMs - timeMs < MAX_SHOWN_AGE_MS && formatAge(timeMs, nowMs);
  });
  const parts = [
    isRoutineTime(timeMs)
      ? formatTime(timeMs, timeDisplay, 'weekdayTime')
      : `Special, ${formatTime(timeMs, timeDisplay)}`,
    age,
  ];
  return (
    <Text variant="caption" color="textSecondary">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

interface TimeStepperProps {
  stationId: string;
  /** Null while the newest launch is unknown. */
  timeMs: number | null;
  slots: LaunchSlot[] | null;
  /** Null selects the newest launch. */
  onChange: (timeMs: number | null) => void;
}

export function TimeStepper({ stationId, timeMs, slots, onChange }: TimeStepperProps) {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { earlierMs, laterMs } = findAdjacentTimes(slots ?? [], timeMs ?? Infinity);
  const title = timeMs === null ? 'Newest launch' : formatLaunchTime(timeMs);
  const selectTime = (value: number | null) => {
    setIsPicking(false);
    onChange(value);
  };
  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          hasHaptic
          icon={CaretLeftIcon}
          label="Earlier launch"
          disabled={earlierMs === null}
          onPress={() => selectTime(earlierMs)}
        />
        <Touchable
          testID="launch-time"
          aria-expanded={isPicking}
          accessibilityHint="Chooses a date"
          onPress={() => setIsPicking(!isPicking)}
          style={styles.pill}
        >
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            {timeMs !== null && <LaunchCaption timeMs={timeMs} />}
          </View>
          <Glyph icon={CalendarBlankIcon} size={20} color="accent" weight={isPicking ? 'fill' : 'regular'} />
        </Touchable>
        <IconButton
          hasHaptic
          icon={CaretRightIcon}
          label="Later launch"
          disabled={laterMs === null}
          onPress={() => selectTime(laterMs)}
        />
      </View>
      {isPicking && <LaunchPicker stationId={stationId} timeMs={timeMs} onChange={selectTime} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pill: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
