import { getSquaredTolerance } from './colorTolerance.js';
import { getFullRect } from './rect.js';
import { createRowScanner } from './rowScanner.js';
import { createTapMatcher } from './tapMatcher.js';
import { createTileSet } from './tileSet.js';

/**
 * Span flood fill, 4-connected (after Heckbert, "A Seed Fill Algorithm", 1990). An erased span no
 * longer matches, so no visited set is needed.
 */
function eraseConnectedSpans({ width, height }, scanner, seedIndex, eraseRowSpan) {
  const { findMatch, findMismatch, findSpanStart } = scanner;
  // An entry is an erased span (y, start, end) and the direction of the row to scan next to it.
  const stack = [];
  let stackSize = 0;

  function pushSpan(y, start, end, direction) {
    if (y + direction < 0 || y + direction >= height) return;
    stack[stackSize++] = y;
    stack[stackSize++] = start;
    stack[stackSize++] = end;
    stack[stackSize++] = direction;
  }

  const seedY = Math.floor(seedIndex / width);
  const seedStart = findSpanStart(seedY, seedIndex);
  const seedEnd = findMismatch(seedY, seedIndex, (seedY + 1) * width);
  eraseRowSpan(seedY, seedStart, seedEnd);
  pushSpan(seedY, seedStart, seedEnd, -1);
  pushSpan(seedY, seedStart, seedEnd, 1);

  while (stackSize > 0) {
    const direction = stack[--stackSize];
    const scanEnd = stack[--stackSize] + direction * width;
    const scanStart = stack[--stackSize] + direction * width;
    const y = stack[--stackSize] + direction;
    let index = findMatch(y, scanStart, scanEnd);
    while (index < scanEnd) {
      const start = index === scanStart ? findSpanStart(y, index) : index;
      const end = findMismatch(y, index + 1, (y + 1) * width);
      eraseRowSpan(y, start, end);
      pushSpan(y, start, end, direction);
      // Where the span overhangs its parent, the parent's row has not been scanned.
      if (start < scanStart - 1) pushSpan(y, start, scanStart - 1, -direction);
      if (end > scanEnd + 1) pushSpan(y, scanEnd + 1, end, -direction);
      index = end + 1 < scanEnd ? findMatch(y, end + 1, scanEnd) : scanEnd;
    }
  }
}

function eraseAllSpans({ width, height }, { findMatch, findMismatch }, eraseRowSpan) {
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width;
    let start = findMatch(y, y * width, rowEnd);
    while (start < rowEnd) {
      const end = findMismatch(y, start + 1, rowEnd);
      eraseRowSpan(y, start, end);
      start = findMatch(y, end + 1, rowEnd);
    }
  }
}

/**
 * Erases the visible pixels whose color is within the tolerance of the one at `point`: those
 * connected to it, or all of them with `everywhere`. Returns the changed rects, which are none if
 * `point` is not on a visible pixel.
 */
export function eraseSimilarPixels({ maskedImage, tileIndex }, { point, intensity, everywhere }) {
  const { width, height, imagePixels, subjectPixels, eraseSpan } = maskedImage;
  const isInside = point.x >= 0 && point.x < width && point.y >= 0 && point.y < height;
  const seedIndex = Math.floor(point.y) * width + Math.floor(point.x);
  if (!isInside || subjectPixels[seedIndex] === 0) return [];

  const matcher = createTapMatcher(maskedImage, tileIndex, {
    seedColor: imagePixels[seedIndex],
    squaredTolerance: getSquaredTolerance(intensity),
  });
  const scanner = createRowScanner(tileIndex, matcher, getFullRect(maskedImage));
  const { addSpan, getRects } = createTileSet(maskedImage);

  function eraseRowSpan(y, start, end) {
    eraseSpan(start, end);
    addSpan(y, start - y * width, end - y * width);
  }

  if (everywhere) eraseAllSpans(maskedImage, scanner, eraseRowSpan);
  else eraseConnectedSpans(maskedImage, scanner, seedIndex, eraseRowSpan);
  return getRects();
}
