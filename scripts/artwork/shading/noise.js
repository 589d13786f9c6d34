// Seeded randomness. The same seed gives the same values on every run.

import alea from 'alea';
import { createNoise2D, createNoise3D } from 'simplex-noise';
import { lerp } from './math.js';

// A non-integer frequency ratio and an offset keep the lattices of the octaves from aligning.
const LACUNARITY = 2.03;
const OCTAVE_OFFSET = 17.3;

/** Returns `getRandom(min, max)`, uniformly distributed. */
export function createRandom(seed) {
  const getFraction = alea(seed);
  return (min, max) => lerp(min, max, getFraction());
}

/** Returns 2D fractal noise. The first octave spans −1 to 1, and `gain` scales each next one. */
export function createFractalNoise(seed) {
  const sampleSimplex = createNoise2D(alea(seed));

  return (x, y, octaveCount = 1, gain = 0.5) => {
    let sum = 0;
    let amplitude = 1;
    let frequency = 1;
    for (let octave = 1; octave <= octaveCount; octave++) {
      sum += amplitude * sampleSimplex(x * frequency + octave * OCTAVE_OFFSET, y * frequency);
      amplitude *= gain;
      frequency *= LACUNARITY;
    }
    return sum;
  };
}

/** Returns 3D billow noise: rounded maxima between sharp creases, with a mean near 0. */
export function createBillowNoise(seed) {
  const sampleSimplex = createNoise3D(alea(seed));
  const meanMagnitude = 0.35;

  return (x, y, z, octaveCount) => {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaveCount; octave++, scale *= LACUNARITY) {
      sum += (Math.abs(sampleSimplex(x * scale, y * scale, z * scale)) - meanMagnitude) / scale;
    }
    return sum;
  };
}
