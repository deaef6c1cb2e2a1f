import type { TileAddress } from '../geo/tiles';

const MAX_LEVEL = 8;
const WORD_BYTE_COUNT = 4;

/** Synchronous, so that a redraw never shows a gap while a tile loads. */
export type ReadBytes = (offset: number, byteCount: number) => Uint8Array;

export interface TileArchive {
  /** Returns `address` or, outside the detailed regions, its nearest stored ancestor. */
  findStoredTile(address: TileAddress): TileAddress;
  /** Returns the Mapbox Vector Tile at a stored address. Open water has no bytes. */
  readTile(address: TileAddress): Uint8Array;
}

/** Returns the level whose tiles are 362 to 724 points wide at `zoom`; the last level is magnified further. */
export function getTileLevel(zoom: number): number {
  return Math.min(MAX_LEVEL, Math.floor(zoom - 0.5));
}

export function getTileKey({ z, x, y }: TileAddress): number {
  return (z << 16) | (x << 8) | y;
}

function readWords(readBytes: ReadBytes, wordOffset: number, wordCount: number): Uint32Array {
  const byteCount = wordCount * WORD_BYTE_COUNT;
  const bytes = readBytes(wordOffset * WORD_BYTE_COUNT, byteCount);
  if (bytes.length !== byteCount) {
    throw new Error(`The base map index is truncated: read ${bytes.length} of ${byteCount} bytes`);
  }
  return new Uint32Array(bytes.slice().buffer);
}

/**
 * Reads the index of an archive. Its layout, in little-endian uint32, is the tile count, one key per tile,
 * one byte offset per tile and the file's length. The tiles follow uncompressed, because Hermes inflates slowly.
 */
export function openArchive(readBytes: ReadBytes): TileArchive {
  const [tileCount = 0] = readWords(readBytes, 0, 1);
  const words = readWords(readBytes, 1, 2 * tileCount + 1);
  const keys = words.subarray(0, tileCount);
  const offsets = words.subarray(tileCount);

  function findStoredTile(address: TileAddress): TileAddress {
    if (address.z === 0 || keys.includes(getTileKey(address))) return address;
    return findStoredTile({ z: address.z - 1, x: address.x >> 1, y: address.y >> 1 });
  }

  function readTile(address: TileAddress): Uint8Array {
    const index = keys.indexOf(getTileKey(address));
    const [start, end] = [offsets[index], offsets[index + 1]];
    if (start === undefined || end === undefined) {
      throw new Error(`The base map has no tile ${address.z}/${address.x}/${address.y}`);
    }
    return readBytes(start, end - start);
  }

  return { findStoredTile, readTile };
}
