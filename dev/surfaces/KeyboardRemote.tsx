import { useEffect } from 'react';

import type { RemoteKey } from '@/state/tv/remote';
import type { RemoteProps } from '@/ui/tv/DeviceRemote';

const KEYS: Partial<Record<string, RemoteKey>> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  Enter: 'select',
  Escape: 'back',
  ' ': 'playPause',
};

export function KeyboardRemote({ onKey }: RemoteProps) {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const key = KEYS[event.key];
      if (key) onKey(key);
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [onKey]);
  return null;
}
