import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createApiClient } from './api/client';
import { bundledBasemap } from './basemap';
import type { BillingServices } from './billing/deviceBilling';
import { deviceDocuments } from './documents';
import { createFileCache, type FileStore } from './fileCache';
import { deviceLocation } from './location';
import { createPushClient } from './push';
import { deviceSecureStorage } from './secureStorage';
import { deviceConnectivity, deviceForeground } from './signals';
import { loadBundledTypefaces } from './typefaces';
import type { Services } from './types';

export function createDeviceServices(
  apiUrl: string,
  { account, billing }: BillingServices,
  fileStore: FileStore,
): Services {
  return {
    account,
    api: createApiClient(apiUrl, billing),
    basemap: bundledBasemap,
    billing,
    connectivity: deviceConnectivity,
    documents: deviceDocuments,
    fileCache: createFileCache(fileStore),
    foreground: deviceForeground,
    location: deviceLocation,
    push: createPushClient(apiUrl),
    secureStorage: deviceSecureStorage,
    storage: AsyncStorage,
    createUuid: randomUUID,
    getTime: Date.now,
    loadTypefaces: loadBundledTypefaces,
  };
}
