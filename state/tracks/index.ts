import { DAY_MS, SECOND_MS } from '@/core/time';

import { selectIsArchive } from '../archive/slice';
import { selectIsForeground } from '../device';
import { selectIsLayerActive } from '../layers';
import { selectIsStormRelative } from '../radarOptions/selectors';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, pollQuery, type Unsubscribe, watchState } from '../subscriptions';
import { distanceSlice, selectIsMeasuring } from './distance';
import { selectTrackRequest, trackEndpoint, type TrackRequest } from './endpoint';
import { selectIsHistoryIncomplete, selectTrackResult } from './selectors';

/** Lets a loop that is still filling add its frames to one request. */
const BACKFILL_DELAY_MS = SECOND_MS;

export function createTrackReducers() {
  return { distance: distanceSlice.reducer };
}

/** The distance tool and storm-relative velocity use the tracks also while the layer is off. */
function selectNeededRequest(state: RootState): TrackRequest | null {
  const isNeeded =
    selectIsLayerActive(state, 'tracks') || selectIsMeasuring(state) || selectIsStormRelative(state);
  return isNeeded ? selectTrackRequest(state) : null;
}

const selectLiveRequest = (state: RootState) => (selectIsArchive(state) ? null : selectNeededRequest(state));
const selectArchiveRequest = (state: RootState) =>
  selectIsArchive(state) ? selectNeededRequest(state) : null;

function selectBackfillRequest(state: RootState): TrackRequest | null {
  const isIdle = selectTrackResult(state)?.isSuccess && selectIsForeground(state);
  return isIdle && selectIsHistoryIncomplete(state) ? selectNeededRequest(state) : null;
}

export function startTrackEffects(store: AppStore): Unsubscribe {
  return combineSubscriptions(
    pollQuery(store, trackEndpoint, selectLiveRequest),
    pollQuery(store, trackEndpoint, selectArchiveRequest, DAY_MS),
    watchState(store, selectBackfillRequest, (request) => {
      if (request === null) return;
      const refetch = trackEndpoint.initiate(request, { forceRefetch: true, subscribe: false });
      const timer = setTimeout(() => store.dispatch(refetch), BACKFILL_DELAY_MS);
      return () => clearTimeout(timer);
    }),
  );
}
