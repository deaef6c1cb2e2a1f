import type { OutlookKey } from '@/core/text/outlooks';
import type { Schemas } from '@/services/api/types';

import { api } from '../api';

export type TextProduct = Schemas['TextProduct'];
export type TextType = TextProduct['type'];
export type ForecastOffice = Schemas['ForecastOffice'];

/** Empty for the current products. */
export type ProductQuery = { type?: string; office?: string; date?: string };

/** Without `time`, the current outlook. */
export type OutlookQuery = OutlookKey & { start?: string; time?: string };

export const textApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTextProducts: build.query<Schemas['TextProductList'], ProductQuery>({
      query: (params) => ({ url: '/text', params, requiresTier: true }),
    }),
    listForecastOffices: build.query<ForecastOffice[], void>({
      query: () => ({ url: '/text/offices', requiresTier: true }),
    }),
    listOutlooks: build.query<Schemas['OutlookList'], OutlookQuery>({
      query: (params) => ({ url: '/layer/outlook', params, requiresTier: true }),
    }),
  }),
});

export const { useListTextProductsQuery, useListForecastOfficesQuery, useListOutlooksQuery } = textApi;
