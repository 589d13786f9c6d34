// A bitmap is `{ width, height, data }`. `data` is a Uint8Array of straight (unpremultiplied) RGBA
// that spans its whole buffer.

export const BYTES_PER_PIXEL = 4;

export function createBitmap(width, height) {
  return { width, height, data: new Uint8Array(width * height * BYTES_PER_PIXEL) };
}

/** Returns a copy of the pixels in `rect`, which must lie inside `bitmap`. */
export function cropBitmap(bitmap, rect) {
  const cropped = createBitmap(rect.right - rect.left, rect.bottom - rect.top);
  const rowByteCount = cropped.width * BYTES_PER_PIXEL;
  for (let row = 0; row < cropped.height; row++) {
    const rowStart = ((rect.top + row) * bitmap.width + rect.left) * BYTES_PER_PIXEL;
    cropped.data.set(bitmap.data.subarray(rowStart, rowStart + rowByteCount), row * rowByteCount);
  }
  return cropped;
}

/** Returns a view with one element per pixel. Supported CPUs are little-endian: 0xAABBGGRR. */
export function getPixelWords({ width, height, data }) {
  return new Uint32Array(data.buffer, data.byteOffset, width * height);
}

/** Multiplies the alpha of a pixel word by `coverage` / 255. A transparent result is 0. */
export function scalePixelAlpha(pixel, coverage) {
  const alpha = (((pixel >>> 24) * coverage) / 255 + 0.5) | 0;
  return alpha === 0 ? 0 : (pixel & 0xffffff) | (alpha << 24);
}

/** Sets the RGB of the pixel words in [start, end) to 0 where their alpha is 0. */
export function clearTransparentPixels(pixels, start, end) {
  for (let index = start; index < end; index++) {
    if (pixels[index] <= 0xffffff) pixels[index] = 0;
  }
}
