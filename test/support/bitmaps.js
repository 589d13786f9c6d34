import { BYTES_PER_PIXEL, createBitmap } from '../../src/engine/bitmap.js';

/** Creates a bitmap from `getColor(x, y)`, which returns `[red, green, blue, alpha = 255]`. */
export function drawBitmap(width, height, getColor) {
  const bitmap = createBitmap(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [red, green, blue, alpha = 255] = getColor(x, y);
      bitmap.data.set([red, green, blue, alpha], (y * width + x) * BYTES_PER_PIXEL);
    }
  }
  return bitmap;
}

/** Returns `[red, green, blue, alpha]`. */
export function getPixel(bitmap, x, y) {
  const offset = (y * bitmap.width + x) * BYTES_PER_PIXEL;
  return Array.from(bitmap.data.subarray(offset, offset + BYTES_PER_PIXEL));
}
