// The parts of an edit that run in slices. Each writes to a mask document without committing.

import { createRunFinder } from './maskWords.js';
import { refineEdges } from './matting/refineEdges.js';
import { expandRect, getBoundingRect } from './rect.js';
import { restoreSubjectPixels } from './segmentation/restoreSubjectPixels.js';
import { segmentSubject } from './segmentation/segmentSubject.js';
import { createTileSet } from './tileSet.js';

// refineEdges writes no farther than this from the selection.
const EDGE_MARGIN = 8;

// The share of Auto's duration that segmentation takes on a typical photo.
const SEGMENTATION_PROGRESS = 0.7;

/** Runs `work`, mapping the progress fractions that it yields to the range [start, end]. */
function* scaleProgress(work, start, end) {
  for (let slice = work.next(); ; slice = work.next()) {
    if (slice.done) return slice.value;
    yield start + (end - start) * (slice.value ?? 0);
  }
}

/** Softens the boundary of the step's selection, which lies inside `rects`. */
export function* softenSelection(maskDocument, rects) {
  const { image, mask } = maskDocument.maskedImage;
  const previousMask = maskDocument.committedMask;
  const bounds = getBoundingRect(rects);
  maskDocument.reserveRects(rects.map((rect) => expandRect(rect, EDGE_MARGIN)));
  const refinedRects = yield* refineEdges({ image, mask, previousMask, bounds });
  yield* maskDocument.publishRects(refinedRects);
}

/** Completes a Magic Brush stroke. The subject changes only once the selection is final. */
export function* completeMagicBrush(maskDocument, { painter, points, options }) {
  const rects = yield* painter.completeSelection();
  if (!options.smartEdges || rects.length === 0) {
    yield* maskDocument.publishRects(rects);
    return;
  }
  const { image, mask } = maskDocument.maskedImage;
  const previousMask = maskDocument.committedMask;
  const bounds = getBoundingRect(rects);
  const radius = options.size / 2;
  yield* restoreSubjectPixels({ image, mask, previousMask, bounds, points, radius });
  yield* maskDocument.publishRects(rects);
  yield* softenSelection(maskDocument, rects);
}

/** Erases the pixels where `subjectMask` is 0, and returns the changed rects. */
function eraseBackground(maskedImage, subjectMask) {
  const { width, height, eraseSpan } = maskedImage;
  const findRunEnd = createRunFinder(subjectMask);
  const erasedTiles = createTileSet(maskedImage);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let start = rowStart;
    while (start < rowStart + width) {
      const end = findRunEnd(start, rowStart + width);
      if (subjectMask[start] === 0) {
        eraseSpan(start, end);
        erasedTiles.addSpan(y, start - rowStart, end - rowStart);
      }
      start = end;
    }
  }
  return erasedTiles.getRects();
}

/** Erases everything but the subject, yielding progress. Returns false if there is no subject. */
export function* isolateSubject(maskDocument, { source, cropPath }) {
  const { maskedImage } = maskDocument;
  const { image, mask } = maskedImage;
  const segmentation = segmentSubject({ image, mask, source, cropPath });
  const subjectMask = yield* scaleProgress(segmentation, 0, SEGMENTATION_PROGRESS);
  if (!subjectMask) return false;
  yield SEGMENTATION_PROGRESS;
  const rects = eraseBackground(maskedImage, subjectMask);
  if (rects.length > 0) {
    maskDocument.markRectsChanged(rects);
    yield;
    const softening = softenSelection(maskDocument, rects);
    yield* scaleProgress(softening, SEGMENTATION_PROGRESS, 1);
  }
  return true;
}
