// Golden string lights at night, out of focus.

import { addBokehDiscs } from '../shading/bokehDiscs.js';
import { compressHighlights, createGradient } from '../shading/color.js';
import { getFalloff } from '../shading/math.js';
import { createFractalNoise, createRandom } from '../shading/noise.js';

const DEPTH_LAYERS = [
  { discCount: 26, radius: 0.1, softness: 0.35, maxIntensity: 0.12 },
  { discCount: 80, radius: 0.058, softness: 0.14, maxIntensity: 0.42 },
  { discCount: 90, radius: 0.034, softness: 0.2, maxIntensity: 0.8 },
  { discCount: 40, radius: 0.016, softness: 0.3, maxIntensity: 1 },
];

function getStringY(x) {
  return 0.5 - 0.22 * x + 0.08 * Math.sin(x * Math.PI);
}

export function createLightsShader() {
  const sampleNoise = createFractalNoise('lights');
  const getRandom = createRandom('lights');
  const sampleGlow = createGradient(['#140D0C', '#2D1A12', '#5A3418', '#8C5822']);
  const sampleBulbColor = createGradient(['#FF9440', '#FFBB5C', '#FFCC74', '#FFDD9E']);

  function createDisc({ radius, softness, maxIntensity }) {
    const x = getRandom(-0.05, 1.05);
    const y = getStringY(x) + getRandom(-0.33, 0.33) + getRandom(-0.3, 0.3);
    const centerDimming = 1 - 0.7 * getFalloff((x - 0.5) / 0.25, (y - 0.55) / 0.35);
    return {
      x,
      y,
      softness,
      radius: radius * getRandom(0.82, 1.18),
      color: sampleBulbColor(getRandom(0, 1)),
      intensity: maxIntensity * centerDimming * getRandom(0.35, 1) ** 3,
    };
  }

  const discs = DEPTH_LAYERS.flatMap((layer) =>
    Array.from({ length: layer.discCount }, () => createDisc(layer)),
  );

  return (x, y) => {
    const glow = getFalloff((y - getStringY(x)) / 0.42) * (0.7 + 0.16 * sampleNoise(x * 2, y * 2));
    return compressHighlights(addBokehDiscs(sampleGlow(glow), discs, x, y));
  };
}
