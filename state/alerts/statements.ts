import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { api } from '../api';
import { selectIsLayerActive } from '../layers';
import type { RootState } from '../store';
import { selectAlertBbox } from './bbox';
import type { AlertList } from './types';

/** A request of its own, so that a missing tier token never delays a warning. */
export const statementsEndpoint = api.injectEndpoints({
  endpoints: (build) => ({
    getStatements: build.query<AlertList, string>({
      query: (bbox) => ({ url: '/alerts', params: { bbox, kind: 'statement' }, requiresTier: true }),
    }),
  }),
}).endpoints.getStatements;

export const selectStatementBbox = (state: RootState): string | null =>
  selectIsLayerActive(state, 'statement') ? selectAlertBbox(state) : null;

// The default memoizer would keep the last statements of every site that has been shown.
const selectResultSelector = createSelector(
  selectStatementBbox,
  (bbox) => (bbox === null ? null : statementsEndpoint.select(bbox)),
  { memoize: lruMemoize },
);

/** Undefined while the layer is off or locked, or no radar is selected. */
export const selectStatementResult = (state: RootState) => selectResultSelector(state)?.(state);
