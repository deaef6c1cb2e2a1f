import { LRUCache } from 'lru-cache';

export const MAX_CACHE_BYTE_COUNT = 300 * 1024 * 1024;

export interface FileStore {
  /** Oldest first. */
  listFiles(): Promise<{ name: string; byteCount: number }[]>;
  readFile(name: string): Promise<Uint8Array>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

/** Never rejects: a full disk, or a file that the system has purged, is only a cache miss. */
export interface FileCache {
  read(key: string): Promise<Uint8Array | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
}

const getFileName = (key: string) => key.replace(/[^\w.-]/g, '_');

/** Keeps the most recently used files within `maxByteCount`. */
export function createFileCache(store: FileStore, maxByteCount = MAX_CACHE_BYTE_COUNT): FileCache {
  const byteCounts = new LRUCache<string, number>({
    maxSize: maxByteCount,
    sizeCalculation: (byteCount) => Math.max(1, byteCount),
    noDisposeOnSet: true,
    dispose: (_, name) => void store.deleteFile(name).catch(() => {}),
  });
  const indexLoaded = store.listFiles().then(
    (files) => files.forEach((file) => byteCounts.set(file.name, file.byteCount)),
    () => {},
  );
  return {
    async read(key) {
      await indexLoaded;
      const name = getFileName(key);
      return byteCounts.get(name) === undefined ? null : store.readFile(name).catch(() => null);
    },
    async write(key, bytes) {
      await indexLoaded;
      const name = getFileName(key);
      await store.writeFile(name, bytes).then(
        () => byteCounts.set(name, bytes.length),
        () => {},
      );
    },
  };
}
