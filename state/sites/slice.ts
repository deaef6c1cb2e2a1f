import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { getRegions } from '@/core/billing/entitlement';
import bundledSites from '@/core/generated/sites.json';
import { isSiteOperating } from '@/core/sites/sites';
import { formatUtcDate } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import { selectArchiveWindow } from '../archive/slice';
import { selectNow } from '../device';
import { selectTier } from '../entitlement';
import type { RootState } from '../store';
import { sitesApi } from './api';

export type RadarSite = Schemas['RadarSite'];

interface SitesState {
  selectedId: string | null;
  favoriteIds: string[];
  /** The server's last list, which replaces the bundled one. */
  fetchedSites: RadarSite[] | null;
}

const initialState: SitesState = { selectedId: null, favoriteIds: [], fetchedSites: null };

export const sitesSlice = createSlice({
  name: 'sites',
  initialState,
  reducers: {
    setSite(state, action: PayloadAction<string>) {
      state.selectedId = action.payload;
    },
    toggleFavoriteSite(state, { payload: siteId }: PayloadAction<string>) {
      state.favoriteIds = state.favoriteIds.includes(siteId)
        ? state.favoriteIds.filter((id) => id !== siteId)
        : [...state.favoriteIds, siteId];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(sitesApi.endpoints.getSites.matchFulfilled, (state, { payload: sites }) => {
      // A captive portal answers 200 with a page, which must not replace the stored list.
      if (!Array.isArray(sites) || sites.length === 0) return;
      // Unchanged sites keep their identity, so that a refresh redraws and restarts nothing.
      state.fetchedSites = copyWithStructuralSharing(original(state)?.fetchedSites ?? bundledSites, sites);
    }),
});

export const { setSite, toggleFavoriteSite } = sitesSlice.actions;

/** Includes closed sites, which the archive still offers. */
export const selectSites = (state: RootState): RadarSite[] => state.sites.fetchedSites ?? bundledSites;
export const selectFavoriteSiteIds = (state: RootState): string[] => state.sites.favoriteIds;

export const selectSite = createSelector(
  [selectSites, (state: RootState) => state.sites.selectedId],
  (sites, selectedId): RadarSite | null => sites.find((site) => site.id === selectedId) ?? null,
);

const selectSitesOfDate = createSelector(
  [selectSites, (_: RootState, date: string) => date, (state: RootState) => getRegions(selectTier(state))],
  (sites, date, regions) =>
    sites.filter((site) => isSiteOperating(site, date) && regions.includes(site.country)),
);

/** The sites that are in service on the date of `timeMs`, in the regions that the tier grants. */
export const selectSitesAt = (state: RootState, timeMs: number): RadarSite[] =>
  selectSitesOfDate(state, formatUtcDate(timeMs));

/** The sites that are in service today. Some may be down. */
export const selectOperatingSites = (state: RootState): RadarSite[] => selectSitesAt(state, selectNow(state));

/** The sites that the map offers: today's, or those of the archive's date. */
export const selectDisplayedSites = (state: RootState): RadarSite[] =>
  selectSitesAt(state, selectArchiveWindow(state)?.timeMs ?? selectNow(state));
