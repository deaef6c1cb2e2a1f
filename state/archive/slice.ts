import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ArchiveWindow } from '@/core/archive/window';

import { selectIsUnlocked } from '../entitlement';
import type { RootState } from '../store';

interface ArchiveState {
  /** Not persisted, so that a launch always shows the present. */
  window: ArchiveWindow | null;
}

const initialState: ArchiveState = { window: null };

export const archiveSlice = createSlice({
  name: 'archive',
  initialState,
  reducers: {
    /** Null returns to live data. */
    setArchiveWindow(state, action: PayloadAction<ArchiveWindow | null>) {
      state.window = action.payload;
    },
  },
});

export const { setArchiveWindow } = archiveSlice.actions;

/** Null while the map is live, and as soon as the tier no longer grants the archive. */
export const selectArchiveWindow = (state: RootState): ArchiveWindow | null =>
  selectIsUnlocked(state, 'archive') ? state.archive.window : null;

export const selectIsArchive = (state: RootState): boolean => selectArchiveWindow(state) !== null;
