import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, persistReducer, type Storage } from 'redux-persist';

export interface PersistenceOptions<State> {
  keys: (keyof State & string)[];
  /** Raise it, and add the migration with the new number, whenever the shape of `keys` changes. */
  version: number;
  migrations?: MigrationManifest;
}

/** Each slice has its own record and version, so that a corrupt record costs only that slice. */
export function persistSlice<State>(
  storage: Storage,
  slice: { name: string; reducer: Reducer<State> },
  { keys, version, migrations = {} }: PersistenceOptions<State>,
): Reducer<State> {
  const migrate = createMigrate(migrations);
  // With a timeout, redux-persist would overwrite the record with defaults after a slow read.
  const config = { key: slice.name, storage, whitelist: keys, version, migrate, timeout: 0 };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
