import { LRUCache } from 'lru-cache';

export const MAX_CACHE_BYTE_COUNT = 300 * 1024 * 1024;

export interface FileStore {
  /** Oldest first. */
  listFiles(): Promise<{ name: string; byteCount: number }[]>;
  /** Null for a missing file, without a turn of the event loop, in which a render could delay its download. */
  readFile(name: string): Promise<Uint8Array | null>;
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
  let indexLoaded: Promise<void> | undefined;

  async function loadIndex(): Promise<void> {
    const files = await store.listFiles().catch(() => []);
    const readNames = [...byteCounts.rkeys()];
    for (const { name, byteCount } of files) byteCounts.set(name, byteCount);
    for (const name of readNames) byteCounts.get(name);
  }

  return {
    async read(key) {
      const name = getFileName(key);
      const bytes = await store.readFile(name).catch(() => null);
      if (bytes) byteCounts.set(name, bytes.length);
      return bytes;
    },
    async write(key, bytes) {
      // Only eviction needs the index, and listing thousands of files would delay the first frame of a launch.
      await (indexLoaded ??= loadIndex());
      const name = getFileName(key);
      await store.writeFile(name, bytes).then(
        () => byteCounts.set(name, bytes.length),
        () => {},
      );
    },
  };
}
