import { processBand } from './edgeBand.js';
import { getLuma, MIN_VISIBLE_PIXEL } from './pixelColors.js';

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
 * Returns the mask values of the band's pixels after a 3×3 guided filter (He, Sun and Tang, 2010)
 * with luma as the guide. It removes the 2×2 blocks that JPEG's chroma leaves in alpha.
 */
export function* filterAlongLuma(scene, band) {
  const { width, height, mask } = scene;
  const lastRowStart = width * (height - 1);
  const values = new Uint8ClampedArray(band.indexes.length);
  const isOnFrame = (index) => index < width || index >= lastRowStart || (index + 1) % width <= 1;
  yield* processBand(band, (index, position) => {
    const value = mask[index];
    const isFinal = value === 0 || value === 255 || isOnFrame(index);
    values[position] = isFinal ? value : getFilteredValue(scene, index);
  });
  return values;
}
