import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLaunchHour, isRoutineTime } from '@/core/sounding/launches';
import { DAY_MS } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppStore } from '@/state/hooks';
import { useLaunchSlots } from '@/state/sounding/useSounding';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ChipGroup } from '../primitives/ChipGroup';
import { Text } from '../primitives/Text';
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
      label: formatLaunchHour(value) + (isRoutineTime(value) ? '' : ' special'),
    }));
  if (options?.length)
    return <ChipGroup label="Launch" options={options} value={timeMs} onChange={onChange} />;
  return (
    <Text color="textSecondary">
      {options ? 'No launches on this date. Try another day.' : 'Finding launches…'}
    </Text>
  );
}

/** Dates are in UTC, as launch times are named. */
export function LaunchPicker(props: LaunchPickerProps) {
  const { DatePicker } = useHost();
  const store = useAppStore();
  const [today] = useState(() => new Date(selectNow(store.getState())));
  const [day, setDay] = useState(props.timeMs === null ? today : new Date(props.timeMs));
  return (
    <Card>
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
      <DayLaunches {...props} dayMs={day.getTime()} />
      <Button variant="secondary" label="Show the newest" onPress={() => props.onChange(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
