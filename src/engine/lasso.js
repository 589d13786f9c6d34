// A lasso path is `[{ x, y }]` in photo pixels. It may cross itself or leave the photo.

import { MIN_CROP_AREA } from '../constants/limits.js';
import { createBitmap, getPixelWords, scalePixelAlpha } from './bitmap.js';
import { traceLassoRows } from './lassoRows.js';
import { getBoundingRect, getFullRect, intersectRects } from './rect.js';

const MIN_POINT_COUNT = 3;

// Absorbs the rounding error of a sum of pixel coverages.
const AREA_EPSILON = 1e-6;

// A narrower crossing counts as vertical, which avoids dividing by its width.
const MIN_CROSSING_WIDTH = 1e-6;

function getPathBounds(path) {
  return getBoundingRect(
    path.map(({ x, y }) => ({
      left: Math.floor(x),
      top: Math.floor(y),
      right: Math.ceil(x),
      bottom: Math.ceil(y),
    })),
  );
}

/** The integral of clamp(t, 0, 1) from 0 to `limit`. */
function integrateRamp(limit) {
  if (limit <= 0) return 0;
  return limit < 1 ? (limit * limit) / 2 : limit - 0.5;
}

/** Returns the enclosed fraction of pixel `x`: the signed area to the right of each crossing. */
function getCoverage(crossings, x) {
  let signedArea = 0;
  for (let index = 0; index < crossings.length; index++) {
    const { minX, maxX, signedHeight } = crossings[index];
    if (minX >= x + 1) continue;
    if (maxX <= x) {
      signedArea += signedHeight;
    } else if (maxX - minX < MIN_CROSSING_WIDTH) {
      signedArea += signedHeight * (x + 1 - minX);
    } else {
      const integral = integrateRamp(x + 1 - minX) - integrateRamp(x + 1 - maxX);
      signedArea += (signedHeight * integral) / (maxX - minX);
    }
  }
  return Math.min(Math.abs(signedArea), 1);
}

function isBesideOutside({ gaps }, x) {
  for (let index = 0; index < gaps.length; index++) {
    const gap = gaps[index];
    if (gap.isOutside && gap.left <= x + 1 && gap.right >= x) return true;
  }
  return false;
}

/**
 * Returns `visitRow(y)`, which calls `visitSpan(y, left, right, coverage)` for the enclosed pixels
 * of a row inside `bounds`. Only a span of one pixel has a coverage below 1.
 */
function createRowVisitor(path, bounds, visitSpan) {
  const getRow = traceLassoRows(path, getPathBounds(path));

  function visitOutline(y, left, right) {
    const [rowAbove, row, rowBelow] = [getRow(y - 1), getRow(y), getRow(y + 1)];
    for (let x = left; x < right; x++) {
      const isOnBoundary =
        isBesideOutside(row, x) || isBesideOutside(rowAbove, x) || isBesideOutside(rowBelow, x);
      visitSpan(y, x, x + 1, isOnBoundary ? getCoverage(row.crossings, x) : 1);
    }
  }

  return function visitRow(y) {
    let outlineLeft = bounds.left;
    for (const gap of getRow(y).gaps) {
      visitOutline(y, outlineLeft, Math.min(gap.left, bounds.right));
      const left = Math.max(gap.left, bounds.left);
      const right = Math.min(gap.right, bounds.right);
      if (!gap.isOutside && left < right) visitSpan(y, left, right, 1);
      outlineLeft = Math.max(gap.right, bounds.left);
    }
  };
}

/** Returns the bounding box of `path` in whole pixels, clipped to the photo. */
export function getLassoBounds(path, photoSize) {
  return intersectRects(getPathBounds(path), getFullRect(photoSize));
}

/** Returns whether `path` encloses at least MIN_CROP_AREA pixels of the photo. */
export function isLassoValid(path, photoSize) {
  if (path.length < MIN_POINT_COUNT) return false;
  const bounds = getLassoBounds(path, photoSize);
  let area = AREA_EPSILON;
  const addRowArea = createRowVisitor(path, bounds, (y, left, right, coverage) => {
    area += (right - left) * coverage;
  });
  for (let y = bounds.top; y < bounds.bottom && area < MIN_CROP_AREA; y++) addRowArea(y);
  return area >= MIN_CROP_AREA;
}

/**
 * Returns the part of `source` within the bounds of a valid `path`. Everything that the path
 * encloses is kept, with an anti-aliased boundary, and the outside is 0,0,0,0. The mask editor
 * clears the color of the source's own transparent pixels, as it does for an uncropped photo.
 */
export function cropToLasso(source, path) {
  const bounds = getLassoBounds(path, source);
  const cropped = createBitmap(bounds.right - bounds.left, bounds.bottom - bounds.top);
  const sourcePixels = getPixelWords(source);
  const croppedPixels = getPixelWords(cropped);
  const copyRow = createRowVisitor(path, bounds, (y, left, right, coverage) => {
    const sourceStart = y * source.width + left;
    const start = (y - bounds.top) * cropped.width + left - bounds.left;
    if (right - left === 1) {
      croppedPixels[start] = scalePixelAlpha(sourcePixels[sourceStart], coverage * 255);
    } else {
      croppedPixels.set(sourcePixels.subarray(sourceStart, sourceStart + right - left), start);
    }
  });
  for (let y = bounds.top; y < bounds.bottom; y++) copyRow(y);
  return cropped;
}
