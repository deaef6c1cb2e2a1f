import { use } from 'react';

import { MINUTE_MS } from '@/core/time';
import { ColorSchemeContext, useColors } from '@/theme/ThemeContext';
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';
import type { DatePickerProps } from '@/ui/primitives/DatePicker';

export function BrowserDatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  timeDisplay,
  onChange,
}: DatePickerProps) {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const splitDate = (date: Date) => {
    const offsetMs = timeDisplay === 'utc' ? 0 : date.getTimezoneOffset() * MINUTE_MS;
    const text = new Date(date.getTime() - offsetMs).toISOString();
    return { date: text.slice(0, 10), time: text.slice(11, 16) };
  };
  const parts = splitDate(value);
  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      min={mode === 'date' ? minimumDate && splitDate(minimumDate).date : undefined}
      max={mode === 'date' ? maximumDate && splitDate(maximumDate).date : undefined}
      onChange={({ target }) => {
        const [date, time] = mode === 'date' ? [target.value, parts.time] : [parts.date, target.value];
        if (target.value) onChange(new Date(`${date}T${time}${timeDisplay === 'utc' ? 'Z' : ''}`));
      }}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: `0 ${SPACING.md}px`,
        border: 0,
        borderRadius: RADIUS.pill,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme,
        font: `14px ${FONT_FAMILY.semibold}`,
      }}
    />
  );
}
