import { createAutoGrid } from './autoGrid.js';
import { MARKED } from './cellGrid.js';
import { findErasedRegions, markErasedBackground } from './erasedRegions.js';
import { createFramePrior, markFrameBackground } from './framePrior.js';
import { labelRegions } from './labelRegions.js';
import { createLassoPrior } from './lassoPrior.js';
import { reportProgress } from './progress.js';
import { refineBoundary } from './refineBoundary.js';
import { createRegions, getCellLabels, getKindArea } from './regions.js';

// The actual count is about two thirds of this. More regions cost time and gain little accuracy.
const TARGET_REGION_COUNT = 3600;
const MIN_REGION_AREA = 6;
// A lasso that excludes less than this fraction of what it encloses is treated like Skip.
const MIN_EXCLUDED_FRACTION = 0.02;

/**
 * Finds the subject inside a lasso, or inside the frame if `cropPath` is null. `image` is `source`
 * cropped to `cropPath`. Large areas that `mask` erases count as background; small ones may be
 * labeled subject. Yields progress from 0 to 1. Returns 255 for each subject pixel of `image` and 0
 * for the others, or null if there is no subject.
 */
export function* segmentSubject({ image, mask, source, cropPath }) {
  const { grid, regions, prior } = yield* reportProgress(
    prepareAuto({ image, source, cropPath }),
    0,
    0.3,
  );
  const labeling = labelMaskedRegions({ image, mask, grid, regions, prior });
  const labels = yield* reportProgress(labeling, 0.3, 0.6);
  if (!labels) return null;
  return yield* reportProgress(refineBoundary(image, grid, getCellLabels(regions, labels)), 0.6, 1);
}

/** Returns the cell `grid` for Auto, and the `regions` and `prior` for `labelRegions`. */
export function* prepareAuto({ image, source, cropPath }) {
  const grid = yield* createAutoGrid({ image, source, cropPath });
  const regionArea = Math.max(MIN_REGION_AREA, grid.kinds.length / TARGET_REGION_COUNT);
  const regions = yield* createRegions(grid, regionArea);
  const prior = yield* createPrior({ grid, regions, cropPath, source });
  return { grid, regions, prior };
}

function* labelMaskedRegions({ image, mask, grid, regions, prior }) {
  const labels = yield* labelRegions(regions, prior);
  const isErased = yield* findErasedRegions({ image, mask, grid, regions });
  // If no subject was found, an erased area is measured against the whole photo.
  const subjectLabels = labels ?? new Uint8Array(regions.count).fill(1);
  const markedRegions = markErasedBackground(regions, subjectLabels, isErased);
  return markedRegions ? yield* labelRegions(markedRegions, prior) : labels;
}

function* createPrior({ grid, regions, cropPath, source }) {
  if (getKindArea(regions, MARKED) > MIN_EXCLUDED_FRACTION * regions.unknownArea) {
    return createLassoPrior({ grid, regions, cropPath, source });
  }
  markFrameBackground(regions);
  yield;
  return createFramePrior(regions);
}
