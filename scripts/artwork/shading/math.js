// Scalar functions shared by the shaders.

import { clamp } from '../../../src/utils/clamp.js';

export function lerp(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Hermite ramp from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start, end, value) {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Gaussian falloff: 1 at the origin and 1/e at distance 1. */
export function getFalloff(offsetX, offsetY = 0) {
  return Math.exp(-offsetX * offsetX - offsetY * offsetY);
}

/** Equals Math.hypot, which is several times slower in V8. */
export function getLength(x, y, z = 0) {
  return Math.sqrt(x * x + y * y + z * z);
}
