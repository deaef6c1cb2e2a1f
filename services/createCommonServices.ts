import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createApiClient } from './api/client';
import { bundledBasemap } from './basemap';
import type { BillingServices } from './billing/deviceBilling';
import { createFileCache, type FileStore } from './fileCache';
import { createPushClient } from './push';
import { deviceSecureStorage } from './secureStorage';
import { deviceConnectivity, deviceForeground } from './signals';
import { loadBundledTypefaces } from './typefaces';
import type { Services } from './types';

/** The services that phones and TVs both have. Every package that this file reaches must support tvOS. */
export function createCommonServices(
  apiUrl: string,
  { account, billing }: BillingServices,
  fileStore: FileStore,
) {
  return {
    account,
    api: createApiClient(apiUrl, billing),
    basemap: bundledBasemap,
    billing,
    connectivity: deviceConnectivity,
    fileCache: createFileCache(fileStore),
    foreground: deviceForeground,
    push: createPushClient(apiUrl),
    secureStorage: deviceSecureStorage,
    storage: AsyncStorage,
    createUuid: randomUUID,
    getTime: Date.now,
    loadTypefaces: loadBundledTypefaces,
  } satisfies Partial<Services>;
}
