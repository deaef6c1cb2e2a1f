import type { GridKind } from '@/core/grids/kinds';
import type { Services } from '@/services/types';

import { selectIsConnected, selectIsForeground } from '../device';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { TileLoader } from './TileLoader';
import { type PlannedTile, selectTilePlans } from './tilePlan';

// Each new frame is a decode on the server. While a slider moves, running loads therefore keep their slots.
const ABORT_DELAY_MS = 200;
const NO_TILES: PlannedTile[] = [];

export function startTileLoading(store: AppStore, services: Services, kind: GridKind): Unsubscribe {
  const loader = new TileLoader(store, services);
  const selectPlan = (state: RootState) =>
    selectIsForeground(state) ? selectTilePlans(state)[kind] : NO_TILES;
  const selectRetryTrigger = (state: RootState) => [selectIsConnected(state), state.gridData.retryCount];
  return combineSubscriptions(
    watchState(store, selectPlan, (plan) => {
      loader.setPlan(plan);
      if (plan.length === 0) return loader.abortUnplannedLoads();
      const timer = setTimeout(() => loader.abortUnplannedLoads(), ABORT_DELAY_MS);
      return () => clearTimeout(timer);
    }),
    watchState(store, selectRetryTrigger, () => loader.retryFailedTiles()),
    () => {
      loader.setPlan(NO_TILES);
      loader.abortUnplannedLoads();
      loader.retryFailedTiles();
    },
  );
}
