import { useEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  TVEventControl,
  TVEventHandler,
} from 'react-native';

import type { RemoteKey } from '@/state/tv/remote';

import { createRemoteEventReader } from './remoteEvents';

export interface RemoteProps {
  /** What has the focus, for a screen reader. */
  label: string;
  isBackHandled: boolean;
  /** Must keep its identity. */
  onKey: (key: RemoteKey) => void;
}

/** One view fills the screen and keeps the system's focus, so that the arrow keys can also pan the map. */
export function DeviceRemote({ label, isBackHandled, onKey }: RemoteProps) {
  useEffect(() => {
    const reader = createRemoteEventReader(onKey);
    const subscription = TVEventHandler.addListener(reader.readEvent);
    return () => {
      subscription?.remove();
      reader.stopRepeating();
    };
  }, [onKey]);

  useEffect(() => {
    if (!isBackHandled) return;
    if (Platform.OS === 'ios') TVEventControl.enableTVMenuKey();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onKey('back');
      return true;
    });
    return () => {
      subscription.remove();
      if (Platform.OS === 'ios') TVEventControl.disableTVMenuKey();
    };
  }, [isBackHandled, onKey]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <Pressable
      hasTVPreferredFocus
      role="button"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onPress={() => onKey('select')}
    />
  );
}
