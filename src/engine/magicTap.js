import { createColorScanner } from './colorScanner.js';
import { getSquaredTolerance } from './colorTolerance.js';

/**
 * Span flood fill, 4-connected (after Heckbert, "A Seed Fill Algorithm", 1990). An erased span no
 * longer matches, so no visited set is needed.
 */
function eraseConnectedSpans({ width, height }, scanner, seedIndex, eraseRowSpan) {
  const { findPixel, findSpanStart, findSpanEnd } = scanner;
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
  const seedEnd = findSpanEnd(seedY, seedIndex);
  eraseRowSpan(seedY, seedStart, seedEnd);
  pushSpan(seedY, seedStart, seedEnd, -1);
  pushSpan(seedY, seedStart, seedEnd, 1);

  while (stackSize > 0) {
    const direction = stack[--stackSize];
    const scanEnd = stack[--stackSize] + direction * width;
    const scanStart = stack[--stackSize] + direction * width;
    const y = stack[--stackSize] + direction;
    let index = findPixel(scanStart, scanEnd, true);
    while (index < scanEnd) {
      const start = index === scanStart ? findSpanStart(y, index) : index;
      const end = findSpanEnd(y, index);
      eraseRowSpan(y, start, end);
      pushSpan(y, start, end, direction);
      // Where the span overhangs its parent, the parent's row has not been scanned.
      if (start < scanStart - 1) pushSpan(y, start, scanStart - 1, -direction);
      if (end > scanEnd + 1) pushSpan(y, scanEnd + 1, end, -direction);
      index = end + 1 < scanEnd ? findPixel(end + 1, scanEnd, true) : scanEnd;
    }
  }
}

function eraseAllSpans({ width, height }, { findPixel, findSpanEnd }, eraseRowSpan) {
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width;
    let start = findPixel(y * width, rowEnd, true);
    while (start < rowEnd) {
      const end = findSpanEnd(y, start);
      eraseRowSpan(y, start, end);
      start = findPixel(end + 1, rowEnd, true);
    }
  }
}

/**
 * Erases the visible pixels whose color is within the tolerance of the one at `point`: those
 * connected to it, or all of them with `everywhere`. Returns their bounds, or null if `point` is
 * not on a visible pixel.
 */
export function eraseSimilarPixels(maskedImage, tileIndex, { point, intensity, everywhere }) {
  const { width, height, imagePixels, subjectPixels, eraseSpan } = maskedImage;
  const isInside = point.x >= 0 && point.x < width && point.y >= 0 && point.y < height;
  const seedIndex = Math.floor(point.y) * width + Math.floor(point.x);
  if (!isInside || subjectPixels[seedIndex] === 0) return null;

  const scanner = createColorScanner(maskedImage, tileIndex, {
    seedColor: imagePixels[seedIndex],
    squaredTolerance: getSquaredTolerance(intensity),
  });
  let left = width;
  let top = height;
  let right = 0;
  let bottom = 0;

  function eraseRowSpan(y, start, end) {
    eraseSpan(start, end);
    const rowStart = y * width;
    if (start - rowStart < left) left = start - rowStart;
    if (end - rowStart > right) right = end - rowStart;
    if (y < top) top = y;
    if (y >= bottom) bottom = y + 1;
  }

  if (everywhere) eraseAllSpans(maskedImage, scanner, eraseRowSpan);
  else eraseConnectedSpans(maskedImage, scanner, seedIndex, eraseRowSpan);
  return { left, top, right, bottom };
}
