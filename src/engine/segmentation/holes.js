import { findLabelComponents } from './regionComponents.js';

// A hole stays if its cells' negated scores sum to this fraction of the area of the part around it.
const MIN_EVIDENCE_FRACTION = 0.012;

/** Sets `labels` to 1 in holes with little evidence of being background, such as highlights. */
export function fillHoles({ regions, isKnownBackground }, labels, scores) {
  const { count, areas, graph } = regions;
  const { arcHeads } = graph;
  const { roots, componentAreas } = findLabelComponents(regions, labels);
  const surroundingAreas = new Float32Array(count);
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    const inside = arcHeads[arc];
    const outside = arcHeads[arc ^ 1];
    if (labels[inside] || !labels[outside]) continue;
    const hole = roots[inside];
    surroundingAreas[hole] = Math.max(surroundingAreas[hole], componentAreas[roots[outside]]);
  }
  const evidence = new Float32Array(count);
  for (let region = 0; region < count; region++) {
    evidence[roots[region]] += isKnownBackground[region]
      ? Infinity
      : -scores[region] * areas[region];
  }
  for (let region = 0; region < count; region++) {
    const hole = roots[region];
    if (evidence[hole] < MIN_EVIDENCE_FRACTION * surroundingAreas[hole]) labels[region] = 1;
  }
}
