// Text values in AsyncStorage and files in the document directory. Paths are relative to that
// directory, because iOS moves it when the app is updated.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { AppError, ErrorCode } from '../../utils/AppError.js';
import { withStorageFullCheck } from './diskSpace.js';
import { deleteIfExists, writeBytes } from './files.js';

function getFile(path) {
  return new File(Paths.document, path);
}

function getDirectory(path) {
  return new Directory(Paths.document, path);
}

async function readFile(path) {
  const file = getFile(path);
  if (!file.exists) throw new AppError(ErrorCode.DAMAGED_PROJECT, `No file at path=${path}`);
  return file.bytes();
}

/** Returns the names of the direct children of `path` that are instances of `EntryClass`. */
function listEntryNames(path, EntryClass) {
  const directory = getDirectory(path);
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry) => entry instanceof EntryClass).map((entry) => entry.name);
}

export const deviceStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => withStorageFullCheck(() => AsyncStorage.setItem(key, text)),
  removeItem: (key) => withStorageFullCheck(() => AsyncStorage.removeItem(key)),
  listKeys: () => AsyncStorage.getAllKeys(),
  readFile,
  writeFile: async (path, bytes) => writeBytes(getFile(path), bytes),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(getDirectory(path)),
  listFiles: async (path) => listEntryNames(path, File),
  listDirectories: async (path) => listEntryNames(path, Directory),
  getFileUri: async (path) => getFile(path).uri,
};
