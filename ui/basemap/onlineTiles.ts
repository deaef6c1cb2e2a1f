import { Skia, type SkImage } from '@shopify/react-native-skia';

import { getRoadLevel } from '@/core/basemap/onlineTiles';
import type { Viewport } from '@/core/geo/mercator';
import { getTilePatches } from '@/core/grids/tiles';
import type { Services } from '@/services/types';
import { OnlineTileLoader, type TileFormat } from '@/state/basemap/OnlineTileLoader';
import type { AppStore } from '@/state/store';

import { OVERSCAN_PT } from '../map/mapLayer';
import { type CachedTile, createCachedTile, disposeCachedTile, type VisibleTile } from './TileCache';

const IMAGERY_FORMAT: TileFormat<SkImage> = {
  baseMap: 'satellite',
  pathPrefix: '/basemap/imagery',
  maxTileCount: 224,
  decodeTile(bytes) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new Error(`The ${bytes.length} bytes are not an image`);
    return image;
  },
  disposeTile: (image) => image.dispose(),
};

const ROAD_FORMAT: TileFormat<CachedTile> = {
  baseMap: 'transportation',
  pathPrefix: '/basemap/roads',
  maxTileCount: 64,
  decodeTile(bytes, address) {
    const tile = createCachedTile(bytes, address);
    if (!tile.paths.has('coverage')) throw new Error(`The ${bytes.length} bytes have no coverage layer`);
    return tile;
  },
  disposeTile: disposeCachedTile,
};

interface OnlineTiles {
  imagery: OnlineTileLoader<SkImage>;
  roads: OnlineTileLoader<CachedTile>;
}

const tilesByStore = new WeakMap<AppStore, OnlineTiles>();

/** All maps share these tiles. */
export function getOnlineTiles({ store, services }: { store: AppStore; services: Services }): OnlineTiles {
  const tiles = tilesByStore.get(store) ?? {
    imagery: new OnlineTileLoader(store, services, IMAGERY_FORMAT),
    roads: new OnlineTileLoader(store, services, ROAD_FORMAT),
  };
  tilesByStore.set(store, tiles);
  return tiles;
}

/** The loaded road tiles in view, while the transportation style is active. Requests nothing. */
export function getVisibleRoadTiles(roads: OnlineTiles['roads'], viewport: Viewport): VisibleTile[] {
  const level = getRoadLevel(viewport.zoom);
  if (level === null || !roads.isActive()) return [];
  const patches = getTilePatches(viewport, level, OVERSCAN_PT, (tile) => roads.getTile(tile) !== undefined);
  return patches.flatMap(({ source, clip }) => {
    const tile = roads.getTile(source);
    return tile ? { ...tile, clip, origin: source.rect, scale: source.rect.width / tile.extent } : [];
  });
}
