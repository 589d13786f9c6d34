import { getLuma, MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { processPixels } from './processItems.js';

// Luma noise, in squared 8-bit levels.
const LUMA_VARIANCE = 7;

// The filter takes over completely where luma explains this share of alpha's variance.
const FULL_LUMA_FIT = 0.75;

// Least squares underestimates the slope of noisy data, which would blur the edge.
const SLOPE_GAIN = 1.07;

// A 3×3 window whose mask values add up to less holds noise, not a strand.
const MIN_WINDOW_SUM = 64;

function getFilteredValue({ width, pixels, mask }, index) {
  let valueSum = 0;
  let lumaSum = 0;
  let squaredValueSum = 0;
  let squaredLumaSum = 0;
  let productSum = 0;
  let centerLuma = 0;
  for (let center = index - width; center <= index + width; center += width) {
    for (let neighbor = center - 1; neighbor <= center + 1; neighbor++) {
      const pixel = pixels[neighbor];
      if (pixel < MIN_VISIBLE_PIXEL) return mask[index];
      const value = mask[neighbor];
      const luma = getLuma(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255);
      if (neighbor === index) centerLuma = luma;
      valueSum += value;
      lumaSum += luma;
      squaredValueSum += value * value;
      squaredLumaSum += luma * luma;
      productSum += value * luma;
    }
  }
  if (valueSum < MIN_WINDOW_SUM) return 0;
  const meanValue = valueSum / 9;
  const meanLuma = lumaSum / 9;
  const valueVariance = squaredValueSum / 9 - meanValue * meanValue + 1;
  const lumaVariance = squaredLumaSum / 9 - meanLuma * meanLuma + LUMA_VARIANCE;
  const covariance = productSum / 9 - meanValue * meanLuma;
  const slope = covariance / lumaVariance;
  const fit = (slope * covariance) / valueVariance / FULL_LUMA_FIT;
  const estimate = meanValue + SLOPE_GAIN * slope * (centerLuma - meanLuma);
  return mask[index] + (fit < 1 ? fit * fit : 1) * (estimate - mask[index]);
}

/**
 * Applies a 3×3 guided filter (He, Sun and Tang, 2010) to the partly kept pixels at `indexes`,
 * with luma as the guide. It removes the 2×2 blocks that JPEG's chroma leaves in alpha.
 */
export function* filterAlongLuma(scene, indexes) {
  const { width, height, mask } = scene;
  const lastRowStart = width * (height - 1);
  const values = new Uint8ClampedArray(indexes.length);
  yield* processPixels(indexes, (index, position) => {
    const isOnFrame = index < width || index >= lastRowStart || (index + 1) % width <= 1;
    values[position] = isOnFrame ? mask[index] : getFilteredValue(scene, index);
  });
  yield* processPixels(indexes, (index, position) => {
    mask[index] = Math.min(values[position], scene.previousMask[index]);
  });
}
