import { formatTime } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

/** Gives undefined when the issuer states no period. */
export function useValidPeriodText(start: string | null | undefined, end: string | null | undefined) {
  const display = useAppSelector(selectTimeDisplay);
  if (!start || !end) return undefined;
  return `${formatTime(start, display, 'dateTime')} to ${formatTime(end, display, 'dateTime')}`;
}
