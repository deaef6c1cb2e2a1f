import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from './api/client';
import { bundledBasemap } from './basemap';
import type { Billing } from './billing';
import { createFileCache, type FileStore } from './fileCache';
import { deviceLocation } from './location';
import { deviceConnectivity, deviceForeground } from './signals';
import { loadBundledTypefaces } from './typefaces';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string, billing: Billing, fileStore: FileStore): Services {
  return {
    api: createApiClient(apiUrl, billing),
    basemap: bundledBasemap,
    billing,
    connectivity: deviceConnectivity,
    fileCache: createFileCache(fileStore),
    foreground: deviceForeground,
    location: deviceLocation,
    storage: AsyncStorage,
    getTime: Date.now,
    loadTypefaces: loadBundledTypefaces,
  };
}
