import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  isAxiosError,
} from 'axios';

import type { Billing } from '../billing';
import type { FileCache } from '../fileCache';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'signal' | 'responseType' | 'timeout'
> {
  url: string;
  headers?: Record<string, string>;
  /** Sends the tier token. Base features leave it out, so they work while the store is unreachable. */
  requiresTier?: boolean;
}

export interface ApiClient {
  /** Sends a GET unless `method` says otherwise. Resolves for 2xx and 304. Pass a rejection to `toApiFailure`. */
  send<Body>(request: ApiRequest): Promise<AxiosResponse<Body>>;
  /** Called whenever the server answers 403. */
  onLocked(listener: () => void): () => void;
}

const hasStatus = (error: unknown, status: number) =>
  isAxiosError(error) && error.response?.status === status;

export function createHttpClient(
  baseURL: string,
  // The default XHR adapter passes binary bodies through base64.
  adapter: AxiosRequestConfig['adapter'] = 'fetch',
): AxiosInstance {
  const validateStatus = (status: number) => status < 300 || status === 304;
  return createAxios({
    baseURL,
    adapter,
    validateStatus,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    // A body that is not JSON, such as a captive portal's page, must reject instead of arriving as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

export function createApiClient(
  baseURL: string,
  billing: Billing,
  adapter?: AxiosRequestConfig['adapter'],
): ApiClient {
  const http = createHttpClient(baseURL, adapter);
  const lockedListeners = new Set<() => void>();
  let sharedToken: Promise<string> | null = null;
  billing.onEntitlementChange(() => (sharedToken = null));

  async function sendWithToken<Body>(request: ApiRequest, canRetry: boolean): Promise<AxiosResponse<Body>> {
    const token = (sharedToken ??= billing.fetchTierToken());
    const discardToken = () => {
      if (sharedToken === token) sharedToken = null;
    };
    token.catch(discardToken);
    try {
      // A data plan request already uses Authorization for the subscriber's key.
      const tierHeader = request.headers?.Authorization
        ? { 'Tier-Token': await token }
        : { Authorization: `Bearer ${await token}` };
      const headers = { ...request.headers, ...tierHeader };
      return await http.request<Body>({ ...request, headers });
    } catch (error) {
      if (!hasStatus(error, 401) || !canRetry) throw error;
      discardToken();
      return sendWithToken(request, false);
    }
  }

  return {
    async send<Body>(request: ApiRequest) {
      try {
        return await (request.requiresTier
          ? sendWithToken<Body>(request, true)
          : http.request<Body>(request));
      } catch (error) {
        if (hasStatus(error, 403)) lockedListeners.forEach((listener) => listener());
        throw error;
      }
    },
    onLocked(listener) {
      lockedListeners.add(listener);
      return () => lockedListeners.delete(listener);
    },
  };
}

/** Reads an immutable binary resource from the file cache, or downloads and caches it. */
export async function loadImmutableBytes(
  { api, fileCache }: { api: ApiClient; fileCache: FileCache },
  request: ApiRequest,
  expectedByteCount: number,
): Promise<Uint8Array> {
  const cached = await fileCache.read(request.url);
  if (cached?.length === expectedByteCount) return cached;
  const bytes = new Uint8Array(
    (await api.send<ArrayBuffer>({ ...request, responseType: 'arraybuffer' })).data,
  );
  // A captive portal answers 200 with its own page.
  if (bytes.length !== expectedByteCount) {
    throw new Error(`${request.url} has ${bytes.length} bytes; expected ${expectedByteCount}`);
  }
  void fileCache.write(request.url, bytes);
  return bytes;
}
