import type { FileStore } from '@/services/fileCache';

export function createBrowserFileStore(cacheName: string): FileStore {
  const openCache = () => caches.open(cacheName);
  const findFile = async (name: string) => (await openCache()).match(`/${name}`);
  // A phone knows at once whether a file exists.
  const namesLoaded = openCache()
    .then((cache) => cache.keys())
    .then((requests) => new Set(requests.map((request) => new URL(request.url).pathname.slice(1))));
  const describeFile = async (name: string) => ({
    name,
    byteCount: (await (await findFile(name))?.blob())?.size ?? 0,
  });
  return {
    listFiles: async () => Promise.all([...(await namesLoaded)].map(describeFile)),
    async readFile(name) {
      const response = (await namesLoaded).has(name) && (await findFile(name));
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async writeFile(name, bytes) {
      await (await openCache()).put(`/${name}`, new Response(bytes.slice()));
      (await namesLoaded).add(name);
    },
    async deleteFile(name) {
      (await namesLoaded).delete(name);
      await (await openCache()).delete(`/${name}`);
    },
  };
}
