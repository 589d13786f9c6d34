import { NO_ARC } from './graph.js';

export const MAX_GEODESIC_DISTANCE = 4095;

const NO_ENTRY = -1;

/**
 * Returns each node's shortest-path distance to a node with `isSeed[node]` set, capped at
 * MAX_GEODESIC_DISTANCE. `edgeLengths` are integers. Dijkstra's algorithm with Dial's bucket queue.
 */
export function computeGeodesicDistances(graph, edgeLengths, isSeed) {
  const { nodeCount, edgeCount, firstArcs, nextArcs, arcHeads } = graph;
  const distances = new Int32Array(nodeCount).fill(MAX_GEODESIC_DISTANCE);
  const firstEntries = new Int32Array(MAX_GEODESIC_DISTANCE).fill(NO_ENTRY);
  const nextEntries = new Int32Array(nodeCount + edgeCount);
  const entryNodes = new Int32Array(nodeCount + edgeCount);
  let entryCount = 0;

  function enqueueNode(node, distance) {
    distances[node] = distance;
    entryNodes[entryCount] = node;
    nextEntries[entryCount] = firstEntries[distance];
    firstEntries[distance] = entryCount++;
  }

  for (let node = 0; node < nodeCount; node++) {
    if (isSeed[node]) enqueueNode(node, 0);
  }
  for (let distance = 0; distance < MAX_GEODESIC_DISTANCE; distance++) {
    while (firstEntries[distance] !== NO_ENTRY) {
      const entry = firstEntries[distance];
      firstEntries[distance] = nextEntries[entry];
      const node = entryNodes[entry];
      if (distances[node] < distance) continue;
      for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
        const pathLength = distance + edgeLengths[arc >> 1];
        if (pathLength < distances[arcHeads[arc]]) enqueueNode(arcHeads[arc], pathLength);
      }
    }
  }
  return distances;
}
