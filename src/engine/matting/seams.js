import { countStepsToFrame, processPairs } from './boundaryPairs.js';
import { eraseBandPixel } from './edgeBand.js';
import { getSquaredBlendError, getSquaredDistance, MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { processPixels } from './processItems.js';

// The full width of an earlier step's band.
const MAX_SEAM_WIDTH = 16;

// A blend lies this near the line between its colors: an RGB distance for noise, plus a share of
// the line's length for JPEG's chroma blur.
const NOISE_ERROR = 12;
const RELATIVE_ERROR = 0.15;

/**
 * Returns the width of the seam that starts at `keptIndex` and leads away from `selectedIndex`, or
 * 0 if there is none.
 */
function measureSeam(scene, selectedIndex, keptIndex) {
  const { pixels, mask, previousMask } = scene;
  const step = keptIndex - selectedIndex;
  const stepsToFrame = countStepsToFrame(scene, keptIndex, step);
  let seamWidth = 0;
  let end = keptIndex;
  for (; mask[end] !== 0; end += step) {
    if (seamWidth === MAX_SEAM_WIDTH || seamWidth === stepsToFrame) return 0;
    seamWidth++;
  }
  const isEarlierSoftEdge = previousMask[end] === 0 && previousMask[end - step] < 255;
  if (!isEarlierSoftEdge || pixels[end] < MIN_VISIBLE_PIXEL) return 0;

  const contrast = Math.sqrt(getSquaredDistance(pixels[selectedIndex], pixels[end]));
  const maxError = NOISE_ERROR + RELATIVE_ERROR * contrast;
  for (let index = keptIndex; index !== end; index += step) {
    const squaredError = getSquaredBlendError(pixels[index], pixels[selectedIndex], pixels[end]);
    if (squaredError > maxError * maxError) return 0;
  }
  return seamWidth;
}

/**
 * Erases the line that remains where the selection meets the soft edge of an earlier one: pixels
 * that only blend the two erased colors, and so matched neither.
 */
export function* removeSeams(scene, boundary, band) {
  const indexes = [];
  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const seamWidth = measureSeam(scene, selectedIndex, keptIndex);
    const step = keptIndex - selectedIndex;
    for (let count = 0; count < seamWidth; count++) indexes.push(keptIndex + count * step);
  });
  yield* processPixels(indexes, (index) => {
    if (band.depths[index] > 0) eraseBandPixel(scene, band, index);
  });
}
