import { processInSlices } from '../segmentation/slices.js';
import { processPairs } from './boundaryPairs.js';
import { MIN_VISIBLE_PIXEL } from './pixelColors.js';

// Depth is the 5-7 chamfer distance (Borgefors, 1986) to the nearest pixel across the boundary.
export const DEPTH_PER_PIXEL = 5;
export const DEPTH_PER_DIAGONAL = 7;

/** No pixel at this depth is more than 8 px (Euclidean) from the other side. */
export const MAX_DEPTH = 8 * DEPTH_PER_PIXEL;

const PIXELS_PER_SLICE = 4000;

/**
 * Returns the visible pixels within MAX_DEPTH of `boundary`: their `indexes`, nearest first, the
 * grid `cells` that hold them, and `depths` for the whole image, which is positive on the kept
 * side, negative on the erased side and 0 outside the band.
 */
export function* findEdgeBand({ width, height, pixels, mask, grid }, boundary) {
  const depths = new Int8Array(width * height);
  const pixelCounts = new Uint16Array(grid.cellCount);
  const indexes = [];
  const cells = [];
  const { getCell } = grid;

  function spreadDepths(start) {
    const lastRowStart = width * (height - 1);
    const sliceEnd = start + PIXELS_PER_SLICE;
    for (let position = start; position < sliceEnd && position < indexes.length; position++) {
      const index = indexes[position];
      const cell = getCell(index);
      if (pixelCounts[cell]++ === 0) cells.push(cell);
      const signedDepth = depths[index];
      const isKept = signedDepth > 0;
      const sign = isKept ? 1 : -1;
      const depth = sign * signedDepth;
      if (depth + DEPTH_PER_PIXEL > MAX_DEPTH) continue;
      const x = index % width;
      const leftOffset = x > 0 ? -1 : 0;
      const rightOffset = x < width - 1 ? 1 : 0;
      const lastCenter = index < lastRowStart ? index + width : index;
      for (
        let center = index < width ? index : index - width;
        center <= lastCenter;
        center += width
      ) {
        for (let neighbor = center + leftOffset; neighbor <= center + rightOffset; neighbor++) {
          const oldDepth = sign * depths[neighbor];
          if (oldDepth !== 0 && oldDepth <= depth + DEPTH_PER_PIXEL) continue;
          const isDiagonal = center !== index && neighbor !== center;
          const newDepth = depth + (isDiagonal ? DEPTH_PER_DIAGONAL : DEPTH_PER_PIXEL);
          if (oldDepth === 0) {
            if (newDepth > MAX_DEPTH || (mask[neighbor] !== 0) !== isKept) continue;
            if (pixels[neighbor] < MIN_VISIBLE_PIXEL) continue;
            indexes.push(neighbor);
          } else if (oldDepth <= newDepth) continue;
          depths[neighbor] = sign * newDepth;
        }
      }
    }
  }

  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    if (depths[selectedIndex] === 0) indexes.push(selectedIndex);
    if (depths[keptIndex] === 0) indexes.push(keptIndex);
    depths[selectedIndex] = -DEPTH_PER_PIXEL;
    depths[keptIndex] = DEPTH_PER_PIXEL;
  });
  for (let start = 0; start < indexes.length; start += PIXELS_PER_SLICE) {
    spreadDepths(start);
    yield;
  }
  return { indexes, cells, pixelCounts, depths };
}

/** Calls `processPixel(index, position)` for each pixel of the band and yields between slices. */
export function processBand({ indexes }, processPixel) {
  return processInSlices(indexes.length, PIXELS_PER_SLICE, (start, end) => {
    for (let position = start; position < end; position++)
      processPixel(indexes[position], position);
  });
}

/** Erases a kept pixel of the band and moves it to the erased side. */
export function eraseBandPixel({ mask }, { depths }, index) {
  mask[index] = 0;
  depths[index] = -depths[index];
}
