import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LatLon } from '@/core/geo/greatCircle';

const MIN_CAR_ZOOM = 5;
const MAX_CAR_ZOOM = 12;

interface CarState {
  /** Null until there is a position or the driver pans. */
  center: LatLon | null;
  zoom: number;
  /** The centre moves with the car until the driver pans. */
  isFollowing: boolean;
}

const initialState: CarState = { center: null, zoom: 8, isFollowing: true };

export const carSlice = createSlice({
  name: 'car',
  initialState,
  reducers: {
    followCarPosition(state, action: PayloadAction<LatLon | null>) {
      state.center = action.payload ?? state.center;
      state.isFollowing = true;
    },
    setPannedCenter(state, action: PayloadAction<LatLon>) {
      state.center = action.payload;
      state.isFollowing = false;
    },
    changeCarZoom(state, { payload: zoomChange }: PayloadAction<number>) {
      state.zoom = Math.max(MIN_CAR_ZOOM, Math.min(MAX_CAR_ZOOM, state.zoom + zoomChange));
    },
  },
});

export const { followCarPosition, setPannedCenter, changeCarZoom } = carSlice.actions;
