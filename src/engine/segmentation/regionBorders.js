import { UNKNOWN } from './cellGrid.js';
import { getSquaredColorDistance } from './colorSampling.js';

// The dissimilarity of two adjacent regions mixes the contrast along their border with the distance
// between their mean colors. Texture on either side masks it.
const CONTRAST_WEIGHT = 0.6;
const COLOR_DISTANCE_WEIGHT = 0.28;
const TEXTURE_WEIGHT = 0.15;
// Weight of the slowly decaying part of the affinity, which keeps strong edges from being free.
const AFFINITY_TAIL = 0.04;

// A path across borders that are less dissimilar than this has no geodesic length.
const FREE_DISSIMILARITY = 0.7;
// Length that crossing any border adds, on a cluttered and on a plain background.
const CLUTTERED_STEP_LENGTH = 0.1;
const PLAIN_STEP_LENGTH = 0.02;
// Integer geodesic length of one unit of dissimilarity.
export const GEODESIC_SCALE = 64;

// Mean border contrast of known background, in color units, at which it counts as half plain.
const PLAIN_CONTRAST = 5;
const MAX_COUNTED_CONTRAST = 20;

/**
 * Weighs the borders between regions. Returns, per edge, `affinities` (the cost of separating the
 * two regions) and `geodesicLengths`, and the `plainness` of the known background from 0 to 1.
 */
export function weighBorders(regions) {
  const { graph, colors, textures, borderLengths, borderContrasts, meanContrast } = regions;
  const { edgeCount, arcHeads } = graph;
  const plainness = measurePlainness(regions);
  const stepLength = plainness * PLAIN_STEP_LENGTH + (1 - plainness) * CLUTTERED_STEP_LENGTH;
  const affinities = new Float32Array(edgeCount);
  const geodesicLengths = new Int32Array(edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const first = arcHeads[2 * edge];
    const second = arcHeads[2 * edge + 1];
    const colorDistance = Math.sqrt(getSquaredColorDistance(colors, first, colors, second));
    const dissimilarity =
      (CONTRAST_WEIGHT * borderContrasts[edge] + COLOR_DISTANCE_WEIGHT * colorDistance) /
      (meanContrast + TEXTURE_WEIGHT * (textures[first] + textures[second]));
    const similarity = 1 / (1 + dissimilarity * dissimilarity);
    affinities[edge] =
      borderLengths[edge] * (similarity * similarity + AFFINITY_TAIL * Math.sqrt(similarity));
    geodesicLengths[edge] =
      GEODESIC_SCALE * (stepLength + Math.max(0, dissimilarity - FREE_DISSIMILARITY));
  }
  return { affinities, geodesicLengths, plainness };
}

function measurePlainness({ graph, kinds, borderLengths, borderContrasts }) {
  const { edgeCount, arcHeads } = graph;
  let contrastSum = 0;
  let lengthSum = 1;
  for (let edge = 0; edge < edgeCount; edge++) {
    if (kinds[arcHeads[2 * edge]] === UNKNOWN && kinds[arcHeads[2 * edge + 1]] === UNKNOWN)
      continue;
    contrastSum += borderLengths[edge] * Math.min(borderContrasts[edge], MAX_COUNTED_CONTRAST);
    lengthSum += borderLengths[edge];
  }
  const clutter = contrastSum / lengthSum / PLAIN_CONTRAST;
  return 1 / (1 + clutter * clutter * clutter * clutter);
}
