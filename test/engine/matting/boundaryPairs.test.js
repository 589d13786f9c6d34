import * as fc from 'fast-check';
import { getPixelWords } from '../../../src/engine/bitmap.js';
import { findBoundaryCells } from '../../../src/engine/matting/boundaryCells.js';
import { findBoundaryPairs } from '../../../src/engine/matting/boundaryPairs.js';
import { CELL_SIZE, createGrid } from '../../../src/engine/matting/sparseGrid.js';
import { getBoundingRect } from '../../../src/engine/rect.js';
import { drawBitmap } from '../../support/bitmaps.js';
import { assertProperty } from '../support/arbitraries.js';
import { drawMask, findPixels, isInsideRects, runGenerator, SIZE, WHITE } from './composites.js';

const { width, height } = SIZE;
const uneditedScene = {
  ...SIZE,
  pixels: getPixelWords(drawBitmap(width, height, () => WHITE)),
  previousMask: drawMask(SIZE, () => 1),
  grid: createGrid(SIZE),
};

// Coordinates on and beside the borders of cells, where a pair spans two of them.
const coordinateArbitrary = fc
  .tuple(fc.nat(width / CELL_SIZE), fc.constantFrom(-1, 0, 1, 10))
  .map(([cellCount, offset]) => cellCount * CELL_SIZE + offset);
const rangeArbitrary = fc
  .tuple(coordinateArbitrary, coordinateArbitrary)
  .map((coordinates) => [Math.min(...coordinates), Math.max(...coordinates)]);
const rectArbitrary = fc
  .tuple(rangeArbitrary, rangeArbitrary)
  .map(([[left, right], [top, bottom]]) => ({ left, top, right, bottom }));

function countDifferingNeighbors(mask) {
  const differsFromLeft = (x, y, index) => x > 0 && mask[index] !== mask[index - 1];
  const differsFromAbove = (x, y, index) => y > 0 && mask[index] !== mask[index - width];
  return findPixels(SIZE, differsFromLeft).length + findPixels(SIZE, differsFromAbove).length;
}

test('the boundary has one pair for each side that a selected and a kept pixel share', () => {
  assertProperty(fc.array(rectArbitrary, { minLength: 1, maxLength: 5 }), (rects) => {
    const mask = drawMask(SIZE, (x, y) => (isInsideRects(rects, x, y) ? 0 : 1));
    const scene = { ...uneditedScene, mask };

    const cells = runGenerator(findBoundaryCells(scene, getBoundingRect(rects)));
    const { keptIndexes } = runGenerator(findBoundaryPairs(scene, cells, Infinity));

    expect(keptIndexes).toHaveLength(countDifferingNeighbors(mask));
  });
});
