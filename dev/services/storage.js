// Storage in IndexedDB, so that projects survive a reload. A file's key is its path.

import { createStore, del, get, keys, set } from 'idb-keyval';
import { AppError, ErrorCode } from '../../src/utils/AppError.js';
import { listDirectoryNames, listFileNames, listNestedPaths } from './directoryListing.js';
import { assertDiskSpace } from './faults.js';

export function createBrowserStorage() {
  const itemStore = createStore('pare-items', 'items');
  const fileStore = createStore('pare-files', 'files');
  const objectUrls = new Map();

  async function writeValue(key, value, store) {
    assertDiskSpace();
    await set(key, value, store);
  }

  async function readFile(path) {
    const bytes = await get(path, fileStore);
    if (!bytes) throw new AppError(ErrorCode.DAMAGED_PROJECT, `No file at path=${path}`);
    return bytes;
  }

  async function deleteFile(path) {
    await del(path, fileStore);
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
  }

  async function deleteDirectory(directory) {
    await Promise.all(listNestedPaths(await keys(fileStore), directory).map(deleteFile));
  }

  /** As on a phone, a missing file gives a URI that fails to load. */
  async function getFileUri(path) {
    const bytes = (await get(path, fileStore)) ?? new Uint8Array();
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(new Blob([bytes])));
    return objectUrls.get(path);
  }

  return {
    getItem: async (key) => (await get(key, itemStore)) ?? null,
    setItem: (key, text) => writeValue(key, text, itemStore),
    removeItem: (key) => del(key, itemStore),
    listKeys: () => keys(itemStore),
    readFile,
    writeFile: (path, bytes) => writeValue(path, bytes, fileStore),
    deleteFile,
    deleteDirectory,
    listFiles: async (directory) => listFileNames(await keys(fileStore), directory),
    listDirectories: async (directory) => listDirectoryNames(await keys(fileStore), directory),
    getFileUri,
  };
}
