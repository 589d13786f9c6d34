import { MAGIC_BRUSH_REACH_FACTOR } from '../../constants/limits.js';
import { getLassoBounds } from '../lasso.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { createCellGrid, getMaskKind, MARKED, VOID } from './cellGrid.js';
import {
  CENTER_LINE_RADIUS,
  SURE_CORE_RATIO,
  tracePathRegion,
  visitRegionSpans,
} from './strokePath.js';

const CELLS_PER_RADIUS = 10;
const MAX_CELL_COUNT = 40000;
// Cells sampled beyond the reach, so that the boundary of the selection has context on both sides.
const CONTEXT_CELL_COUNT = 3;
// Minimum Manhattan distance, in cells, between the points of the grid's `path`.
const MIN_POINT_SPACING = 4;

/**
 * Creates the cell grid for a Magic Brush stroke: MARKED under the sure core and VOID beyond the
 * reach. The grid's `path` holds the stroke in cell units, without closely spaced points.
 */
export function* createStrokeGrid({ image, previousMask, points, radius }) {
  const reach = MAGIC_BRUSH_REACH_FACTOR * radius;
  const getStrokeRect = (margin) =>
    intersectRects(
      expandRect(getLassoBounds(points, image), Math.ceil(margin)),
      getFullRect(image),
    );
  const { left, top, right, bottom } = getStrokeRect(reach);
  const minCellSize = Math.sqrt(((right - left) * (bottom - top)) / MAX_CELL_COUNT);
  const cellSize = Math.round(Math.max(1, radius / CELLS_PER_RADIUS, minCellSize));
  const contextRadius = reach / cellSize + CONTEXT_CELL_COUNT;
  const grid = yield* createCellGrid({
    bitmap: image,
    rect: getStrokeRect(contextRadius * cellSize),
    cellSize,
    getKind: (x, y) => getMaskKind(previousMask[y * image.width + x]),
  });

  const path = getGridPath(grid, points);
  const coreRadius = Math.max(CENTER_LINE_RADIUS, (SURE_CORE_RATIO * radius) / cellSize);
  const kinds = new Uint8Array(grid.kinds.length).fill(VOID);
  visitRegionSpans(yield* tracePathRegion(path, contextRadius, grid), grid.width, (start, end) => {
    kinds.set(grid.kinds.subarray(start, end), start);
  });
  visitRegionSpans(yield* tracePathRegion(path, coreRadius, grid), grid.width, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (kinds[cell] !== VOID) kinds[cell] = MARKED;
    }
  });
  return { ...grid, kinds, path };
}

function getGridPath({ left, top, cellSize }, points) {
  const path = [];
  points.forEach((point, index) => {
    const x = (point.x - left) / cellSize;
    const y = (point.y - top) / cellSize;
    const previous = path[path.length - 1];
    const isEndpoint = index === 0 || index === points.length - 1;
    if (isEndpoint || Math.abs(x - previous.x) + Math.abs(y - previous.y) >= MIN_POINT_SPACING) {
      path.push({ x, y });
    }
  });
  return path;
}
