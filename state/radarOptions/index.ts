import type { Storage } from 'redux-persist';

import { persistSlice } from '../persistence';
import { storedRadarOptions } from '../stored/choices';
import { radarOptionsSlice } from './slice';

export { startStormMotion as startRadarOptionEffects } from './stormMotion';

export function createRadarOptionReducers(storage: Storage) {
  return {
    // A manual motion suits one storm, so it does not survive a restart.
    radarOptions: persistSlice(storage, radarOptionsSlice, { version: 1, schema: storedRadarOptions }),
  };
}
