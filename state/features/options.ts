import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Hazard } from '@/core/features/storms';

import type { RootState } from '../store';

export type StationProduct = 'plot' | 'temperature' | 'dewpoint' | 'wind';

export const STRIKE_HISTORY_CHOICES_MIN = [5, 15, 30] as const;

export interface FeatureOptions {
  stationProduct: StationProduct;
  /** The probability that colours the storm outlines. */
  hazard: Hazard;
  /** How long a strike stays on the map. */
  strikeHistoryMin: (typeof STRIKE_HISTORY_CHOICES_MIN)[number];
}

const initialState: FeatureOptions = { stationProduct: 'plot', hazard: 'severe', strikeHistoryMin: 15 };

export const featureOptionsSlice = createSlice({
  name: 'featureOptions',
  initialState,
  reducers: {
    updateFeatureOptions(state, action: PayloadAction<Partial<FeatureOptions>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateFeatureOptions } = featureOptionsSlice.actions;

export const selectStationProduct = (state: RootState) => state.featureOptions.stationProduct;
export const selectHazard = (state: RootState) => state.featureOptions.hazard;
export const selectStrikeHistoryMin = (state: RootState) => state.featureOptions.strikeHistoryMin;
