import type { Storage } from 'redux-persist';

import { persistSlice } from '../persistence';
import { storedSavedLocations } from '../stored/userData';
import { savedLocationsSlice } from './slice';

export function createSavedLocationReducers(storage: Storage) {
  return {
    savedLocations: persistSlice(storage, savedLocationsSlice, { version: 1, schema: storedSavedLocations }),
  };
}
