import { findComponents } from './regionComponents.js';

// Mean dissimilarity along a part's outline. Below the first value the cut ran through a flat,
// noisy or evenly textured area. Above the second even a small part, like the dot of an i, is real.
const MIN_OUTLINE_DISSIMILARITY = 0.9;
const DISTINCT_OUTLINE_DISSIMILARITY = 5;
// Blended cells break a thin diagonal part into pieces. Regions up to this area link the pieces.
const MAX_LINK_AREA = 4;

/**
 * Clears the `labels` of each connected part of the subject that has no visible outline, or that is
 * indistinct and, in clutter, smaller than `minFraction` of the largest part.
 */
export function removeIslands({ regions, dissimilarities, plainness }, labels, minFraction) {
  const { count, areas, graph, borderLengths } = regions;
  const { arcHeads } = graph;
  const isLinking = (region) => labels[region] || areas[region] <= MAX_LINK_AREA;
  const isJoined = (edge) => isLinking(arcHeads[2 * edge]) && isLinking(arcHeads[2 * edge + 1]);
  const { roots, componentAreas } = findComponents(regions, isJoined);
  const outlineLengths = new Float32Array(count);
  const dissimilaritySums = new Float32Array(count);
  let maxArea = 0;
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (!labels[arcHeads[arc]] || labels[arcHeads[arc ^ 1]]) continue;
    const root = roots[arcHeads[arc]];
    outlineLengths[root] += borderLengths[arc >> 1];
    dissimilaritySums[root] += borderLengths[arc >> 1] * dissimilarities[arc >> 1];
    maxArea = Math.max(maxArea, componentAreas[root]);
  }
  const minArea = minFraction * (1 - plainness) * maxArea;
  for (let region = 0; region < count; region++) {
    const root = roots[region];
    if (outlineLengths[root] === 0) continue;
    const minDissimilarity =
      componentAreas[root] < minArea ? DISTINCT_OUTLINE_DISSIMILARITY : MIN_OUTLINE_DISSIMILARITY;
    if (dissimilaritySums[root] < minDissimilarity * outlineLengths[root]) labels[region] = 0;
  }
}
