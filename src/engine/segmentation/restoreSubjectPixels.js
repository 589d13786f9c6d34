import { labelRegions } from './labelRegions.js';
import { refineBoundary } from './refineBoundary.js';
import { createRegions } from './regions.js';
import { processInSlices } from './slices.js';
import { createStrokeGrid } from './strokeGrid.js';

const REGION_AREA = 16;
const ROWS_PER_SLICE = 64;

/** Copies `previousMask` to `mask` on the pixels of a Magic Brush selection that are subject. */
export function* restoreSubjectPixels({ image, mask, previousMask, bounds, points, radius }) {
  const grid = yield* createStrokeGrid({ image, previousMask, points, radius });
  const regions = yield* createRegions(grid, REGION_AREA);
  const labelMap = yield* refineBoundary(image, grid, yield* labelRegions(regions));
  yield* processInSlices(bounds.bottom - bounds.top, ROWS_PER_SLICE, (start, end) => {
    for (let y = bounds.top + start; y < bounds.top + end; y++) {
      for (
        let index = y * image.width + bounds.left;
        index < y * image.width + bounds.right;
        index++
      ) {
        if (labelMap[index]) mask[index] = previousMask[index];
      }
    }
  });
}
