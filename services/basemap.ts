import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import archiveModule from '@/assets/basemap/tiles.db';
import type { ReadBytes } from '@/core/basemap/archive';

export interface BasemapService {
  /** Opens the tile archive for the lifetime of the app. */
  openFile(): Promise<ReadBytes>;
}

export const bundledBasemap: BasemapService = {
  async openFile() {
    const asset = await Asset.fromModule(archiveModule).downloadAsync();
    // The default mode also asks for write access, which the app bundle refuses.
    const handle = new File(asset.localUri ?? asset.uri).open(FileMode.ReadOnly);
    return (offset, byteCount) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    };
  },
};
