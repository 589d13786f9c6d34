import { findComponents } from './regionComponents.js';

// A subject's outline has at least this multiple of the mean contrast, or this contrast in color
// units. A cut through a flat or gradient area has neither.
const MIN_RELATIVE_OUTLINE_CONTRAST = 1.2;
const MIN_OUTLINE_CONTRAST = 10;
// On a plain background even a small separate part, such as the dot of an i, belongs to the subject.
const PLAIN_ISLAND_FACTOR = 0.02;

/**
 * Clears the `labels` of each connected part of the subject that has no visible outline, or whose
 * area is below `minFraction` of the largest part.
 */
export function removeIslands({ regions, plainness }, labels, minFraction) {
  const { count, graph, borderLengths, borderContrasts, meanContrast } = regions;
  const { arcHeads } = graph;
  const { roots, componentAreas } = findComponents(
    regions,
    (edge) => labels[arcHeads[2 * edge]] && labels[arcHeads[2 * edge + 1]],
  );
  const minContrast = Math.min(MIN_OUTLINE_CONTRAST, MIN_RELATIVE_OUTLINE_CONTRAST * meanContrast);
  const excessContrasts = new Float32Array(count);
  let maxArea = 0;
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (!labels[arcHeads[arc]] || labels[arcHeads[arc ^ 1]]) continue;
    const root = roots[arcHeads[arc]];
    excessContrasts[root] += borderLengths[arc >> 1] * (borderContrasts[arc >> 1] - minContrast);
    maxArea = Math.max(maxArea, componentAreas[root]);
  }
  const minArea = minFraction * Math.max(PLAIN_ISLAND_FACTOR, 1 - plainness) * maxArea;
  for (let region = 0; region < count; region++) {
    const root = roots[region];
    if (componentAreas[root] < minArea || excessContrasts[root] < 0) labels[region] = 0;
  }
}
