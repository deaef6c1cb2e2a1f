import { formatAlertTime } from '@/core/alerts/times';
import type { TimeInput } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

export function useAlertTime(time: TimeInput): string {
  return useAppSelector((state) => formatAlertTime(time, selectNow(state), selectTimeDisplay(state)));
}
