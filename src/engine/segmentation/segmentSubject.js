import { createAutoGrid } from './autoGrid.js';
import { MARKED } from './cellGrid.js';
import { createFramePrior, markFrameBackground } from './framePrior.js';
import { labelRegions } from './labelRegions.js';
import { createLassoPrior } from './lassoPrior.js';
import { sumValues } from './numeric.js';
import { reportProgress } from './progress.js';
import { refineBoundary } from './refineBoundary.js';
import { createRegions } from './regions.js';

// About two thirds of this count result. More regions cost time and gain little accuracy.
const TARGET_REGION_COUNT = 3600;
const MIN_REGION_AREA = 6;
// A lasso that excludes less than this fraction of what it encloses says no more than Skip does.
const MIN_EXCLUDED_FRACTION = 0.02;

/**
 * Finds the subject inside a lasso, or inside the frame if `cropPath` is null. `image` is `source`
 * cropped to `cropPath`, and pixels that `mask` erases count as background. Yields progress from 0
 * to 1. Returns 255 for each subject pixel of `image` and 0 for the others, or null if there is no
 * subject.
 */
export function* segmentSubject({ image, mask, source, cropPath }) {
  const grid = yield* reportProgress(createAutoGrid({ image, mask, source, cropPath }), 0, 0.1);
  const regionArea = Math.max(MIN_REGION_AREA, grid.kinds.length / TARGET_REGION_COUNT);
  const regions = yield* reportProgress(createRegions(grid, regionArea), 0.1, 0.3);
  if (regions.unknownArea === 0) return null;
  const prior = yield* reportProgress(createPrior({ grid, regions, cropPath, source }), 0.3, 0.32);
  const cellLabels = yield* reportProgress(labelRegions(regions, prior), 0.32, 0.6);
  if (!cellLabels) return null;
  return yield* reportProgress(refineBoundary(image, grid, cellLabels), 0.6, 1);
}

function* createPrior({ grid, regions, cropPath, source }) {
  const { count, kinds, areas, unknownArea } = regions;
  const excludedArea = sumValues(count, (region) => (kinds[region] === MARKED ? areas[region] : 0));
  if (excludedArea > MIN_EXCLUDED_FRACTION * unknownArea) {
    return createLassoPrior({ grid, regions, cropPath, source });
  }
  markFrameBackground(regions);
  yield;
  return createFramePrior(regions);
}
