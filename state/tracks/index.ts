import { SECOND_MS } from '@/core/time';

import { selectIsForeground } from '../device';
import { selectIsLayerActive } from '../layers';
import { selectProductCode } from '../radar/selectors';
import { selectSite } from '../sites/slice';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, pollQuery, type Unsubscribe, watchState } from '../subscriptions';
import { distanceSlice, selectIsMeasuring } from './distance';
import { trackEndpoint } from './endpoint';
import { selectIsHistoryIncomplete, selectTrackResult } from './selectors';

/** Lets a loop that is still filling add its frames to one request. */
const BACKFILL_DELAY_MS = SECOND_MS;

export function createTrackReducers() {
  return { distance: distanceSlice.reducer };
}

/** The distance tool and storm-relative velocity use the tracks also while the layer is off. */
function selectPolledSiteId(state: RootState): string | null {
  const isNeeded =
    selectIsLayerActive(state, 'tracks') || selectIsMeasuring(state) || selectProductCode(state) === 'SRV';
  return (isNeeded && selectSite(state)?.id) || null;
}

function selectBackfillSiteId(state: RootState): string | null {
  const isIdle = selectTrackResult(state)?.isSuccess && selectIsForeground(state);
  return isIdle && selectIsHistoryIncomplete(state) ? selectPolledSiteId(state) : null;
}

export function startTrackEffects(store: AppStore): Unsubscribe {
  return combineSubscriptions(
    pollQuery(store, trackEndpoint, selectPolledSiteId),
    watchState(store, selectBackfillSiteId, (siteId) => {
      if (siteId === null) return;
      const refetch = trackEndpoint.initiate(siteId, { forceRefetch: true, subscribe: false });
      const timer = setTimeout(() => store.dispatch(refetch), BACKFILL_DELAY_MS);
      return () => clearTimeout(timer);
    }),
  );
}
