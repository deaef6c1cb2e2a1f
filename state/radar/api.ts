import type { ProductCode } from '@/core/radar/products';
import { type DecodedScan, decodeScan, getScanByteCount } from '@/core/radar/scan';
import { type ApiRequest, loadImmutableBytes } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/types';

import { api } from '../api';
import { type FrameOptions, getProviderFeature } from '../radarOptions/selectors';
import type { Scan } from './slice';

type SiteParams = Pick<FrameOptions, 'provider'> & { site: string };
type FrameParams = FrameOptions & { site: string; product: ProductCode; time: string };

/** Only a paid provider needs the tier token. */
export function createRadarRequest(url: string, params: SiteParams): ApiRequest {
  return { url, params, requiresTier: getProviderFeature(params.provider) !== undefined };
}

export const radarApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProviders: build.query<Schemas['Provider'][], void>({ query: () => ({ url: '/providers' }) }),
    getProducts: build.query<Schemas['Product'][], SiteParams>({
      query: (params) => createRadarRequest('/products', params),
    }),
    getMoments: build.query<Scan[], FrameParams & { tilt: number }>({
      query: (params) => createRadarRequest('/scan/moments', params),
    }),
    getProfile: build.query<Scan[], FrameParams>({
      query: (params) => createRadarRequest('/scan/profile', params),
    }),
  }),
});

export async function loadScanData(
  services: Services,
  scan: Scan,
  signal: AbortSignal,
): Promise<DecodedScan> {
  const bytes = await loadImmutableBytes(services, { url: scan.dataPath, signal }, getScanByteCount(scan));
  return decodeScan(scan, bytes);
}
