import { clamp } from '../utils/clamp.js';
import { MatchState } from './rowScanner.js';

const MIN_OPAQUE_PIXEL = 0xff000000;

// A pixel word is inside a cube whose side is below 128 exactly if neither `pixel - minCorner` nor
// `maxCorner - pixel` has one of these bits. That tests all channels at once, with no table read.
const OUTSIDE_CUBE_BITS = 0xff808080;
const MAX_CUBE_HALF_SIDE = 63;

/** Maps the low 16 bits of a pixel, its red and green, to the squared distance left for blue. */
function createBlueLimits(seedRed, seedGreen, squaredTolerance) {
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

function getMaxSquaredDelta(value, min, max) {
  const delta = value - min > max - value ? value - min : max - value;
  return delta * delta;
}

function getMinSquaredDelta(value, min, max) {
  if (value < min) return (min - value) * (min - value);
  return value > max ? (value - max) * (value - max) : 0;
}

/** Returns the pixel words at two corners of a cube of opaque colors within the tolerance. */
function getInnerCube(seedColor, squaredTolerance) {
  const halfSide = Math.min(Math.floor(Math.sqrt(squaredTolerance / 3)), MAX_CUBE_HALF_SIDE);
  const getCorner = (offset) =>
    [0, 8, 16].reduce(
      (pixel, shift) => pixel + (clamp(((seedColor >> shift) & 255) + offset, 0, 255) << shift),
      MIN_OPAQUE_PIXEL,
    );
  return { minCorner: getCorner(-halfSide), maxCorner: getCorner(halfSide) };
}

/**
 * Creates a matcher (see rowScanner.js) for the pixels that are visible and within the tolerance of
 * `seedColor`. An opaque subject pixel equals its image pixel, so the loops need one read for both
 * its color and its visibility.
 */
export function createTapMatcher(maskedImage, tileIndex, { seedColor, squaredTolerance }) {
  const { imagePixels, subjectPixels } = maskedImage;
  const seedRed = seedColor & 255;
  const seedGreen = (seedColor >> 8) & 255;
  const seedBlue = (seedColor >> 16) & 255;
  const blueLimits = createBlueLimits(seedRed, seedGreen, squaredTolerance);
  const innerCube = getInnerCube(seedColor, squaredTolerance);

  function findMatch(start, end) {
    for (let index = start; index < end; index++) {
      let pixel = subjectPixels[index];
      if (pixel === 0) continue;
      if (pixel < MIN_OPAQUE_PIXEL) pixel = imagePixels[index];
      const blueDelta = ((pixel >> 16) & 255) - seedBlue;
      if (blueDelta * blueDelta <= blueLimits[pixel & 0xffff]) return index;
    }
    return end;
  }

  /**
   * Searches backward if `end` is less than `start`. A flood fill spends most of its time here, so
   * the test of an opaque pixel is inlined.
   */
  function findMismatch(start, end) {
    const { minCorner, maxCorner } = innerCube;
    const step = start < end ? 1 : -1;
    for (let index = start; index !== end; index += step) {
      const pixel = subjectPixels[index];
      if ((((pixel - minCorner) | (maxCorner - pixel)) & OUTSIDE_CUBE_BITS) === 0) continue;
      if (pixel >= MIN_OPAQUE_PIXEL) {
        const blueDelta = ((pixel >> 16) & 255) - seedBlue;
        if (blueDelta * blueDelta > blueLimits[pixel & 0xffff]) return index;
      } else if (findMatch(index, index + 1) !== index) {
        return index;
      }
    }
    return end;
  }

  function classifyTile(box, band, column) {
    const maxSquaredDistance =
      getMaxSquaredDelta(seedRed, box.minRed, box.maxRed) +
      getMaxSquaredDelta(seedGreen, box.minGreen, box.maxGreen) +
      getMaxSquaredDelta(seedBlue, box.minBlue, box.maxBlue);
    if (maxSquaredDistance <= squaredTolerance) {
      return tileIndex.hasErasedPixel(band, column) ? MatchState.MIXED : MatchState.ALL;
    }
    const minSquaredDistance =
      getMinSquaredDelta(seedRed, box.minRed, box.maxRed) +
      getMinSquaredDelta(seedGreen, box.minGreen, box.maxGreen) +
      getMinSquaredDelta(seedBlue, box.minBlue, box.maxBlue);
    return minSquaredDistance > squaredTolerance ? MatchState.NONE : MatchState.MIXED;
  }

  return { findMatch, findMismatch, classifyTile };
}
