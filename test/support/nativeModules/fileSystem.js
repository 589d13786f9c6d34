// The native side of expo-file-system.

import { Platform } from 'react-native';
import { CACHE_DIRECTORY, createNativeError, fakeDevice, readDeviceFile } from './fakeDevice.js';

function getParentUri(uri) {
  return uri.replace(/[^/]+\/?$/, '');
}

function listAllUris() {
  return [...fakeDevice.directories, ...fakeDevice.files.keys()];
}

/** On a full disk the file is truncated. Only iOS then throws. */
export function writeDeviceFile(uri, bytes) {
  fakeDevice.files.set(uri, new Uint8Array(bytes.subarray(0, fakeDevice.availableDiskSpace)));
  if (Platform.OS === 'ios' && bytes.length > fakeDevice.availableDiskSpace) {
    throw createNativeError('ERR_UNEXPECTED');
  }
}

/** Moves the document directory with its content, as iOS does when the app is updated. */
export function moveDocumentDirectory(newDirectory) {
  const getMovedUri = (uri) => uri.replace(fakeDevice.documentDirectory, newDirectory);
  Object.assign(fakeDevice, {
    directories: new Set([...fakeDevice.directories].map(getMovedUri)),
    files: new Map([...fakeDevice.files].map(([uri, bytes]) => [getMovedUri(uri), bytes])),
    documentDirectory: newDirectory,
  });
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {
    if (!/^(file|content):\/\//.test(this.uri)) throw new Error(`uri=${this.uri} is not absolute`);
  }

  get exists() {
    return listAllUris().includes(this.uri);
  }

  delete() {
    if (!this.exists) throw createNativeError('ERR_UNABLE_TO_DELETE');
    for (const uri of listAllUris().filter((candidate) => candidate.startsWith(this.uri))) {
      fakeDevice.directories.delete(uri);
      fakeDevice.files.delete(uri);
    }
  }
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return fakeDevice.files.get(this.uri)?.length ?? null;
  }

  async bytes() {
    return readDeviceFile(this.uri);
  }

  write(bytes) {
    if (!fakeDevice.directories.has(getParentUri(this.uri))) {
      throw new Error(`The directory of uri=${this.uri} does not exist`);
    }
    writeDeviceFile(this.uri, bytes);
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri) {
    super(uri.replace(/\/?$/, '/'));
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    const parent = new FileSystemDirectory(getParentUri(this.uri));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    if (this.exists || !parent.exists) throw createNativeError('ERR_UNABLE_TO_CREATE');
    fakeDevice.directories.add(this.uri);
  }

  listAsRecords() {
    if (!this.exists) throw new Error(`No directory at uri=${this.uri}`);
    return listAllUris()
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => ({ uri, isDirectory: uri.endsWith('/') }));
  }
}

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: CACHE_DIRECTORY,
  get documentDirectory() {
    return fakeDevice.documentDirectory;
  },
  get availableDiskSpace() {
    return fakeDevice.availableDiskSpace;
  },
};
