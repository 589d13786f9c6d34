import { drawBitmap } from '../../support/bitmaps.js';
import { getNoise } from '../support/noise.js';

// Hashing each pixel is slow under Jest.
const NOISE_TABLE = Array.from({ length: 10007 }, (_, index) => getNoise(index, 0, 0));

/** Draws `getColor(x, y)` with up to `grain` levels of noise added to each channel. */
export function drawPhoto({ width, height }, getColor, grain = 6) {
  return drawBitmap(width, height, (x, y) =>
    getColor(x, y).map(
      (value, channel) =>
        value + grain * NOISE_TABLE[(3 * (y * width + x) + channel) % NOISE_TABLE.length],
    ),
  );
}

/** Returns a color of a pattern of 6 px blocks that vary around `baseColor`. */
export function getTextureColor(baseColor, x, y) {
  return baseColor.map(
    (value, channel) => value + 50 * getNoise(Math.floor(x / 6), Math.floor(y / 6), channel + 3),
  );
}

export function createCirclePath({ x, y }, radius) {
  const angles = Array.from({ length: 40 }, (_, index) => (index * Math.PI) / 20);
  return angles.map((angle) => ({
    x: x + radius * Math.cos(angle),
    y: y + radius * Math.sin(angle),
  }));
}
