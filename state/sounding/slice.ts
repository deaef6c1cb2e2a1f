import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findNearestStation } from '@/core/sounding/launches';

import { selectArchiveWindow } from '../archive/slice';
import { selectSite, setSite } from '../sites/slice';
import type { RootState } from '../store';
import { type ParcelKind, type Sounding, soundingApi, type SoundingStation } from './endpoints';

interface SoundingState {
  stations: SoundingStation[];
  /** Null follows the radar. */
  chosenStationId: string | null;
  parcelKind: ParcelKind;
  isComparing: boolean;
  lastViewed: Sounding | null;
}

const initialState: SoundingState = {
  stations: [],
  chosenStationId: null,
  parcelKind: 'surfaceBased',
  isComparing: false,
  lastViewed: null,
};

export const soundingSlice = createSlice({
  name: 'sounding',
  initialState,
  reducers: {
    updateSoundingState(state, action: PayloadAction<Partial<SoundingState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(setSite, (state) => {
        state.chosenStationId = null;
      })
      .addMatcher(soundingApi.endpoints.listSoundingStations.matchFulfilled, (state, action) => {
        state.stations = action.payload;
      }),
});

export const { updateSoundingState } = soundingSlice.actions;

export const selectSoundingState = (state: RootState): SoundingState => state.sounding;
export const selectStations = (state: RootState): SoundingStation[] => state.sounding.stations;

const selectNearestStation = createSelector(
  [selectStations, selectSite, (state: RootState) => selectArchiveWindow(state)?.timeMs],
  (stations, site, timeMs) => site && findNearestStation(stations, site, timeMs),
);

/** The user's choice, which lasts until another radar is chosen, or else the station nearest the radar. */
export function selectStationId(state: RootState): string | null {
  const { chosenStationId, lastViewed } = state.sounding;
  return chosenStationId ?? selectNearestStation(state)?.id ?? lastViewed?.stationId ?? null;
}
