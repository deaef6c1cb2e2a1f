import { createSelector } from '@reduxjs/toolkit';

import type { ProductCode } from '@/core/radar/products';

import { selectFrameOptions } from '../radarOptions/selectors';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { radarApi } from './api';

export const selectProductListParams = createSelector(
  [(state: RootState) => selectSite(state)?.id, (state: RootState) => selectFrameOptions(state).provider],
  (site, provider) => (site ? { site, provider } : null),
);

const selectResultSelector = createSelector(
  selectProductListParams,
  (params) => params && radarApi.endpoints.getProducts.select(params),
);

/** False until the site's product list has loaded. */
export function selectIsProductMissing(state: RootState, productCode: ProductCode): boolean {
  return selectResultSelector(state)?.(state).data?.every(({ code }) => code !== productCode) ?? false;
}
