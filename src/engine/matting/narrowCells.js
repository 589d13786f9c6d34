import { findCellsOverBudget } from './boundaryBudget.js';
import { countStepsToFrame, poolPairValues, stepWithinImage } from './boundaryPairs.js';
import { getSquaredDistance } from './pixelColors.js';
import { dilateCells } from './sparseGrid.js';

// Each side of a boundary pair is probed this many pixels away, along the pair's row or column.
const NEAR_STEPS = 3;
const FAR_STEPS = 7;

// The largest color change between a side's two probes, as a share of the contrast across the edge.
const MAX_SELECTED_DRIFT = 0.07;
const MAX_KEPT_DRIFT = 0.2;

// A fainter boundary is no edge of the photo. It needs the full band only if it may belong to a
// speck, which is at most this wide.
const MIN_SHARP_CONTRAST = 16;
const MAX_SPECK_WIDTH = 16;

// Even on a sharp edge, a row or column that crosses it at a shallow angle fails the test.
const MIN_SHARP_PAIR_SHARE = 0.6;

function isSharpPair(scene, selectedIndex, keptIndex) {
  const { pixels, mask } = scene;
  const step = keptIndex - selectedIndex;
  if (countStepsToFrame(scene, keptIndex, step) < FAR_STEPS) return false;
  if (countStepsToFrame(scene, selectedIndex, -step) < FAR_STEPS) return false;
  if (mask[keptIndex + NEAR_STEPS * step] === 0) return false;
  const selected = pixels[selectedIndex - NEAR_STEPS * step];
  const kept = pixels[keptIndex + NEAR_STEPS * step];
  const squaredContrast = getSquaredDistance(selected, kept);
  if (squaredContrast < MIN_SHARP_CONTRAST * MIN_SHARP_CONTRAST) {
    return mask[stepWithinImage(scene, keptIndex, step, MAX_SPECK_WIDTH)] !== 0;
  }
  const selectedDrift = getSquaredDistance(selected, pixels[selectedIndex - FAR_STEPS * step]);
  if (selectedDrift >= MAX_SELECTED_DRIFT * MAX_SELECTED_DRIFT * squaredContrast) return false;
  const keptDrift = getSquaredDistance(kept, pixels[keptIndex + FAR_STEPS * step]);
  return keptDrift < MAX_KEPT_DRIFT * MAX_KEPT_DRIFT * squaredContrast;
}

/**
 * Returns a flag per cell: 1 where the band is narrow and has no color model. That is where the
 * color settles within a few pixels of the boundary, which leaves no hair to recover, and where the
 * work budget is spent.
 */
export function* findNarrowCells(scene, boundary) {
  const { grid } = scene;
  const getVote = (selectedIndex, keptIndex) =>
    (isSharpPair(scene, selectedIndex, keptIndex) ? 1 : 0) - MIN_SHARP_PAIR_SHARE;
  const { cells, pairCounts, sums: votes } = yield* poolPairValues(grid, boundary, getVote);
  const isNarrowCell = Uint8Array.from(votes, (vote) => (vote > 0 ? 1 : 0));
  const softCells = cells.filter((cell) => isNarrowCell[cell] === 0);
  const cellsOverBudget = findCellsOverBudget(boundary, softCells, pairCounts);
  for (const cell of yield* dilateCells(grid, cellsOverBudget)) isNarrowCell[cell] = 1;
  return isNarrowCell;
}
