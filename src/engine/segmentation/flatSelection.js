import { getPixelWords } from '../bitmap.js';
import { processInSlices } from '../slices.js';
import { CENTER_LINE_RADIUS, tracePathRegion, visitRegionSpans } from './strokePath.js';

// A stroke over a photo crosses more distinct colors than this.
const MAX_FLAT_COLOR_COUNT = 64;
const MAX_SAMPLE_COUNT = 40000;
const SAMPLE_ROWS_PER_SLICE = 64;
const ANTIALIASING_WIDTH = 2;

/**
 * Returns whether a Magic Brush selection consists of the exact colors on the stroke's center line
 * and their anti-aliased edges, as it does in flat artwork. Large selections are sampled.
 */
export function* isSelectionFlat({ image, mask, previousMask, bounds, points }) {
  const { width } = image;
  const pixels = getPixelWords(image);
  const strokeColors = new Set();
  const centerLine = yield* tracePathRegion(points, CENTER_LINE_RADIUS, image);
  visitRegionSpans(centerLine, width, (start, end) => {
    for (let index = start; index < end; index++) strokeColors.add(pixels[index]);
  });

  const { left, top, right, bottom } = bounds;
  const stride = Math.ceil(Math.sqrt(((right - left) * (bottom - top)) / MAX_SAMPLE_COUNT));
  const hasNeighborOfStrokeColor = (index, offset) =>
    strokeColors.has(pixels[index - offset]) || strokeColors.has(pixels[index + offset]);

  function isRowFlat(y) {
    for (let index = y * width + left; index < y * width + right; index += stride) {
      const isPixelFlat =
        mask[index] === previousMask[index] ||
        strokeColors.has(pixels[index]) ||
        hasNeighborOfStrokeColor(index, ANTIALIASING_WIDTH) ||
        hasNeighborOfStrokeColor(index, ANTIALIASING_WIDTH * width);
      if (!isPixelFlat) return false;
    }
    return true;
  }

  let isFlat = strokeColors.size <= MAX_FLAT_COLOR_COUNT;
  yield* processInSlices(
    Math.ceil((bottom - top) / stride),
    SAMPLE_ROWS_PER_SLICE,
    (start, end) => {
      for (let row = start; isFlat && row < end; row++) isFlat = isRowFlat(top + row * stride);
    },
  );
  return isFlat;
}
