import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
  type Storage,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { z } from 'zod';

import { parseStoredJson } from './stored/filters';

export interface PersistenceOptions<State> {
  /** Names the members that are stored, and validates them at launch, after the migrations. */
  schema: z.ZodType<Partial<State>> & { shape: object };
  /** Raise it, and add the migration with the new number, whenever `schema` stops accepting an earlier record. */
  version: number;
  migrations?: MigrationManifest;
}

/** Each slice has its own record and version. Whatever `schema` rejects takes its default. */
export function persistSlice<State>(
  storage: Storage,
  slice: { name: string; reducer: Reducer<State> },
  { schema, version, migrations = {} }: PersistenceOptions<NoInfer<State>>,
): Reducer<State> {
  const applyMigrations = createMigrate(migrations);

  async function restoreState(stored: PersistedState): Promise<PersistedState> {
    const members = schema.safeParse(await applyMigrations(stored, version)).data ?? {};
    const validEntries = Object.entries(members).filter(([, value]) => value !== undefined);
    return Object.fromEntries(validEntries) as PersistedState;
  }

  const config = {
    key: slice.name,
    storage,
    whitelist: Object.keys(schema.shape),
    version,
    // Each member is a JSON text of its own, and the default would discard the record for one of them.
    deserialize: parseStoredJson,
    migrate: restoreState,
    stateReconciler: autoMergeLevel2,
    // With a timeout, redux-persist would overwrite the record with defaults after a slow read.
    timeout: 0,
  };
  return persistReducer<State>(config, slice.reducer) as unknown as Reducer<State>;
}
