// Divides the plane around a closed path into outline, outside and enclosed pixels. A winding rule
// would drop a loop that is drawn against the direction of the loop around it, so the outside is
// found by a flood fill that the outline stops.

import { mergeSpans } from './spans.js';

/** Appends the part of an edge within each pixel row to `rows[y - top].crossings`. */
function addEdge(rows, top, start, end) {
  const isDownward = start.y < end.y;
  const upper = isDownward ? start : end;
  const lower = isDownward ? end : start;
  const lastY = Math.floor(lower.y);
  const slope = (lower.x - upper.x) / (lower.y - upper.y);
  let entryX = upper.x;
  let entryY = upper.y;
  for (let y = Math.floor(upper.y); y <= lastY; y++) {
    const exitY = y === lastY ? lower.y : y + 1;
    const exitX = exitY === lower.y ? lower.x : upper.x + (exitY - upper.y) * slope;
    const minX = entryX < exitX ? entryX : exitX;
    const maxX = entryX < exitX ? exitX : entryX;
    rows[y - top].crossings.push({
      left: Math.floor(minX),
      right: Math.floor(maxX) + 1,
      minX,
      maxX,
      signedHeight: isDownward ? exitY - entryY : entryY - exitY,
    });
    entryX = exitX;
    entryY = exitY;
  }
}

/** Returns the spans between the outline's pixels. The first and the last are unbounded. */
function findGaps(crossings, rowIndex) {
  const gaps = [];
  let left = -Infinity;
  for (const span of mergeSpans(crossings)) {
    gaps.push({ rowIndex, left, right: span.left, isOutside: false });
    left = span.right;
  }
  gaps.push({ rowIndex, left, right: Infinity, isOutside: false });
  return gaps;
}

function markOutsideGaps(rows) {
  const stack = [];

  function markOverlappingGaps({ gaps }, { left, right }) {
    for (let index = 0; index < gaps.length; index++) {
      const gap = gaps[index];
      if (gap.isOutside || gap.right <= left || gap.left >= right) continue;
      gap.isOutside = true;
      stack.push(gap);
    }
  }

  markOverlappingGaps(rows[0], { left: -Infinity, right: Infinity });
  while (stack.length > 0) {
    const gap = stack.pop();
    if (gap.rowIndex > 0) markOverlappingGaps(rows[gap.rowIndex - 1], gap);
    if (gap.rowIndex < rows.length - 1) markOverlappingGaps(rows[gap.rowIndex + 1], gap);
  }
}

/**
 * Returns `getRow(y)` for the rows of `pathBounds` and one more on each side. A row has the path's
 * `crossings` and the sorted `gaps` between them.
 */
export function traceLassoRows(path, pathBounds) {
  const top = pathBounds.top - 1;
  const rows = Array.from({ length: pathBounds.bottom + 2 - top }, () => ({
    crossings: [],
    gaps: null,
  }));
  path.forEach((point, index) => addEdge(rows, top, point, path[(index + 1) % path.length]));
  rows.forEach((row, rowIndex) => {
    row.gaps = findGaps(row.crossings, rowIndex);
  });
  markOutsideGaps(rows);
  return (y) => rows[y - top];
}
