import { createFileCache } from '@/services/fileCache';

import { createMemoryFileStore } from '../support/fakeServices';

test('the least recently used file is deleted beyond the size limit', async () => {
  const files = new Map([
    ['a', new Uint8Array(4)],
    ['b', new Uint8Array(4)],
  ]);
  const cache = createFileCache(createMemoryFileStore(files), 10);
  await cache.read('a');
  await cache.write('c', new Uint8Array(4));
  expect([...files.keys()]).toEqual(['a', 'c']);
});

test('a full disk is a cache miss', async () => {
  const cache = createFileCache({
    ...createMemoryFileStore(),
    writeFile: () => Promise.reject(new Error('ENOSPC')),
  });
  await cache.write('a', new Uint8Array(4));
  expect(await cache.read('a')).toBeNull();
});

test('a read does not wait for the listing of the files', async () => {
  const bytes = new Uint8Array(4);
  const cache = createFileCache({
    ...createMemoryFileStore(new Map([['a', bytes]])),
    listFiles: () => new Promise(() => {}),
  });
  expect(await cache.read('a')).toBe(bytes);
});
