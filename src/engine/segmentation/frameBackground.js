import { MARKED, UNKNOWN } from './cellGrid.js';
import { createDisjointSets, findRoot, mergeRoots } from './disjointSets.js';
import { NO_REGION } from './regions.js';

// Regions whose border contrast is below this multiple of the mean form one smooth surface.
const SMOOTH_CONTRAST_FACTOR = 0.7;
// Frame length of a backdrop, as a multiple of the square root of its area.
const MIN_BOUNDARY_CONNECTIVITY = 2.3;
const MIN_BACKDROP_FRAME_FRACTION = 0.1;
// Fraction of the top and side edges that backdrops cover in a photo with a plain background.
const PLAIN_FRAME_FRACTION = 0.65;

/**
 * Sets the kind of the regions along the frame that are background to MARKED. A subject may touch
 * the frame, so a smooth surface counts only if it has a high boundary connectivity (Zhu, Liang,
 * Wei and Sun, "Saliency Optimization from Robust Background Detection", 2014). In a cluttered
 * photo, the whole top and side edges count too.
 */
export function markFrameBackground(grid, regions) {
  const { upperFrame, bottomFrame } = listFrameRegions(grid, regions);
  const frame = [...upperFrame, ...bottomFrame];
  const isBackdrop = createBackdropTest(regions, frame);
  const isPlain = upperFrame.filter(isBackdrop).length >= PLAIN_FRAME_FRACTION * upperFrame.length;
  for (const region of [...frame.filter(isBackdrop), ...(isPlain ? [] : upperFrame)]) {
    if (regions.kinds[region] === UNKNOWN) regions.kinds[region] = MARKED;
  }
}

/** Lists the region of each cell on the top and side edges, and on the bottom edge. */
function listFrameRegions({ width, height }, { cellRegions }) {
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

function createBackdropTest({ count, areas, graph, borderContrasts, meanContrast }, frame) {
  const surfaces = createDisjointSets(count);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (borderContrasts[edge] >= SMOOTH_CONTRAST_FACTOR * meanContrast) continue;
    const firstRoot = findRoot(surfaces, graph.arcHeads[2 * edge]);
    mergeRoots(surfaces, firstRoot, findRoot(surfaces, graph.arcHeads[2 * edge + 1]));
  }
  const surfaceAreas = new Float32Array(count);
  const frameLengths = new Int32Array(count);
  for (let region = 0; region < count; region++)
    surfaceAreas[findRoot(surfaces, region)] += areas[region];
  for (const region of frame) frameLengths[findRoot(surfaces, region)]++;

  return function isBackdrop(region) {
    const surface = findRoot(surfaces, region);
    return (
      frameLengths[surface] >= MIN_BACKDROP_FRAME_FRACTION * frame.length &&
      frameLengths[surface] >= MIN_BOUNDARY_CONNECTIVITY * Math.sqrt(surfaceAreas[surface])
    );
  };
}
