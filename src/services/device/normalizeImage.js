import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError, ErrorCode } from '../../utils/AppError.js';
import { limitSize } from '../../utils/size.js';
import { warnOnFailure } from '../../utils/warnOnFailure.js';
import { assertImportableSize } from '../assertImportableSize.js';
import { withStorageFullCheck } from './diskSpace.js';
import { deleteIfExists } from './files.js';

// The type and checksum of the IEND chunk, which ends every PNG.
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Returns the manipulator's upright image. `track` registers a native object for release. */
async function renderImage(uri, maxSide, track) {
  try {
    // expo-image downsamples while it decodes. The manipulator would decode at full size.
    const decoded = track(await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide }));
    // On Android the manipulator rejects a decoded animation, but reads a first frame from a file.
    const context = track(ImageManipulator.manipulate(decoded.isAnimated ? uri : decoded));
    const image = track(await context.renderAsync());
    if (Math.max(image.width, image.height) <= maxSide) return image;
    return track(await context.resize(limitSize(image, maxSide)).renderAsync());
  } catch (cause) {
    throw new AppError(ErrorCode.UNREADABLE_IMAGE, `Cannot decode uri=${uri}`, { cause });
  }
}

async function encodePng(image) {
  const { uri } = await withStorageFullCheck(() => image.saveAsync({ format: SaveFormat.PNG }));
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  // On Android a full disk truncates the file and saveAsync still resolves.
  const trailer = bytes.subarray(-PNG_TRAILER.length);
  if (!PNG_TRAILER.every((byte, index) => byte === trailer[index])) {
    throw new AppError(ErrorCode.STORAGE_FULL, `The PNG is truncated at ${bytes.length} bytes`);
  }
  return bytes;
}

/** The copies that the picker and expo-image keep still hold the original's metadata. */
async function deleteCachedCopies(uri) {
  // For an unknown media type, Android's picker returns the URI of the user's own file.
  if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  await Image.clearDiskCache();
}

/**
 * Returns a picked `asset` as an upright PNG, at most `maxSide` pixels long, and deletes the
 * asset's file. The PNG keeps the photo's color profile and no other metadata.
 */
export async function normalizeImage(asset, maxSide) {
  const nativeObjects = [];
  function track(nativeObject) {
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  try {
    assertImportableSize(asset);
    return await encodePng(await renderImage(asset.uri, maxSide, track));
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
    await warnOnFailure(`delete the copies of uri=${asset.uri}`, () =>
      deleteCachedCopies(asset.uri),
    );
  }
}
