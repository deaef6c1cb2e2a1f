import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Reports the current position and every later move. Resolves to the function that stops watching. */
  watchPosition(onPosition: (position: LatLon) => void, onError: () => void): Promise<() => void>;
  openSettings(): Promise<void>;
}

// Android's settings dialog would otherwise reappear on every return to the foreground.
const WATCH_OPTIONS = { accuracy: Accuracy.High, distanceInterval: 50, mayShowUserSettingsDialog: false };

export const deviceLocation: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async watchPosition(onPosition, onError) {
    const reportLocation = ({ coords }: LocationObject) =>
      onPosition({ lat: coords.latitude, lon: coords.longitude });
    // A fresh fix can take several seconds.
    const recentLocation = await getLastKnownPositionAsync({ maxAge: MINUTE_MS });
    if (recentLocation) reportLocation(recentLocation);
    const subscription = await watchPositionAsync(WATCH_OPTIONS, reportLocation, onError);
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
