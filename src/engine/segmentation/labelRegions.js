import { fillHoles } from './holes.js';
import { removeIslands } from './islands.js';
import { findMinCut } from './minCut.js';
import { tabulateValues } from './numeric.js';
import { computeStageCues, scoreRegions, STAGE_COUNT } from './regionScores.js';
import { analyzeScene } from './scene.js';

// Integer capacity of one cell with a score of 1.
const CAPACITY_SCALE = 16;
const KNOWN_BACKGROUND_CAPACITY = -1e8;
// Area added to each region, in cells, so that the cut does not shorten thin parts.
const THIN_PART_AREA = 3;

/**
 * Scores the regions in stages (see regionScores.js) and separates them by a graph cut. Returns 1
 * for each subject region and 0 for the others, or null if there is no subject.
 *
 * `prior` describes the gesture: its `model` from models.js, `getDepthRatios(probabilities)`, whose
 * argument is null at first, and `getCues(probabilities, depthRatios)` for cues of its own.
 */
export function* labelRegions(regions, prior) {
  if (regions.unknownArea === 0) return null;
  const { model } = prior;
  const scene = yield* analyzeScene(regions, model);
  if (!scene.isKnownBackground.includes(1)) return null;
  yield;
  let scores = null;
  for (let stage = 0; stage < STAGE_COUNT; stage++) {
    const cues = yield* computeStageCues(scene, prior, scores);
    scores = scoreRegions(scene, cues, model.cueWeights, stage);
    yield;
  }
  const labels = yield* cutRegions(scene, scores, model);
  removeIslands(scene, labels, model.minIslandFraction);
  yield;
  fillHoles(scene, labels, scores);
  yield;
  return labels.includes(1) ? labels : null;
}

function cutRegions({ regions, isKnownBackground, affinities, plainness }, scores, model) {
  const { count, graph, areas, unknownArea } = regions;
  const bias = plainness * model.plainBias + (1 - plainness) * model.clutteredBias;
  const getTerminalCapacity = (region) =>
    isKnownBackground[region]
      ? KNOWN_BACKGROUND_CAPACITY
      : CAPACITY_SCALE * (areas[region] + THIN_PART_AREA) * (scores[region] + bias);
  // Scaling by the side length makes the balance of area and perimeter independent of resolution.
  const edgeScale = CAPACITY_SCALE * model.smoothness * Math.sqrt(unknownArea);
  return findMinCut(
    graph,
    tabulateValues(count, getTerminalCapacity, Int32Array),
    tabulateValues(graph.edgeCount, (edge) => edgeScale * affinities[edge], Int32Array),
  );
}
