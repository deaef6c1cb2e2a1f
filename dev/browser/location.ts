import { SECOND_MS } from '@/core/time';
import type { LocationPermission, LocationService } from '@/services/location';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

const TRACKING_INTERVAL_MS = 15 * SECOND_MS;

let stopTracking = () => {};

async function getPermission(): Promise<LocationPermission> {
  return PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

/** expo-location's web build loses the identifier of a watch, so the browser's own API stands in. */
export const browserLocation: LocationService = {
  getPermission,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    if ((await getPermission()) === 'undetermined') {
      await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve));
    }
    return getPermission();
  },
  async watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
      onError,
      // A second watch would otherwise get nothing until the position changes.
      { maximumAge: Infinity },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  requestTrackingPermission: () => browserLocation.requestPermission(),
  // A browser reports only changes, where a phone repeats a position that has not changed.
  async startTracking(onPosition, onError) {
    stopTracking();
    let repeatPosition = () => {};
    const stopWatching = await browserLocation.watchPosition((position) => {
      repeatPosition = () => void onPosition({ ...position, ageMs: 0, speedMps: null, headingDeg: null });
      repeatPosition();
    }, onError);
    const timer = setInterval(() => repeatPosition(), TRACKING_INTERVAL_MS);
    stopTracking = () => {
      clearInterval(timer);
      stopWatching();
    };
  },
  stopTracking: async () => stopTracking(),
  openSettings: async () => window.alert('Allow location in the browser’s settings for this site.'),
};
