import * as fc from 'fast-check';
import {
  computeGeodesicDistances,
  MAX_GEODESIC_DISTANCE,
} from '../../../src/engine/segmentation/geodesicDistances.js';
import { addEdge, createGraph } from '../../../src/engine/segmentation/graph.js';
import { findMinCut } from '../../../src/engine/segmentation/minCut.js';
import { runGenerator } from '../matting/composites.js';
import { assertProperty } from '../support/arbitraries.js';
import { getNoise } from '../support/noise.js';

// `terminals` holds one signed capacity per node. An edge is [firstNode, secondNode, weight].
const problemArbitrary = fc.integer({ min: 2, max: 30 }).chain((nodeCount) => {
  const edgeArbitrary = fc
    .tuple(fc.nat(nodeCount - 1), fc.nat(nodeCount - 1), fc.nat(12))
    .filter(([first, second]) => first !== second);
  return fc.record({
    terminals: fc.array(fc.integer({ min: -15, max: 15 }), {
      minLength: nodeCount,
      maxLength: nodeCount,
    }),
    edges: fc.array(edgeArbitrary, { maxLength: 3 * nodeCount, size: 'max' }),
  });
});

function createGridProblem(side) {
  const terminals = Array.from({ length: side * side }, (_, node) =>
    Math.round(40 * getNoise(node, 0, 1) - 20),
  );
  const edges = terminals
    .flatMap((_, node) =>
      [1, side].map((offset) => [node, node + offset, Math.round(14 * getNoise(node, offset, 2))]),
    )
    .filter(([, neighbor]) => neighbor < terminals.length);
  return { terminals, edges };
}

function buildGraph({ terminals, edges }) {
  const graph = createGraph(terminals.length, edges.length);
  edges.forEach(([first, second]) => addEdge(graph, first, second));
  return { graph, weights: Int32Array.from(edges, ([, , weight]) => weight) };
}

function startMinCut(problem) {
  const { graph, weights } = buildGraph(problem);
  return findMinCut(graph, Int32Array.from(problem.terminals), weights);
}

/** Augments one unit along shortest paths, then returns the nodes that the source still reaches. */
function findReferenceCut({ terminals, edges }) {
  const [source, sink] = [terminals.length, terminals.length + 1];
  const residuals = Array.from({ length: sink + 1 }, () => new Map());
  const addResidual = (from, to, amount) =>
    residuals[from].set(to, (residuals[from].get(to) ?? 0) + amount);
  terminals.forEach((capacity, node) => {
    if (capacity > 0) addResidual(source, node, capacity);
    else addResidual(node, sink, -capacity);
  });
  for (const [first, second, capacity] of edges) {
    addResidual(first, second, capacity);
    addResidual(second, first, capacity);
  }
  for (;;) {
    const parents = new Map([[source, source]]);
    for (const [node] of parents) {
      residuals[node].forEach((residual, neighbor) => {
        if (residual > 0 && !parents.has(neighbor)) parents.set(neighbor, node);
      });
    }
    if (!parents.has(sink)) return Uint8Array.from(terminals, (_, node) => parents.has(node));
    for (let node = sink; node !== source; node = parents.get(node)) {
      addResidual(parents.get(node), node, -1);
      addResidual(node, parents.get(node), 1);
    }
  }
}

/** Bellman-Ford. */
function computeReferenceDistances(edges, isSeed) {
  const distances = Int32Array.from(isSeed, (seed) => (seed ? 0 : MAX_GEODESIC_DISTANCE));
  for (let pass = 0; pass < isSeed.length; pass++) {
    for (const [first, second, length] of edges) {
      distances[first] = Math.min(distances[first], distances[second] + length);
      distances[second] = Math.min(distances[second], distances[first] + length);
    }
  }
  return distances;
}

test('findMinCut equals the reference on random graphs', () => {
  assertProperty(
    problemArbitrary,
    (problem) => {
      expect(runGenerator(startMinCut(problem))).toEqual(findReferenceCut(problem));
    },
    300,
  );
});

test('findMinCut equals the reference on a grid', () => {
  const problem = createGridProblem(20);

  expect(runGenerator(startMinCut(problem))).toEqual(findReferenceCut(problem));
});

test('findMinCut divides a large problem into slices', () => {
  expect([...startMinCut(createGridProblem(100))].length).toBeGreaterThan(5);
});

test('computeGeodesicDistances equals the reference on random graphs', () => {
  assertProperty(problemArbitrary, (problem) => {
    const { graph, weights } = buildGraph(problem);
    const isSeed = Uint8Array.from(problem.terminals, (capacity) => capacity > 10);

    const distances = computeGeodesicDistances(graph, weights, isSeed);

    expect(distances).toEqual(computeReferenceDistances(problem.edges, isSeed));
  });
});
