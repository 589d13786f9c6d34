import { getPixelWords } from '../bitmap.js';
import { createRunFinder } from '../maskWords.js';
import { expandRect } from '../rect.js';
import { processInSlices } from '../slices.js';
import { createTileSet } from '../tileSet.js';
import { estimateForeground } from './foregroundColor.js';
import { appendIndex, createIndexList, getIndexes } from './indexList.js';
import { MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { processPixels } from './processItems.js';
import { DIFFERENCE_SPAN, measureRimStatistics } from './rimStatistics.js';
import { CELL_SIZE, createGrid } from './sparseGrid.js';

// A pixel's color depends on the four cells whose centers surround it, so on no mask value farther
// away than this along an axis.
const DEPENDENCY_RADIUS = 1.5 * CELL_SIZE + DIFFERENCE_SPAN;

const SCANNED_PIXELS_PER_SLICE = 100_000;

/** Returns the `indexes` of the partly kept, visible pixels in `rects`, and their grid `cells`. */
function* findRimPixels({ width, mask, subjectPixels, grid }, rects) {
  const findRunEnd = createRunFinder(mask);
  const hasRim = new Uint8Array(grid.cellCount);
  const rimList = createIndexList();
  const cells = [];

  function scanSpan(start, end) {
    let index = start;
    while (index < end) {
      const value = mask[index];
      if (value === 0 || value === 255) {
        index = findRunEnd(index, end);
        continue;
      }
      if (subjectPixels[index] >= MIN_VISIBLE_PIXEL) {
        const cell = grid.getCell(index);
        if (hasRim[cell] === 0) cells.push(cell);
        hasRim[cell] = 1;
        appendIndex(rimList, index);
      }
      index++;
    }
  }

  for (const { left, top, right, bottom } of rects) {
    const rowsPerSlice = SCANNED_PIXELS_PER_SLICE / (right - left);
    yield* processInSlices(bottom - top, rowsPerSlice, (startRow, endRow) => {
      for (let y = top + startRow; y < top + endRow; y++)
        scanSpan(y * width + left, y * width + right);
    });
  }
  return { indexes: getIndexes(rimList), cells };
}

/** Writes the foreground color of each rim pixel, and returns the cells that changed. */
function* recolorRim(scene, { indexes, cells }, getRegion) {
  const { subjectPixels, grid } = scene;
  const isChanged = new Uint8Array(grid.cellCount);
  yield* processPixels(indexes, (index) => {
    const color = estimateForeground(scene, index, getRegion(index));
    const oldPixel = subjectPixels[index];
    if (color === (oldPixel & 0xffffff)) return;
    subjectPixels[index] = (oldPixel & 0xff000000) | color;
    isChanged[grid.getCell(index)] = 1;
  });
  return cells.filter((cell) => isChanged[cell] === 1);
}

/**
 * Removes the old background's color from the partly kept pixels of `subject` by blur fusion (Forte
 * and Pitié, 2021). In `rects`, where `mask` changed, `subject` must hold the plain product of
 * `image` and `mask`. The result depends on `image` and `mask` alone, whatever the sequence of
 * updates. Yields between slices of work, and returns rects that cover the changes.
 */
export function* decontaminateColors({ image, mask, subject, rects }) {
  const { width, height } = image;
  const grid = createGrid(image);
  const pixels = getPixelWords(image);
  const scene = { width, height, pixels, mask, subjectPixels: getPixelWords(subject), grid };
  const tiles = createTileSet(image);

  tiles.addRects(rects.map((rect) => expandRect(rect, DEPENDENCY_RADIUS)));
  const rim = yield* findRimPixels(scene, tiles.takeRects());
  if (rim.indexes.length === 0) return [];
  const getRegion = yield* measureRimStatistics(scene, rim.cells);
  const changedCells = yield* recolorRim(scene, rim, getRegion);

  tiles.addRects(changedCells.map(grid.getCellRect));
  return tiles.getRects();
}
