import { MAX_IMPORT_MEGAPIXELS } from '../constants/limits.js';
import { AppError, ErrorCode } from '../utils/AppError.js';

export function assertImportableSize({ width, height }) {
  if (width * height > MAX_IMPORT_MEGAPIXELS * 1e6) {
    throw new AppError(
      ErrorCode.IMAGE_TOO_LARGE,
      `width=${width}, height=${height} exceeds ${MAX_IMPORT_MEGAPIXELS} megapixels`,
    );
  }
}
