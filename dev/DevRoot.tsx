import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Platform } from 'react-native';
import type { Storage } from 'redux-persist';

import { REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDeviceFileStore } from '@/services/fileStore';
import { DatePicker } from '@/ui/primitives/DatePicker';
import type { Host } from '@/ui/root/HostContext';
import { Root } from '@/ui/root/Root';

import { browserBasemap } from './browser/basemap';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserDocuments } from './browser/documents';
import { createBrowserFileStore } from './browser/fileStore';
import { reportFontScale } from './browser/fontScale';
import { browserLocation } from './browser/location';
import { DeveloperMenu } from './DeveloperMenu';
import { FakeBilling } from './FakeBilling';
import { devOptions } from './options';

const { apiUrl, clockOffsetMs, profile } = devOptions;
const isBrowser = Platform.OS === 'web';
if (isBrowser) reportFontScale();

const getTime = () => Date.now() + clockOffsetMs;

const storage: Storage = {
  getItem: (key) => AsyncStorage.getItem(`${profile}:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`${profile}:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`${profile}:${key}`),
};

const billing = new FakeBilling({
  storage,
  getTime,
  async requestToken({ tier, expiresAt }) {
    const options = { timeout: REQUEST_TIMEOUT_MS };
    return (await axios.post<{ token: string }>(`${apiUrl}/dev/token`, { tier, expiresAt }, options)).data
      .token;
  },
});

const fileStore = isBrowser ? createBrowserFileStore(profile) : createDeviceFileStore(profile);

const host: Host = {
  services: {
    ...createDeviceServices(apiUrl, billing, fileStore),
    ...(isBrowser && {
      basemap: browserBasemap,
      documents: browserDocuments,
      location: browserLocation,
      secureStorage: storage,
    }),
    storage,
    getTime,
  },
  DatePicker: isBrowser ? BrowserDatePicker : DatePicker,
  MenuExtension: () => <DeveloperMenu billing={billing} getTime={getTime} />,
};

export function DevRoot() {
  return <Root host={host} />;
}
