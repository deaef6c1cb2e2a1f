import type { Viewport } from '../geo/mercator';
import { getScreenTiles, type TileAddress } from '../geo/tiles';

/** For privacy: a request never names an area smaller than this level's tile, about 8 km wide. */
const MAX_IMAGERY_LEVEL = 12;
/** Finer imagery exists only in the United States. */
const MAX_GLOBAL_IMAGERY_LEVEL = 8;
const PREVIEW_LEVEL_COUNT = 2;
const MIN_ROAD_LEVEL = 7;
const MAX_ROAD_LEVEL = 11;

/** Returns the level whose tiles are 128 to 256 points wide at `zoom`. */
export function getImageryLevel(zoom: number): number {
  return Math.min(MAX_IMAGERY_LEVEL, Math.ceil(zoom));
}

/** Returns null at a zoom where the bundled roads are detailed enough. */
export function getRoadLevel(zoom: number): number | null {
  const level = Math.min(MAX_ROAD_LEVEL, Math.floor(zoom - 0.5));
  return level >= MIN_ROAD_LEVEL ? level : null;
}

/** Coarse tiles come first. They fill the screen sooner, and stand in where a finer tile is missing. */
export function listImageryTiles(viewport: Viewport, marginPt: number): TileAddress[] {
  const level = getImageryLevel(viewport.zoom);
  return [
    ...getScreenTiles(viewport, Math.max(0, level - PREVIEW_LEVEL_COUNT), marginPt),
    ...getScreenTiles(viewport, Math.min(level, MAX_GLOBAL_IMAGERY_LEVEL)),
    ...getScreenTiles(viewport, level),
  ];
}

export function listRoadTiles(viewport: Viewport): TileAddress[] {
  const level = getRoadLevel(viewport.zoom);
  return level === null ? [] : getScreenTiles(viewport, level);
}
