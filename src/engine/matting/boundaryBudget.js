import { filterPairsByCell, poolPairValues } from './boundaryPairs.js';

// About 20 times the outline of a solid subject at working size. A tap that spreads through grass
// or gravel can have ten times as many pairs.
const MAX_PAIR_COUNT = 100_000;

/**
 * Bounds the work of a refinement. Returns `boundary` without its most speckled areas if it has
 * more than MAX_PAIR_COUNT pairs.
 */
export function* limitBoundaryLength({ grid }, boundary) {
  if (boundary.keptIndexes.length <= MAX_PAIR_COUNT) return boundary;
  const { cells, pairCounts, sums: densities } = yield* poolPairValues(grid, boundary, () => 1);
  cells.sort((first, second) => densities[first] - densities[second] || first - second);
  const isIncluded = new Uint8Array(grid.cellCount);
  let pairCount = 0;
  for (const cell of cells) {
    pairCount += pairCounts[cell];
    if (pairCount > MAX_PAIR_COUNT) break;
    isIncluded[cell] = 1;
  }
  yield;
  return yield* filterPairsByCell(grid, boundary, (cell) => isIncluded[cell] === 1);
}
