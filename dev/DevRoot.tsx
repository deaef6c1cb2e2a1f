import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Storage } from 'redux-persist';

import { createDeviceServices } from '@/services/createDeviceServices';
import { createDeviceFileStore } from '@/services/fileStore';
import { deviceSecureStorage } from '@/services/secureStorage';
import { DatePicker } from '@/ui/primitives/DatePicker';
import type { Host } from '@/ui/root/HostContext';
import { Root } from '@/ui/root/Root';

import { browserBasemap } from './browser/basemap';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserDocuments } from './browser/documents';
import { createBrowserFileStore } from './browser/fileStore';
import { reportFontScale } from './browser/fontScale';
import { browserLocation } from './browser/location';
import { browserWidgets } from './browser/widgets';
import { createDevBilling } from './createDevBilling';
import { DeveloperMenu } from './DeveloperMenu';
import { devOptions } from './options';
import { SurfacePreview } from './surfaces/SurfacePreview';

const { apiUrl, clockOffsetMs, profile } = devOptions;
const isBrowser = Platform.OS === 'web';
if (isBrowser) reportFontScale();

const getTime = () => Date.now() + clockOffsetMs;

const storage: Storage = {
  getItem: (key) => AsyncStorage.getItem(`${profile}:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`${profile}:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`${profile}:${key}`),
};

const secureStorage = isBrowser ? storage : deviceSecureStorage;
const { fakeBilling, fakeStore, ...billingServices } = createDevBilling({
  apiUrl,
  storage,
  secureStorage,
  getTime,
});

const fileStore = isBrowser ? createBrowserFileStore(profile) : createDeviceFileStore(profile);

const host: Host = {
  services: {
    ...createDeviceServices(apiUrl, billingServices, fileStore),
    ...(isBrowser && {
      basemap: browserBasemap,
      documents: browserDocuments,
      location: browserLocation,
    }),
    secureStorage,
    storage,
    getTime,
  },
  DatePicker: isBrowser ? BrowserDatePicker : DatePicker,
  widgets: isBrowser ? browserWidgets : undefined,
  MenuExtension: () => <DeveloperMenu fakeBilling={fakeBilling} fakeStore={fakeStore} getTime={getTime} />,
};

export function DevRoot() {
  return isBrowser ? <SurfacePreview host={host} /> : <Root host={host} />;
}
