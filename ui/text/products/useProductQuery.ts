import { skipToken } from '@reduxjs/toolkit/query';

import { MINUTE_MS } from '@/core/time';
import { getQueryFailure } from '@/state/api';
import { type ProductQuery, useListTextProductsQuery } from '@/state/text/endpoints';
import { usePolling } from '@/state/usePolling';

/** Current products are polled. A null query requests nothing. */
export function useProductQuery(query: ProductQuery | null) {
  const polling = usePolling(query?.date ? 0 : MINUTE_MS);
  const { currentData, error, isFetching, refetch } = useListTextProductsQuery(query ?? skipToken, polling);
  // A retry with nothing to show returns to the loading state.
  const failure = isFetching && !currentData ? null : getQueryFailure(error);
  return { list: currentData, failure, retry: () => void refetch() };
}

export type ProductResult = ReturnType<typeof useProductQuery>;
