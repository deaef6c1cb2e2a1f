import type { Storage } from 'redux-persist';

import { persistSlice } from '../persistence';
import { storedSounding } from '../stored/weather';
import { soundingSlice } from './slice';

export function createSoundingReducers(storage: Storage) {
  return {
    sounding: persistSlice(storage, soundingSlice, { version: 1, schema: storedSounding }),
  };
}
