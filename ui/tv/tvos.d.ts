// The part of react-native-tvos that DeviceRemote uses. That fork replaces react-native only in a TV build.
import 'react-native';

declare module 'react-native' {
  export const TVEventHandler: {
    addListener(
      listener: (event: { eventType: string; eventKeyAction?: number }) => void,
    ): EventSubscription | undefined;
  };
  export const TVEventControl: { enableTVMenuKey(): void; disableTVMenuKey(): void };
}
