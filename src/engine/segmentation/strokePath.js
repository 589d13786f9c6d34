import { processInSlices } from '../slices.js';
import { createStrokeRegion } from '../strokeRegion.js';

/** With Smart edges, matches within this fraction of the brush radius are never restored. */
export const SURE_CORE_RATIO = 0.4;

/** A region of this radius includes every pixel that its path crosses. */
export const CENTER_LINE_RADIUS = Math.SQRT1_2;

const ROWS_PER_SLICE = 8000;

/** Returns the stroke region within `radius` of the polyline through `points`. */
export function* tracePathRegion(points, radius, size) {
  const region = createStrokeRegion(radius, size);
  yield* processInSlices(points.length, ROWS_PER_SLICE / (2 * radius + 1), (start, end) => {
    for (let index = start; index < end; index++) {
      region.addSegment({ start: points[Math.max(0, index - 1)], end: points[index] });
    }
  });
  return region;
}

/** Calls `visitSpan(start, end)` with the pixel indices of each span of a stroke region. */
export function visitRegionSpans({ rowRange, getSpans }, width, visitSpan) {
  for (let y = rowRange.top; y < rowRange.bottom; y++) {
    for (const { left, right } of getSpans(y)) visitSpan(y * width + left, y * width + right);
  }
}
