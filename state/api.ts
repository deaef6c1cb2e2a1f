import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiRequest } from '@/services/api/client';
import { type ApiFailure, toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

export interface ResponseMeta {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure, object, ResponseMeta> = async (
  request,
  { extra, signal },
) => {
  try {
    const { data, status, headers } = await (extra as Services).api.send({ ...request, signal });
    const hasBody = status !== 204 && status !== 304;
    return {
      data: hasBody ? data : null,
      meta: { status, headers: { ...headers } as ResponseMeta['headers'] },
    };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

/** Each domain adds its endpoints with `api.injectEndpoints`. A 204 or 304 gives null data. */
export const api = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** Narrows the `error` of a query result. An exception in an endpoint's own code counts as `unavailable`. */
export function getQueryFailure(error: ApiFailure | { message?: string } | undefined): ApiFailure | null {
  if (!error) return null;
  return 'kind' in error ? error : { kind: 'unavailable', code: null };
}
