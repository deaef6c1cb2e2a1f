import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, type Storage } from 'redux-persist';
import { z } from 'zod';

import { customPaletteSchema } from '@/core/palettes/customPalette';

import { palettesSlice, type PalettesState } from './slice';

/** Checks each palette by itself, so that a corrupt one costs only that palette. */
const storedSchema = z.looseObject({
  custom: z
    .array(z.unknown())
    .catch([])
    .transform((entries) => entries.flatMap((entry) => customPaletteSchema.safeParse(entry).data ?? [])),
  choices: z.record(z.string(), z.string().catch('')).catch({}),
});

export function createPaletteReducers(storage: Storage) {
  const config = {
    key: palettesSlice.name,
    storage,
    whitelist: ['custom', 'choices'],
    version: 1,
    timeout: 0,
    migrate: async (stored: PersistedState) => stored && { ...stored, ...storedSchema.parse(stored) },
  };
  return { palettes: persistReducer(config, palettesSlice.reducer) as unknown as Reducer<PalettesState> };
}
