import { UNKNOWN } from './cellGrid.js';
import { getSquaredColorDistance } from './colorSampling.js';

// The dissimilarity of two adjacent regions mixes the contrast along their border with the distance
// between their mean colors. Texture on either side masks it.
const CONTRAST_WEIGHT = 0.7;
const COLOR_DISTANCE_WEIGHT = 0.35;
const TEXTURE_WEIGHT = 0.15;
// Weight of the slowly decaying part of the affinity, which keeps strong edges from being free.
const AFFINITY_TAIL = 0.04;

// A path across borders that are less dissimilar than this has no geodesic length.
const FREE_DISSIMILARITY = 0.9;
// Integer geodesic length of one unit of dissimilarity.
export const GEODESIC_SCALE = 32;

// Mean border contrast of known background, in color units, at which it counts as half plain.
const PLAIN_CONTRAST = 5;
const MAX_COUNTED_CONTRAST = 20;

/**
 * Weighs the borders between regions. Returns, per edge, `affinities` (the cost of separating the
 * two regions) and `geodesicLengths`, and the `plainness` of the known background from 0 to 1.
 */
export function weighBorders(regions) {
  const { graph, kinds, colors, textures, borderLengths, borderContrasts, meanContrast } = regions;
  const { edgeCount, arcHeads } = graph;
  const affinities = new Float32Array(edgeCount);
  const geodesicLengths = new Int32Array(edgeCount);
  let backgroundContrastSum = 0;
  let backgroundLength = 1;
  for (let edge = 0; edge < edgeCount; edge++) {
    const first = arcHeads[2 * edge];
    const second = arcHeads[2 * edge + 1];
    const length = borderLengths[edge];
    const contrast = borderContrasts[edge];
    const colorDistance = Math.sqrt(getSquaredColorDistance(colors, first, colors, second));
    const dissimilarity =
      (CONTRAST_WEIGHT * contrast + COLOR_DISTANCE_WEIGHT * colorDistance) /
      (meanContrast + TEXTURE_WEIGHT * (textures[first] + textures[second]));
    const similarity = 1 / (1 + dissimilarity * dissimilarity);
    affinities[edge] = length * (similarity * similarity + AFFINITY_TAIL * Math.sqrt(similarity));
    geodesicLengths[edge] = GEODESIC_SCALE * Math.max(0, dissimilarity - FREE_DISSIMILARITY);
    if (kinds[first] !== UNKNOWN || kinds[second] !== UNKNOWN) {
      backgroundContrastSum += length * Math.min(contrast, MAX_COUNTED_CONTRAST);
      backgroundLength += length;
    }
  }
  const clutter = backgroundContrastSum / backgroundLength / PLAIN_CONTRAST;
  const plainness = 1 / (1 + clutter * clutter * clutter * clutter);
  return { affinities, geodesicLengths, plainness };
}
