import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore, type Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { createAlertReducers } from './alerts';
import { api } from './api';
import { carSlice } from './car/slice';
import { deviceSlice, setTime } from './device';
import { entitlementSlice } from './entitlement';
import { createFeatureReducers } from './features';
import { createGridReducers } from './grids';
import { layersSlice } from './layers';
import { createLocationReducers } from './location';
import { mapSlice } from './map';
import { persistSlice } from './persistence';
import { createRadarReducers } from './radar';
import { settingsSlice } from './settings';
import { createSiteReducers } from './sites';
import { createSoundingReducers } from './sounding';
import { storedLayers, storedMap, storedSettings } from './stored/choices';
import { storedEntitlement } from './stored/userData';
import { createRadarOptionReducers } from './radarOptions';
import { createArchiveReducers } from './archive';
import { createPaneReducers } from './panes';
import { createTextReducers } from './text';
import { createAccountReducers } from './account';
import { createReportReducers } from './reports';
import { createPaletteReducers } from './palettes';
import { createSavedLocationReducers } from './savedLocations';
import { pushSlice } from './push/slice';
import { createTrackReducers } from './tracks';
import { tvSlice } from './tv/slice';

function createRootReducer(storage: Storage) {
  return combineReducers({
    api: api.reducer,
    car: carSlice.reducer,
    device: deviceSlice.reducer,
    entitlement: persistSlice(storage, entitlementSlice, { version: 1, schema: storedEntitlement }),
    layers: persistSlice(storage, layersSlice, { version: 1, schema: storedLayers }),
    map: persistSlice(storage, mapSlice, { version: 1, schema: storedMap }),
    push: pushSlice.reducer,
    settings: persistSlice(storage, settingsSlice, { version: 1, schema: storedSettings }),
    tv: tvSlice.reducer,
    ...createSiteReducers(storage),
    ...createLocationReducers(),
    ...createRadarReducers(storage),
    ...createAlertReducers(storage),
    ...createGridReducers(storage),
    ...createFeatureReducers(storage),
    ...createSoundingReducers(storage),
    ...createRadarOptionReducers(storage),
    ...createArchiveReducers(storage),
    ...createPaneReducers(storage),
    ...createTextReducers(storage),
    ...createAccountReducers(),
    ...createReportReducers(storage),
    ...createPaletteReducers(storage),
    ...createSavedLocationReducers(storage),
    ...createTrackReducers(),
  });
}

function configureAppStore(services: Services) {
  return configureStore({
    reducer: createRootReducer(services.storage),
    // Both development checks walk the whole state, with its polygons, on every loop step.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
}

/** Resolves once the persisted state has been read. `startEffects` then begins polling. */
export async function createStore(services: Services): Promise<AppStore> {
  const store = configureAppStore(services);
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  store.dispatch(setTime(services.getTime()));
  return store;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof configureAppStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
