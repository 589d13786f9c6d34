import { NO_ARC } from './graph.js';

// Values of `trees`.
const FREE = 0;
const SOURCE_TREE = 1;
const SINK_TREE = 2;

// Values of `parentArcs` other than an arc index.
const ROOT = -1;
const ORPHAN = -2;

// One step grows a tree from a node and augments at most one path: about 2 µs on Hermes.
const STEPS_PER_SLICE = 2000;

/**
 * Finds the minimum s-t cut (Boykov and Kolmogorov, "An Experimental Comparison of Min-Cut/Max-Flow
 * Algorithms for Energy Minimization in Vision", 2004).
 *
 * `terminalCapacities[node]` is an integer capacity from the source if positive, and to the sink if
 * negative. `edgeCapacities[edge]` is an integer that applies in both directions. Returns 1 for
 * each node on the source side and 0 otherwise; among equal cuts the source side is the smallest.
 */
export function* findMinCut(graph, terminalCapacities, edgeCapacities) {
  const state = createSearchState(graph, terminalCapacities, edgeCapacities);
  while (state.activeCount > 0) {
    yield;
    runSteps(state);
  }
  return getSourceSide(state);
}

function createSearchState(graph, terminalCapacities, edgeCapacities) {
  const { nodeCount, edgeCount, firstArcs, nextArcs, arcHeads } = graph;
  const residuals = new Int32Array(2 * edgeCount);
  const trees = new Uint8Array(nodeCount);
  const state = {
    nodeCount,
    firstArcs,
    nextArcs,
    arcHeads,
    residuals,
    trees,
    terminalResiduals: terminalCapacities.slice(),
    parentArcs: new Int32Array(nodeCount).fill(ROOT),
    // `depths[node]` is the distance to the root as of augmentation number `timestamps[node]`.
    depths: new Int32Array(nodeCount),
    timestamps: new Int32Array(nodeCount),
    time: 0,
    activeQueue: new Int32Array(nodeCount),
    isActive: new Uint8Array(nodeCount),
    activeStart: 0,
    activeCount: 0,
    orphans: new Int32Array(nodeCount),
    orphanCount: 0,
  };
  for (let node = 0; node < nodeCount; node++) {
    const capacity = terminalCapacities[node];
    if (capacity !== 0) trees[node] = capacity > 0 ? SOURCE_TREE : SINK_TREE;
  }
  for (let arc = 0; arc < 2 * edgeCount; arc += 2) {
    residuals[arc] = residuals[arc + 1] = edgeCapacities[arc >> 1];
    if (trees[arcHeads[arc]] !== trees[arcHeads[arc + 1]]) {
      activateNode(state, arcHeads[arc]);
      activateNode(state, arcHeads[arc + 1]);
    }
  }
  return state;
}

function getSourceSide({ nodeCount, trees }) {
  const labels = new Uint8Array(nodeCount);
  for (let node = 0; node < nodeCount; node++) {
    if (trees[node] === SOURCE_TREE) labels[node] = 1;
  }
  return labels;
}

function activateNode(state, node) {
  if (state.isActive[node]) return;
  state.isActive[node] = 1;
  state.activeQueue[(state.activeStart + state.activeCount++) % state.nodeCount] = node;
}

function addOrphan(state, node) {
  state.parentArcs[node] = ORPHAN;
  state.orphans[state.orphanCount++] = node;
}

function runSteps(state) {
  const { activeQueue, isActive, orphans, trees, nodeCount } = state;
  for (let step = 0; step < STEPS_PER_SLICE && state.activeCount > 0; step++) {
    const node = activeQueue[state.activeStart];
    const bridgeArc = trees[node] === FREE ? NO_ARC : growTree(state, node);
    if (bridgeArc === NO_ARC) {
      isActive[node] = 0;
      state.activeStart = (state.activeStart + 1) % nodeCount;
      state.activeCount--;
    } else {
      state.time++;
      augmentPath(state, bridgeArc);
      while (state.orphanCount > 0) adoptOrphan(state, orphans[--state.orphanCount]);
    }
  }
}

/** Adds the free neighbors of `node` to its tree. Returns a source-to-sink-tree arc, or NO_ARC. */
function growTree(state, node) {
  const { firstArcs, nextArcs, arcHeads, residuals, trees, parentArcs } = state;
  const tree = trees[node];
  const reversal = tree === SOURCE_TREE ? 0 : 1;
  for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
    if (residuals[arc ^ reversal] === 0) continue;
    const neighbor = arcHeads[arc];
    if (trees[neighbor] === tree) continue;
    if (trees[neighbor] !== FREE) return arc ^ reversal;
    trees[neighbor] = tree;
    parentArcs[neighbor] = arc ^ 1;
    activateNode(state, neighbor);
  }
  return NO_ARC;
}

function augmentPath(state, bridgeArc) {
  const { arcHeads, residuals } = state;
  const sourceNode = arcHeads[bridgeArc ^ 1];
  const sinkNode = arcHeads[bridgeArc];
  const sourceLimit = limitFlow(state, sourceNode, residuals[bridgeArc]);
  const flow = limitFlow(state, sinkNode, sourceLimit);
  residuals[bridgeArc] -= flow;
  residuals[bridgeArc ^ 1] += flow;
  pushFlow(state, sourceNode, flow);
  pushFlow(state, sinkNode, flow);
}

/** Returns the minimum of `maxFlow` and the residuals between `startNode` and its terminal. */
function limitFlow(state, startNode, maxFlow) {
  const { arcHeads, residuals, parentArcs, terminalResiduals, trees } = state;
  const reversal = trees[startNode] === SOURCE_TREE ? 1 : 0;
  let flow = maxFlow;
  let node = startNode;
  for (let arc = parentArcs[node]; arc !== ROOT; arc = parentArcs[node]) {
    if (residuals[arc ^ reversal] < flow) flow = residuals[arc ^ reversal];
    node = arcHeads[arc];
  }
  const rootResidual = reversal ? terminalResiduals[node] : -terminalResiduals[node];
  return rootResidual < flow ? rootResidual : flow;
}

/** Sends `flow` between `startNode` and its terminal. A saturated arc orphans its child node. */
function pushFlow(state, startNode, flow) {
  const { arcHeads, residuals, parentArcs, terminalResiduals, trees } = state;
  const reversal = trees[startNode] === SOURCE_TREE ? 1 : 0;
  let node = startNode;
  for (let arc = parentArcs[node]; arc !== ROOT; arc = parentArcs[node]) {
    const flowArc = arc ^ reversal;
    residuals[flowArc ^ 1] += flow;
    residuals[flowArc] -= flow;
    if (residuals[flowArc] === 0) addOrphan(state, node);
    node = arcHeads[arc];
  }
  terminalResiduals[node] += reversal ? -flow : flow;
  if (terminalResiduals[node] === 0) addOrphan(state, node);
}

/** Attaches `orphan` to the neighbor nearest to a root of its tree, or frees it. */
function adoptOrphan(state, orphan) {
  const { firstArcs, nextArcs, arcHeads, residuals, trees, parentArcs, nodeCount } = state;
  const tree = trees[orphan];
  const reversal = tree === SOURCE_TREE ? 1 : 0;
  let bestArc = NO_ARC;
  let bestDepth = nodeCount;
  for (let arc = firstArcs[orphan]; arc !== NO_ARC && bestDepth > 0; arc = nextArcs[arc]) {
    if (residuals[arc ^ reversal] === 0 || trees[arcHeads[arc]] !== tree) continue;
    const depth = getDepth(state, arcHeads[arc]);
    if (depth < bestDepth) {
      bestArc = arc;
      bestDepth = depth;
    }
  }
  if (bestArc !== NO_ARC) {
    parentArcs[orphan] = bestArc;
    return;
  }
  trees[orphan] = FREE;
  for (let arc = firstArcs[orphan]; arc !== NO_ARC; arc = nextArcs[arc]) {
    const neighbor = arcHeads[arc];
    if (trees[neighbor] !== tree) continue;
    if (residuals[arc ^ reversal] > 0) activateNode(state, neighbor);
    if (parentArcs[neighbor] === (arc ^ 1)) addOrphan(state, neighbor);
  }
}

/** Returns the depth of `startNode` in its tree, or `nodeCount` if an ancestor is an orphan. */
function getDepth(state, startNode) {
  const { arcHeads, parentArcs, depths, timestamps, time } = state;
  let depth = 0;
  let ancestor = startNode;
  while (timestamps[ancestor] !== time) {
    const arc = parentArcs[ancestor];
    if (arc === ORPHAN) return state.nodeCount;
    if (arc === ROOT) break;
    ancestor = arcHeads[arc];
    depth++;
  }
  depth += depths[ancestor];
  let nodeDepth = depth;
  for (let node = startNode; node !== ancestor; node = arcHeads[parentArcs[node]]) {
    timestamps[node] = time;
    depths[node] = nodeDepth--;
  }
  return depth;
}
