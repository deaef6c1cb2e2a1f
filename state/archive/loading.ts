import type { AxiosResponse } from 'axios';

import { isRefusalCode } from '@/core/archive/refusals';
import { SECOND_MS } from '@/core/time';
import type { ApiClient } from '@/services/api/client';
import { isTransientFailure, toApiFailure } from '@/services/api/failure';

import { selectIsConnected, selectIsForeground } from '../device';
import type { PaneIndex } from '../panes/slice';
import { getLoopKey, type LoopSelection } from '../radar/loopSelection';
import { RETRY_INTERVAL_MS } from '../radar/polling';
import { PANE_SELECTORS } from '../radar/selectors';
import { addScans, type Scan, setPollFailure } from '../radar/slice';
import type { AppStore, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';
import { selectIsArchive, updateListing } from './slice';

function readListingHeaders({ headers }: AxiosResponse) {
  const retryAfterMs = Number(headers['retry-after'] ?? 0) * SECOND_MS;
  const unreadableTimes = String(headers['unreadable-volume-times'] ?? '').split(',');
  return {
    retryAfterMs,
    status: retryAfterMs > 0 ? ('loading' as const) : ('complete' as const),
    loadedVolumeCount: Number(headers['loaded-volume-count'] ?? 0),
    volumeCount: Number(headers['volume-count'] ?? 0),
    unreadableVolumeCount: unreadableTimes.filter(Boolean).length,
    isTruncated: headers['is-truncated'] === 'true',
  };
}

/** Requests a window's scans until the list is complete. The server stops its work when the requests stop. */
function loadWindow(
  store: AppStore,
  api: ApiClient,
  paneIndex: PaneIndex,
  params: LoopSelection,
): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  const key = getLoopKey(params);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function requestScans(): Promise<void> {
    try {
      const response = await api.send<Scan[]>({ url: '/scans', params, requiresTier: true, signal });
      if (signal.aborted) return;
      const { retryAfterMs, ...listing } = readListingHeaders(response);
      if (retryAfterMs > 0) timer = setTimeout(() => void requestScans(), retryAfterMs);
      store.dispatch(addScans({ key, scans: response.data, isComplete: retryAfterMs === 0 }));
      store.dispatch(setPollFailure({ paneIndex, failure: null }));
      store.dispatch(updateListing({ key, ...listing }));
    } catch (error) {
      if (signal.aborted) return;
      const failure = toApiFailure(error);
      const isTransient = isTransientFailure(failure) && !isRefusalCode(failure.code);
      if (isTransient) timer = setTimeout(() => void requestScans(), RETRY_INTERVAL_MS);
      store.dispatch(setPollFailure({ paneIndex, failure: { ...failure, key } }));
    }
  }

  void requestScans();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

export function startWindowLoading(store: AppStore, api: ApiClient, paneIndex: PaneIndex): Unsubscribe {
  const { selectLoopSelection, selectListing } = PANE_SELECTORS[paneIndex];
  // A change of any field requests the list again.
  const selectInput = (state: RootState) => {
    const { status, isCancelled } = selectListing(state);
    const isNeeded =
      selectIsArchive(state) && selectIsForeground(state) && status === 'loading' && !isCancelled;
    return {
      selection: isNeeded ? selectLoopSelection(state) : null,
      isConnected: selectIsConnected(state),
      retryCount: state.radar.retryCount,
    };
  };
  return watchState(store, selectInput, ({ selection }) =>
    selection ? loadWindow(store, api, paneIndex, selection) : undefined,
  );
}
