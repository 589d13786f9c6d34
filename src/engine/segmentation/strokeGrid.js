import { MAGIC_BRUSH_REACH_FACTOR } from '../../constants/limits.js';
import { clamp } from '../../utils/clamp.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { createCellGrid, ERASED, MARKED, processCells, UNKNOWN, VOID } from './cellGrid.js';
import { computeChamferDistances } from './chamferDistances.js';

const CORE_FACTOR = 0.4;
const CELLS_PER_RADIUS = 10;
const MAX_CELL_COUNT = 40000;

/** Creates the cell grid for a Magic Brush stroke: MARKED under its core, VOID beyond its reach. */
export function* createStrokeGrid({ image, previousMask, points, radius }) {
  const reach = MAGIC_BRUSH_REACH_FACTOR * radius;
  const rect = intersectRects(
    expandRect(getPointBounds(points), Math.ceil(reach) + 1),
    getFullRect(image),
  );
  const area = (rect.right - rect.left) * (rect.bottom - rect.top);
  const cellSize = Math.round(
    Math.max(1, radius / CELLS_PER_RADIUS, Math.sqrt(area / MAX_CELL_COUNT)),
  );
  const grid = yield* createCellGrid({
    bitmap: image,
    rect,
    cellSize,
    getKind: (x, y) => (previousMask[y * image.width + x] < 128 ? ERASED : UNKNOWN),
  });
  const distances = yield* computeChamferDistances(
    { ...grid, kinds: markCenterLine(grid, points) },
    MARKED,
  );
  const { kinds } = grid;
  const coreDistance = (CORE_FACTOR * radius) / cellSize;
  const maxDistance = reach / cellSize + 3;
  yield* processCells(grid, (startCell, endCell) => {
    for (let cell = startCell; cell < endCell; cell++) {
      if (distances[cell] > maxDistance) kinds[cell] = VOID;
      else if (distances[cell] <= coreDistance && kinds[cell] !== VOID) kinds[cell] = MARKED;
    }
  });
  return grid;
}

function getPointBounds(points) {
  const xs = points.map((point) => Math.floor(point.x));
  const ys = points.map((point) => Math.floor(point.y));
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs) + 1,
    bottom: Math.max(...ys) + 1,
  };
}

function markCenterLine({ width, height, left, top, cellSize }, points) {
  const kinds = new Uint8Array(width * height);
  points.forEach((end, index) => {
    const start = points[Math.max(0, index - 1)];
    const stepCount =
      1 + Math.floor((Math.abs(end.x - start.x) + Math.abs(end.y - start.y)) / cellSize);
    for (let step = 1; step <= stepCount; step++) {
      const column = Math.floor(
        (start.x + ((end.x - start.x) * step) / stepCount - left) / cellSize,
      );
      const row = Math.floor((start.y + ((end.y - start.y) * step) / stepCount - top) / cellSize);
      kinds[clamp(row, 1, height - 2) * width + clamp(column, 1, width - 2)] = MARKED;
    }
  });
  return kinds;
}
