import type { FileStore } from '@/services/fileCache';

export function createBrowserFileStore(cacheName: string): FileStore {
  const openCache = () => caches.open(cacheName);
  const readFile = async (name: string) => {
    const response = await (await openCache()).match(`/${name}`);
    if (!response) throw new Error(`${name} is not in the cache ${cacheName}`);
    return response;
  };
  return {
    async listFiles() {
      const names = (await (await openCache()).keys()).map((request) =>
        new URL(request.url).pathname.slice(1),
      );
      return Promise.all(
        names.map(async (name) => ({ name, byteCount: (await (await readFile(name)).blob()).size })),
      );
    },
    readFile: async (name) => new Uint8Array(await (await readFile(name)).arrayBuffer()),
    writeFile: async (name, bytes) => (await openCache()).put(`/${name}`, new Response(bytes.slice())),
    deleteFile: async (name) => void (await (await openCache()).delete(`/${name}`)),
  };
}
