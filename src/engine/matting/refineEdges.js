import { getPixelWords } from '../bitmap.js';
import { createTileSet } from '../tileSet.js';
import { MAX_PAIR_COUNT } from './boundaryBudget.js';
import { findBoundaryCells } from './boundaryCells.js';
import { findBoundaryPairs } from './boundaryPairs.js';
import { applyColorModel, fitColorModel } from './colorModel.js';
import { findEdgeBand, processBandPixels } from './edgeBand.js';
import { traceEdgeRamps } from './edgeRamps.js';
import { excludeHardEdges } from './hardEdges.js';
import { appendIndex, createIndexList, getIndexes } from './indexList.js';
import { filterAlongLuma } from './lumaFilter.js';
import { findNarrowCells } from './narrowCells.js';
import { removeSeams } from './seams.js';
import { createGrid } from './sparseGrid.js';
import { removeSpecks } from './specks.js';

/** Lowers the band's pixels to `previousMask`, and returns the indexes of the partly kept ones. */
function* limitToPreviousMask(scene, band) {
  const { mask, previousMask } = scene;
  const partialList = createIndexList();
  yield* processBandPixels(scene, band, band.cells, (index) => {
    if (mask[index] > previousMask[index]) mask[index] = previousMask[index];
    const value = mask[index];
    if (value > 0 && value < 255) appendIndex(partialList, index);
  });
  return getIndexes(partialList);
}

/**
 * Gives the boundary of a selection soft alpha: by sampling along edge ramps (Wang and Cohen, 2007)
 * where it is solid, and from a local linear color model (Levin, Lischinski and Weiss, 2008) where
 * it is hairy. `mask` must equal `previousMask` with the selection, which lies inside `bounds`, set
 * to 0. Writes to `mask` only within 8 px of the boundary and never above `previousMask`.
 * A boundary beyond the work budget stays binary where it is most speckled. Yields between slices
 * of work, and returns rects that cover the changes.
 */
export function* refineEdges({ image, mask, previousMask, bounds }) {
  const { width, height } = image;
  const grid = createGrid(image);
  const scene = { width, height, pixels: getPixelWords(image), mask, previousMask, grid };

  const cells = yield* findBoundaryCells(scene, bounds);
  let boundary = yield* findBoundaryPairs(scene, cells, MAX_PAIR_COUNT);
  boundary = yield* excludeHardEdges(scene, boundary);
  if (boundary.keptIndexes.length === 0) return [];
  const isNarrowCell = yield* findNarrowCells(scene, boundary);
  const band = yield* findEdgeBand(scene, boundary, isNarrowCell);

  yield* removeSeams(scene, boundary, band);
  yield* removeSpecks(scene, boundary, band);
  // The model takes its samples while the new boundary is still binary.
  const colorModel = yield* fitColorModel(scene, boundary, band);
  yield* traceEdgeRamps(scene, boundary, band);
  yield* applyColorModel(scene, band, colorModel);
  const partialIndexes = yield* limitToPreviousMask(scene, band);
  yield* filterAlongLuma(scene, partialIndexes);

  const changedTiles = createTileSet(image);
  changedTiles.addRects(band.cells.map(grid.getCellRect));
  return changedTiles.getRects();
}
