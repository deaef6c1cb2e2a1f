import { LRUCache } from 'lru-cache';

import type { TileAddress } from '@/core/geo/tiles';
import { SECOND_MS } from '@/core/time';
import { toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

import { selectIsConnected, selectIsForeground } from '../device';
import { type BaseMap, selectBaseMap } from '../settings';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';

const CONCURRENT_LOAD_COUNT = 4;
const RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_MISSING_TILE_COUNT = 2000;

export type OnlineMapStatus = 'ready' | 'failed' | 'outOfCoverage';

export interface TileFormat<Content> {
  baseMap: BaseMap;
  pathPrefix: string;
  /** More than the largest screen requests at once. */
  maxTileCount: number;
  /** Throws for bytes that are not a tile, such as a captive portal's page. */
  decodeTile(bytes: Uint8Array, tile: TileAddress): Content;
  disposeTile(content: Content): void;
}

/** Loads the tiles that the maps request, from the file cache or else the server, while its style is active. */
export class OnlineTileLoader<Content extends object> {
  private readonly contents: LRUCache<string, Content>;
  private readonly missingPaths = new LRUCache<string, true>({ max: MAX_MISSING_TILE_COUNT });
  private readonly failedPaths = new Set<string>();
  private readonly delayedPaths = new Set<string>();
  private readonly loadingPaths = new Set<string>();
  private readonly requests = new Map<object, readonly TileAddress[]>();
  private readonly listeners = new Set<() => void>();
  private readonly statusListeners = new Set<() => void>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
    private readonly format: TileFormat<Content>,
  ) {
    this.contents = new LRUCache({
      max: format.maxTileCount,
      dispose: (content) => format.disposeTile(content),
    });
  }

  isActive(state: RootState = this.store.getState()): boolean {
    return selectBaseMap(state) === this.format.baseMap;
  }

  getTile(tile: TileAddress): Content | undefined {
    return this.contents.get(this.getPath(tile));
  }

  getStatus(): OnlineMapStatus {
    const paths = this.listRequestedTiles().map((tile) => this.getPath(tile));
    if (paths.some((path) => this.failedPaths.has(path))) return 'failed';
    return paths.some((path) => this.missingPaths.has(path)) ? 'outOfCoverage' : 'ready';
  }

  /** `listener` runs when a tile has loaded, and when the style is switched on or off. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    let wasActive = this.isActive();
    const stopWatching = this.store.subscribe(() => {
      if (this.isActive() === wasActive) return;
      wasActive = !wasActive;
      listener();
    });
    return combineSubscriptions(stopWatching, () => this.listeners.delete(listener));
  }

  subscribeToStatus(listener: () => void): Unsubscribe {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  /** Opens the request of one map. `setTiles` replaces its tiles, most urgent first. */
  openRequest(): { setTiles(tiles: readonly TileAddress[]): void; close: Unsubscribe } {
    const key = {};
    const selectRetryTrigger = (state: RootState) => [selectIsConnected(state), selectIsForeground(state)];
    const stopWatching = watchState(this.store, selectRetryTrigger, () => this.endRetryDelay());
    return {
      setTiles: (tiles) => {
        this.requests.set(key, tiles);
        this.startLoads();
      },
      close: combineSubscriptions(stopWatching, () => this.requests.delete(key)),
    };
  }

  private getPath({ z, x, y }: TileAddress): string {
    return `${this.format.pathPrefix}/${z}/${x}/${y}`;
  }

  private listRequestedTiles(): TileAddress[] {
    return [...this.requests.values()].flat().slice(0, this.format.maxTileCount);
  }

  private startLoads(): void {
    this.statusListeners.forEach((listener) => listener());
    if (!this.isActive() || !selectIsForeground(this.store.getState())) return;
    const excluded = [this.loadingPaths, this.delayedPaths, this.missingPaths];
    // Reading a tile marks it as recently used, so that no requested tile is evicted for another.
    for (const tile of this.listRequestedTiles().filter((requested) => !this.getTile(requested))) {
      if (this.loadingPaths.size >= CONCURRENT_LOAD_COUNT) return;
      if (!excluded.some((paths) => paths.has(this.getPath(tile)))) void this.loadTile(tile);
    }
  }

  private async readTile(tile: TileAddress): Promise<Content> {
    const { api, fileCache } = this.services;
    const url = this.getPath(tile);
    const decodeCached = (cached: Uint8Array | null) => cached && this.format.decodeTile(cached, tile);
    const cachedContent = await fileCache
      .read(url)
      .then(decodeCached)
      .catch(() => null);
    if (cachedContent) return cachedContent;
    const { data } = await api.send<ArrayBuffer>({ url, responseType: 'arraybuffer', requiresTier: true });
    const bytes = new Uint8Array(data);
    const content = this.format.decodeTile(bytes, tile);
    void fileCache.write(url, bytes);
    return content;
  }

  private async loadTile(tile: TileAddress): Promise<void> {
    const path = this.getPath(tile);
    this.loadingPaths.add(path);
    try {
      this.contents.set(path, await this.readTile(tile));
      this.failedPaths.delete(path);
      this.listeners.forEach((listener) => listener());
    } catch (error) {
      this.recordFailure(path, toApiFailure(error).kind === 'gap');
    }
    this.loadingPaths.delete(path);
    this.startLoads();
  }

  private recordFailure(path: string, isMissing: boolean): void {
    if (isMissing) {
      this.failedPaths.delete(path);
      this.missingPaths.set(path, true);
      return;
    }
    this.failedPaths.add(path);
    this.delayedPaths.add(path);
    this.retryTimer ??= setTimeout(() => this.endRetryDelay(), RETRY_DELAY_MS);
  }

  /** A tile stays failed during its retry, so that the status does not flicker. */
  private endRetryDelay(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.delayedPaths.clear();
    this.startLoads();
  }
}
