// Storage in IndexedDB, so that projects survive a reload. A file's key is its path.

import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { AppError, ErrorCode } from '../../src/utils/AppError.js';
import { listDirectoryNames, listFileNames, listNestedPaths } from './directoryListing.js';
import { assertDiskSpace } from './faults.js';

function createDataUrl(pngBytes) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([pngBytes], { type: 'image/png' }));
  });
}

export function createBrowserStorage() {
  const itemStore = createStore('pare-items', 'items');
  const fileStore = createStore('pare-files', 'files');

  async function writeValue(key, value, store) {
    assertDiskSpace();
    await set(key, value, store);
  }

  async function readFile(path) {
    const bytes = await get(path, fileStore);
    if (!bytes) throw new AppError(ErrorCode.DAMAGED_PROJECT, `No file at path=${path}`);
    return bytes;
  }

  async function deleteDirectory(directory) {
    await delMany(listNestedPaths(await keys(fileStore), directory), fileStore);
  }

  /** As on a phone, a missing file gives a URI that fails to load. */
  async function getFileUri(path) {
    return createDataUrl((await get(path, fileStore)) ?? new Uint8Array());
  }

  return {
    getItem: async (key) => (await get(key, itemStore)) ?? null,
    setItem: (key, text) => writeValue(key, text, itemStore),
    removeItem: (key) => del(key, itemStore),
    listKeys: () => keys(itemStore),
    readFile,
    writeFile: (path, bytes) => writeValue(path, bytes, fileStore),
    deleteFile: (path) => del(path, fileStore),
    deleteDirectory,
    listFiles: async (directory) => listFileNames(await keys(fileStore), directory),
    listDirectories: async (directory) => listDirectoryNames(await keys(fileStore), directory),
    getFileUri,
  };
}
