// A cell grid is a downscaled rect of a bitmap: `{ width, height, left, top, cellSize, kinds,
// colors }`. Cell (0, 0) starts at pixel (left, top). The outermost cells are VOID padding, so
// every other cell has eight neighbors.

import { processInSlices } from '../slices.js';
import { CHANNEL_COUNT, createCellSampler } from './colorSampling.js';

// Values of `kinds`.

/** Transparent, padding or beyond the reach of a stroke: belongs to no region. */
export const VOID = 0;
/** To be labeled. */
export const UNKNOWN = 1;
/** Background that the gesture marks: outside the lasso, on the frame or under the brush core. */
export const MARKED = 2;
/** Background that an earlier step erased. It may touch the subject. */
export const ERASED = 3;

export const MIN_KEPT_ALPHA = 128;

const CELLS_PER_SLICE = 4000;

export function getMaskKind(maskValue) {
  return maskValue < MIN_KEPT_ALPHA ? ERASED : UNKNOWN;
}

/** Downscales `rect` of `bitmap`. `getKind(x, y)` classifies an opaque cell by its center pixel. */
export function* createCellGrid({ bitmap, rect, cellSize, getKind }) {
  const width = Math.ceil((rect.right - rect.left) / cellSize) + 2;
  const height = Math.ceil((rect.bottom - rect.top) / cellSize) + 2;
  const kinds = new Uint8Array(width * height);
  const colors = new Float32Array(width * height * CHANNEL_COUNT);
  const origin = { left: rect.left - cellSize, top: rect.top - cellSize };
  const grid = { width, height, ...origin, cellSize, kinds, colors };
  const sampleCell = createCellSampler(bitmap, cellSize, colors);
  const centerOffset = cellSize >> 1;
  const maxX = rect.right - 1;

  yield* processRows(grid, (row) => {
    const top = origin.top + row * cellSize;
    const centerY = Math.min(top + centerOffset, rect.bottom - 1);
    for (let left = rect.left, cell = row * width + 1; left <= maxX; left += cellSize, cell++) {
      if (!sampleCell(left, top, cell)) continue;
      const centerX = left + centerOffset;
      kinds[cell] = getKind(centerX < maxX ? centerX : maxX, centerY);
    }
  });
  return grid;
}

/** Calls `processRow(row)` for each row but the padding, in slices. */
export function processRows({ width, height }, processRow) {
  return processInSlices(height - 2, CELLS_PER_SLICE / width, (start, end) => {
    for (let row = start + 1; row <= end; row++) processRow(row);
  });
}

/** Calls `processRange(startCell, endCell)` over all cells, in slices. */
export function processCells({ width, height }, processRange) {
  return processInSlices(width * height, CELLS_PER_SLICE, processRange);
}
