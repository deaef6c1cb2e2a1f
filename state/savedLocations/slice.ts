import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_LOCATION_COUNT, type SavedLocation } from '@/core/savedLocations/locations';
import { CURRENT_LOCATION_ID } from '@/core/widgets/types';

import type { RootState } from '../store';

interface SavedLocationsState {
  items: SavedLocation[];
  /** What the widget preview and the watch show. It can name a deleted location. */
  previewId: string;
  /** The location that Undo restores. */
  lastDeleted: SavedLocation | null;
}

type LocationFields = Omit<SavedLocation, 'order'>;

const initialState: SavedLocationsState = { items: [], previewId: CURRENT_LOCATION_ID, lastDeleted: null };

const sortLocations = (items: readonly SavedLocation[]) =>
  [...items].sort((first, second) => first.order - second.order);

export const savedLocationsSlice = createSlice({
  name: 'savedLocations',
  initialState,
  reducers: {
    addLocation(state, { payload }: PayloadAction<LocationFields>) {
      if (state.items.length >= MAX_LOCATION_COUNT) return;
      const order = Math.max(-1, ...state.items.map((item) => item.order)) + 1;
      state.items.push({ ...payload, order });
      state.lastDeleted = null;
    },
    updateLocation(state, { payload }: PayloadAction<LocationFields>) {
      const location = state.items.find(({ id }) => id === payload.id);
      if (location) Object.assign(location, payload);
    },
    moveLocation(state, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      const items = sortLocations(state.items);
      items.splice(payload.toIndex, 0, ...items.splice(payload.fromIndex, 1));
      items.forEach((item, index) => (item.order = index));
    },
    deleteLocation(state, { payload: deletedId }: PayloadAction<string>) {
      state.lastDeleted = state.items.find(({ id }) => id === deletedId) ?? null;
      state.items = state.items.filter(({ id }) => id !== deletedId);
    },
    undoDeletion(state) {
      if (state.lastDeleted) state.items.push(state.lastDeleted);
      state.lastDeleted = null;
    },
    confirmDeletion(state) {
      state.lastDeleted = null;
    },
    setPreviewLocation(state, action: PayloadAction<string>) {
      state.previewId = action.payload;
    },
  },
});

export const {
  addLocation,
  updateLocation,
  moveLocation,
  deleteLocation,
  undoDeletion,
  confirmDeletion,
  setPreviewLocation,
} = savedLocationsSlice.actions;

export const selectSavedLocations = createSelector(
  (state: RootState) => state.savedLocations.items,
  (items) => sortLocations(items),
);

export const selectSavedLocation = (state: RootState, id: string | undefined): SavedLocation | undefined =>
  state.savedLocations.items.find((location) => location.id === id);

export const selectLastDeletedLocation = (state: RootState) => state.savedLocations.lastDeleted;

export const selectPreviewLocationId = (state: RootState): string =>
  selectSavedLocation(state, state.savedLocations.previewId)?.id ?? CURRENT_LOCATION_ID;
