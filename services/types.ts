import type { Storage } from 'redux-persist';

import type { ApiClient } from './api/client';
import type { BasemapService } from './basemap';
import type { Billing } from './billing';
import type { FileCache } from './fileCache';
import type { LocationService } from './location';
import type { BooleanSignal } from './signals';
import type { Typefaces } from './typefaces';

/** Every device and network dependency. The entry point chooses the implementations. */
export interface Services {
  api: ApiClient;
  basemap: BasemapService;
  billing: Billing;
  connectivity: BooleanSignal;
  fileCache: FileCache;
  foreground: BooleanSignal;
  location: LocationService;
  storage: Storage;
  /** Epoch milliseconds. */
  getTime: () => number;
  loadTypefaces: () => Promise<Typefaces>;
}
