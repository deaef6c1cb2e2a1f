import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { useHost } from '../root/HostContext';
import type { DatePickerProps } from './DatePicker';

interface DateTimePickersProps extends Omit<DatePickerProps, 'label' | 'mode'> {
  style?: StyleProp<ViewStyle>;
}

/** A date picker and a time picker that edit one value. */
export function DateTimePickers({ style, ...props }: DateTimePickersProps) {
  const { DatePicker } = useHost();
  return (
    <View style={[styles.row, style]}>
      <DatePicker {...props} mode="date" label="Date" />
      <DatePicker {...props} mode="time" label="Time" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
});
