import { createRunFinder } from '../maskWords.js';
import { processInSlices } from '../slices.js';
import { isSelectionFlat } from './flatSelection.js';
import { labelRegions } from './labelRegions.js';
import { refineBoundary } from './refineBoundary.js';
import { createRegions, getCellLabels } from './regions.js';
import { createStrokeGrid } from './strokeGrid.js';
import { SURE_CORE_RATIO, tracePathRegion, visitRegionSpans } from './strokePath.js';
import { createStrokePrior } from './strokePrior.js';

const REGION_AREA = 12;
const ROWS_PER_SLICE = 256;

/**
 * Copies `previousMask` to `mask` on the pixels of a Magic Brush selection that are subject. `mask`
 * is `previousMask` with the selection, which lies inside `bounds`, set to 0. The sure core of the
 * stroke through `points` stays erased, and so does a selection of flat colors.
 */
export function* restoreSubjectPixels({ image, mask, previousMask, bounds, points, radius }) {
  if (yield* isSelectionFlat({ image, mask, previousMask, bounds, points })) return;
  const { grid, regions, prior } = yield* prepareStroke({ image, previousMask, points, radius });
  const labels = yield* labelRegions(regions, prior);
  if (!labels) return;
  const labelMap = yield* refineBoundary(image, grid, getCellLabels(regions, labels));
  const sureCore = yield* tracePathRegion(points, SURE_CORE_RATIO * radius, image);
  visitRegionSpans(sureCore, image.width, (start, end) => labelMap.fill(0, start, end));
  yield* restoreLabeledPixels({ image, mask, previousMask, bounds }, labelMap);
}

/** Returns the cell `grid` of a stroke, and the `regions` and `prior` for `labelRegions`. */
export function* prepareStroke({ image, previousMask, points, radius }) {
  const grid = yield* createStrokeGrid({ image, previousMask, points, radius });
  const regions = yield* createRegions(grid, REGION_AREA);
  const prior = yield* createStrokePrior({ grid, regions, radius });
  return { grid, regions, prior };
}

function restoreLabeledPixels({ image, mask, previousMask, bounds }, labelMap) {
  const findRunEnd = createRunFinder(labelMap);
  return processInSlices(bounds.bottom - bounds.top, ROWS_PER_SLICE, (startRow, endRow) => {
    for (let y = bounds.top + startRow; y < bounds.top + endRow; y++) {
      const rowEnd = y * image.width + bounds.right;
      let runStart = y * image.width + bounds.left;
      while (runStart < rowEnd) {
        const runEnd = findRunEnd(runStart, rowEnd);
        if (labelMap[runStart]) mask.set(previousMask.subarray(runStart, runEnd), runStart);
        runStart = runEnd;
      }
    }
  });
}
