// A mottled blue painted canvas, lit behind the sitter.

import { createGradient } from '../shading/color.js';
import { getFalloff } from '../shading/math.js';
import { createFractalNoise } from '../shading/noise.js';

export function createPortraitShader() {
  const sampleNoise = createFractalNoise('portrait');
  const sampleGradient = createGradient(['#121C29', '#263A4F', '#456079', '#7590A4']);

  return (x, y) => {
    const brushX = x + 0.012 * sampleNoise(x * 6 + 9, y * 6, 2);
    const brushY = y + 0.012 * sampleNoise(x * 6, y * 6 + 9, 2);
    const paint = sampleNoise(brushX * 3.5, brushY * 3.5, 7, 0.76);
    const light = getFalloff((x - 0.48) / 0.5, (y - 0.44) / 0.52);
    return sampleGradient(0.1 + 0.68 * light + paint * (0.025 + 0.035 * light));
  };
}
