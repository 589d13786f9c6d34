import { MAGIC_BRUSH_REACH_FACTOR } from '../constants/limits.js';
import { getSquaredTolerance } from './colorTolerance.js';
import { createRowScanner } from './rowScanner.js';
import { createSeedMatcher } from './seedMatcher.js';
import { SURE_CORE_RATIO } from './segmentation/strokePath.js';
import { splitIntoSlices } from './slices.js';
import { createStrokeRegion } from './strokeRegion.js';
import { createTileSet } from './tileSet.js';

// Bounds the work per frame without Smart edges. Farther pixels are erased when the stroke ends.
const MAX_LIVE_RADIUS = 400;

/** Adds the visible colors along `segment`, sampled at most 1 px apart, to the Set `seedColors`. */
function sampleSeedColors({ width, height, imagePixels }, { start, end }, seedColors) {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)));
  for (let step = 0; step <= stepCount; step++) {
    const x = Math.floor(start.x + ((end.x - start.x) * step) / stepCount);
    const y = Math.floor(start.y + ((end.y - start.y) * step) / stepCount);
    if (x < 0 || x >= width || y < 0 || y >= height) continue;
    const color = imagePixels[y * width + x];
    if (color !== 0) seedColors.add(color);
  }
}

/**
 * Creates a Magic Brush stroke. Its selection is every pixel within reach whose color is within
 * the tolerance of a color on the center line. A later seed can select an earlier pixel, so each
 * frame erases only a subset and `completeSelection` computes the whole.
 */
export function createMagicBrushStroke(
  { maskedImage, tileIndex, reserveRects },
  { size, intensity, smartEdges },
) {
  const { width, mask, imagePixels, findMaskRunEnd } = maskedImage;
  const reachRadius = (size / 2) * MAGIC_BRUSH_REACH_FACTOR;
  const liveRadius = smartEdges
    ? (size / 2) * SURE_CORE_RATIO
    : Math.min(reachRadius, MAX_LIVE_RADIUS);
  const reachRegion = createStrokeRegion(reachRadius, maskedImage);
  const strokeSeeds = new Set();
  const matcher = createSeedMatcher(imagePixels, getSquaredTolerance(intensity));
  const erasedTiles = createTileSet(maskedImage);
  const strokeTiles = createTileSet(maskedImage);

  /** Returns `eraseRows({ top, bottom })`, which erases the matches of `seeds` inside `region`. */
  function createRowEraser(seeds, region, eraseSpan) {
    matcher.setSeeds(seeds);
    const { findMatch, findMismatch } = createRowScanner(tileIndex, matcher, region.columnRange);

    function eraseMatches(y, { left, right }) {
      const rowStart = y * width;
      const end = rowStart + right;
      let index = rowStart + left;
      while (index < end) {
        if (mask[index] === 0) index = findMaskRunEnd(index, end);
        index = findMatch(y, index, end);
        if (index === end || mask[index] === 0) continue;
        const matchEnd = findMismatch(y, index + 1, end);
        eraseSpan(index, matchEnd);
        erasedTiles.addSpan(y, index - rowStart, matchEnd - rowStart);
        index = matchEnd + 1;
      }
    }

    return function eraseRows({ top, bottom }) {
      for (let y = top; y < bottom; y++) {
        for (const span of region.getSpans(y)) eraseMatches(y, span);
      }
    };
  }

  /** Erases the matches of the seeds of `segments` near them, and returns the changed rects. */
  function addSegments(segments) {
    const liveRegion = createStrokeRegion(liveRadius, maskedImage);
    const frameSeeds = new Set();
    for (const segment of segments) {
      liveRegion.addSegment(segment);
      reachRegion.addSegment(segment);
      sampleSeedColors(maskedImage, segment, frameSeeds);
    }
    frameSeeds.forEach((color) => strokeSeeds.add(color));
    const eraseRows = createRowEraser(frameSeeds, liveRegion, maskedImage.eraseSpan);
    eraseRows(liveRegion.rowRange);
    const rects = erasedTiles.takeRects();
    strokeTiles.addRects(rects);
    return rects;
  }

  /** Erases the rest of the selection in the mask only. Returns rects that cover all of it. */
  function* completeSelection() {
    const eraseMaskSpan = (start, end) => mask.fill(0, start, end);
    const eraseRows = createRowEraser(strokeSeeds, reachRegion, eraseMaskSpan);
    for (const rowRange of splitIntoSlices(reachRegion.rowRange)) {
      eraseRows(rowRange);
      const rects = erasedTiles.takeRects();
      strokeTiles.addRects(rects);
      // The step can be rolled back between any two slices.
      reserveRects(rects);
      yield;
    }
    return strokeTiles.getRects();
  }

  return { addSegments, completeSelection };
}
