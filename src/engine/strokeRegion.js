import { createCapsule } from './capsule.js';
import { mergeSpans } from './spans.js';

/** Accumulates the pixels of an image that lie within `radius` of a stroke. */
export function createStrokeRegion(radius, imageSize) {
  const spansByRow = new Array(imageSize.height);
  const rowRange = { top: imageSize.height, bottom: 0 };
  const columnRange = { left: imageSize.width, right: 0 };

  function addSpan(y, left, right) {
    const spans = spansByRow[y];
    if (spans === undefined) {
      spansByRow[y] = [{ left, right }];
      return;
    }
    // Consecutive segments overlap, so a row gains a span only when the stroke returns to it.
    const lastSpan = spans[spans.length - 1];
    if (left > lastSpan.right || right < lastSpan.left) {
      spans.push({ left, right });
    } else {
      if (left < lastSpan.left) lastSpan.left = left;
      if (right > lastSpan.right) lastSpan.right = right;
    }
  }

  function addSegment(segment) {
    const { top, bottom, getLeft, getRight } = createCapsule(segment, radius, imageSize);
    for (let y = top; y < bottom; y++) {
      const left = getLeft(y);
      const right = getRight(y);
      if (right <= left) continue;
      addSpan(y, left, right);
      if (left < columnRange.left) columnRange.left = left;
      if (right > columnRange.right) columnRange.right = right;
    }
    rowRange.top = Math.min(rowRange.top, top);
    rowRange.bottom = Math.max(rowRange.bottom, bottom);
  }

  /** Returns the sorted, disjoint spans of row `y`. */
  function getSpans(y) {
    const spans = spansByRow[y] ?? [];
    return spans.length > 1 ? mergeSpans(spans) : spans;
  }

  return { rowRange, columnRange, addSegment, getSpans };
}
