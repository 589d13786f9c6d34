// A boundary is `{ selectedIndexes, keptIndexes }`: parallel arrays of the pixel indexes of each
// newly selected pixel and a kept pixel that shares a side with it.

import { processInSlices } from '../slices.js';
import { appendIndex, createIndexList, getIndexes } from './indexList.js';
import { MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { processCells } from './processItems.js';
import { dilateCells, poolCells } from './sparseGrid.js';

// The weight of a neighboring cell in the statistics of a stretch of boundary.
const NEIGHBOR_DECAY = 0.25;

const PAIRS_PER_SLICE = 1500;

/** Returns how many times `step` (±1 or ±width) can be added to `index` within the image. */
export function countStepsToFrame({ width, height }, index, step) {
  const x = index % width;
  if (step === -width) return (index - x) / width;
  if (step === width) return height - 1 - (index - x) / width;
  return step < 0 ? x : width - 1 - x;
}

/** Returns `index` after `stepCount` steps, or after as many as stay within the image. */
export function stepWithinImage(size, index, step, stepCount) {
  const stepsToFrame = countStepsToFrame(size, index, step);
  return index + step * (stepCount < stepsToFrame ? stepCount : stepsToFrame);
}

/** Calls `processPair(selectedIndex, keptIndex)` for each pair and yields between slices. */
export function processPairs({ selectedIndexes, keptIndexes }, processPair) {
  return processInSlices(keptIndexes.length, PAIRS_PER_SLICE, (start, end) => {
    for (let pair = start; pair < end; pair++)
      processPair(selectedIndexes[pair], keptIndexes[pair]);
  });
}

/**
 * Returns the `cells` of the kept pixels of `boundary`, their `pairCounts`, and the `sums` of
 * `getValue(selectedIndex, keptIndex)` over the pairs in and around each of them.
 */
export function* poolPairValues(grid, boundary, getValue) {
  const cells = [];
  const pairCounts = new Uint16Array(grid.cellCount);
  const sums = new Float64Array(grid.cellCount);
  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const cell = grid.getCell(keptIndex);
    if (pairCounts[cell]++ === 0) cells.push(cell);
    sums[cell] += getValue(selectedIndex, keptIndex);
  });
  yield* poolCells({ grid, cells: yield* dilateCells(grid, cells), sums, decay: NEIGHBOR_DECAY });
  return { cells, pairCounts, sums };
}

/** Returns the pairs of `boundary` whose kept pixel lies in a cell that passes `isIncluded`. */
export function* filterPairsByCell(grid, boundary, isIncluded) {
  const selectedList = createIndexList();
  const keptList = createIndexList();
  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    if (!isIncluded(grid.getCell(keptIndex))) return;
    appendIndex(selectedList, selectedIndex);
    appendIndex(keptList, keptIndex);
  });
  return { selectedIndexes: getIndexes(selectedList), keptIndexes: getIndexes(keptList) };
}

/**
 * Returns the boundary of the selection in `cells`, in their order, and skips the remaining cells
 * once it has `maxPairCount` pairs. Transparent pixels are on neither side.
 */
export function* findBoundaryPairs(scene, cells, maxPairCount) {
  const { width, height, pixels, mask, previousMask, grid } = scene;
  const selectedList = createIndexList();
  const keptList = createIndexList();

  /** Exactly one of the two pixels must be erased. */
  function addPair(firstIndex, secondIndex) {
    const erasedIndex = mask[firstIndex] === 0 ? firstIndex : secondIndex;
    if (previousMask[erasedIndex] === 0) return;
    if (pixels[firstIndex] < MIN_VISIBLE_PIXEL || pixels[secondIndex] < MIN_VISIBLE_PIXEL) return;
    appendIndex(selectedList, erasedIndex);
    appendIndex(keptList, firstIndex + secondIndex - erasedIndex);
  }

  /** Adds the pairs that the pixels of a rect form with their right and lower neighbors. */
  function addPairsInRect({ left, top, right, bottom }) {
    for (let y = top; y < bottom; y++) {
      const lastIndexOfRow = (y + 1) * width - 1;
      const hasLowerRow = y < height - 1;
      const end = y * width + right;
      let isErased = mask[y * width + left] === 0;
      for (let index = y * width + left; index < end; index++) {
        if (hasLowerRow && (mask[index + width] === 0) !== isErased) addPair(index, index + width);
        if (index < lastIndexOfRow && (mask[index + 1] === 0) !== isErased) {
          addPair(index, index + 1);
          isErased = !isErased;
        }
      }
    }
  }

  yield* processCells(cells, (cell) => {
    if (keptList.count < maxPairCount) addPairsInRect(grid.getCellRect(cell));
  });
  return { selectedIndexes: getIndexes(selectedList), keptIndexes: getIndexes(keptList) };
}
