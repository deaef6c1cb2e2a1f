import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LatLon } from '@/core/geo/greatCircle';

import type { RootState } from '../store';

export const featureSelectionSlice = createSlice({
  name: 'featureSelection',
  initialState: { position: null as LatLon | null },
  reducers: {
    setSelectedPosition(state, action: PayloadAction<LatLon | null>) {
      state.position = action.payload;
    },
  },
});

export const { setSelectedPosition } = featureSelectionSlice.actions;

/** The position of the station, storm or strike whose details are open. */
export const selectSelectedPosition = (state: RootState): LatLon | null => state.featureSelection.position;
