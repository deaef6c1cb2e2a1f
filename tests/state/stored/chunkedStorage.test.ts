import { CHUNK_LENGTH, createChunkedStorage } from '@/state/stored/chunkedStorage';

import { createMemoryStorage } from '../../support/fakeServices';

test.each([1, CHUNK_LENGTH, 2.5 * CHUNK_LENGTH])(
  'a record of %i characters replaces a longer one',
  async (length) => {
    const storage = createChunkedStorage(createMemoryStorage());
    const value = 'a'.repeat(length);
    await storage.setItem('key', 'b'.repeat(3.5 * CHUNK_LENGTH));

    await storage.setItem('key', value);

    expect((await storage.getItem('key')) === value).toBe(true);
  },
);

test('no stored chunk is longer than CHUNK_LENGTH', async () => {
  const memory = createMemoryStorage();

  await createChunkedStorage(memory).setItem('key', 'a'.repeat(2 * CHUNK_LENGTH + 1));

  expect([...memory.records.values()].map((chunk) => chunk.length)).toEqual([CHUNK_LENGTH, CHUNK_LENGTH, 1]);
});
