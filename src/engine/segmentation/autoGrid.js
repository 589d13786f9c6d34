import { clamp } from '../../utils/clamp.js';
import { BYTES_PER_PIXEL } from '../bitmap.js';
import { getLassoBounds } from '../lasso.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { createCellGrid, MARKED, MIN_KEPT_ALPHA, UNKNOWN, VOID } from './cellGrid.js';

// Bounds the work before the boundary is refined, whatever the photo's size.
const TARGET_CELL_COUNT = 45000;
// Width of the background sampled around the lasso's bounds, as a fraction of their mean side.
const CONTEXT_FRACTION = 0.08;
// A lasso this near the frame, as a fraction of the photo's short side, counts as leaving it.
const FRAME_SNAP_FRACTION = 0.015;

/** Creates the cell grid for Auto, in the coordinates of `image`. Outside the lasso is MARKED. */
export function* createAutoGrid({ image, source, cropPath }) {
  const sourceRect = getFullRect(source);
  const bounds = cropPath ? getLassoBounds(cropPath, source) : sourceRect;
  const contextWidth = Math.ceil((CONTEXT_FRACTION * (image.width + image.height)) / 2);
  const rect = intersectRects(expandRect(bounds, contextWidth), sourceRect);
  const area = (rect.right - rect.left) * (rect.bottom - rect.top);
  const grid = yield* createCellGrid({
    bitmap: source,
    rect,
    cellSize: Math.max(1, Math.round(Math.sqrt(area / TARGET_CELL_COUNT))),
    getKind: createClassifier({ image, source, bounds }),
  });
  return { ...grid, left: grid.left - bounds.left, top: grid.top - bounds.top };
}

/** Returns `getKind(x, y)` for source pixels. */
function createClassifier({ image, source, bounds }) {
  const { left, top, right, bottom } = bounds;
  const inset = Math.round(FRAME_SNAP_FRACTION * Math.min(source.width, source.height));
  const maxX = source.width - 1 - inset;
  const maxY = source.height - 1 - inset;

  function getExactKind(x, y) {
    if (x < left || x >= right || y < top || y >= bottom) return MARKED;
    const index = (y - top) * image.width + x - left;
    if (image.data[index * BYTES_PER_PIXEL + 3] < MIN_KEPT_ALPHA) {
      const sourceAlpha = source.data[(y * source.width + x) * BYTES_PER_PIXEL + 3];
      return sourceAlpha < MIN_KEPT_ALPHA ? VOID : MARKED;
    }
    return UNKNOWN;
  }

  return function getKind(x, y) {
    const kind = getExactKind(x, y);
    if (kind !== MARKED || (x >= inset && x <= maxX && y >= inset && y <= maxY)) return kind;
    return getExactKind(clamp(x, inset, maxX), clamp(y, inset, maxY));
  };
}
