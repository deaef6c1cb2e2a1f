import { createSelector } from '@reduxjs/toolkit';

import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { fromMercator } from '@/core/geo/mercator';
import { TERMINAL_RADAR_PRODUCT_CODES } from '@/core/radar/products';
import { findLowestBeamRadar, hasLicensedFeed, isTerminalRadar } from '@/core/sites/sites';
import type { Schemas } from '@/services/api/types';

import { selectCamera } from '../map';
import type { RootState } from '../store';
import { sitesApi } from './api';
import { type RadarSite, selectOperatingSites, selectSite } from './slice';

export type SiteOutage = Schemas['SiteOutage'];

const selectOutageResult = sitesApi.endpoints.getSiteOutages.select();

/** By site id. Undefined until the server has answered. */
export const selectOutages = createSelector(
  (state: RootState) => selectOutageResult(state).data,
  (outages) => outages && new Map(outages.map((outage) => [outage.siteId, outage])),
);

export const selectSiteOutage = (state: RootState): SiteOutage | undefined =>
  selectOutages(state)?.get(selectSite(state)?.id ?? '');

/** The sites that the app may choose for the user. A licensed feed counts as off until outages are known. */
export const selectAvailableSites = createSelector([selectOperatingSites, selectOutages], (sites, outages) =>
  sites.filter((site) => (outages ? !outages.has(site.id) : !hasLicensedFeed(site))),
);

const selectAlternativeSites = createSelector(
  [selectAvailableSites, selectSite, (state: RootState) => state.radar.productCode],
  (sites, selectedSite, productCode) =>
    sites.filter(
      (site) =>
        site.id !== selectedSite?.id &&
        (!isTerminalRadar(site) || TERMINAL_RADAR_PRODUCT_CODES.includes(productCode)),
    ),
);

/** The available radar, other than the selected one, with the lowest beam over `position`. */
export const selectLowestBeamSite = (state: RootState, position: LatLon): RadarSite | undefined =>
  findLowestBeamRadar(selectAlternativeSites(state), position);

/** The best radar for the part of the selected site's coverage that the map shows. */
export const selectReplacementSite = createSelector(
  [selectAlternativeSites, selectSite, selectCamera],
  (sites, site, camera): RadarSite | undefined => {
    if (!site) return undefined;
    const center = camera ? fromMercator(camera) : site;
    return findLowestBeamRadar(sites, getDistanceM(site, center) <= site.rangeM ? center : site);
  },
);
