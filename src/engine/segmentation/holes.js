import { findLabelComponents } from './regionComponents.js';

// A hole stays if its cells' negated scores sum to this fraction of the area of the part around it.
const MIN_EVIDENCE_FRACTION = 0.012;

/** Sets the `labels` of small, doubtful holes in the subject, such as highlights. */
export function fillHoles({ regions, isKnown }, labels, scores) {
  const { count, areas, graph } = regions;
  const { arcHeads } = graph;
  const { roots, componentAreas } = findLabelComponents(regions, labels);
  const surroundingAreas = new Float32Array(count);
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (labels[arcHeads[arc]] >= labels[arcHeads[arc ^ 1]]) continue;
    const hole = roots[arcHeads[arc]];
    surroundingAreas[hole] = Math.max(
      surroundingAreas[hole],
      componentAreas[roots[arcHeads[arc ^ 1]]],
    );
  }
  const evidence = new Float32Array(count);
  for (let region = 0; region < count; region++) {
    evidence[roots[region]] += isKnown[region] ? Infinity : -scores[region] * areas[region];
  }
  for (let region = 0; region < count; region++) {
    if (evidence[roots[region]] < MIN_EVIDENCE_FRACTION * surroundingAreas[roots[region]])
      labels[region] = 1;
  }
}
