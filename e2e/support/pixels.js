// Measurements on RGBA bitmaps. A color is `[red, green, blue, alpha = 255]`.

import { expect } from '@playwright/test';
import { getPixel } from '../../test/support/bitmaps.js';

export const TRANSPARENT = [0, 0, 0, 0];
export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];
export const RED = [255, 0, 0];

/** Per channel. It covers the rounding of blending and of JPEG on flat colors. */
const COLOR_TOLERANCE = 2;

export function isSameColor(pixel, [red, green, blue, alpha = 255]) {
  return [red, green, blue, alpha].every(
    (value, channel) => Math.abs(value - pixel[channel]) <= COLOR_TOLERANCE,
  );
}

const colorExpect = expect.extend({
  toMatchColor: (pixel, color) => ({
    pass: isSameColor(pixel, color),
    message: () => `Expected color=[${color}], received pixel=[${pixel}]`,
  }),
});

/** Returns an asymmetric matcher for a pixel within COLOR_TOLERANCE of `color`. */
export function matchColor(color) {
  return colorExpect.toMatchColor(color);
}

/** Returns the count and the centroid of the pixels for which `isSelected(pixel, x, y)` is true. */
export function measureRegion(bitmap, isSelected) {
  let pixelCount = 0;
  let sumX = 0;
  let sumY = 0;
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      if (!isSelected(getPixel(bitmap, x, y), x, y)) continue;
      pixelCount++;
      sumX += x + 0.5;
      sumY += y + 0.5;
    }
  }
  return { pixelCount, centroid: [sumX / pixelCount, sumY / pixelCount] };
}

export function measureColorRegion(bitmap, color) {
  return measureRegion(bitmap, (pixel) => isSameColor(pixel, color));
}

/** Measures the pixels that are not fully opaque. */
export function measureErasedRegion(bitmap) {
  return measureRegion(bitmap, ([, , , alpha]) => alpha < 255);
}

export function countDifferentPixels(bitmap, expectedBitmap) {
  expect([bitmap.width, bitmap.height]).toEqual([expectedBitmap.width, expectedBitmap.height]);
  const isDifferent = (pixel, x, y) =>
    getPixel(expectedBitmap, x, y).some((value, channel) => value !== pixel[channel]);
  return measureRegion(bitmap, isDifferent).pixelCount;
}

export function getDistance([x, y], [otherX, otherY]) {
  return Math.hypot(x - otherX, y - otherY);
}
