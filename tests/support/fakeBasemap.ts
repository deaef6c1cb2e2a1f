import { readFileSync } from 'node:fs';

import type { BasemapService } from '@/services/basemap';

export const ARCHIVE_PATH = 'assets/basemap/tiles.db';

/** Reads the bundled archive with Node's file API. */
export const createFakeBasemap = (): BasemapService => ({
  async openFile() {
    const bytes = readFileSync(ARCHIVE_PATH);
    return (offset, byteCount) => new Uint8Array(bytes.subarray(offset, offset + byteCount));
  },
});
