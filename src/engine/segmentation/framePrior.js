import { MARKED, UNKNOWN } from './cellGrid.js';
import { FRAME_MODEL } from './models.js';
import { tabulateValues } from './numeric.js';
import { findComponents } from './regionComponents.js';
import { NO_REGION } from './regions.js';

// Regions whose border contrast is below this multiple of the mean form one smooth surface.
const SMOOTH_CONTRAST_FACTOR = 0.7;
// Frame length of a backdrop, as a multiple of the square root of its area.
const MIN_BOUNDARY_CONNECTIVITY = 2;
const MIN_BACKDROP_FRAME_FRACTION = 0.1;
// Fraction of the top and side edges that backdrops cover in a photo with a plain background.
const PLAIN_FRAME_FRACTION = 0.7;
// Expected distance from the frame to the subject, as a fraction of the photo's short side.
const MARGIN_PER_PHOTO_SIDE = 0.1;

/** Describes where the subject of an uncropped photo is likely to be. See `labelRegions`. */
export function createFramePrior(regions) {
  const { width, height } = regions.gridSize;
  const margin = MARGIN_PER_PHOTO_SIDE * Math.min(width, height);
  const depthRatios = getFrameDistances(regions).map((distance) => distance / margin);
  return { model: FRAME_MODEL, getDepthRatios: () => depthRatios, getCues: () => ({}) };
}

/** Returns the distance, in cells, from each region's center to the edge of the grid. */
export function getFrameDistances({ count, centersX, centersY, gridSize }) {
  return tabulateValues(count, (region) => {
    const x = centersX[region];
    const y = centersY[region];
    return Math.min(x, y, gridSize.width - 1 - x, gridSize.height - 1 - y) - 0.5;
  });
}

/**
 * Sets the kind of the regions along the frame that are background to MARKED. A subject may touch
 * the frame, so a smooth surface counts only if it has a high boundary connectivity (Zhu, Liang,
 * Wei and Sun, "Saliency Optimization from Robust Background Detection", 2014). In a cluttered
 * photo, the whole top and side edges count too.
 */
export function markFrameBackground(regions) {
  const { upperFrame, bottomFrame } = listFrameRegions(regions);
  const frame = [...upperFrame, ...bottomFrame];
  const isBackdrop = createBackdropTest(regions, frame);
  const isPlain = upperFrame.filter(isBackdrop).length >= PLAIN_FRAME_FRACTION * upperFrame.length;
  for (const region of [...frame.filter(isBackdrop), ...(isPlain ? [] : upperFrame)]) {
    if (regions.kinds[region] === UNKNOWN) regions.kinds[region] = MARKED;
  }
}

/** Lists the region of each cell on the top and side edges, and on the bottom edge. */
function listFrameRegions({ gridSize, cellRegions }) {
  const { width, height } = gridSize;
  const listRegions = (firstCell, stride, length) =>
    Array.from({ length }, (_, index) => cellRegions[firstCell + index * stride]).filter(
      (region) => region !== NO_REGION,
    );
  return {
    upperFrame: [
      ...listRegions(width + 1, 1, width - 2),
      ...listRegions(width + 1, width, height - 2),
      ...listRegions(2 * width - 2, width, height - 2),
    ],
    bottomFrame: listRegions((height - 2) * width + 1, 1, width - 2),
  };
}

function createBackdropTest(regions, frame) {
  const { count, borderContrasts, meanContrast } = regions;
  const isSmooth = (edge) => borderContrasts[edge] < SMOOTH_CONTRAST_FACTOR * meanContrast;
  const { roots, componentAreas } = findComponents(regions, isSmooth);
  const frameLengths = new Int32Array(count);
  for (const region of frame) frameLengths[roots[region]]++;

  return function isBackdrop(region) {
    const surface = roots[region];
    return (
      frameLengths[surface] >= MIN_BACKDROP_FRAME_FRACTION * frame.length &&
      frameLengths[surface] >= MIN_BOUNDARY_CONNECTIVITY * Math.sqrt(componentAreas[surface])
    );
  };
}
