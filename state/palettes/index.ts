import type { Storage } from 'redux-persist';

import { persistSlice } from '../persistence';
import { createChunkedStorage } from '../stored/chunkedStorage';
import { storedPalettes } from '../stored/userData';
import { palettesSlice } from './slice';

export function createPaletteReducers(storage: Storage) {
  return {
    palettes: persistSlice(createChunkedStorage(storage), palettesSlice, {
      version: 1,
      schema: storedPalettes,
    }),
  };
}
