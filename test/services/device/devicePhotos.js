import sharp from 'sharp';
import { deviceServices } from '../../../src/services/device/index.js';
import { drawBitmap } from '../../support/bitmaps.js';
import { fakeDevice } from '../../support/nativeModules/fakeDevice.js';

export const MAX_SIDE = 64;

/** Returns a sharp pipeline for the pixels of `getColor(x, y)`. */
export function drawPhoto(width, height, getColor) {
  const { data } = drawBitmap(width, height, getColor);
  return sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
}

/** Picks `bytes` from the gallery and imports it. The picker reports `reportedSize`. */
export async function importBytes(bytes, reportedSize = { width: 1, height: 1 }) {
  fakeDevice.nextPick = { bytes, ...reportedSize };
  const asset = await deviceServices.picker.pickImage('gallery');
  return deviceServices.images.normalizeImage(asset, MAX_SIDE);
}
