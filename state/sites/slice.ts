import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import bundledSites from '@/core/generated/sites.json';
import type { Schemas } from '@/services/api/types';

import type { RootState } from '../store';

export type RadarSite = Schemas['RadarSite'];

export const sitesSlice = createSlice({
  name: 'sites',
  initialState: { selectedId: 'KTLX' as string | null },
  reducers: {
    setSite(state, action: PayloadAction<string>) {
      state.selectedId = action.payload;
    },
  },
});

export const { setSite } = sitesSlice.actions;

export const selectSites = (_state: RootState): RadarSite[] => bundledSites;
export const selectSite = (state: RootState): RadarSite | null =>
  selectSites(state).find((site) => site.id === state.sites.selectedId) ?? null;
