import type { LatLon } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import { getDefaultName } from '@/core/savedLocations/locations';

import { connectTileCache } from '../basemap/TileCache';
import { createOffscreenContext, type LayerDependencies } from '../snapshot/drawLayers';

/** The tiles of this zoom hold every town. The cache adds a margin around the viewport. */
const SEARCH_VIEWPORT = { zoom: 9, width: 100, height: 100 };

/** Reads the nearest town from the bundled base map, so that no request reveals `position`. */
export async function findDefaultName(dependencies: LayerDependencies, position: LatLon): Promise<string> {
  const cache = connectTileCache(await createOffscreenContext(dependencies));
  const tiles = cache.getVisibleTiles({ ...toMercator(position), ...SEARCH_VIEWPORT });
  return getDefaultName(
    tiles.flatMap((tile) => tile.labels),
    position,
  );
}
