import { countStepsToFrame, processPairs } from './boundaryPairs.js';
import { blendColors, getBlendFraction, getSquaredDistance } from './pixelColors.js';
import { processPixels } from './processItems.js';

// A ramp extends at most this many pixels beyond its boundary pair, on each side.
const MAX_RAMP_STEPS = 3;

// Each further pixel must raise the ramp's squared contrast by this factor.
const MIN_CONTRAST_GAIN = 1.16;

// A vote is halved at this RGB contrast, or by a pixel this far off the color line relative to the
// contrast. Both were fitted to composites with known alpha.
const WEAK_CONTRAST = 160;
const WEAK_RELATIVE_ERROR = 0.02;

// Vote weights, on a scale that fits a byte.
const FEATHER_WEIGHT = 10;
const RAMP_WEIGHT = 60;

/** Blurs the binary boundary with the 3×3 binomial kernel. */
function featherBoundary({ width, mask }, { boundaryIndexes, depths }) {
  return processPixels(boundaryIndexes, (index) => {
    const depth = depths[index];
    const x = index % width;
    let oppositeWeight = 0;
    for (let center = index - width; center <= index + width; center += width) {
      const rowWeight = center === index ? 2 : 1;
      const middle = center >= 0 && center < depths.length ? center : index;
      if (depths[x > 0 ? middle - 1 : middle] * depth < 0) oppositeWeight += rowWeight;
      if (depths[middle] * depth < 0) oppositeWeight += 2 * rowWeight;
      if (depths[x < width - 1 ? middle + 1 : middle] * depth < 0) oppositeWeight += rowWeight;
    }
    mask[index] = depth > 0 ? 255 - 16 * oppositeWeight : 16 * oppositeWeight;
  });
}

/**
 * Anti-aliases solid edges. From each boundary pair, follows its row or column both ways until the
 * color stops changing. The two ends are the local foreground and background, and each pixel
 * between them votes for its position on that color line, as in sampling-based matting (Wang and
 * Cohen, 2007). Where no ramp explains a pixel, a one-pixel feather remains.
 */
export function* traceEdgeRamps(scene, boundary, band) {
  const { pixels, mask } = scene;
  const { depths } = band;
  const voteWeights = new Uint8ClampedArray(mask.length);

  function findRampEnd(start, step, oppositeColor) {
    const side = depths[start];
    const stepsToFrame = countStepsToFrame(scene, start, step);
    let end = start;
    let threshold = getSquaredDistance(pixels[start], oppositeColor);
    for (let count = 1; count <= MAX_RAMP_STEPS && count <= stepsToFrame; count++) {
      const index = start + count * step;
      if (depths[index] * side <= 0) break;
      threshold *= MIN_CONTRAST_GAIN;
      const squaredContrast = getSquaredDistance(pixels[index], oppositeColor);
      if (squaredContrast <= threshold) continue;
      threshold = squaredContrast;
      end = index;
    }
    return end;
  }

  function addVote(index, alpha, weight) {
    const oldWeight = voteWeights[index];
    const share = weight / (FEATHER_WEIGHT + oldWeight + weight);
    mask[index] += share * (255 * alpha - mask[index]) + 0.5;
    voteWeights[index] = oldWeight + weight;
  }

  function traceRamp(selectedIndex, keptIndex) {
    const isRemoved = depths[keptIndex] < 0;
    if (isRemoved) return;
    const step = keptIndex - selectedIndex;
    const innerEnd = findRampEnd(keptIndex, step, pixels[selectedIndex]);
    const foreground = pixels[innerEnd];
    const outerEnd = findRampEnd(selectedIndex, -step, foreground);
    const background = pixels[outerEnd];
    const squaredContrast = getSquaredDistance(foreground, background);
    const damping = squaredContrast + WEAK_CONTRAST * WEAK_CONTRAST;
    const strength = RAMP_WEIGHT * squaredContrast;
    addVote(outerEnd, 0, strength / damping);
    addVote(innerEnd, 1, strength / damping);
    for (let index = outerEnd + step; index !== innerEnd; index += step) {
      const pixel = pixels[index];
      const alpha = getBlendFraction(pixel, background, foreground);
      const squaredError = getSquaredDistance(pixel, blendColors(background, foreground, alpha));
      const penalty = squaredError / (WEAK_RELATIVE_ERROR * WEAK_RELATIVE_ERROR);
      addVote(index, alpha, strength / (damping + penalty));
    }
  }

  yield* featherBoundary(scene, band);
  yield* processPairs(boundary, traceRamp);
}
