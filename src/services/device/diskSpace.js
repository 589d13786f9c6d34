import { Paths } from 'expo-file-system';
import { AppError, ErrorCode } from '../../utils/AppError.js';

// Android counts blocks reserved for the system as available, so a full disk does not report 0.
const LOW_DISK_SPACE_BYTES = 256 * 1024 * 1024;

/**
 * Runs `operation`, which writes to the disk, and rethrows its error as STORAGE_FULL if space is
 * low. The native modules have no error code for a full disk, and iOS localizes the message.
 */
export async function withStorageFullCheck(operation) {
  try {
    return await operation();
  } catch (error) {
    const { availableDiskSpace } = Paths;
    if (error instanceof AppError || availableDiskSpace >= LOW_DISK_SPACE_BYTES) throw error;
    throw new AppError(
      ErrorCode.STORAGE_FULL,
      `Write failed with availableDiskSpace=${availableDiskSpace}`,
      { cause: error },
    );
  }
}
