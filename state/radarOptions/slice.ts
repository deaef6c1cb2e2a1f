import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MotionVector } from '@/core/radar/stormMotion';
import type { Schemas } from '@/services/api/types';

import { setArchiveWindow } from '../archive/slice';

export type ProviderId = Schemas['Provider']['id'];
export type MotionSource = 'manual' | 'warning' | 'tracks';

export interface StormMotion extends MotionVector {
  source: MotionSource;
}

interface RadarOptionsState {
  /** The user's choice, which outlasts a lapsed tier. Null is the server's default. */
  providerId: ProviderId | null;
  isDataSaverOn: boolean;
  /** The last frame that loaded took longer than the timeout of other requests. */
  isDownloadSlow: boolean;
  /** Null turns the weak-echo filter off. */
  minReflectivityDbz: number | null;
  /** Follows the sliders at once. Null selects the automatic motion. */
  manualMotion: MotionVector | null;
  /** The motion that frames are requested with, and where and when its source last reported it. */
  appliedMotion: (StormMotion & { siteId: string | null; confirmedMs: number }) | null;
}

const initialState: RadarOptionsState = {
  providerId: null,
  isDataSaverOn: false,
  isDownloadSlow: false,
  minReflectivityDbz: null,
  manualMotion: null,
  appliedMotion: null,
};

export const radarOptionsSlice = createSlice({
  name: 'radarOptions',
  initialState,
  reducers: {
    updateRadarOptions(state, action: PayloadAction<Partial<RadarOptionsState>>) {
      Object.assign(state, action.payload);
    },
  },
  // The motion of one period says nothing about another.
  extraReducers: (builder) =>
    builder.addCase(setArchiveWindow, (state) => {
      if (state.appliedMotion?.source !== 'manual') state.appliedMotion = null;
    }),
});

export const { updateRadarOptions } = radarOptionsSlice.actions;
