import { processPairs } from './boundaryPairs.js';
import { appendIndex, createIndexList } from './indexList.js';
import { MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { processItems } from './processItems.js';

// Depth is the Euclidean distance to a pixel across the boundary, in fifths of a pixel.
export const DEPTH_PER_PIXEL = 5;
export const MAX_DEPTH = 8 * DEPTH_PER_PIXEL;

// The band stops growing at this depth in a narrow cell.
const NARROW_DEPTH = 3 * DEPTH_PER_PIXEL;

// An offset holds the columns and rows between two pixels in one byte. Offset 0 marks an
// unreached pixel; like every offset beyond the band, it has the depth MAX_DEPTH + 1.
const COLUMN_OFFSET = 1;
const ROW_OFFSET = 16;
const DEPTHS_BY_OFFSET = Uint8Array.from({ length: 256 }, (_, offset) => {
  const columns = offset % ROW_OFFSET;
  const rows = Math.floor(offset / ROW_OFFSET);
  const depth = Math.ceil(DEPTH_PER_PIXEL * Math.sqrt(columns * columns + rows * rows));
  return depth > 0 && depth <= MAX_DEPTH ? depth : MAX_DEPTH + 1;
});

const PIXELS_PER_SLICE = 6000;
const BAND_CELLS_PER_SLICE = 25;

/** Spreads the offsets of the pixels in `queue`, and adds the pixels that they reach to `band`. */
function* growBand({ width, height, pixels, mask, grid }, band, { offsets, queue }) {
  const { cells, isBandCell, isNarrowCell, depths } = band;
  const { getCellAt } = grid;

  function updatePixel(index, offset, sign) {
    if ((mask[index] === 0 ? -1 : 1) !== sign || pixels[index] < MIN_VISIBLE_PIXEL) return;
    offsets[index] = offset;
    depths[index] = sign * DEPTHS_BY_OFFSET[offset];
    appendIndex(queue, index);
  }

  function spreadOffsets(start) {
    const end = start + PIXELS_PER_SLICE;
    for (let position = start; position < end && position < queue.count; position++) {
      const index = queue.items[position];
      const y = (index / width) | 0;
      const x = index - y * width;
      const cell = getCellAt(x, y);
      if (isBandCell[cell] === 0) {
        isBandCell[cell] = 1;
        cells.push(cell);
      }
      const depth = depths[index];
      const sign = depth > 0 ? 1 : -1;
      if (sign * depth >= NARROW_DEPTH && isNarrowCell[cell] === 1) continue;
      const columnOffset = offsets[index] + COLUMN_OFFSET;
      const columnDepth = DEPTHS_BY_OFFSET[columnOffset];
      if (x > 0 && columnDepth < DEPTHS_BY_OFFSET[offsets[index - 1]]) {
        updatePixel(index - 1, columnOffset, sign);
      }
      if (x < width - 1 && columnDepth < DEPTHS_BY_OFFSET[offsets[index + 1]]) {
        updatePixel(index + 1, columnOffset, sign);
      }
      const rowOffset = offsets[index] + ROW_OFFSET;
      const rowDepth = DEPTHS_BY_OFFSET[rowOffset];
      if (y > 0 && rowDepth < DEPTHS_BY_OFFSET[offsets[index - width]]) {
        updatePixel(index - width, rowOffset, sign);
      }
      if (y < height - 1 && rowDepth < DEPTHS_BY_OFFSET[offsets[index + width]]) {
        updatePixel(index + width, rowOffset, sign);
      }
    }
  }

  for (let start = 0; start < queue.count; start += PIXELS_PER_SLICE) {
    spreadOffsets(start);
    yield;
  }
}

/**
 * Finds the visible pixels within MAX_DEPTH of `boundary` by propagating offsets (Danielsson, 1980)
 * breadth first. Returns the `boundaryIndexes` of those that touch the boundary, the grid `cells`
 * that hold the band, also as the flags `isBandCell`, and `depths` for the whole image: positive on
 * the kept side, negative on the erased side and 0 outside the band.
 */
export function* findEdgeBand(scene, boundary, isNarrowCell) {
  const depths = new Int8Array(scene.mask.length);
  const offsets = new Uint8Array(scene.mask.length);
  const queue = createIndexList();

  function addBoundaryPixel(index, offset, depth) {
    if (depths[index] === 0) appendIndex(queue, index);
    offsets[index] = offset;
    depths[index] = depth;
  }

  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const offset = Math.abs(keptIndex - selectedIndex) === scene.width ? ROW_OFFSET : COLUMN_OFFSET;
    addBoundaryPixel(selectedIndex, offset, -DEPTH_PER_PIXEL);
    addBoundaryPixel(keptIndex, offset, DEPTH_PER_PIXEL);
  });
  const isBandCell = new Uint8Array(scene.grid.cellCount);
  const band = { cells: [], isBandCell, isNarrowCell, depths };
  const boundaryCount = queue.count;
  yield* growBand(scene, band, { offsets, queue });
  return { ...band, boundaryIndexes: queue.items.subarray(0, boundaryCount) };
}

/** Calls `processPixel(index)` for each pixel of `band` in `cells` and yields between slices. */
export function processBandPixels({ width, grid }, { depths }, cells, processPixel) {
  return processItems(cells, BAND_CELLS_PER_SLICE, (cell) => {
    const { left, top, right, bottom } = grid.getCellRect(cell);
    for (let y = top; y < bottom; y++) {
      const end = y * width + right;
      for (let index = y * width + left; index < end; index++) {
        if (depths[index] !== 0) processPixel(index);
      }
    }
  });
}

/** Erases a kept pixel of the band and moves it to the erased side. */
export function eraseBandPixel({ mask }, { depths }, index) {
  mask[index] = 0;
  depths[index] = -depths[index];
}
