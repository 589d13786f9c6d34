// Seamless studio paper that curves from the wall into the floor, under a softbox.

import { createGradient } from '../shading/color.js';
import { getFalloff, lerp, smoothstep } from '../shading/math.js';
import { createFractalNoise } from '../shading/noise.js';

const COVE_Y = 0.69;

/** `hexColors` run from the deepest shadow to the brightest light. */
export function createSweepShader(hexColors) {
  const sampleGradient = createGradient(hexColors);
  const sampleNoise = createFractalNoise('sweep');

  return (x, y) => {
    const wallLight = 0.08 + 0.72 * getFalloff((x - 0.48) / 0.5, (y - 0.4) / 0.42);
    const floorLight = 0.36 + 0.66 * getFalloff((x - 0.5) / 0.52, (y - 0.82) / 0.2);
    const floorFraction = smoothstep(COVE_Y - 0.04, COVE_Y + 0.07, y);
    const coveShadow = 0.07 * getFalloff((y - COVE_Y + 0.02) / 0.07);
    const mottling = 0.005 * sampleNoise(x * 4, y * 4, 5, 0.7);
    return sampleGradient(lerp(wallLight, floorLight, floorFraction) - coveShadow + mottling);
  };
}
