import { processInSlices } from '../slices.js';
import { getSquaredColorDistance } from './colorSampling.js';
import { createDisjointSets, findRoot, mergeRoots } from './disjointSets.js';
import { addEdge, createGraph } from './graph.js';
import { findMinCut } from './minCut.js';

// Integer capacity of one unit of log odds.
const CAPACITY_SCALE = 32;
// Cost in log odds of separating any two adjacent cells.
const BASE_SMOOTHNESS = 0.15;
// Cost added if their colors are equal.
const CONTRAST_SMOOTHNESS = 3;
// Multiple of the band's mean squared contrast at which the added cost falls to a quarter.
const CONTRAST_SCALE = 0.25;
// Cost of changing a node's label, per neighbor outside the band.
const OUTER_NEIGHBOR_COST = 1;
// An island or a hole of fewer pixels is a speck.
const MIN_PART_AREA = 24;

const NODES_PER_SLICE = 2000;
// For loops over nodes or edges that visit no neighbors.
const ITERATIONS_PER_SLICE = 24000;
// Right, down and the two lower diagonals.
const DIRECTION_COUNT = 4;

/**
 * Labels the nodes of a boundary band by a contrast-sensitive, 8-connected graph cut (Boykov and
 * Jolly, "Interactive Graph Cuts for Optimal Boundary and Region Segmentation", 2001). `scores` are
 * the nodes' log odds of being subject. Returns 1 for subject nodes and 0 for the others.
 */
export function* cutBand(band, scores, previousLabels) {
  const { graph, outerNeighborCounts, ...edges } = yield* connectBand(band);
  const edgeCapacities = yield* getEdgeCapacities(graph, edges);
  const terminalCapacities = new Int32Array(band.count);
  yield* processInSlices(band.count, ITERATIONS_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const relabelingCost = outerNeighborCounts[node] * OUTER_NEIGHBOR_COST;
      terminalCapacities[node] =
        CAPACITY_SCALE * (scores[node] + (previousLabels[node] ? relabelingCost : -relabelingCost));
    }
  });
  const labels = yield* findMinCut(graph, terminalCapacities, edgeCapacities);
  yield* removeSpecks(
    graph,
    labels,
    outerNeighborCounts,
    MIN_PART_AREA / (band.cellSize * band.cellSize),
  );
  return labels;
}

function* connectBand({ count, slots, nodeTable, tableWidth, colors, isOpaque }) {
  const graph = createGraph(count, DIRECTION_COUNT * count);
  const squaredContrasts = new Float32Array(DIRECTION_COUNT * count);
  const isDiagonal = new Uint8Array(DIRECTION_COUNT * count);
  const outerNeighborCounts = new Uint8Array(count).fill(2 * DIRECTION_COUNT);
  const slotOffsets = [1, tableWidth, tableWidth - 1, tableWidth + 1];
  let squaredContrastSum = 0;
  yield* processInSlices(count, NODES_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const slot = slots[node];
      for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
        const neighbor = nodeTable[slot + slotOffsets[direction]] - 1;
        if (neighbor < 0) continue;
        outerNeighborCounts[node]--;
        outerNeighborCounts[neighbor]--;
        if (!isOpaque[node] || !isOpaque[neighbor]) continue;
        const edge = addEdge(graph, node, neighbor);
        const squaredContrast = getSquaredColorDistance(colors, node, colors, neighbor);
        squaredContrasts[edge] = squaredContrast;
        squaredContrastSum += squaredContrast;
        if (direction > 1) isDiagonal[edge] = 1;
      }
    }
  });
  return { graph, outerNeighborCounts, squaredContrasts, squaredContrastSum, isDiagonal };
}

function* getEdgeCapacities({ edgeCount }, { squaredContrasts, squaredContrastSum, isDiagonal }) {
  const contrastScale = CONTRAST_SCALE * (1 + squaredContrastSum / edgeCount);
  const edgeCapacities = new Int32Array(edgeCount);
  yield* processInSlices(edgeCount, ITERATIONS_PER_SLICE, (start, end) => {
    for (let edge = start; edge < end; edge++) {
      const similarity = contrastScale / (contrastScale + squaredContrasts[edge]);
      const cost = BASE_SMOOTHNESS + CONTRAST_SMOOTHNESS * similarity * similarity;
      edgeCapacities[edge] = CAPACITY_SCALE * (isDiagonal[edge] ? Math.SQRT1_2 * cost : cost);
    }
  });
  return edgeCapacities;
}

/** Inverts the labels of the small connected parts that do not continue outside the band. */
function* removeSpecks(
  { nodeCount, edgeCount, arcHeads },
  labels,
  outerNeighborCounts,
  minNodeCount,
) {
  const parts = createDisjointSets(nodeCount);
  yield* processInSlices(edgeCount, ITERATIONS_PER_SLICE, (start, end) => {
    for (let arc = 2 * start; arc < 2 * end; arc += 2) {
      const first = arcHeads[arc];
      const second = arcHeads[arc + 1];
      if (labels[first] !== labels[second]) continue;
      mergeRoots(parts, findRoot(parts, first), findRoot(parts, second));
    }
  });
  const smallPartNodes = [];
  const continuingRoots = new Set();
  yield* processInSlices(nodeCount, ITERATIONS_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const root = findRoot(parts, node);
      if (-parts[root] >= minNodeCount) continue;
      smallPartNodes.push(node);
      if (outerNeighborCounts[node] > 0) continuingRoots.add(root);
    }
  });
  for (const node of smallPartNodes) {
    if (!continuingRoots.has(findRoot(parts, node))) labels[node] ^= 1;
  }
}
