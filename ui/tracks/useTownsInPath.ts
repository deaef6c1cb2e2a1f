import { useEffect, useState } from 'react';

import { getNearestWorldCopy, getWorldSize, toMercator, type Viewport } from '@/core/geo/mercator';
import type { MovingStorm } from '@/core/tracks/arrival';
import { findTownsInPath, getPathEnd, type PathOrigin, type TownArrival } from '@/core/tracks/towns';
import { useAppStore } from '@/state/hooks';

import { connectTileCache } from '../basemap/TileCache';
import { useHost } from '../root/HostContext';

/** The tiles of this zoom hold every town. */
const TOWN_ZOOM = 9;

/** The cache adds a margin around the viewport that is wider than the path. */
function getPathViewport(storm: MovingStorm): Viewport {
  const [start, end] = [toMercator(storm), toMercator(getPathEnd(storm))];
  const [endX, worldSize] = [getNearestWorldCopy(end.x, start.x), getWorldSize(TOWN_ZOOM)];
  return {
    x: (start.x + endX) / 2,
    y: (start.y + end.y) / 2,
    zoom: TOWN_ZOOM,
    width: Math.abs(endX - start.x) * worldSize,
    height: Math.abs(end.y - start.y) * worldSize,
  };
}

/** Reads the bundled base map. Null until it has opened. `origins` must keep their identity. */
export function useTownsInPath(origins: PathOrigin[]): TownArrival[] | null {
  const store = useAppStore();
  const { services, typefaces } = useHost();
  const [towns, setTowns] = useState<TownArrival[] | null>(null);
  useEffect(() => {
    const findTowns = () => {
      const tiles = origins.flatMap((origin) => cache.getVisibleTiles(getPathViewport(origin)));
      setTowns(findTownsInPath(origins, [...new Set(tiles.map((tile) => tile.labels))].flat()));
    };
    const cache = connectTileCache({ store, services, typefaces, redraw: findTowns });
  }, [store, services, typefaces, origins]);
  return towns;
}
