import { Skia, type SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import { getTileKey, getTileLevel, openArchive, type TileArchive } from '@/core/basemap/archive';
import { decodeTile, type MapLabel, POLYGON_LAYERS, type ShapeLayer } from '@/core/basemap/tile';
import type { Point, Viewport } from '@/core/geo/mercator';
import { getScreenTiles, type ScreenTile, type TileAddress } from '@/core/geo/tiles';
import type { BasemapService } from '@/services/basemap';

import { type MapLayerContext, OVERSCAN_PT } from '../map/mapLayer';

/** Three times what the largest tablet draws at once. */
const MAX_TILE_COUNT = 96;

export interface CachedTile {
  extent: number;
  paths: Map<ShapeLayer, SkPath>;
  labels: MapLabel[];
}

export interface VisibleTile extends Omit<CachedTile, 'extent'> {
  /** The part of the screen that the tile fills. */
  clip: ScreenTile['rect'];
  /** Screen position of the paths' origin. It lies outside `clip` when an ancestor tile stands in. */
  origin: Point;
  /** Screen points per path unit. */
  scale: number;
}

function createPath(layer: ShapeLayer, lines: Point[][]): SkPath {
  const builder = Skia.PathBuilder.Make();
  const isClosed = POLYGON_LAYERS.includes(layer);
  for (const line of lines) builder.addPoly(line, isClosed);
  const path = builder.detach();
  builder.dispose();
  return path;
}

export function createCachedTile(bytes: Uint8Array, address: TileAddress): CachedTile {
  const { extent, shapes, labels } = decodeTile(bytes, address);
  return {
    extent,
    labels,
    paths: new Map(shapes.map(({ layer, lines }) => [layer, createPath(layer, lines)])),
  };
}

export function disposeCachedTile({ paths }: CachedTile): void {
  paths.forEach((path) => path.dispose());
}

/** Reads each tile of the bundled archive when it first comes into view, and keeps it as Skia paths. */
export class TileCache {
  /** Resolves once `getVisibleTiles` has an archive to read. */
  readonly opened: Promise<void>;
  private archive: TileArchive | null = null;
  private readonly tiles = new LRUCache<number, CachedTile>({
    max: MAX_TILE_COUNT,
    dispose: disposeCachedTile,
  });

  constructor(service: BasemapService) {
    this.opened = service.openFile().then((readBytes) => {
      this.archive = openArchive(readBytes);
    });
  }

  getVisibleTiles(viewport: Viewport): VisibleTile[] {
    const { archive } = this;
    if (!archive) return [];
    return getScreenTiles(viewport, getTileLevel(viewport.zoom), OVERSCAN_PT).map(({ rect, ...address }) => {
      const stored = archive.findStoredTile(address);
      const { extent, paths, labels } = this.getTile(archive, stored);
      const span = 2 ** (address.z - stored.z);
      const origin = {
        x: rect.x - (address.x % span) * rect.width,
        y: rect.y - (address.y % span) * rect.height,
      };
      return { paths, labels, clip: rect, origin, scale: (rect.width * span) / extent };
    });
  }

  private getTile(archive: TileArchive, address: TileAddress): CachedTile {
    const cached = this.tiles.get(getTileKey(address));
    if (cached) return cached;
    const tile = createCachedTile(archive.readTile(address), address);
    this.tiles.set(getTileKey(address), tile);
    return tile;
  }
}

const cachesByService = new WeakMap<BasemapService, TileCache>();

/** Returns the cache that all maps share, and draws the calling layer again once it has opened. */
export function connectTileCache({ services: { basemap }, redraw }: MapLayerContext): TileCache {
  const cache = cachesByService.get(basemap) ?? new TileCache(basemap);
  cachesByService.set(basemap, cache);
  void cache.opened.then(redraw);
  return cache;
}
