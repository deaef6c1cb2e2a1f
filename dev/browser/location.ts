import type { LocationPermission, LocationService } from '@/services/location';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

/** expo-location's web build loses the identifier of a watch, so the browser's own API stands in. */
export const browserLocation: LocationService = {
  getPermission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
  requestPermission: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { timeout: 0 },
      ),
    ),
  async watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
      onError,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  openSettings: async () => window.alert('Allow location in the browser’s settings for this site.'),
};
