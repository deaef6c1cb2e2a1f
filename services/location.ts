import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  type LocationTaskOptions,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { MINUTE_MS, SECOND_MS } from '@/core/time';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface TrackedPosition extends LatLon {
  ageMs: number;
  speedMps: number | null;
  headingDeg: number | null;
}

/** The system keeps the app awake until the returned promise settles. */
export type TrackingListener = (position: TrackedPosition) => Promise<void> | undefined;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Reports the current position and every later move. Resolves to the function that stops watching. */
  watchPosition(onPosition: (position: LatLon) => void, onError: () => void): Promise<() => void>;
  /** `requestPermission`, and on Android the permission for the notification that shows tracking. */
  requestTrackingPermission(): Promise<LocationPermission>;
  /** Reports positions, in the background too, until `stopTracking`. The system shows its indicator. */
  startTracking(onPosition: TrackingListener, onError: () => void): Promise<void>;
  stopTracking(): Promise<void>;
  openSettings(): Promise<void>;
}

// Android's settings dialog would otherwise reappear on every return to the foreground.
const WATCH_OPTIONS = { accuracy: Accuracy.High, distanceInterval: 50, mayShowUserSettingsDialog: false };

const TRACKING_TASK_NAME = 'spotter-location-sharing';
// Tracking that starts in the foreground continues with the "while in use" permission on both platforms.
const TRACKING_OPTIONS: LocationTaskOptions = {
  accuracy: Accuracy.High,
  timeInterval: 15 * SECOND_MS,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your location',
    notificationBody: 'Spotter Network can see where you are. Turn this off in Accounts.',
    killServiceOnDestroy: true,
  },
};

let tracker: { onPosition: TrackingListener; onError: () => void } | null = null;

/** iOS reports an unknown speed or heading as -1. */
const toKnownValue = (value: number | null) => (value !== null && value >= 0 ? value : null);

// expo-task-manager requires the definition at module scope.
defineTask<{ locations: LocationObject[] }>(TRACKING_TASK_NAME, async ({ data, error }) => {
  if (error) return tracker?.onError();
  const location = data.locations.at(-1);
  if (!location) return;
  await tracker?.onPosition({
    lat: location.coords.latitude,
    lon: location.coords.longitude,
    ageMs: Math.max(0, Date.now() - location.timestamp),
    speedMps: toKnownValue(location.coords.speed),
    headingDeg: toKnownValue(location.coords.heading),
  });
});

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
  async requestTrackingPermission() {
    const permission = await deviceLocation.requestPermission();
    if (permission === 'granted' && Platform.OS === 'android') {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    return permission;
  },
  async startTracking(onPosition, onError) {
    tracker = { onPosition, onError };
    await startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS);
  },
  async stopTracking() {
    tracker = null;
    if (await hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
  },
  openSettings: () => Linking.openSettings(),
};
