import { processRows } from './cellGrid.js';

const DIAGONAL_STEP = Math.SQRT2;

/**
 * Returns each cell's distance, in cells, to the nearest cell of kind `seedKind`, by the two-pass
 * chamfer transform (Borgefors, 1986). Without such a cell, every distance is width + height.
 */
export function* computeChamferDistances(grid, seedKind) {
  const { width, height, kinds } = grid;
  const distances = new Float32Array(width * height).fill(width + height);
  const field = { distances, kinds, seedKind, width };
  yield* processRows(grid, (row) => sweepRow(field, row, 1));
  yield* processRows(grid, (row) => sweepRow(field, height - 1 - row, -1));
  return distances;
}

/** `direction` 1 propagates rightward and downward, -1 leftward and upward. */
function sweepRow({ distances, kinds, seedKind, width }, row, direction) {
  const rowOffset = direction * width;
  let cell = row * width + (direction > 0 ? 1 : width - 2);
  let distance = distances[cell - direction];
  let trailing = distances[cell - rowOffset - direction];
  let adjacent = distances[cell - rowOffset];
  for (let count = width - 2; count > 0; count--, cell += direction) {
    const leading = distances[cell - rowOffset + direction];
    const diagonal = (leading < trailing ? leading : trailing) + DIAGONAL_STEP;
    const current = kinds[cell] === seedKind ? 0 : distances[cell];
    distance = (adjacent < distance ? adjacent : distance) + 1;
    if (diagonal < distance) distance = diagonal;
    if (current < distance) distance = current;
    distances[cell] = distance;
    trailing = adjacent;
    adjacent = leading;
  }
}
