import {
  listDirectoryNames,
  listFileNames,
  listNestedPaths,
} from '../../dev/services/directoryListing.js';
import { AppError, ErrorCode } from '../../src/utils/AppError.js';

/** The state that survives a restart. Pass `source` to copy another disk. */
export function createMemoryDisk(source) {
  return { items: new Map(source?.items), files: new Map(source?.files), isFull: false };
}

export function assertDiskSpace(disk) {
  if (disk.isFull) throw new AppError(ErrorCode.STORAGE_FULL, 'disk.isFull is true');
}

export function createMemoryStorage(disk) {
  const { items, files } = disk;
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, text) {
      assertDiskSpace(disk);
      items.set(key, text);
    },
    async removeItem(key) {
      items.delete(key);
    },
    listKeys: async () => [...items.keys()],
    async readFile(path) {
      if (files.has(path)) return new Uint8Array(files.get(path));
      throw new AppError(ErrorCode.DAMAGED_PROJECT, `No file at path=${path}`);
    },
    async writeFile(path, bytes) {
      assertDiskSpace(disk);
      files.set(path, new Uint8Array(bytes));
    },
    async deleteFile(path) {
      files.delete(path);
    },
    async deleteDirectory(directory) {
      listNestedPaths(files.keys(), directory).forEach((path) => files.delete(path));
    },
    listFiles: async (directory) => listFileNames(files.keys(), directory),
    listDirectories: async (directory) => listDirectoryNames(files.keys(), directory),
    getFileUri: async (path) => `memory:///${path}`,
  };
}
