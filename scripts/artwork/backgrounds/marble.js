// A polished white slab. The veins are the zero crossings of warped noise.

import { mixColors, parseColor } from '../shading/color.js';
import { smoothstep } from '../shading/math.js';
import { createFractalNoise } from '../shading/noise.js';

const STONE_COLOR = parseColor('#F7F6F4');
const CLOUD_COLOR = parseColor('#D3D5D9');

const VEIN_LAYERS = [
  { frequency: 6.5, width: 0.03, opacity: 0.2, color: parseColor('#94979D') },
  { frequency: 3.1, width: 0.014, opacity: 0.45, color: parseColor('#9A8F80') },
  { frequency: 1.5, width: 0.018, opacity: 0.75, color: parseColor('#6C7078') },
];

export function createMarbleShader() {
  const sampleNoise = createFractalNoise('marble');

  function getVeinCoverage({ frequency, width }, along, across) {
    const noiseX = (along * 0.38 + 11) * frequency;
    const noiseY = across * frequency;
    const signedDistance = sampleNoise(noiseX, noiseY, 2, 0.35);
    const strength = smoothstep(-0.8, 0.8, sampleNoise(noiseX * 2 + 40, noiseY, 3));
    const distance = Math.abs(signedDistance) / (width * (0.3 + strength));
    // Minerals diffuse further into the stone on one side of a vein.
    const haloWidth = signedDistance > 0 ? 10 : 3;
    return strength * (0.65 * Math.exp(-distance) + 0.35 * Math.exp(-distance / haloWidth));
  }

  return (x, y) => {
    const along = 0.75 * x - 0.66 * y + 0.05 * sampleNoise(x * 2.5, y * 2.5 + 20, 7, 0.53);
    const across = 0.66 * x + 0.75 * y + 0.04 * sampleNoise(x * 2 + 30, y * 2, 8, 0.53);
    const crystals = sampleNoise(x * 45, y * 45, 4, 0.75);
    const clouding = smoothstep(-0.6, 2, sampleNoise(along * 1.6, across * 3.2, 6, 0.7));
    let color = mixColors(STONE_COLOR, CLOUD_COLOR, clouding * (0.6 + 0.08 * crystals));
    for (const layer of VEIN_LAYERS) {
      const coverage = getVeinCoverage(layer, along, across) * (1 + 0.16 * crystals);
      color = mixColors(color, layer.color, coverage * layer.opacity);
    }
    return color;
  };
}
