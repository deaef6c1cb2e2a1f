import { Asset } from 'expo-asset';

import archiveModule from '@/assets/basemap/tiles.db';
import type { BasemapService } from '@/services/basemap';

/** A browser has no file handles, so it holds the whole archive in memory. */
export const browserBasemap: BasemapService = {
  async openFile() {
    const response = await fetch(Asset.fromModule(archiveModule).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return (offset, byteCount) => bytes.subarray(offset, offset + byteCount);
  },
};
