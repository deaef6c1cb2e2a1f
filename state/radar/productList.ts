import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { ProductCode } from '@/core/radar/products';

import { selectArchiveWindow, selectIsArchive } from '../archive/slice';
import { selectFrameOptions, selectRequestedProviderId } from '../radarOptions/selectors';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { radarApi } from './api';
import type { Scan } from './slice';

export const selectProductListParams = createSelector(
  [(state: RootState) => selectSite(state)?.id, selectRequestedProviderId, selectArchiveWindow],
  (site, provider, window) =>
    site ? { site, provider, time: window ? new Date(window.timeMs).toISOString() : undefined } : null,
);

// The default memoizer would keep the last product list of every site that has been shown.
const selectResultSelector = createSelector(
  selectProductListParams,
  (params) => params && radarApi.endpoints.getProducts.select(params),
  { memoize: lruMemoize },
);

/** False until the site's product list has loaded. */
export function selectIsProductMissing(state: RootState, productCode: ProductCode): boolean {
  return selectResultSelector(state)?.(state).data?.every(({ code }) => code !== productCode) ?? false;
}

/** The parameters that name `scan` in a request for its other products or tilts. */
export function selectFrameParams(state: RootState, scan: Scan) {
  const archive = selectIsArchive(state) || undefined;
  const options = selectFrameOptions(state, scan.productCode);
  return { site: scan.siteId, product: scan.productCode, time: scan.scanTime, archive, ...options };
}
