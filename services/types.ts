import type { Storage } from 'redux-persist';

import type { AccountClient } from './account/AccountClient';
import type { ApiClient } from './api/client';
import type { BasemapService } from './basemap';
import type { Billing } from './billing';
import type { Documents } from './documents';
import type { FileCache } from './fileCache';
import type { LocationService } from './location';
import type { PushClient } from './push';
import type { SecureStorage } from './secureStorage';
import type { BooleanSignal } from './signals';
import type { Typefaces } from './typefaces';

/** Every device and network dependency. The entry point chooses the implementations. */
export interface Services {
  account: AccountClient;
  api: ApiClient;
  basemap: BasemapService;
  billing: Billing;
  connectivity: BooleanSignal;
  documents: Documents;
  fileCache: FileCache;
  foreground: BooleanSignal;
  location: LocationService;
  push: PushClient;
  secureStorage: SecureStorage;
  storage: Storage;
  createUuid: () => string;
  /** Epoch milliseconds. */
  getTime: () => number;
  loadTypefaces: () => Promise<Typefaces>;
}
