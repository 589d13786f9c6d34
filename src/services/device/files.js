import { AppError, ErrorCode } from '../../utils/AppError.js';
import { withStorageFullCheck } from './diskSpace.js';

/** `entry` is a File or a Directory. Their `delete` throws if the path does not exist. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function writeAndVerify(file, bytes) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(bytes);
  // Android ignores the short write that a full disk causes.
  if (file.size !== bytes.length) {
    throw new AppError(
      ErrorCode.STORAGE_FULL,
      `Wrote ${file.size} of ${bytes.length} bytes to uri=${file.uri}`,
    );
  }
}

/** Writes `bytes` to a new `file`, creating its directories. A failed write leaves no file. */
export async function writeBytes(file, bytes) {
  try {
    await withStorageFullCheck(() => writeAndVerify(file, bytes));
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}
