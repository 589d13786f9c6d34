import { getSquaredColorDistance } from './colorSampling.js';
import { addEdge, createGraph } from './graph.js';
import { findMinCut } from './minCut.js';
import { processInSlices } from './slices.js';

// Integer capacity of one unit of log odds.
const CAPACITY_SCALE = 32;
// Cost in log odds of separating two adjacent cells: of any colors, and added for equal colors.
const BASE_SMOOTHNESS = 0.15;
const CONTRAST_SMOOTHNESS = 3;
// Multiple of the band's mean squared contrast at which the added cost falls to a quarter.
const CONTRAST_SCALE = 0.25;
const FIXED_NEIGHBOR_COST = 1;

const NODES_PER_SLICE = 2000;
const FORWARD_NEIGHBOR_COUNT = 4;

/**
 * Labels the nodes of a boundary band by a contrast-sensitive, 8-connected graph cut (Boykov and
 * Jolly, 2001). `scores` are the nodes' log odds of being subject. Returns 1 for subject nodes.
 */
export function* cutBand(band, scores, previousLabels) {
  const { count, slots, nodeTable, tableWidth, colors, isOpaque } = band;
  const graph = createGraph(count, FORWARD_NEIGHBOR_COUNT * count);
  const squaredContrasts = new Float32Array(FORWARD_NEIGHBOR_COUNT * count);
  const isDiagonal = new Uint8Array(FORWARD_NEIGHBOR_COUNT * count);
  const terminalCapacities = new Int32Array(count);
  const slotOffsets = [1, tableWidth, tableWidth - 1, tableWidth + 1];
  let squaredContrastSum = 0;

  yield* processInSlices(count, NODES_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const slot = slots[node];
      let fixedNeighborCount = 0;
      for (let direction = 0; direction < FORWARD_NEIGHBOR_COUNT; direction++) {
        const neighbor = nodeTable[slot + slotOffsets[direction]] - 1;
        if (nodeTable[slot - slotOffsets[direction]] === 0) fixedNeighborCount++;
        if (neighbor < 0) {
          fixedNeighborCount++;
        } else if (isOpaque[node] && isOpaque[neighbor]) {
          const edge = addEdge(graph, node, neighbor);
          const squaredContrast = getSquaredColorDistance(colors, node, colors, neighbor);
          squaredContrasts[edge] = squaredContrast;
          squaredContrastSum += squaredContrast;
          isDiagonal[edge] = direction >> 1;
        }
      }
      const anchor = (previousLabels[node] ? 1 : -1) * fixedNeighborCount * FIXED_NEIGHBOR_COST;
      terminalCapacities[node] = CAPACITY_SCALE * (scores[node] + anchor);
    }
  });

  const contrastScale = CONTRAST_SCALE * (1 + squaredContrastSum / graph.edgeCount);
  const edgeCapacities = new Int32Array(graph.edgeCount);
  yield* processInSlices(graph.edgeCount, 16 * NODES_PER_SLICE, (start, end) => {
    for (let edge = start; edge < end; edge++) {
      const similarity = contrastScale / (contrastScale + squaredContrasts[edge]);
      const cost = BASE_SMOOTHNESS + CONTRAST_SMOOTHNESS * similarity * similarity;
      edgeCapacities[edge] = CAPACITY_SCALE * (isDiagonal[edge] ? Math.SQRT1_2 * cost : cost);
    }
  });
  return yield* findMinCut(graph, terminalCapacities, edgeCapacities);
}
