// A coarse grid over an image, of which only the cells near an edge are visited. Values are stored
// in typed arrays with a fixed number of channels per cell.

import { getFullRect, intersectRects } from '../rect.js';
import { processCells } from './processItems.js';

export const CELL_SIZE = 24;

/** A cell is sampled at this interval along each row, starting at getSampleShift. */
export const SAMPLE_STRIDE = 12;

// Cells outside the image on each side, so that dilation and pooling need no range checks.
const PADDING = 3;

/** Staggers the samples of consecutive rows, so that they hit thin lines of any direction. */
export function getSampleShift(y) {
  return (5 * y) % SAMPLE_STRIDE;
}

export function createGrid({ width, height }) {
  const columnCount = Math.ceil(width / CELL_SIZE) + 2 * PADDING;
  const rowCount = Math.ceil(height / CELL_SIZE) + 2 * PADDING;
  const firstCell = PADDING * columnCount + PADDING;
  const getCellAt = (x, y) =>
    firstCell + ((y / CELL_SIZE) | 0) * columnCount + ((x / CELL_SIZE) | 0);
  return {
    width,
    height,
    columnCount,
    cellCount: columnCount * rowCount,
    firstCell,
    getCellAt,
    getCell(pixelIndex) {
      const y = (pixelIndex / width) | 0;
      return getCellAt(pixelIndex - y * width, y);
    },
    /** The rect is empty for a cell outside the image. */
    getCellRect(cell) {
      const left = ((cell % columnCount) - PADDING) * CELL_SIZE;
      const top = (Math.floor(cell / columnCount) - PADDING) * CELL_SIZE;
      const cellRect = { left, top, right: left + CELL_SIZE, bottom: top + CELL_SIZE };
      return intersectRects(cellRect, getFullRect({ width, height }));
    },
  };
}

/** Returns `cells` and their eight neighbors, each once. */
export function* dilateCells({ columnCount, cellCount }, cells) {
  const isIncluded = new Uint8Array(cellCount);
  const dilatedCells = [];
  yield* processCells(cells, (cell) => {
    for (let center = cell - columnCount; center <= cell + columnCount; center += columnCount) {
      for (let neighbor = center - 1; neighbor <= center + 1; neighbor++) {
        if (isIncluded[neighbor] === 0) dilatedCells.push(neighbor);
        isIncluded[neighbor] = 1;
      }
    }
  });
  return dilatedCells;
}

/**
 * Replaces the `sums` of `cells` with weighted sums over 5×5 cells. Each cell of distance along an
 * axis multiplies the weight by `decay`. Where the window leaves `cells`, it is cut short.
 */
export function* poolCells({ grid, cells, sums, decay }) {
  const channelCount = sums.length / grid.cellCount;
  const poolAlongAxis = (source, target, stride) =>
    processCells(cells, (cell) => {
      const end = (cell + 1) * channelCount;
      for (let index = end - channelCount; index < end; index++) {
        const near = source[index - stride] + source[index + stride];
        const far = source[index - 2 * stride] + source[index + 2 * stride];
        target[index] = source[index] + decay * (near + decay * far);
      }
    });
  const rowSums = new Float64Array(sums.length);
  yield* poolAlongAxis(sums, rowSums, channelCount);
  yield* poolAlongAxis(rowSums, sums, channelCount * grid.columnCount);
}
