import { UNKNOWN } from './cellGrid.js';
import { getSquaredColorDistance } from './colorSampling.js';

// The dissimilarity of two adjacent regions mixes the contrast along their border with the distance
// between their mean colors. Texture on either side masks it.
const CONTRAST_WEIGHT = 0.6;
const COLOR_DISTANCE_WEIGHT = 0.28;
const TEXTURE_WEIGHT = 0.15;
// Weight of the slowly decaying part of the affinity, which keeps strong edges from being free.
const AFFINITY_TAIL = 0.03;
// Contrast of gradients and soft shadows, as a multiple of the mean.
const SHADING_CONTRAST = 1.2;
// Affinity added on a plain backdrop where there is no contrast at all, and so no outline.
const FLAT_AFFINITY = 8;

// Dissimilarity up to this value adds no geodesic length.
const FREE_DISSIMILARITY = 0.7;
// Length that crossing any border adds.
const STEP_LENGTH = 0.08;
// Integer geodesic length of one unit of dissimilarity.
export const GEODESIC_SCALE = 64;

// Mean border contrast of known background, in color units, at which it counts as half plain.
const PLAIN_CONTRAST = 5.5;
const MAX_COUNTED_CONTRAST = 20;

/**
 * Weighs the borders between regions. Returns the `plainness` of the known background, from 0 to 1,
 * and per edge `dissimilarities`, `affinities` (the cost of separating the two regions),
 * `barrierHeights` (0 across shading) and `geodesicLengths`.
 */
export function weighBorders(regions) {
  const { graph, colors, textures, borderLengths, borderContrasts, meanContrast } = regions;
  const { edgeCount, arcHeads } = graph;
  const plainness = measurePlainness(regions);
  const barrierHeights = new Int32Array(edgeCount);
  const dissimilarities = new Float32Array(edgeCount);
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
    const relativeContrast = borderContrasts[edge] / meanContrast;
    const flatness = Math.max(0, 1 - relativeContrast / SHADING_CONTRAST);
    dissimilarities[edge] = dissimilarity;
    affinities[edge] =
      borderLengths[edge] *
      (similarity * similarity +
        AFFINITY_TAIL * Math.sqrt(similarity) +
        FLAT_AFFINITY * plainness * flatness * flatness);
    barrierHeights[edge] = GEODESIC_SCALE * Math.max(0, relativeContrast - SHADING_CONTRAST);
    geodesicLengths[edge] =
      GEODESIC_SCALE * (STEP_LENGTH + Math.max(0, dissimilarity - FREE_DISSIMILARITY));
  }
  return { dissimilarities, affinities, barrierHeights, geodesicLengths, plainness };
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
