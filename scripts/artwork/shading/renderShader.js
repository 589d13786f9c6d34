import sharp from 'sharp';
import { encodeSrgb } from './color.js';
import { createFractalNoise } from './noise.js';

const CHANNEL_COUNT = 3;

// JPEG discards per-pixel dither and the banding returns. Grain with a period of several pixels
// survives quantization and chroma subsampling.
const GRAIN_PERIOD_PIXELS = 7;
const GRAIN_AMPLITUDE_LEVELS = 1.6;

/**
 * Renders a dithered sRGB square of `side` pixels and returns it as a sharp pipeline.
 * `shader(x, y)` receives coordinates in 0–1, with y downward, and returns a linear color.
 */
export function renderShader(shader, side) {
  const grainSamplers = ['red', 'green', 'blue'].map((seed) => createFractalNoise(seed));
  const pixels = new Uint8ClampedArray(side * side * CHANNEL_COUNT);
  let offset = 0;

  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const color = shader((column + 0.5) / side, (row + 0.5) / side);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const grain = grainSamplers[channel](
          column / GRAIN_PERIOD_PIXELS,
          row / GRAIN_PERIOD_PIXELS,
        );
        pixels[offset++] = 255 * encodeSrgb(color[channel]) + GRAIN_AMPLITUDE_LEVELS * grain;
      }
    }
  }
  return sharp(pixels, { raw: { width: side, height: side, channels: CHANNEL_COUNT } });
}
