// Reads the stored files of a project into the objects that a session edits and draws.

import { BUNDLED_BACKGROUNDS } from '../../constants/bundledBackgrounds.js';
import { SWATCHES } from '../../constants/swatches.js';
import { decodeBitmap, decodeImage, decodeMask } from '../../render/codecs.js';
import { AppError, ErrorCode } from '../../utils/AppError.js';

export async function loadBundledImage(services, bundledId) {
  const entry = BUNDLED_BACKGROUNDS.find(({ id }) => id === bundledId);
  if (!entry) throw new AppError(ErrorCode.DAMAGED_PROJECT, `Unknown bundledId=${bundledId}`);
  return decodeImage(await services.images.readBundledAsset(entry.assetModule));
}

async function decodeFile(services, path, decode) {
  const bytes = await services.storage.readFile(path);
  try {
    return decode(bytes);
  } catch (cause) {
    if (cause.code !== ErrorCode.UNREADABLE_IMAGE) throw cause;
    throw new AppError(ErrorCode.DAMAGED_PROJECT, `Cannot decode path=${path}`, { cause });
  }
}

/** Returns the uncropped photo as `{ bytes, bitmap }`. */
export function loadSource(services, project) {
  return decodeFile(services, project.sourceUri, (bytes) => ({
    bytes,
    bitmap: decodeBitmap(bytes),
  }));
}

/** Returns `{ image, mask }`, or null if the project is not cropped yet. */
export async function loadWorkingPixels(services, project) {
  if (project.status === 'cropping') return null;
  const image = await decodeFile(services, project.workingUri, decodeBitmap);
  const mask = await decodeFile(services, project.maskUri, decodeMask);
  if (mask.length !== image.width * image.height) {
    throw new AppError(
      ErrorCode.DAMAGED_PROJECT,
      `mask.length=${mask.length} does not match width=${image.width}, height=${image.height}`,
    );
  }
  return { image, mask };
}

/** Returns the fields of the session state that describe backgrounds. */
export async function loadBackground(services, { kind, color, bundledId, imageUri }) {
  const fields = {
    backgroundImage: kind === 'bundled' ? await loadBundledImage(services, bundledId) : null,
    lastColor: color ?? SWATCHES[0].color,
    lastBundledId: bundledId ?? BUNDLED_BACKGROUNDS[0].id,
    lastPhoto: null,
  };
  if (kind !== 'image') return fields;
  return decodeFile(services, imageUri, (bytes) => ({
    ...fields,
    backgroundImage: decodeImage(bytes),
    lastPhoto: bytes,
  }));
}
