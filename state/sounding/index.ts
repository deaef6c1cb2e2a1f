import type { Storage } from 'redux-persist';

import { persistSlice } from '../persistence';
import { soundingSlice } from './slice';

export function createSoundingReducers(storage: Storage) {
  return {
    sounding: persistSlice(storage, soundingSlice, {
      version: 1,
      keys: ['stations', 'chosenStationId', 'parcelKind', 'isComparing', 'lastViewed'],
    }),
  };
}
