import { createDisjointSets, findRoot, mergeRoots } from './disjointSets.js';

/**
 * Joins the regions across each edge for which `isJoined(edge)` holds. Returns each region's root
 * in `roots`, and each component's area at the index of its root in `componentAreas`.
 */
export function findComponents({ count, areas, graph }, isJoined) {
  const { edgeCount, arcHeads } = graph;
  const sets = createDisjointSets(count);
  for (let edge = 0; edge < edgeCount; edge++) {
    if (!isJoined(edge)) continue;
    mergeRoots(sets, findRoot(sets, arcHeads[2 * edge]), findRoot(sets, arcHeads[2 * edge + 1]));
  }
  const roots = new Int32Array(count);
  const componentAreas = new Float32Array(count);
  for (let region = 0; region < count; region++) {
    roots[region] = findRoot(sets, region);
    componentAreas[roots[region]] += areas[region];
  }
  return { roots, componentAreas };
}

/** Like `findComponents`, for the connected sets of regions with equal `labels`. */
export function findLabelComponents(regions, labels) {
  const { arcHeads } = regions.graph;
  const isJoined = (edge) => labels[arcHeads[2 * edge]] === labels[arcHeads[2 * edge + 1]];
  return findComponents(regions, isJoined);
}
