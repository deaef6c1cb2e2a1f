import { createDeviceBilling } from './billing/deviceBilling';
import { createCommonServices } from './createCommonServices';
import { createDeviceFileStore } from './fileStore';
import type { Services } from './types';

const rejectAsUnsupported = () => Promise.reject(new Error('This service does not exist on a TV'));

/** The packages behind the phone's location and documents have no tvOS build. */
export function createTvServices(apiUrl: string): Services {
  return {
    ...createCommonServices(apiUrl, createDeviceBilling(apiUrl), createDeviceFileStore('weather')),
    documents: { pickDocument: rejectAsUnsupported, shareDocument: rejectAsUnsupported },
    location: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      watchPosition: rejectAsUnsupported,
      requestTrackingPermission: async () => 'denied',
      startTracking: rejectAsUnsupported,
      stopTracking: async () => {},
      openSettings: rejectAsUnsupported,
    },
  };
}
