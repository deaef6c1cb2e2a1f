import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { isRoutineTime } from '@/core/sounding/launches';
import { DAY_MS, formatUtcHour } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppStore } from '@/state/hooks';
import { useLaunchSlots } from '@/state/sounding/useSounding';
import { DOCK_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ChipGroup } from '../primitives/ChipGroup';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { TitleBar } from '../primitives/TitleBar';
import { useHost } from '../root/HostContext';

const ARCHIVE_START = new Date('1947-01-01T00:00:00Z');

interface LaunchPickerProps {
  stationId: string;
  timeMs: number | null;
  onChange: (timeMs: number | null) => void;
}

function DayLaunches({ stationId, timeMs, onChange, dayMs }: LaunchPickerProps & { dayMs: number }) {
  const { slots, failure, retry } = useLaunchSlots(stationId, dayMs);
  if (!slots && failure) {
    return (
      <Banner
        icon={WarningIcon}
        title="The launch times could not be loaded"
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  const options = slots
    ?.filter((slot) => slot.isAvailable && Math.floor(slot.timeMs / DAY_MS) === Math.floor(dayMs / DAY_MS))
    .map(({ timeMs: value }) => ({
      value,
      label: formatUtcHour(value) + (isRoutineTime(value) ? '' : ' special'),
    }));
  if (options?.length)
    return <ChipGroup label="Launch" options={options} value={timeMs} onChange={onChange} />;
  return (
    <Text color="textSecondary">
      {options ? 'No launches on this date. Try another day.' : 'Finding launches…'}
    </Text>
  );
}

/** A dialog. Its dates are in UTC, as launch times are named. */
export function LaunchPicker({ onClose, ...props }: LaunchPickerProps & { onClose: () => void }) {
  const { DatePicker } = useHost();
  const store = useAppStore();
  const [today] = useState(() => new Date(selectNow(store.getState())));
  const [day, setDay] = useState(props.timeMs === null ? today : new Date(props.timeMs));
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Card style={styles.dialog}>
          <TitleBar
            title="Launch"
            subtitle={`From ${props.stationId}`}
            trailing={<IconButton variant="muted" icon={XIcon} label="Close" onPress={onClose} />}
          />
          <View style={styles.row}>
            <Text variant="bodyStrong">Date (UTC)</Text>
            <DatePicker
              label="Date"
              mode="date"
              timeDisplay="utc"
              value={day}
              minimumDate={ARCHIVE_START}
              maximumDate={today}
              onChange={setDay}
            />
          </View>
          <View style={styles.launches}>
            <DayLaunches {...props} dayMs={day.getTime()} />
          </View>
          <Button variant="secondary" label="Show the newest" onPress={() => props.onChange(null)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: '#00000080' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
  dialog: { width: '100%', maxWidth: DOCK_WIDTH },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  launches: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
