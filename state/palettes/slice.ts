import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomPalette, PaletteDraft } from '@/core/palettes/customPalette';
import type { TargetId } from '@/core/palettes/targets';

export interface PalettesState {
  custom: CustomPalette[];
  /** The id of a built-in or custom palette. A product without an entry has its default. */
  choices: Partial<Record<TargetId, string>>;
  /** The unsaved palette in the editor, which draws its product meanwhile. */
  preview: PaletteDraft | null;
}

const initialState: PalettesState = { custom: [], choices: {}, preview: null };

export const palettesSlice = createSlice({
  name: 'palettes',
  initialState,
  reducers: {
    choosePalette(state, { payload }: PayloadAction<{ targetId: TargetId; paletteId: string }>) {
      state.choices[payload.targetId] = payload.paletteId;
    },
    putPalette(state, { payload }: PayloadAction<CustomPalette>) {
      const index = state.custom.findIndex(({ id }) => id === payload.id);
      state.custom[index === -1 ? state.custom.length : index] = payload;
    },
    deletePalette(state, { payload: paletteId }: PayloadAction<string>) {
      state.custom = state.custom.filter(({ id }) => id !== paletteId);
      state.choices = Object.fromEntries(Object.entries(state.choices).filter(([, id]) => id !== paletteId));
    },
    setPreview(state, action: PayloadAction<PaletteDraft | null>) {
      state.preview = action.payload;
    },
  },
});

export const { choosePalette, putPalette, deletePalette, setPreview } = palettesSlice.actions;
