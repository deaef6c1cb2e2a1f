import { LRUCache } from 'lru-cache';

import type { TileAddress } from '@/core/geo/tiles';
import type { Isoline } from '@/core/grids/isolines';
import { getTilePath } from '@/core/grids/tiles';
import type { Services } from '@/services/types';

export type TileType = 'codes' | 'isolines';

/** A tile of codes is 256 KiB, so 224 of them are 56 MiB. */
export const MAX_TILE_COUNTS: Record<TileType, number> = { codes: 224, isolines: 512 };

export interface TileRequest {
  type: TileType;
  template: string;
  tile: TileAddress;
}

export type TileContent = Uint8Array | Isoline[];

interface Entry {
  content: TileContent;
  onEvict: () => void;
}

function createEntries(type: TileType) {
  const disposeAfter = ({ onEvict }: Entry) => onEvict();
  return new LRUCache<string, Entry>({ max: MAX_TILE_COUNTS[type], noDisposeOnSet: true, disposeAfter });
}

/** The tiles in memory, outside the store. The least recently used ones are evicted first. */
export class TileCache {
  private readonly entries = { codes: createEntries('codes'), isolines: createEntries('isolines') };

  add({ type, template, tile }: TileRequest, content: TileContent, onEvict: () => void): void {
    this.entries[type].set(getTilePath(template, tile), { content, onEvict });
  }

  get({ type, template, tile }: TileRequest): TileContent | undefined {
    return this.entries[type].get(getTilePath(template, tile))?.content;
  }

  getCodes(template: string, tile: TileAddress): Uint8Array | undefined {
    return this.get({ type: 'codes', template, tile }) as Uint8Array | undefined;
  }

  getIsolines(template: string, tile: TileAddress): Isoline[] | undefined {
    return this.get({ type: 'isolines', template, tile }) as Isoline[] | undefined;
  }
}

const caches = new WeakMap<Services, TileCache>();

/** The loader, the map and the Inspector share one cache. */
export function getTileCache(services: Services): TileCache {
  const cache = caches.get(services) ?? new TileCache();
  caches.set(services, cache);
  return cache;
}
