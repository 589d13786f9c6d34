import { processInSlices } from '../slices.js';

// A slice takes about 5 ms on Hermes.
const CELLS_PER_SLICE = 200;
const PIXELS_PER_SLICE = 3000;

/** Calls `processItem(item, position)` for each of `items` and yields after every `sliceSize`. */
export function processItems(items, sliceSize, processItem) {
  return processInSlices(items.length, sliceSize, (start, end) => {
    for (let position = start; position < end; position++) processItem(items[position], position);
  });
}

/** Calls `processCell(cell)` for each of `cells` and yields between slices. */
export function processCells(cells, processCell) {
  return processItems(cells, CELLS_PER_SLICE, processCell);
}

/** Calls `processPixel(index, position)` for each of `indexes` and yields between slices. */
export function processPixels(indexes, processPixel) {
  return processItems(indexes, PIXELS_PER_SLICE, processPixel);
}
