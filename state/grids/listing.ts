import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { GridKind } from '@/core/grids/kinds';
import { floorTime, HOUR_MS, MINUTE_MS } from '@/core/time';

import { getQueryFailure } from '../api';
import { selectArchiveWindow } from '../archive/slice';
import { selectNow } from '../device';
import { selectIsLayerActive } from '../layers';
import { selectViewportBbox } from '../map';
import { selectFrameTimes } from '../radar/frameTime';
import type { AppStore, AppThunk, RootState } from '../store';
import { combineSubscriptions, pollQuery, type Unsubscribe, watchState } from '../subscriptions';
import { retryTiles, selectListing, setListing } from './data';
import { gridApi, type GridRequest } from './endpoints';
import { selectArchiveTime, selectGridOptions, selectProductId } from './options';

const MIN_SPAN_MS = HOUR_MS;
// The server refuses more than 12 hours.
const MAX_SPAN_MS = 11.5 * HOUR_MS;
// A rounded start keeps the request the same while the loop advances.
const START_STEP_MS = 10 * MINUTE_MS;

const endpoint = gridApi.endpoints.gridLayer;

function selectLoopStart(state: RootState): number {
  const nowMs = selectNow(state);
  const startMs = Math.min(selectFrameTimes(state)[0] ?? nowMs, nowMs - MIN_SPAN_MS);
  return floorTime(Math.max(startMs, nowMs - MAX_SPAN_MS), START_STEP_MS);
}

function selectRequest(state: RootState, kind: GridKind): GridRequest | null {
  const bbox = selectViewportBbox(state);
  if (!bbox || !selectIsLayerActive(state, kind)) return null;
  const request = { kind, bbox, product: selectProductId(state, kind) };
  const { modelId, runTime } = selectGridOptions(state);
  const window = selectArchiveWindow(state);
  if (window) {
    const [since, time] = [new Date(window.startMs).toISOString(), new Date(window.endMs).toISOString()];
    // A run that had started by the window's start has a forecast for all of it.
    return kind === 'model'
      ? { ...request, model: modelId ?? undefined, time: since }
      : { ...request, since, time };
  }
  if (kind === 'model') return { ...request, model: modelId ?? undefined, run: runTime ?? undefined };
  const archiveTimeMs = selectArchiveTime(state, kind);
  return archiveTimeMs === null
    ? { ...request, since: new Date(selectLoopStart(state)).toISOString() }
    : { ...request, time: new Date(archiveTimeMs).toISOString() };
}

/** Polls a layer's frames. The last answer stays while another area or span of the same selection loads. */
export function startListing(store: AppStore, kind: GridKind): Unsubscribe {
  const selectStableRequest = lruMemoize((state: RootState) => selectRequest(state, kind), {
    resultEqualityCheck: shallowEqual,
  });
  const selectResultSelector = createSelector(
    selectStableRequest,
    (request) => request && endpoint.select(request),
  );
  const selectAnswer = (state: RootState) => {
    const { data, error, fulfilledTimeStamp } = selectResultSelector(state)?.(state) ?? {};
    return { request: selectStableRequest(state), data, error, fulfilledTimeStamp };
  };
  return combineSubscriptions(
    watchState(store, selectAnswer, ({ request, data, error }) => {
      if (!request) return void store.dispatch(setListing({ kind, listing: undefined }));
      const selection = [request.product, request.model, request.run, request.time].join();
      const previous = selectListing(store.getState(), kind);
      const held = previous?.selection === selection ? previous : undefined;
      const failure = getQueryFailure(error);
      const isRefused = failure?.kind === 'gap' || failure?.kind === 'invalid';
      const listing = {
        selection,
        layer: isRefused ? null : (data ?? held?.layer ?? null),
        receivedMs: held && (failure || !data) ? held.receivedMs : selectNow(store.getState()),
        failure,
        isPending: !data && !failure,
      };
      store.dispatch(setListing({ kind, listing }));
    }),
    pollQuery(store, endpoint, selectStableRequest),
  );
}

export function retryGridLayer(kind: GridKind): AppThunk {
  return (dispatch, getState) => {
    const request = selectRequest(getState(), kind);
    if (request) void dispatch(endpoint.initiate(request, { forceRefetch: true, subscribe: false }));
    dispatch(retryTiles());
  };
}
