import type { LocationPermission, LocationService } from '@/services/location';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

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
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  openSettings: async () => window.alert('Allow location in the browser’s settings for this site.'),
};
