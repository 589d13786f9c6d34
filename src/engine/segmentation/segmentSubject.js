import { createAutoGrid } from './autoGrid.js';
import { markFrameBackground } from './frameBackground.js';
import { labelRegions } from './labelRegions.js';
import { refineBoundary } from './refineBoundary.js';
import { createRegions } from './regions.js';
import { reportProgress } from './slices.js';

const REGION_AREA = 20;

/** Yields progress. Returns 255 for each subject pixel of `image`, or null without a subject. */
export function* segmentSubject({ image, mask, source, cropPath }) {
  const grid = yield* reportProgress(createAutoGrid({ image, mask, source, cropPath }), 0, 0.1);
  const regions = yield* reportProgress(createRegions(grid, REGION_AREA), 0.1, 0.35);
  if (!cropPath) markFrameBackground(grid, regions);
  const cellLabels = yield* reportProgress(labelRegions(regions), 0.35, 0.6);
  if (!cellLabels.includes(1)) return null;
  return yield* reportProgress(refineBoundary(image, grid, cellLabels), 0.6, 1);
}
