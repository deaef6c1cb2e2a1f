import { statSync } from 'node:fs';

import { getTileKey, getTileLevel, openArchive } from '@/core/basemap/archive';

import { ARCHIVE_PATH } from '../../support/fakeBasemap';

const WORLD = { z: 0, x: 0, y: 0 };
const LAND = { z: 1, x: 0, y: 1 };
const WATER = { z: 1, x: 1, y: 1 };

function createArchiveBytes() {
  const index = Uint32Array.from([3, ...[WORLD, LAND, WATER].map(getTileKey), 32, 34, 37, 37]);
  return Uint8Array.from([...new Uint8Array(index.buffer), 1, 2, 3, 4, 5]);
}

const openBytes = (bytes: Uint8Array) =>
  openArchive((offset, byteCount) => bytes.subarray(offset, offset + byteCount));

test('reads the bytes of one tile', () => {
  expect([...openBytes(createArchiveBytes()).readTile(LAND)]).toEqual([3, 4, 5]);
});

test('an empty tile counts as stored', () => {
  expect(openBytes(createArchiveBytes()).findStoredTile(WATER)).toEqual(WATER);
});

test('finds the nearest stored ancestor of a missing tile', () => {
  expect(openBytes(createArchiveBytes()).findStoredTile({ z: 3, x: 3, y: 5 })).toEqual(LAND);
});

test('reading a missing tile names its address', () => {
  expect(() => openBytes(createArchiveBytes()).readTile({ z: 3, x: 3, y: 5 })).toThrow('3/3/5');
});

test('rejects a truncated index', () => {
  expect(() => openBytes(createArchiveBytes().slice(0, 10))).toThrow('truncated');
});

test.each([
  [2.5, 2],
  [7.4, 6],
  [7.5, 7],
  [14, 8],
])('zoom %d uses level %d', (zoom, expectedLevel) => {
  expect(getTileLevel(zoom)).toBe(expectedLevel);
});

test('the bundled archive is at most 15 MB', () => {
  expect(statSync(ARCHIVE_PATH).size).toBeLessThanOrEqual(15_000_000);
});
