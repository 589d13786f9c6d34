import { getPixelWords } from './bitmap.js';

const MAX_TRANSPARENT_PIXEL = 0xffffff;

/** Returns the index of the first visible pixel in [start, end), or `end`. */
function findVisibleStart(pixels, start, end) {
  let index = start;
  while (index < end && pixels[index] <= MAX_TRANSPARENT_PIXEL) index++;
  return index;
}

/** Returns the index after the last visible pixel in [start, end), or `start`. */
function findVisibleEnd(pixels, start, end) {
  let index = end - 1;
  while (index >= start && pixels[index] <= MAX_TRANSPARENT_PIXEL) index--;
  return index + 1;
}

/** Returns the bounds of the pixels whose alpha is above 0, or null. Reads only their margin. */
export function findVisibleBounds(bitmap) {
  const { width } = bitmap;
  const pixels = getPixelWords(bitmap);
  const firstIndex = findVisibleStart(pixels, 0, pixels.length);
  if (firstIndex === pixels.length) return null;
  const top = Math.floor(firstIndex / width);
  const bottom = Math.ceil(findVisibleEnd(pixels, firstIndex, pixels.length) / width);
  let left = width;
  let right = 0;
  for (let rowStart = top * width; rowStart < bottom * width; rowStart += width) {
    left = findVisibleStart(pixels, rowStart, rowStart + left) - rowStart;
    right = findVisibleEnd(pixels, rowStart + right, rowStart + width) - rowStart;
  }
  return { left, top, right, bottom };
}
