import { Asset } from 'expo-asset';
import { assertImportableSize } from '../../src/services/assertImportableSize.js';
import { AppError, ErrorCode } from '../../src/utils/AppError.js';
import { limitSize } from '../../src/utils/size.js';

async function decodeFile(file) {
  try {
    return await createImageBitmap(file);
  } catch (cause) {
    throw new AppError(ErrorCode.UNREADABLE_IMAGE, `Cannot decode name=${file.name}`, { cause });
  }
}

/** The browser applies the EXIF orientation and converts to sRGB when it draws on the canvas. */
async function normalizeImage(file, maxSide) {
  const bitmap = await decodeFile(file);
  try {
    assertImportableSize(bitmap);
    const { width, height } = limitSize(bitmap, maxSide);
    const canvas = new OffscreenCanvas(width, height);
    // A software canvas has no texture size limit.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/png' });
    return new Uint8Array(await blob.arrayBuffer());
  } finally {
    bitmap.close();
  }
}

async function readBundledAsset(assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Fetching uri=${uri} returned status=${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const browserImages = { normalizeImage, readBundledAsset };
