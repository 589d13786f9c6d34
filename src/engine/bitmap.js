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
