import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { StyleSheet, View } from 'react-native';

import { moveToNearestDay } from '@/core/reports/rules';
import { MINUTE_MS } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { ChipGroup } from '../../primitives/ChipGroup';
import { ListRow } from '../../primitives/ListRow';
import { useHost } from '../../root/HostContext';
import { useReportForm } from './useReportForm';

const SHORTCUTS = [
  { value: 0, label: 'Now' },
  { value: 5, label: '−5 min' },
  { value: 10, label: '−10 min' },
];

export function TimeRow() {
  const { DatePicker, services } = useHost();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const { values, errors, setValues } = useReportForm();
  const picker = (
    <DatePicker
      label="Time of the sighting"
      mode="time"
      value={new Date(values.timeMs)}
      timeDisplay={timeDisplay}
      onChange={(date) =>
        setValues({ timeMs: moveToNearestDay(date.getTime(), services.getTime()), minutesAgo: null })
      }
    />
  );
  return (
    <ListRow
      title={timeDisplay === 'utc' ? 'Time (UTC)' : 'Time'}
      subtitle={errors.timeMs?.message}
      subtitleColor="danger"
      icon={ClockIcon}
      control={<View style={styles.picker}>{picker}</View>}
    >
      <ChipGroup
        label="Time"
        options={SHORTCUTS}
        value={values.minutesAgo}
        onChange={(minutesAgo) =>
          setValues({ minutesAgo, timeMs: services.getTime() - minutesAgo * MINUTE_MS })
        }
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ picker: { paddingVertical: SPACING.md } });
