import type { RemoteKey } from '@/state/tv/remote';

export const KEY_REPEAT_INTERVAL_MS = 150;
const KEY_DOWN_ACTION = 0;

// Select arrives through the focused view, and Back through BackHandler.
const KEYS: Partial<Record<string, RemoteKey>> = {
  up: 'up',
  down: 'down',
  left: 'left',
  right: 'right',
  swipeUp: 'up',
  swipeDown: 'down',
  swipeLeft: 'left',
  swipeRight: 'right',
  playPause: 'playPause',
};
const HELD_KEYS: Partial<Record<string, RemoteKey>> = {
  longUp: 'up',
  longDown: 'down',
  longLeft: 'left',
  longRight: 'right',
};

/** Turns the events of react-native-tvos into keys. A held key sends only its start and its end. */
export function createRemoteEventReader(onKey: (key: RemoteKey) => void) {
  let repeatTimer: ReturnType<typeof setInterval> | undefined;
  const stopRepeating = () => clearInterval(repeatTimer);
  function readEvent({ eventType, eventKeyAction }: { eventType: string; eventKeyAction?: number }): void {
    stopRepeating();
    const [key, heldKey] = [KEYS[eventType], HELD_KEYS[eventType]];
    const isKeyDown = eventKeyAction === KEY_DOWN_ACTION;
    if (key && !isKeyDown) onKey(key);
    if (heldKey && isKeyDown) repeatTimer = setInterval(() => onKey(heldKey), KEY_REPEAT_INTERVAL_MS);
  }
  return { readEvent, stopRepeating };
}
