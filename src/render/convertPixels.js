// Color space conversion.
//
// On a phone, a decoded image keeps its color profile (Display P3 for most camera photos), and
// readPixels and drawing both return its values unconverted, because an ImageInfo built in
// JavaScript has no color space. The ImageInfo that getImageInfo returns does have one, so reading
// with another image's ImageInfo makes Skia convert to that image's color space.

import { BYTES_PER_PIXEL, createBitmap } from '../engine/bitmap.js';
import { AppError, ErrorCode } from '../utils/AppError.js';

// A template is encoded for each conversion. At full size that takes longer than the decoding.
const STRIP_COUNT = 16;

/** Returns the blank bitmap from which to make the `template` for converting `image`. */
export function createTemplateBitmap(image) {
  return createBitmap(image.width(), Math.ceil(image.height() / STRIP_COUNT));
}

/**
 * Reads `image`, strip by strip, in the color space and pixel layout of the image `template`.
 * Returns `{ pixels: { width, height, data }, layout: { colorType, alphaType } }`.
 */
export function convertPixels(image, template) {
  const stripInfo = template.getImageInfo();
  const pixels = createBitmap(image.width(), image.height());
  for (let row = 0; row < pixels.height; row += stripInfo.height) {
    // The last strip overlaps the previous one, so that it stays inside the image.
    const top = Math.min(row, pixels.height - stripInfo.height);
    const strip = image.readPixels(0, top, stripInfo);
    // Native decoding is lazy, so invalid pixel data is first detected here.
    if (!strip) throw new AppError(ErrorCode.UNREADABLE_IMAGE, `Cannot read pixels at top=${top}`);
    pixels.data.set(strip, top * pixels.width * BYTES_PER_PIXEL);
  }
  return { pixels, layout: { colorType: stripInfo.colorType, alphaType: stripInfo.alphaType } };
}
