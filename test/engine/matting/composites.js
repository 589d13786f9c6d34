import { getPixelWords } from '../../../src/engine/bitmap.js';
import { clamp } from '../../../src/utils/clamp.js';
import { drawBitmap } from '../../support/bitmaps.js';
import { getNoise } from '../support/noise.js';

export const SIZE = { width: 120, height: 100 };
export const WHITE = [250, 250, 250];
export const DARK_GRAY = [30, 30, 35];

/** Runs a generator to its end and returns its result. */
export function runGenerator(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

export function getCenterDistance(x, y) {
  return Math.hypot(x - SIZE.width / 2, y - SIZE.height / 2);
}

/** Returns the alpha of a centered disc of radius 30 whose edge is 2 px wide. */
export function getDiscAlpha(x, y) {
  return clamp((31 - getCenterDistance(x, y)) / 2, 0, 1);
}

/** Draws `foreground`, a color or a function of (x, y), over the color `background`. */
export function drawComposite({ foreground, background, getAlpha, grain = 4 }) {
  return drawBitmap(SIZE.width, SIZE.height, (x, y) => {
    const color = typeof foreground === 'function' ? foreground(x, y) : foreground;
    return background.map((level, channel) => {
      const noise = grain * (getNoise(x, y, channel) - 0.5);
      return Math.round(level + (color[channel] - level) * getAlpha(x, y) + noise);
    });
  });
}

/** Returns an array with the result of `getValue(x, y, index)` for each pixel. */
export function mapPixels({ width, height }, getValue) {
  return Array.from({ length: width * height }, (_, index) =>
    getValue(index % width, Math.floor(index / width), index),
  );
}

export function drawMask(size, getAlpha) {
  return Uint8Array.from(mapPixels(size, (x, y) => Math.round(255 * getAlpha(x, y))));
}

/** Makes the pixels left of `column` transparent, as a lasso does. */
export function clearLeftOf(image, column) {
  const pixels = getPixelWords(image);
  for (let y = 0; y < image.height; y++) pixels.fill(0, y * image.width, y * image.width + column);
  return image;
}

export function isInsideRects(rects, x, y) {
  return rects.some(
    ({ left, top, right, bottom }) => x >= left && x < right && y >= top && y < bottom,
  );
}

/** Returns the `[x, y]` of each pixel for which `predicate(x, y, index)` holds. */
export function findPixels(size, predicate) {
  return mapPixels(size, (x, y, index) => predicate(x, y, index) && [x, y]).filter(Boolean);
}
