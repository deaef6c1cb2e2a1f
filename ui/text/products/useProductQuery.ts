import { skipToken } from '@reduxjs/toolkit/query';

import { MINUTE_MS } from '@/core/time';
import { getQueryFailure } from '@/state/api';
import { type ProductQuery, useListTextProductsQuery } from '@/state/text/endpoints';

/** Current products are polled. A null query requests nothing. */
export function useProductQuery(query: ProductQuery | null) {
  const { currentData, error, isFetching, refetch } = useListTextProductsQuery(query ?? skipToken, {
    pollingInterval: query?.date ? 0 : MINUTE_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: 60,
  });
  // A retry with nothing to show returns to the loading state.
  const failure = isFetching && !currentData ? null : getQueryFailure(error);
  return { list: currentData, failure, retry: () => void refetch() };
}

export type ProductResult = ReturnType<typeof useProductQuery>;
