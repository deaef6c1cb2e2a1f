import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LatLon } from '@/core/geo/greatCircle';
import type { LocationPermission } from '@/services/location';

import type { RootState } from '../store';

export type LocationStatus = 'locating' | 'located' | 'denied' | 'unavailable';

interface LocationState {
  /** Null until the system, or the user at the launch prompt, has answered. */
  permission: LocationPermission | null;
  /** Never persisted. */
  position: LatLon | null;
  hasWatchFailed: boolean;
  /** Each retry restarts the position watch. */
  retryCount: number;
  /** The user has asked to see their position, and the map has not moved to it yet. */
  isLocatePending: boolean;
}

const initialState: LocationState = {
  permission: null,
  position: null,
  hasWatchFailed: false,
  retryCount: 0,
  isLocatePending: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setLocationPermission(state, action: PayloadAction<LocationPermission>) {
      state.permission = action.payload;
      if (action.payload !== 'granted') state.position = null;
    },
    setUserPosition(state, action: PayloadAction<LatLon>) {
      state.position = action.payload;
      state.hasWatchFailed = false;
    },
    failPositionWatch(state) {
      state.position = null;
      state.hasWatchFailed = true;
    },
    retryPositionWatch(state) {
      state.hasWatchFailed = false;
      state.retryCount += 1;
    },
    setLocatePending(state, action: PayloadAction<boolean>) {
      state.isLocatePending = action.payload;
    },
  },
});

export const {
  setLocationPermission,
  setUserPosition,
  failPositionWatch,
  retryPositionWatch,
  setLocatePending,
} = locationSlice.actions;

export const selectUserPosition = (state: RootState): LatLon | null => state.location.position;
export const selectIsLocatePending = (state: RootState): boolean => state.location.isLocatePending;

export function selectLocationStatus({ location }: RootState): LocationStatus {
  if (location.position) return 'located';
  if (location.permission !== null && location.permission !== 'granted') return 'denied';
  return location.hasWatchFailed ? 'unavailable' : 'locating';
}
