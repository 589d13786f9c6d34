import { getFullRect, intersectRects, isRectEmpty } from './rect.js';

// 32 px tiles divide the renderer's tiles evenly and follow a stroke closely.
const TILE_SHIFT = 5;

/** Creates a region of an image, rounded outward to whole tiles. */
export function createTileSet({ width, height }) {
  const imageRect = getFullRect({ width, height });
  // The extra column is never set, so no run of tiles continues into the next row.
  const columnCount = ((width - 1) >> TILE_SHIFT) + 2;
  const rowCount = ((height - 1) >> TILE_SHIFT) + 1;
  const tiles = new Uint8Array(columnCount * rowCount);

  /** Adds the pixels [left, right) of row `y`, which must lie inside the image. */
  function addSpan(y, left, right) {
    const rowStart = (y >> TILE_SHIFT) * columnCount;
    const firstTile = rowStart + (left >> TILE_SHIFT);
    const lastTile = rowStart + ((right - 1) >> TILE_SHIFT);
    if (firstTile === lastTile) tiles[firstTile] = 1;
    else tiles.fill(1, firstTile, lastTile + 1);
  }

  function fillRects(rects, value) {
    for (const unclippedRect of rects) {
      const rect = intersectRects(unclippedRect, imageRect);
      if (isRectEmpty(rect)) continue;
      const firstColumn = rect.left >> TILE_SHIFT;
      const lastColumn = (rect.right - 1) >> TILE_SHIFT;
      for (let row = rect.top >> TILE_SHIFT; row << TILE_SHIFT < rect.bottom; row++) {
        tiles.fill(value, row * columnCount + firstColumn, row * columnCount + lastColumn + 1);
      }
    }
  }

  /** Returns disjoint rects. Equal runs of tiles in consecutive rows share one rect. */
  function getRects() {
    const rects = [];
    const lastRectByColumn = new Map();
    let runStart = tiles.indexOf(1);
    while (runStart >= 0) {
      const runEnd = tiles.indexOf(0, runStart);
      const row = Math.floor(runStart / columnCount);
      const column = runStart % columnCount;
      const rect = {
        left: column << TILE_SHIFT,
        top: row << TILE_SHIFT,
        right: Math.min((runEnd % columnCount) << TILE_SHIFT, width),
        bottom: Math.min((row + 1) << TILE_SHIFT, height),
      };
      const rectAbove = lastRectByColumn.get(column);
      if (rectAbove?.bottom === rect.top && rectAbove.right === rect.right) {
        rectAbove.bottom = rect.bottom;
      } else {
        rects.push(rect);
        lastRectByColumn.set(column, rect);
      }
      runStart = tiles.indexOf(1, runEnd);
    }
    return rects;
  }

  function clear() {
    tiles.fill(0);
  }

  function takeRects() {
    const rects = getRects();
    clear();
    return rects;
  }

  return {
    addSpan,
    /** Adds the parts of `rects` that lie inside the image. */
    addRects: (rects) => fillRects(rects, 1),
    /** Removes every tile that `rects` overlap. */
    removeRects: (rects) => fillRects(rects, 0),
    isEmpty: () => !tiles.includes(1),
    getRects,
    clear,
    takeRects,
  };
}
