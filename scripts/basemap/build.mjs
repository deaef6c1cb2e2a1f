import { Buffer } from 'node:buffer';
import { writeFile } from 'node:fs/promises';

import { readBoundarySources } from './boundaries.mjs';
import { readPlaceSources } from './places.mjs';
import { MAX_LEVEL } from './regions.mjs';
import { readRoadSources } from './roads.mjs';
import { readTerrainSources } from './terrain.mjs';
import { encodeLevel } from './tiles.mjs';

const OUTPUT_URL = new URL('../../assets/basemap/tiles.db', import.meta.url);
const MAX_ARCHIVE_BYTE_COUNT = 15_000_000;

/** Writes the layout that core/basemap/archive.ts documents and reads. */
function packArchive(tiles) {
  const keys = tiles.map(({ level, x, y }) => (level << 16) | (x << 8) | y);
  const offsets = [4 * (2 * tiles.length + 2)];
  for (const { bytes } of tiles) offsets.push(offsets.at(-1) + bytes.length);
  const index = Uint32Array.from([tiles.length, ...keys, ...offsets]);
  return Buffer.concat([Buffer.from(index.buffer), ...tiles.map(({ bytes }) => bytes)]);
}

const dataDirectory = process.argv[2];
if (!dataDirectory) throw new Error('Usage: npm run build -- DATA_DIRECTORY');

const sources = [
  ...(await readTerrainSources(dataDirectory)),
  ...(await readBoundarySources(dataDirectory)),
  ...(await readRoadSources(dataDirectory)),
  ...(await readPlaceSources(dataDirectory)),
];
const tiles = [];
for (let level = 0; level <= MAX_LEVEL; level++) {
  const levelTiles = encodeLevel(sources, level);
  const byteCount = levelTiles.reduce((sum, { bytes }) => sum + bytes.length, 0);
  console.log(`Level ${level}: ${levelTiles.length} tiles, ${byteCount} bytes`);
  tiles.push(...levelTiles);
}
const archive = packArchive(tiles);
if (archive.length > MAX_ARCHIVE_BYTE_COUNT) {
  throw new Error(`The archive has ${archive.length} bytes; the limit is ${MAX_ARCHIVE_BYTE_COUNT}`);
}
await writeFile(OUTPUT_URL, archive);
