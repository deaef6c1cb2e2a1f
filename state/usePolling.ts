import { selectIsForeground } from './device';
import { useAppSelector } from './hooks';

const MAX_DATA_AGE_S = 60;

/** The options of a screen's query that polls. `skipPollingIfUnfocused` would keep a timer in the background. */
export function usePolling(intervalMs: number) {
  const isForeground = useAppSelector(selectIsForeground);
  return { pollingInterval: isForeground ? intervalMs : 0, refetchOnMountOrArgChange: MAX_DATA_AGE_S };
}
