import type { Point, Viewport } from '../geo/mercator';
import { getScreenTiles, type ScreenTile, type TileAddress } from '../geo/tiles';

/** Codes along each side of a tile. */
export const TILE_SIZE = 512;
export const PADDED_TILE_SIZE = TILE_SIZE + 2;
export const NO_COVERAGE_CODE = 0;
export const FIRST_VALUE_CODE = 2;

export type IsTileLoaded = (tile: TileAddress) => boolean;

/** The part `clip` of the screen, drawn from the loaded tile `source`. */
export interface TilePatch {
  source: ScreenTile;
  clip: ScreenTile['rect'];
}

/** Returns the tile zoom at which one code is about one point wide. */
export function getTileZoom(cameraZoom: number, maxZoom: number): number {
  return Math.max(0, Math.min(maxZoom, Math.round(cameraZoom - 1)));
}

/** Barbs and the surroundings of the viewport need little detail. */
export function getCoarseZoom(tileZoom: number): number {
  return Math.max(0, tileZoom - 2);
}

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

export function getTilePath(template: string, tile: TileAddress): string {
  return template.replace('{z}/{x}/{y}', getTileKey(tile));
}

/** Returns the tile at a Web Mercator point, and the index of the point's code in it. */
export function locateCode(point: Point, z: number): { tile: TileAddress; index: number } {
  const size = TILE_SIZE * 2 ** z;
  const column = Math.floor((point.x - Math.floor(point.x)) * size) % size;
  const row = Math.max(0, Math.min(size - 1, Math.floor(point.y * size)));
  return {
    tile: { z, x: Math.floor(column / TILE_SIZE), y: Math.floor(row / TILE_SIZE) },
    index: (row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE),
  };
}

/** Reads the most detailed loaded tile of zoom `maxZoom` or lower. */
export function sampleCode(
  getCodes: (tile: TileAddress) => Uint8Array | undefined,
  point: Point,
  maxZoom: number,
): number | undefined {
  for (let z = maxZoom; z >= 0; z--) {
    const { tile, index } = locateCode(point, z);
    const codes = getCodes(tile);
    if (codes) return codes[index];
  }
  return undefined;
}

function getParent({ z, x, y, rect }: ScreenTile): ScreenTile {
  const size = rect.width;
  const origin = { x: rect.x - (x % 2) * size, y: rect.y - (y % 2) * size };
  return { z: z - 1, x: x >> 1, y: y >> 1, rect: { ...origin, width: 2 * size, height: 2 * size } };
}

function getChildren({ z, x, y, rect }: ScreenTile): ScreenTile[] {
  const size = rect.width / 2;
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({
      z: z + 1,
      x: 2 * x + column,
      y: 2 * y + row,
      rect: { x: rect.x + column * size, y: rect.y + row * size, width: size, height: size },
    })),
  );
}

/** Returns `tile` if it is loaded, or else its nearest loaded ancestor. */
export function findSourceTile(tile: ScreenTile, isLoaded: IsTileLoaded): ScreenTile | undefined {
  if (isLoaded(tile)) return tile;
  return tile.z > 0 ? findSourceTile(getParent(tile), isLoaded) : undefined;
}

/** Covers the viewport without overlap. An ancestor, or else the children, replace a tile that is not loaded. */
export function getTilePatches(
  viewport: Viewport,
  z: number,
  marginPt: number,
  isLoaded: IsTileLoaded,
): TilePatch[] {
  return getScreenTiles(viewport, z, marginPt).flatMap((tile) => {
    const source = findSourceTile(tile, isLoaded);
    if (source) return [{ source, clip: tile.rect }];
    return getChildren(tile)
      .filter(isLoaded)
      .map((child) => ({ source: child, clip: child.rect }));
  });
}

/** Returns the 3 x 3 tiles around `tile`, row by row. Columns wrap at the antimeridian. */
export function getNeighborhood({ z, x, y }: TileAddress): TileAddress[] {
  const tileCount = 2 ** z;
  return [-1, 0, 1].flatMap((row) =>
    [-1, 0, 1].map((column) => ({ z, x: (x + column + tileCount) % tileCount, y: y + row })),
  );
}

/**
 * Adds a border of one code from the adjacent tiles, so that interpolation has no seam.
 * `neighborhood` is in the order of `getNeighborhood`. The tile's own edge replaces an absent neighbour.
 */
export function padCodes(codes: Uint8Array, neighborhood: readonly (Uint8Array | undefined)[]): Uint8Array {
  const padded = new Uint8Array(PADDED_TILE_SIZE ** 2);
  const last = TILE_SIZE - 1;
  for (let row = -1; row <= TILE_SIZE; row++) {
    const centerIndex = 4 + 3 * Math.floor(row / TILE_SIZE);
    const [west, center, east] = neighborhood.slice(centerIndex - 1, centerIndex + 2);
    const start = ((row + TILE_SIZE) % TILE_SIZE) * TILE_SIZE;
    const rowStart = center ? start : Math.max(0, Math.min(last, row)) * TILE_SIZE;
    const rowCodes = (center ?? codes).subarray(rowStart, rowStart + TILE_SIZE);
    const offset = (row + 1) * PADDED_TILE_SIZE;
    padded.set(rowCodes, offset + 1);
    padded[offset] = west?.[start + last] ?? rowCodes[0] ?? NO_COVERAGE_CODE;
    padded[offset + TILE_SIZE + 1] = east?.[start] ?? rowCodes[last] ?? NO_COVERAGE_CODE;
  }
  return padded;
}
