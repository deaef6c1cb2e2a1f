import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LatLon } from '@/core/geo/greatCircle';

import type { RootState } from '../store';

/** `radiusPt` is that of the ring, for a symbol that needs a larger one. */
export type SelectedPosition = LatLon & { radiusPt?: number };

export const featureSelectionSlice = createSlice({
  name: 'featureSelection',
  initialState: { position: null as SelectedPosition | null },
  reducers: {
    setSelectedPosition(state, action: PayloadAction<SelectedPosition | null>) {
      state.position = action.payload;
    },
  },
});

export const { setSelectedPosition } = featureSelectionSlice.actions;

/** The position of the station, storm or strike whose details are open. */
export const selectSelectedPosition = (state: RootState): SelectedPosition | null =>
  state.featureSelection.position;
