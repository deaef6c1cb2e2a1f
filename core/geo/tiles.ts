import { fromMercator, getWorldSize, type Point, type Size, type Viewport } from './mercator';

const PRIVACY_TILE_ZOOM = 5;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface ScreenTile extends TileAddress {
  /** Position and size on the screen, in points. */
  rect: Point & Size;
}

function getTileRange(viewport: Viewport, z: number, marginPt: number) {
  const tileCount = 2 ** z;
  const worldSize = getWorldSize(viewport.zoom);
  const halfWidth = (viewport.width / 2 + marginPt) / worldSize;
  const halfHeight = (viewport.height / 2 + marginPt) / worldSize;
  return {
    left: Math.floor((viewport.x - halfWidth) * tileCount),
    right: Math.ceil((viewport.x + halfWidth) * tileCount),
    top: Math.max(0, Math.floor((viewport.y - halfHeight) * tileCount)),
    bottom: Math.min(tileCount, Math.ceil((viewport.y + halfHeight) * tileCount)),
  };
}

/** Returns the zoom-`z` tiles that touch the viewport and a margin around it. */
export function getScreenTiles(viewport: Viewport, z: number, marginPt = 0): ScreenTile[] {
  const { left, right, top, bottom } = getTileRange(viewport, z, marginPt);
  const tileCount = 2 ** z;
  const worldSize = getWorldSize(viewport.zoom);
  const size = worldSize / tileCount;
  const origin = {
    x: viewport.width / 2 - viewport.x * worldSize,
    y: viewport.height / 2 - viewport.y * worldSize,
  };
  const tiles: ScreenTile[] = [];
  for (let y = top; y < bottom; y++) {
    for (let column = left; column < right; column++) {
      const rect = { x: origin.x + column * size, y: origin.y + y * size, width: size, height: size };
      tiles.push({ z, x: ((column % tileCount) + tileCount) % tileCount, y, rect });
    }
  }
  return tiles;
}

/** Returns "west,south,east,north", snapped outward so that a request never reveals the user's position. */
export function getSnappedBbox(viewport: Viewport): string {
  const { left, right, top, bottom } = getTileRange(viewport, PRIVACY_TILE_ZOOM, 0);
  const tileCount = 2 ** PRIVACY_TILE_ZOOM;
  const northwest = fromMercator({ x: left / tileCount, y: top / tileCount });
  const southeast = fromMercator({ x: right / tileCount, y: bottom / tileCount });
  const isWholeWorld = right - left >= tileCount;
  const west = isWholeWorld ? -180 : northwest.lon;
  const east = isWholeWorld || southeast.lon === -180 ? 180 : southeast.lon;
  return [west, Math.floor(southeast.lat * 100) / 100, east, Math.ceil(northwest.lat * 100) / 100].join(',');
}
