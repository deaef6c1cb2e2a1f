import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { getFrameCap } from '@/core/billing/entitlement';
import type { TimeDisplay } from '@/core/time';
import type { UnitSystem } from '@/core/units';

import { selectIsUnlocked, selectTier } from './entitlement';
import type { RootState } from './store';

export type BaseMap = 'standard' | 'satellite' | 'transportation';

export interface Settings {
  units: UnitSystem;
  /** The user's choice. `selectFrameCount` applies the tier's cap. */
  frames: number;
  /** Duration of one loop step. */
  loopMs: number;
  smoothing: boolean;
  mapStyle: 'dark' | 'light';
  /** The user's choice. `selectBaseMap` applies the tier. */
  baseMap: BaseMap;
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
    baseMap: 'standard',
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
export const selectBaseMap = (state: RootState): BaseMap =>
  selectIsUnlocked(state, 'richBaseMaps') ? state.settings.baseMap : 'standard';
/** Imagery is dark, so it takes the dark style's lines, labels and controls. */
export const selectMapStyle = (state: RootState): Settings['mapStyle'] =>
  selectBaseMap(state) === 'satellite' ? 'dark' : state.settings.mapStyle;
export const selectFrameCount = (state: RootState): number =>
  Math.min(state.settings.frames, getFrameCap(selectTier(state)));
