import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { getFrameCap } from '@/core/billing/entitlement';
import type { TimeDisplay } from '@/core/time';
import type { UnitSystem } from '@/core/units';

import { selectTier } from './entitlement';
import type { RootState } from './store';

export interface Settings {
  units: UnitSystem;
  /** The user's choice. `selectFrameCount` applies the tier's cap. */
  frames: number;
  /** Duration of one loop step. */
  loopMs: number;
  smoothing: boolean;
  mapStyle: 'dark' | 'light';
  appearance: 'system' | 'light' | 'dark';
  timeDisplay: TimeDisplay;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({
    units: getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric',
    frames: 10,
    loopMs: 250,
    smoothing: false,
    mapStyle: 'dark',
    appearance: 'system',
    timeDisplay: 'local',
  }),
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectUnits = (state: RootState): UnitSystem => state.settings.units;
export const selectTimeDisplay = (state: RootState): TimeDisplay => state.settings.timeDisplay;
export const selectMapStyle = (state: RootState): Settings['mapStyle'] => state.settings.mapStyle;
export const selectFrameCount = (state: RootState): number =>
  Math.min(state.settings.frames, getFrameCap(selectTier(state)));
