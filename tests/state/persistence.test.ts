import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { selectIsLayerActive, setLayerEnabled } from '@/state/layers';
import { persistSlice } from '@/state/persistence';
import { selectUnits, updateSettings } from '@/state/settings';

import { createMemoryStorage } from '../support/fakeServices';
import { startStore } from '../support/startStore';

jest.useFakeTimers();

async function storeChanges() {
  const { store, services, stop } = await startStore();
  store.dispatch(updateSettings({ units: 'metric' }));
  store.dispatch(setLayerEnabled({ id: 'watches', isEnabled: false }));
  await jest.advanceTimersByTimeAsync(100);
  stop();
  return services;
}

test('settings and layers survive a restart', async () => {
  const state = (await startStore(await storeChanges())).store.getState();
  expect([selectUnits(state), selectIsLayerActive(state, 'watches')]).toEqual(['metric', false]);
});

test('a record of an earlier version passes through the migrations', async () => {
  const storage = createMemoryStorage(
    new Map([['persist:probe', '{"count":"2","_persist":"{\\"version\\":1}"}']]),
  );
  const slice = createSlice({ name: 'probe', initialState: { count: 0 }, reducers: {} });
  const migrations = { 2: (state: any) => ({ ...state, count: state.count * 10 }) };
  const store = configureStore({
    reducer: persistSlice(storage, slice, {
      version: 2,
      schema: z.object({ count: z.number() }),
      migrations,
    }),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false }),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  expect(store.getState().count).toBe(20);
});
