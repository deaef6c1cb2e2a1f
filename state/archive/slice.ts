import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ArchiveWindow } from '@/core/archive/window';

import { selectIsUnlocked } from '../entitlement';
import type { RootState } from '../store';

/** How far the server has got with the window of one loop. */
export interface Listing {
  status: 'loading' | 'complete';
  isCancelled: boolean;
  loadedVolumeCount: number;
  volumeCount: number;
  unreadableVolumeCount: number;
  /** The window holds more frames than a loop does, and the list has those nearest to the chosen time. */
  isTruncated: boolean;
}

interface ArchiveState {
  /** Not persisted, so that a launch always shows the present. */
  window: ArchiveWindow | null;
  /** By loop key. */
  listings: Partial<Record<string, Listing>>;
  /** The radar that the map returns to. */
  liveSiteId: string | null;
  /** The radar that was chosen for the form, which the map does not show yet. */
  draftSiteId: string | null;
}

export const INITIAL_LISTING: Listing = {
  status: 'loading',
  isCancelled: false,
  loadedVolumeCount: 0,
  volumeCount: 0,
  unreadableVolumeCount: 0,
  isTruncated: false,
};

const initialState: ArchiveState = { window: null, listings: {}, liveSiteId: null, draftSiteId: null };

export const archiveSlice = createSlice({
  name: 'archive',
  initialState,
  reducers: {
    /** Null returns to live data. */
    setArchiveWindow(state, action: PayloadAction<ArchiveWindow | null>) {
      state.window = action.payload;
      state.listings = {};
    },
    updateListing(
      state,
      { payload: { key, ...changes } }: PayloadAction<Partial<Listing> & { key: string }>,
    ) {
      state.listings[key] = { ...INITIAL_LISTING, ...state.listings[key], ...changes };
    },
    setLiveSite(state, action: PayloadAction<string | null>) {
      state.liveSiteId = action.payload;
    },
    setDraftSite(state, action: PayloadAction<string | null>) {
      state.draftSiteId = action.payload;
    },
  },
});

export const { setArchiveWindow, updateListing, setLiveSite, setDraftSite } = archiveSlice.actions;

/** Null while the map is live, and as soon as the tier no longer grants the archive. */
export const selectArchiveWindow = (state: RootState): ArchiveWindow | null =>
  selectIsUnlocked(state, 'archive') ? state.archive.window : null;

export const selectIsArchive = (state: RootState): boolean => selectArchiveWindow(state) !== null;

export const selectListing = (state: RootState, loopKey: string | null): Listing =>
  state.archive.listings[loopKey ?? ''] ?? INITIAL_LISTING;
