// An export file is `{ uri, mimeType }`.

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { AppError, ErrorCode } from '../../utils/AppError.js';
import { withStorageFullCheck } from './diskSpace.js';
import { deleteIfExists, writeBytes } from './files.js';

const EXPORTS_DIRECTORY = 'exports';

async function writeExportFile({ name, mimeType, bytes }) {
  // Each export has its own directory: another app may still be reading an earlier file of `name`.
  const file = new File(Paths.cache, EXPORTS_DIRECTORY, randomUUID(), name);
  await writeBytes(file, bytes);
  return { uri: file.uri, mimeType };
}

async function saveToPhotos({ uri }) {
  const writeOnly = true;
  const { granted, status } = await requestPermissionsAsync(writeOnly);
  if (!granted) throw new AppError(ErrorCode.SAVE_DENIED, `Write permission is ${status}`);
  await withStorageFullCheck(() => Asset.create(uri));
}

/** Also resolves when the user cancels the share sheet. */
function shareFile({ uri, mimeType }) {
  return shareAsync(uri, { mimeType });
}

async function deleteExportFiles() {
  deleteIfExists(new Directory(Paths.cache, EXPORTS_DIRECTORY));
}

export const deviceExports = { writeExportFile, saveToPhotos, shareFile, deleteExportFiles };
