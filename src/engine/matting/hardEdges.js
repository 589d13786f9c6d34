import { countStepsToFrame, filterPairsByCell, poolPairValues } from './boundaryPairs.js';
import { getBlendFraction, getSquaredBlendError, getSquaredDistance } from './pixelColors.js';

// Rounding moves an anti-aliased pixel at most this far off the line between its two colors.
const MAX_SQUARED_ROUNDING_ERROR = 3;

// The bands of a smooth gradient are flat too, but differ by at most this RGB distance.
const MAX_BANDING_STEP = 6;

// Flat artwork has a few pairs that look soft, at one-pixel details. Photos and anti-aliased
// artwork have a few that look hard, where an edge happens to follow the pixel grid.
const MIN_HARD_PAIR_SHARE = 0.7;

function hasIdenticalNeighbor({ width, pixels }, index) {
  const pixel = pixels[index];
  for (let center = index - width; center <= index + width; center += width) {
    if (pixels[center - 1] === pixel || pixels[center + 1] === pixel) return true;
    if (center !== index && pixels[center] === pixel) return true;
  }
  return false;
}

function isIsolatedDot({ width, pixels }, index) {
  const left = pixels[index - 1];
  return (
    left === pixels[index + 1] && left === pixels[index - width] && left === pixels[index + width]
  );
}

/** Tests whether `index` is in an area, line or dot of one color that abuts `oppositeIndex`. */
function isFlatPixel(scene, index, oppositeIndex) {
  if (!hasIdenticalNeighbor(scene, index)) return isIsolatedDot(scene, index);
  const step = index - oppositeIndex;
  if (countStepsToFrame(scene, index, step) === 0) return true;
  const pixel = scene.pixels[index];
  const opposite = scene.pixels[oppositeIndex];
  const inner = scene.pixels[index + step];
  const fraction = getBlendFraction(pixel, opposite, inner);
  if (fraction === 0 || fraction === 1) return true;
  return getSquaredBlendError(pixel, opposite, inner) > MAX_SQUARED_ROUNDING_ERROR;
}

function isHardPair(scene, selectedIndex, keptIndex) {
  if (!isFlatPixel(scene, keptIndex, selectedIndex)) return false;
  const squaredStep = getSquaredDistance(scene.pixels[selectedIndex], scene.pixels[keptIndex]);
  const isBanding = squaredStep > 0 && squaredStep <= MAX_BANDING_STEP * MAX_BANDING_STEP;
  return !isBanding && isFlatPixel(scene, selectedIndex, keptIndex);
}

/** Returns `boundary` without the stretches that separate flat colors with no blended pixels. */
export function* excludeHardEdges(scene, boundary) {
  const { grid } = scene;
  const { sums: votes } = yield* poolPairValues(grid, boundary, (selectedIndex, keptIndex) => {
    const isHard = isHardPair(scene, selectedIndex, keptIndex);
    return (isHard ? 1 : 0) - MIN_HARD_PAIR_SHARE;
  });
  return yield* filterPairsByCell(grid, boundary, (cell) => votes[cell] < 0);
}
