// Rim colors are `{ indexes, pixels }`: the indexes of partly kept pixels, and their pixel words in
// the subject once the old background's color is removed.

import { expandRect } from '../rect.js';
import { splitIntoSlices } from '../slices.js';
import { createTileSet } from '../tileSet.js';
import { estimateForeground } from './foregroundColor.js';
import { appendIndex, createIndexList, getIndexes } from './indexList.js';
import { processPixels } from './processItems.js';
import { DIFFERENCE_SPAN, measureRimStatistics } from './rimStatistics.js';
import { CELL_SIZE, createGrid } from './sparseGrid.js';

// A pixel's color depends on the four cells whose centers surround it, so on no mask value farther
// away than this along an axis.
const DEPENDENCY_RADIUS = 1.5 * CELL_SIZE + DIFFERENCE_SPAN;

/** Returns the `indexes` of the partly kept, visible pixels in `rects`, and their grid `cells`. */
function* findRimPixels({ subjectPixels, visitPartialPixels }, grid, rects) {
  const hasRim = new Uint8Array(grid.cellCount);
  const rimList = createIndexList();
  const cells = [];

  function addPixel(index) {
    if (subjectPixels[index] === 0) return;
    const cell = grid.getCell(index);
    if (hasRim[cell] === 0) cells.push(cell);
    hasRim[cell] = 1;
    appendIndex(rimList, index);
  }

  for (const rect of rects.flatMap(splitIntoSlices)) {
    visitPartialPixels(rect, addPixel);
    yield;
  }
  // The copy releases the list's spare capacity.
  return { indexes: getIndexes(rimList).slice(), cells };
}

/**
 * Returns the rim colors of all pixels that depend on the mask in `rects`, by blur fusion (Forte
 * and Pitié, 2021). They follow from the image and the mask alone. Yields between slices of work.
 */
export function* estimateRimColors(maskedImage, rects) {
  const { width, height, imagePixels, mask, subjectPixels } = maskedImage;
  const grid = createGrid(maskedImage);
  const scene = { width, height, pixels: imagePixels, mask, grid };
  const dependentTiles = createTileSet(maskedImage);
  dependentTiles.addRects(rects.map((rect) => expandRect(rect, DEPENDENCY_RADIUS)));

  const { indexes, cells } = yield* findRimPixels(maskedImage, grid, dependentTiles.getRects());
  const getRegion = yield* measureRimStatistics(scene, cells);
  const pixels = new Uint32Array(indexes.length);
  yield* processPixels(indexes, (index, position) => {
    const color = estimateForeground(scene, index, getRegion(index));
    pixels[position] = (subjectPixels[index] & 0xff000000) | color;
  });
  return { indexes, pixels };
}
