import { createSelector } from '@reduxjs/toolkit';

import type { ProductCode } from '@/core/radar/products';

import { selectArchiveWindow } from '../archive/slice';
import { selectRequestedProviderId } from '../radarOptions/selectors';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { radarApi } from './api';

export const selectProductListParams = createSelector(
  [(state: RootState) => selectSite(state)?.id, selectRequestedProviderId, selectArchiveWindow],
  (site, provider, window) =>
    site ? { site, provider, time: window ? new Date(window.timeMs).toISOString() : undefined } : null,
);

const selectResultSelector = createSelector(
  selectProductListParams,
  (params) => params && radarApi.endpoints.getProducts.select(params),
);

/** False until the site's product list has loaded. */
export function selectIsProductMissing(state: RootState, productCode: ProductCode): boolean {
  return selectResultSelector(state)?.(state).data?.every(({ code }) => code !== productCode) ?? false;
}
