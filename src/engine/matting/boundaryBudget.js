// Bounds the work of one refinement, which the next edit waits for. The unit is the work for one
// boundary pair in a narrow band, about 15 µs on Hermes.

const WORK_BUDGET = 45_000;

/**
 * About six times the outline of a solid subject at working size. A tap that spreads through grass
 * or gravel can have 25 times as many pairs; the rest of its boundary stays binary.
 */
export const MAX_PAIR_COUNT = 32_000;

// The extra work of the full band and the color model. It stops growing once the band fills a cell.
const WIDE_WORK_PER_PAIR = 2;
const MAX_WIDE_WORK_PER_CELL = 70;

/** Spends the rest of the budget on `softCells` in their order, and returns those left over. */
export function findCellsOverBudget(boundary, softCells, pairCounts) {
  let work = boundary.keptIndexes.length;
  return softCells.filter((cell) => {
    work += Math.min(WIDE_WORK_PER_PAIR * pairCounts[cell], MAX_WIDE_WORK_PER_CELL);
    return work > WORK_BUDGET;
  });
}
