import type { ProductCode } from '@/core/radar/products';
import { type DecodedScan, decodeScan, getScanByteCount } from '@/core/radar/scan';
import { type ApiRequest, loadImmutableBytes, REQUEST_TIMEOUT_MS } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/types';

import { api } from '../api';
import { readLinkedHeaders } from '../linkedAccounts/tokens';
import { type FrameOptions, getProviderFeature } from '../radarOptions/selectors';
import type { Scan } from './slice';

const DATA_PLAN_PATH_PREFIX = '/data-plan/';

type SiteParams = Pick<FrameOptions, 'provider'> & { site: string };
type FrameParams = FrameOptions & { site: string; product: ProductCode; time: string; archive?: true };

async function readProviderHeaders(services: Services, isDataPlan: boolean) {
  return (isDataPlan && (await readLinkedHeaders(services, 'dataPlan'))) || undefined;
}

/** A paid provider and the archive need the tier token, and the data plan needs its key. */
export async function createRadarRequest(
  services: Services,
  url: string,
  params: SiteParams,
  isArchive = false,
): Promise<ApiRequest> {
  const headers = await readProviderHeaders(services, params.provider === 'dataPlan');
  return {
    url,
    params,
    headers,
    requiresTier: isArchive || getProviderFeature(params.provider) !== undefined,
  };
}

export const radarApi = api.injectEndpoints({
  endpoints(build) {
    const buildRadarQuery = <Body, Params extends SiteParams>(
      url: string,
      isArchive: (params: Params) => boolean,
    ) =>
      build.query<Body, Params>({
        async queryFn(params, { extra }, _options, sendRequest) {
          const request = await createRadarRequest(extra as Services, url, params, isArchive(params));
          const { data, error } = await sendRequest(request);
          return error ? { error } : { data: data as Body };
        },
      });
    const isArchiveFrame = (params: FrameParams) => params.archive === true;
    return {
      getProviders: build.query<Schemas['Provider'][], void>({ query: () => ({ url: '/providers' }) }),
      getProducts: buildRadarQuery<Schemas['Product'][], SiteParams & { time?: string }>(
        '/products',
        (params) => params.time !== undefined,
      ),
      getMoments: buildRadarQuery<Scan[], FrameParams & { tilt: number }>('/scan/moments', isArchiveFrame),
      getProfile: buildRadarQuery<Scan[], FrameParams>('/scan/profile', isArchiveFrame),
    };
  },
});

export async function loadScanData(
  services: Services,
  scan: Scan,
  signal: AbortSignal,
  timeout = REQUEST_TIMEOUT_MS,
): Promise<DecodedScan> {
  const url = scan.dataPath;
  const headers = await readProviderHeaders(services, url.startsWith(DATA_PLAN_PATH_PREFIX));
  return decodeScan(
    scan,
    await loadImmutableBytes(services, { url, headers, signal, timeout }, getScanByteCount(scan)),
  );
}
