import { processPairs, stepWithinImage } from './boundaryPairs.js';
import { getSquaredDistance } from './pixelColors.js';
import { poolCells } from './sparseGrid.js';

const PAIR_CHANNEL = 0;
const STEP_CHANNEL = 1;
const THIN_CHANNEL = 2;
const OUTLINE_CHANNEL = 3;
const CHANNEL_COUNT = 4;

// A strand or a gap is thin if it is at most this many pixels wide.
const THIN_WIDTH = 3;

// A pair lies on an outline if the color returns to the background's just beyond the band, to
// within a share of the outline's contrast. The model would erase the outline's fill.
const FILL_STEPS = 11;
const BACKGROUND_STEPS = 2;
const MAX_FILL_CONTRAST = 0.3;

function isThinPair(scene, selectedIndex, keptIndex) {
  const step = keptIndex - selectedIndex;
  const innerIndex = stepWithinImage(scene, keptIndex, step, THIN_WIDTH);
  const outerIndex = stepWithinImage(scene, selectedIndex, -step, THIN_WIDTH);
  return scene.mask[innerIndex] === 0 || scene.mask[outerIndex] !== 0;
}

function isOutlinePair(scene, selectedIndex, keptIndex) {
  const { pixels, mask } = scene;
  const step = keptIndex - selectedIndex;
  const fillIndex = stepWithinImage(scene, keptIndex, step, FILL_STEPS);
  if (mask[fillIndex] !== 255) return false;
  const background = pixels[stepWithinImage(scene, selectedIndex, -step, BACKGROUND_STEPS)];
  const squaredContrast = Math.max(
    getSquaredDistance(pixels[keptIndex], background),
    getSquaredDistance(pixels[stepWithinImage(scene, keptIndex, step, 1)], background),
  );
  const squaredLimit = MAX_FILL_CONTRAST * MAX_FILL_CONTRAST * squaredContrast;
  return getSquaredDistance(pixels[fillIndex], background) < squaredLimit;
}

/**
 * Returns `getShape(cell)`, which is null far from the boundary. It gives the `meanStep` in RGB
 * across the boundary, and the `thinShare` and `outlineShare` of the boundary's pairs.
 */
export function* measureBoundaryShape(scene, boundary, cells) {
  const { pixels, grid } = scene;
  const sums = new Float64Array(grid.cellCount * CHANNEL_COUNT);
  const isMeasured = new Uint8Array(grid.cellCount);
  for (const cell of cells) isMeasured[cell] = 1;
  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const cell = grid.getCell(keptIndex);
    if (isMeasured[cell] === 0) return;
    const offset = cell * CHANNEL_COUNT;
    const squaredStep = getSquaredDistance(pixels[selectedIndex], pixels[keptIndex]);
    sums[offset + PAIR_CHANNEL]++;
    sums[offset + STEP_CHANNEL] += Math.sqrt(squaredStep);
    if (isThinPair(scene, selectedIndex, keptIndex)) sums[offset + THIN_CHANNEL]++;
    if (isOutlinePair(scene, selectedIndex, keptIndex)) sums[offset + OUTLINE_CHANNEL]++;
  });
  yield* poolCells({ grid, cells, sums, decay: 1 });

  return function getShape(cell) {
    const offset = cell * CHANNEL_COUNT;
    const pairCount = sums[offset + PAIR_CHANNEL];
    if (pairCount === 0) return null;
    return {
      meanStep: sums[offset + STEP_CHANNEL] / pairCount,
      thinShare: sums[offset + THIN_CHANNEL] / pairCount,
      outlineShare: sums[offset + OUTLINE_CHANNEL] / pairCount,
    };
  };
}
