import { isAxiosError } from 'axios';

import { projectIsolines } from '@/core/grids/isolines';
import { getTileKey, TILE_SIZE } from '@/core/grids/tiles';
import { SECOND_MS } from '@/core/time';
import { loadImmutableBytes } from '@/services/api/client';
import { toApiFailure } from '@/services/api/failure';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/types';

import type { AppStore } from '../store';
import { removeTileStatus, selectTileStatuses, setTileStatus } from './data';
import { getTileCache, type TileContent } from './TileCache';
import type { PlannedTile } from './tilePlan';

const CONCURRENT_LOAD_COUNT = 4;
const RETRY_DELAY_MS = 10 * SECOND_MS;
const STILL_LOADING_ATTEMPT_COUNT = 4;

async function downloadTile(services: Services, planned: PlannedTile, signal: AbortSignal) {
  const request = { url: planned.path, signal, requiresTier: true };
  if (planned.type === 'codes') return loadImmutableBytes(services, request, TILE_SIZE ** 2);
  const { data } = await services.api.send<Schemas['IsolineCollection']>(request);
  return projectIsolines(data.features, planned.tile);
}

/** The server answers 503 when it has waited for a frame that it is still decoding. */
async function loadTile(services: Services, planned: PlannedTile, signal: AbortSignal): Promise<TileContent> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await downloadTile(services, planned, signal);
    } catch (error) {
      const isStillLoading = isAxiosError(error) && error.response?.status === 503;
      if (!isStillLoading || attempt === STILL_LOADING_ATTEMPT_COUNT) throw error;
    }
  }
}

const getStatusAddress = ({ template, tile }: PlannedTile) => ({ template, key: getTileKey(tile) });

/** Loads the plan of one layer into the cache, so that a slow layer does not delay the others. */
export class TileLoader {
  private plan: readonly PlannedTile[] = [];
  private readonly controllers = new Map<string, AbortController>();
  private readonly retries = new Map<
    PlannedTile['path'],
    { timer: ReturnType<typeof setTimeout>; planned: PlannedTile }
  >();

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
  ) {}

  setPlan(plan: readonly PlannedTile[]): void {
    this.plan = plan;
    // Reading a tile marks it as recently used, so that the cache evicts only tiles outside the plans.
    for (const planned of plan) getTileCache(this.services).get(planned);
    this.startLoads();
  }

  abortUnplannedLoads(): void {
    for (const [path, controller] of this.controllers) if (!this.isPlanned(path)) controller.abort();
  }

  /** Ends the delay of every failed tile. */
  retryFailedTiles(): void {
    for (const { planned } of [...this.retries.values()]) this.endRetryDelay(planned);
    this.startLoads();
  }

  private isPlanned(path: string): boolean {
    return this.plan.some((planned) => planned.path === path);
  }

  private getStatus({ template, tile }: PlannedTile) {
    return selectTileStatuses(this.store.getState(), template)?.[getTileKey(tile)];
  }

  /** Prefetching starts once the displayed frame has loaded, and stops while that frame fails. */
  private startLoads(): void {
    const missingTiles = this.plan.filter((planned) => this.getStatus(planned) !== 'loaded');
    const urgentTiles = missingTiles.filter((planned) => !planned.isPrefetch);
    const isBlocked = urgentTiles.some((planned) => planned === this.plan[0] || !this.getStatus(planned));
    for (const planned of isBlocked ? urgentTiles : missingTiles) {
      if (this.controllers.size >= CONCURRENT_LOAD_COUNT) return;
      if (!this.controllers.has(planned.path) && !this.retries.has(planned.path)) void this.load(planned);
    }
  }

  private async load(planned: PlannedTile): Promise<void> {
    const { dispatch } = this.store;
    const address = getStatusAddress(planned);
    const controller = new AbortController();
    this.controllers.set(planned.path, controller);
    try {
      const content = await loadTile(this.services, planned, controller.signal);
      getTileCache(this.services).add(planned, content, () => dispatch(removeTileStatus(address)));
      dispatch(setTileStatus({ ...address, status: 'loaded' }));
    } catch (error) {
      if (controller.signal.aborted) {
        dispatch(removeTileStatus(address));
      } else {
        this.delayRetry(planned);
        dispatch(setTileStatus({ ...address, status: toApiFailure(error) }));
      }
    }
    this.controllers.delete(planned.path);
    this.startLoads();
  }

  private delayRetry(planned: PlannedTile): void {
    const timer = setTimeout(() => {
      this.endRetryDelay(planned);
      this.startLoads();
    }, RETRY_DELAY_MS);
    this.retries.set(planned.path, { timer, planned });
  }

  /** A planned tile keeps its failure during the retry, so that the status does not flicker. */
  private endRetryDelay(planned: PlannedTile): void {
    clearTimeout(this.retries.get(planned.path)?.timer);
    this.retries.delete(planned.path);
    if (!this.isPlanned(planned.path)) this.store.dispatch(removeTileStatus(getStatusAddress(planned)));
  }
}
