import { getPixelWords } from '../bitmap.js';
import { createTileSet } from '../tileSet.js';
import { findBoundaryPairs } from './boundaryPairs.js';
import { applyColorModel, fitColorModel } from './colorModel.js';
import { findEdgeBand, processBand } from './edgeBand.js';
import { traceEdgeRamps } from './edgeRamps.js';
import { excludeHardEdges } from './hardEdges.js';
import { filterAlongLuma } from './lumaFilter.js';
import { removeSeams } from './seams.js';
import { createGrid } from './sparseGrid.js';
import { removeSpecks } from './specks.js';

/**
 * Gives the boundary of a selection soft alpha. `mask` must equal `previousMask` with the selection,
 * which lies inside `bounds`, set to 0. Writes to `mask` only within 8 px of the boundary between
 * selected and kept pixels, and never above `previousMask`. Yields between slices of work, and
 * returns rects that cover the changes.
 */
export function* refineEdges({ image, mask, previousMask, bounds }) {
  const { width, height } = image;
  const grid = createGrid(image);
  const scene = { width, height, pixels: getPixelWords(image), mask, previousMask, grid };

  const boundary = yield* excludeHardEdges(scene, yield* findBoundaryPairs(scene, bounds));
  if (boundary.keptIndexes.length === 0) return [];
  const band = yield* findEdgeBand(scene, boundary);

  yield* removeSeams(scene, boundary, band);
  yield* removeSpecks(scene, boundary, band);
  const cellModels = yield* fitColorModel(scene, boundary, band);
  yield* traceEdgeRamps(scene, boundary, band);
  yield* applyColorModel(scene, band, cellModels);
  const values = yield* filterAlongLuma(scene, band);
  yield* processBand(band, (index, position) => {
    const limit = previousMask[index];
    mask[index] = values[position] < limit ? values[position] : limit;
  });

  const changedTiles = createTileSet(image);
  changedTiles.addRects(band.cells.map(grid.getCellRect));
  return changedTiles.getRects();
}
