import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileCache';

export function createDeviceFileStore(directoryName: string): FileStore {
  const directory = new Directory(Paths.cache, directoryName);
  return {
    async listFiles() {
      const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
      return files
        .map((file) => ({ name: file.name, byteCount: file.size, modifiedMs: file.lastModified ?? 0 }))
        .sort((first, second) => first.modifiedMs - second.modifiedMs);
    },
    async readFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(name, bytes) {
      directory.create({ idempotent: true });
      new File(directory, name).write(bytes);
    },
    deleteFile: async (name) => new File(directory, name).delete(),
  };
}
