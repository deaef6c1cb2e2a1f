import { type DecodedScan, decodeScan, getScanByteCount } from '@/core/radar/scan';
import { loadImmutableBytes } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/types';

import { api } from '../api';
import type { Scan } from './slice';

export const radarApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProducts: build.query<Schemas['Product'][], string>({
      query: (site) => ({ url: '/products', params: { site } }),
    }),
    getMoments: build.query<Scan[], { site: string; time: string; tilt: number }>({
      query: (params) => ({ url: '/scan/moments', params }),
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
