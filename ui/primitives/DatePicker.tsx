import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { use } from 'react';
import { Platform } from 'react-native';

import { formatTime, type TimeDisplay } from '@/core/time';
import { ColorSchemeContext } from '@/theme/ThemeContext';

import { Chip } from './Chip';

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeDisplay: TimeDisplay;
  onChange: (value: Date) => void;
}

/** The platform's picker, as a compact control. Screens get it from `useHost()`. */
export function DatePicker({ label, timeDisplay, onChange, ...props }: DatePickerProps) {
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    ...props,
    timeZoneName: timeDisplay === 'utc' ? 'UTC' : undefined,
    onValueChange: (_: unknown, value: Date) => onChange(value),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        themeVariant={colorScheme}
        {...pickerProps}
      />
    );
  }
  const text = formatTime(props.value.getTime(), timeDisplay, props.mode);
  return (
    <Chip
      aria-label={`${label}, ${text}`}
      label={text}
      icon={props.mode === 'date' ? CalendarBlankIcon : ClockIcon}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
