import type { Schemas } from '@/services/api/types';

import { api } from '../api';

export const sitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSites: build.query<Schemas['RadarSite'][], void>({ query: () => ({ url: '/sites' }) }),
    getSiteOutages: build.query<Schemas['SiteOutage'][], void>({ query: () => ({ url: '/sites/outages' }) }),
  }),
});
