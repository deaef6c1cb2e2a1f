import { shallowEqual } from 'react-redux';

import {
  coversRequest,
  type FeatureWindow,
  mergePeriods,
  type ResponseMetadata,
  type WindowRequest,
} from '@/core/features/window';
import { floorTime, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { type ApiFailure, toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

import { api, getQueryFailure } from '../api';
import { selectArchiveWindow } from '../archive/slice';
import { selectIsForeground, selectNow } from '../device';
import { selectIsLayerActive } from '../layers';
import { selectViewportBbox } from '../map';
import { selectFrameTimes } from '../radar/frameTime';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, pollQuery, type Unsubscribe, watchState } from '../subscriptions';

export type FeatureLayerId = 'observation' | 'probability' | 'lightning';
export type WindowLayerId = FeatureLayerId | 'discussion' | 'stormReport';

// Rounded start times let users share the server's cached responses.
const START_STEP_MS = 10 * MINUTE_MS;
// The server accepts a loop of this length with the history of its first frame.
const MAX_LOOP_SPAN_MS = 9 * HOUR_MS;
const CHANGED_REQUEST_DELAY_MS = 200;
const INCOMPLETE_WINDOW_DELAY_MS = 2 * SECOND_MS;

interface WindowQueryOptions<Body, Content> {
  id: WindowLayerId;
  url: string;
  pollIntervalMs: number;
  /** How much data from before a frame's time that frame needs. */
  historyMs: number;
  /** How far before the newest data a poll starts, for records that are published late. */
  overlapMs: number;
  /** `body` holds everything from `bodyStartMs` on. Nothing from before `startMs` has to be kept. */
  mergeContent(
    previous: Content | undefined,
    body: Body,
    span: { startMs: number; bodyStartMs: number },
  ): Content;
}

export interface WindowQuery<Content> {
  /** The last window received stays available while a later request is pending or has failed. */
  selectWindow(state: RootState): FeatureWindow<Content> | undefined;
  selectFailure(state: RootState): ApiFailure | null;
  selectIsLoading(state: RootState): boolean;
  startPolling(store: AppStore): Unsubscribe;
}

type WindowFailure = ApiFailure & { request?: WindowRequest };

function selectRequest(state: RootState, id: WindowLayerId, historyMs: number): WindowRequest | null {
  const bbox = selectViewportBbox(state);
  if (!bbox || !selectIsLayerActive(state, id)) return null;
  const [archiveWindow, nowMs] = [selectArchiveWindow(state), selectNow(state)];
  const loopStartMs =
    archiveWindow?.startMs ?? Math.max(selectFrameTimes(state)[0] ?? nowMs, nowMs - MAX_LOOP_SPAN_MS);
  const startMs = floorTime(loopStartMs - historyMs, START_STEP_MS);
  return { bbox, startMs, endMs: archiveWindow?.endMs ?? null };
}

/** A live result says nothing about the archive, nor that of one archive window about another. */
function keepForDisplayedTime<Result extends { request?: WindowRequest }>(
  state: RootState,
  result: Result | null | undefined,
): Result | null {
  const endMs = selectArchiveWindow(state)?.endMs ?? null;
  return result && (!result.request || result.request.endMs === endMs) ? result : null;
}

/** Downloads the whole window, or only its newest part when `held` has the rest. */
async function fetchWindow<Body extends ResponseMetadata, Content>(
  services: Services,
  { url, overlapMs, mergeContent }: WindowQueryOptions<Body, Content>,
  request: WindowRequest,
  held: FeatureWindow<Content> | undefined,
): Promise<FeatureWindow<Content>> {
  const { bbox, startMs, endMs } = request;
  const previous = held && coversRequest(held, request) ? held : undefined;
  // A past window does not change.
  if (previous && endMs !== null) return previous;
  const heldUntilMs = previous ? Date.parse(previous.metadata.validTime) - overlapMs : startMs;
  const bodyStartMs = Math.max(startMs, floorTime(heldUntilMs, MINUTE_MS));
  const time = endMs === null ? undefined : new Date(Math.min(endMs, services.getTime())).toISOString();
  const params = { bbox, start: new Date(bodyStartMs).toISOString(), time };
  const { data: body } = await services.api.send<Body>({ url, params, requiresTier: true });
  const { validTime, periods, maxLagS, isComplete, credit, coverage, unavailableSources } = body;
  return {
    request,
    metadata: { validTime, periods, maxLagS, isComplete, credit, coverage, unavailableSources },
    periods: mergePeriods(previous?.periods ?? [], body, startMs),
    liveTimeMs: Math.max(services.getTime(), Date.parse(validTime)),
    content: mergeContent(previous?.content, body, { startMs, bodyStartMs }),
  };
}

/**
 * A layer has one cache entry, which reads its area and time span from the store. So only one request is in
 * flight, responses cannot arrive out of order, and the map keeps its data while another area loads.
 */
export function createWindowQuery<Body extends ResponseMetadata, Content>(
  options: WindowQueryOptions<Body, Content>,
): WindowQuery<Content> {
  const { id, historyMs, pollIntervalMs } = options;
  const name = `${id}Window` as 'window';
  const endpoint = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query<FeatureWindow<Content>, WindowLayerId>({
        structuralSharing: false,
        async queryFn(
          _id,
          { getState, extra },
        ): Promise<{ data: FeatureWindow<Content> } | { error: WindowFailure }> {
          const state = getState() as RootState;
          const request = selectRequest(state, id, historyMs);
          // A cache entry can be refetched on focus just after its layer has been switched off or locked.
          if (!request) return { error: { kind: 'locked', code: null } };
          try {
            return { data: await fetchWindow(extra as Services, options, request, selectResult(state).data) };
          } catch (error) {
            return { error: { ...toApiFailure(error), request } };
          }
        },
      }),
    }),
  }).endpoints[name];
  const selectResult = endpoint.select(id);
  const selectLastFailure = (state: RootState): WindowFailure | null =>
    getQueryFailure(selectResult(state).error);

  function selectRefetchDelayMs(state: RootState): number | null {
    const request = selectRequest(state, id, historyMs);
    const { data, isLoading, isUninitialized } = selectResult(state);
    if (!request || isLoading || isUninitialized || !selectIsForeground(state)) return null;
    const failure = selectLastFailure(state);
    if (failure) return shallowEqual(failure.request, request) ? null : CHANGED_REQUEST_DELAY_MS;
    if (!data || coversRequest(data, request)) return null;
    return shallowEqual(data.request, request) ? INCOMPLETE_WINDOW_DELAY_MS : CHANGED_REQUEST_DELAY_MS;
  }

  return {
    selectWindow: (state) => keepForDisplayedTime(state, selectResult(state).data) ?? undefined,
    selectFailure: (state) => keepForDisplayedTime(state, selectLastFailure(state)),
    selectIsLoading(state) {
      const request = selectRequest(state, id, historyMs);
      const { data } = selectResult(state);
      return !request || !data || !coversRequest(data, request);
    },
    startPolling: (store) =>
      combineSubscriptions(
        pollQuery(store, endpoint, (state) => selectRequest(state, id, historyMs) && id, pollIntervalMs),
        watchState(store, selectRefetchDelayMs, (delayMs) => {
          if (delayMs === null) return;
          const refetch = () =>
            store.dispatch(endpoint.initiate(id, { forceRefetch: true, subscribe: false }));
          const timer = setTimeout(refetch, delayMs);
          return () => clearTimeout(timer);
        }),
      ),
  };
}
