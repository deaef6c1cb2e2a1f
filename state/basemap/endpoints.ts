import type { Schemas } from '@/services/api/types';

import { api } from '../api';

export const { useBasemapCreditsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    basemapCredits: build.query<Schemas['BasemapCredits'], void>({
      query: () => ({ url: '/basemap/credits', requiresTier: true }),
    }),
  }),
});
