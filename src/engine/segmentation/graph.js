// An undirected graph as linked adjacency lists. Edge `e` consists of the arcs `2e` and `2e + 1`,
// so `arc ^ 1` is the reverse of `arc` and `arc >> 1` is its edge.

export const NO_ARC = -1;

export function createGraph(nodeCount, maxEdgeCount) {
  return {
    nodeCount,
    edgeCount: 0,
    firstArcs: new Int32Array(nodeCount).fill(NO_ARC),
    nextArcs: new Int32Array(2 * maxEdgeCount),
    arcHeads: new Int32Array(2 * maxEdgeCount),
  };
}

/** Returns the index of the new edge. */
export function addEdge(graph, firstNode, secondNode) {
  const { firstArcs, nextArcs, arcHeads } = graph;
  const arc = 2 * graph.edgeCount;
  arcHeads[arc] = secondNode;
  nextArcs[arc] = firstArcs[firstNode];
  firstArcs[firstNode] = arc;
  arcHeads[arc + 1] = firstNode;
  nextArcs[arc + 1] = firstArcs[secondNode];
  firstArcs[secondNode] = arc + 1;
  return graph.edgeCount++;
}

/** Returns the index of the edge between two nodes, after adding it if it did not exist. */
export function findOrAddEdge(graph, firstNode, secondNode) {
  const { firstArcs, nextArcs, arcHeads } = graph;
  for (let arc = firstArcs[firstNode]; arc !== NO_ARC; arc = nextArcs[arc]) {
    if (arcHeads[arc] === secondNode) return arc >> 1;
  }
  return addEdge(graph, firstNode, secondNode);
}
