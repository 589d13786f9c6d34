import { INDEX_TILE_SHIFT } from './tileIndex.js';

const MIN_OPAQUE_PIXEL = 0xff000000;

/** Maps the low 16 bits of a pixel, its red and green, to the squared distance left for blue. */
function createBlueLimits(seedColor, squaredTolerance) {
  const seedRed = seedColor & 255;
  const seedGreen = (seedColor >> 8) & 255;
  const tolerance = Math.floor(Math.sqrt(squaredTolerance));
  const maxRed = Math.min(seedRed + tolerance, 255);
  const maxGreen = Math.min(seedGreen + tolerance, 255);
  const blueLimits = new Int32Array(256 * 256).fill(-1);
  for (let green = Math.max(seedGreen - tolerance, 0); green <= maxGreen; green++) {
    const rowLimit = squaredTolerance - (green - seedGreen) * (green - seedGreen);
    for (let red = Math.max(seedRed - tolerance, 0); red <= maxRed; red++) {
      blueLimits[green * 256 + red] = rowLimit - (red - seedRed) * (red - seedRed);
    }
  }
  return blueLimits;
}

/**
 * Finds the pixels that are visible and within the tolerance of `seedColor`. Arguments and results
 * are pixel indices. An opaque subject pixel equals its image pixel, so the loops need one read for
 * both its color and its visibility.
 */
export function createColorScanner(maskedImage, tileIndex, { seedColor, squaredTolerance }) {
  const { width, imagePixels, subjectPixels } = maskedImage;
  const blueLimits = createBlueLimits(seedColor, squaredTolerance);
  const seedBlue = (seedColor >> 16) & 255;
  const runEndsByBand = [];

  function isMatch(index) {
    if (subjectPixels[index] === 0) return false;
    const pixel = imagePixels[index];
    const blueDelta = ((pixel >> 16) & 255) - seedBlue;
    return blueDelta * blueDelta <= blueLimits[pixel & 0xffff];
  }

  /** Returns the first index in [start, end) where `isMatch` equals `expectedMatch`, or `end`. */
  function findPixel(start, end, expectedMatch) {
    for (let index = start; index < end; index++) {
      const pixel = subjectPixels[index];
      if (pixel >= MIN_OPAQUE_PIXEL) {
        const blueDelta = ((pixel >> 16) & 255) - seedBlue;
        const isColorMatch = blueDelta * blueDelta <= blueLimits[pixel & 0xffff];
        if (isColorMatch === expectedMatch) return index;
      } else if ((pixel !== 0 && isMatch(index)) === expectedMatch) {
        return index;
      }
    }
    return end;
  }

  /** Returns the start of the run of matches in row `y` that contains `matchIndex`. */
  function findSpanStart(y, matchIndex) {
    const rowStart = y * width;
    let index = matchIndex;
    while (index > rowStart && isMatch(index - 1)) index--;
    return index;
  }

  /** Returns the end of the run of matches in row `y` that contains `matchIndex`. */
  function findSpanEnd(y, matchIndex) {
    const band = y >> INDEX_TILE_SHIFT;
    if (runEndsByBand[band] === undefined) {
      runEndsByBand[band] = tileIndex.classifyBand(band, seedColor, squaredTolerance);
    }
    const runEnds = runEndsByBand[band];
    const rowStart = y * width;
    let x = matchIndex + 1 - rowStart;
    while (x < width) {
      const runEnd = runEnds[x >> INDEX_TILE_SHIFT];
      if (runEnd > 0) {
        x = runEnd;
      } else {
        x = findPixel(rowStart + x, rowStart - runEnd, false) - rowStart;
        if (x < -runEnd) break;
      }
    }
    return rowStart + x;
  }

  return { findPixel, findSpanStart, findSpanEnd };
}
