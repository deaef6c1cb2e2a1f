import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LatLon } from '@/core/geo/greatCircle';
import type { MovingStorm } from '@/core/tracks/arrival';
import type { Cell } from '@/core/tracks/cells';
import type { Motion } from '@/core/tracks/motion';

import { inspectMapCenter, setInspectedPosition } from '../map';
import { setPlaying } from '../radar/slice';
import type { AppThunk, RootState } from '../store';
import { selectDisplayedTime } from './selectors';

interface DistanceState {
  isActive: boolean;
  /** `timeMs` is the scan in which the storm was at this position; a later scan does not change it. */
  start: (LatLon & { timeMs: number }) | null;
  end: LatLon | null;
  /** The chosen track, whose motion applies to `start`. */
  track: (Motion & { cellId: string }) | null;
}

const initialState: DistanceState = { isActive: false, start: null, end: null, track: null };

export const distanceSlice = createSlice({
  name: 'distance',
  initialState,
  reducers: {
    resetDistance: () => ({ ...initialState, isActive: true }),
    stopMeasuring: () => initialState,
    setDistanceStart(state, action: PayloadAction<DistanceState['start']>) {
      state.start = action.payload;
    },
    setDistanceEnd(state, action: PayloadAction<LatLon>) {
      state.end = action.payload;
    },
    /** Moves the start to the cell. */
    chooseTrack(state, { payload: { lat, lon, timeMs, cellId, motion } }: PayloadAction<Cell>) {
      state.start = { lat, lon, timeMs };
      state.track = motion && { ...motion, cellId };
    },
    clearTrack(state) {
      state.track = null;
    },
  },
  // The Inspector's panel takes the same space.
  extraReducers: (builder) =>
    builder
      .addCase(inspectMapCenter, () => initialState)
      .addCase(setInspectedPosition, (state, { payload }) => (payload ? initialState : state)),
});

export const { resetDistance, stopMeasuring, setDistanceEnd, chooseTrack, clearTrack } =
  distanceSlice.actions;

export const selectDistance = (state: RootState): DistanceState => state.distance;
export const selectIsMeasuring = (state: RootState): boolean => state.distance.isActive;

/** The start and then the end, as far as they are placed. */
export const selectDistancePoints = createSelector(selectDistance, ({ start, end }): LatLon[] =>
  [start, end].filter((point) => point !== null),
);

export const selectMeasuredStorm = createSelector(
  selectDistance,
  ({ start, track }): (MovingStorm & { cellId: string }) | null => start && track && { ...start, ...track },
);

/** Pauses the loop, because the panel replaces the pause button. */
export const startMeasuring = (): AppThunk => (dispatch) => {
  dispatch(setInspectedPosition(null));
  dispatch(setPlaying(false));
  dispatch(resetDistance());
};

/** `index` 0 is the start, which marks a feature of the displayed frame, and 1 is the end. */
export function placeDistancePoint(index: number, position: LatLon): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsMeasuring(getState())) return;
    const start = { ...position, timeMs: selectDisplayedTime(getState()) };
    dispatch(index === 0 ? distanceSlice.actions.setDistanceStart(start) : setDistanceEnd(position));
  };
}
