// A boundary is `{ selectedIndexes, keptIndexes }`: parallel arrays of the pixel indexes of each
// newly selected pixel and a kept pixel that shares a side with it.

import { createRunFinder } from '../maskWords.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { processInSlices } from '../slices.js';
import { appendIndex, createIndexList, getIndexes } from './indexList.js';
import { MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { dilateCells, poolCells } from './sparseGrid.js';

// The weight of a neighboring cell in the statistics of a stretch of boundary.
const NEIGHBOR_DECAY = 0.25;

const ROWS_PER_SLICE = 16;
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

/** Returns the boundary of the selection in `bounds`. Transparent pixels are on neither side. */
export function* findBoundaryPairs(scene, bounds) {
  const { width, pixels, mask, previousMask } = scene;
  const { left, top, right, bottom } = intersectRects(expandRect(bounds, 1), getFullRect(scene));
  const findRunEnd = createRunFinder(mask);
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

  /** Returns the columns at which the row's erased runs start and end, then Infinity. */
  function addHorizontalPairs(rowStart) {
    const transitions = [];
    let isErased = false;
    for (let x = left; x < right; x = findRunEnd(rowStart + x, rowStart + right) - rowStart) {
      if ((mask[rowStart + x] === 0) === isErased) continue;
      isErased = !isErased;
      transitions.push(x);
      if (x > left) addPair(rowStart + x - 1, rowStart + x);
    }
    if (isErased) transitions.push(right);
    transitions.push(Infinity);
    return transitions;
  }

  /** In the merged transitions of two rows, each odd one starts a span where the rows differ. */
  function addVerticalPairs(rowStart, upper, lower) {
    let upperIndex = 0;
    let lowerIndex = 0;
    const takeTransition = () =>
      upper[upperIndex] < lower[lowerIndex] ? upper[upperIndex++] : lower[lowerIndex++];
    for (let start = takeTransition(); start < Infinity; start = takeTransition()) {
      const end = takeTransition();
      for (let x = start; x < end; x++) addPair(rowStart + x - width, rowStart + x);
    }
  }

  let upperTransitions = null;
  yield* processInSlices(bottom - top, ROWS_PER_SLICE, (startRow, endRow) => {
    for (let y = top + startRow; y < top + endRow; y++) {
      const transitions = addHorizontalPairs(y * width);
      if (upperTransitions) addVerticalPairs(y * width, upperTransitions, transitions);
      upperTransitions = transitions;
    }
  });
  return { selectedIndexes: getIndexes(selectedList), keptIndexes: getIndexes(keptList) };
}
