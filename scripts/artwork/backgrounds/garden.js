// Backlit trees above a lawn, out of focus.

import { addBokehDiscs } from '../shading/bokehDiscs.js';
import {
  addLight,
  compressHighlights,
  createGradient,
  mixColors,
  parseColor,
} from '../shading/color.js';
import { getFalloff, smoothstep } from '../shading/math.js';
import { createFractalNoise, createRandom } from '../shading/noise.js';

const CANDIDATE_DISC_COUNT = 620;
const SUN_COLOR = parseColor('#FFF0BE');

export function createGardenShader() {
  const sampleNoise = createFractalNoise('garden');
  const getRandom = createRandom('garden');
  const sampleFoliage = createGradient(['#1C3820', '#38602C', '#69903B', '#ADC263']);
  const sampleLawn = createGradient(['#3B622B', '#739A42', '#BCCC74']);
  const sampleHighlight = createGradient(['#9CC653', '#D5E585', '#FFFBDD']);

  const getOpenness = (x, y) =>
    0.62 - 0.2 * x - 0.22 * y + 0.2 * sampleNoise(x * 2.6, y * 2.4, 3, 0.5);

  const discs = Array.from({ length: CANDIDATE_DISC_COUNT }, () => {
    const x = getRandom(-0.03, 1.03);
    const y = getRandom(-0.03, 0.76);
    const brightness = smoothstep(0, 0.75, getOpenness(x, y)) * getRandom(0.25, 1) ** 3;
    return {
      x,
      y,
      radius: getRandom(0.026, 0.048),
      softness: 0.6 - 0.45 * Math.sqrt(brightness),
      color: sampleHighlight(brightness * 1.4),
      intensity: 0.24 * brightness * smoothstep(0.8, 0.5, y),
    };
  }).filter((disc) => disc.intensity > 0.012);

  return (x, y) => {
    const sunPatches =
      sampleNoise(x * 1.8 + 20, y * 9, 2, 0.4) + 0.25 * sampleNoise(x * 13, y * 19);
    const lawn = sampleLawn(
      0.2 + 0.6 * getFalloff((x - 0.42) / 0.7, (y - 0.8) / 0.17) + 0.13 * sunPatches,
    );
    const lawnCoverage = smoothstep(0.66, 0.8, y + 0.015 * sampleNoise(x * 3, 40));
    const scene = mixColors(sampleFoliage(getOpenness(x, y)), lawn, lawnCoverage);
    const flare = 0.6 * getFalloff((x - 0.12) / 0.36, (y + 0.02) / 0.33);
    return compressHighlights(addLight(addBokehDiscs(scene, discs, x, y), SUN_COLOR, flare));
  };
}
