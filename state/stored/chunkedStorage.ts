import type { Storage } from 'redux-persist';

/** Android cannot read a record above 2 MB, which the alerts of a hurricane landfall, or 100 long palettes, can exceed. */
export const CHUNK_LENGTH = 1_000_000;

const getChunkKey = (key: string, index: number) => (index === 0 ? key : `${key}:${index}`);

/** Stores a record in chunks. The first chunk that is shorter than CHUNK_LENGTH ends it. */
export function createChunkedStorage(storage: Storage): Storage {
  async function readChunks(key: string, index: number): Promise<string | null> {
    const chunk: string | null = await storage.getItem(getChunkKey(key, index));
    return chunk?.length === CHUNK_LENGTH ? chunk + ((await readChunks(key, index + 1)) ?? '') : chunk;
  }

  return {
    getItem: (key) => readChunks(key, 0),
    setItem(key, value: string) {
      const chunkCount = Math.floor(value.length / CHUNK_LENGTH) + 1;
      const writes = Array.from({ length: chunkCount }, (_, index) =>
        storage.setItem(
          getChunkKey(key, index),
          value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
        ),
      );
      return Promise.all([...writes, storage.removeItem(getChunkKey(key, chunkCount))]);
    },
    removeItem: (key) => storage.removeItem(key),
  };
}
