import { diffuseValues } from './diffusion.js';
import { fillHoles } from './holes.js';
import { removeIslands } from './islands.js';
import { findMinCut } from './minCut.js';
import { getSigmoid, tabulateValues } from './numeric.js';
import { analyzeScene, computeSharedCues, getInitialProbabilities } from './regionCues.js';
import { NO_REGION } from './regions.js';

const STAGE_COUNT = 3;
const KNOWN_BACKGROUND_SCORE = -5;
const SCORE_FIDELITY = 0.02;
// Restores the confidence that diffusion takes from the scores.
const SCORE_GAIN = 1.8;

// Integer capacity of one cell with a score of 1.
const CAPACITY_SCALE = 16;
const KNOWN_BACKGROUND_CAPACITY = -1e8;
// Area added to each region, in cells, so that the cut does not shorten thin parts.
const THIN_PART_AREA = 3;

/**
 * Returns 1 for each subject cell and 0 for the others, or null if there is no subject.
 *
 * Each stage scores the regions by a weighted sum of cues, some of which depend on the previous
 * stage's result (Tu, "Auto-context and Its Application to High-level Vision Tasks", 2008), and so
 * refits the colors as GrabCut does (Rother, Kolmogorov and Blake, 2004). A graph cut then decides.
 *
 * `prior` describes the gesture: its `model` from models.js, `getDepthRatios(probabilities)`, whose
 * argument is null at first, and `getCues(probabilities, depthRatios)` for cues of its own.
 */
export function* labelRegions(regions, prior) {
  const { model } = prior;
  const scene = yield* analyzeScene(regions, model);
  if (!scene.isKnown.includes(1)) return null;
  yield;
  let depthRatios = prior.getDepthRatios(null);
  let probabilities = getInitialProbabilities(scene, depthRatios);
  let scores = null;
  for (let stage = 0; stage < STAGE_COUNT; stage++) {
    if (scores) {
      probabilities = getProbabilities(scene, scores);
      depthRatios = prior.getDepthRatios(probabilities);
      yield;
    }
    const sharedCues = yield* computeSharedCues(scene, probabilities, depthRatios);
    const cues = { ...sharedCues, ...prior.getCues(probabilities, depthRatios) };
    scores = scoreRegions(scene, cues, model.cueWeights, stage);
    yield;
  }
  const labels = yield* cutRegions(scene, scores, model);
  removeIslands(scene, labels, model.minIslandFraction);
  yield;
  fillHoles(scene, labels, scores);
  yield;
  return labels.includes(1) ? getCellLabels(regions, labels) : null;
}

/** Returns each region's log odds of being subject. */
function scoreRegions({ isKnown, regions: { count } }, cues, cueWeights, stage) {
  const scores = tabulateValues(count, (region) => isKnown[region] * KNOWN_BACKGROUND_SCORE);
  for (const [cueName, stageWeights] of Object.entries(cueWeights)) {
    const getCue = cues[cueName];
    const weight = stageWeights[stage];
    for (let region = 0; region < count; region++) {
      if (!isKnown[region]) scores[region] += weight * getCue(region);
    }
  }
  return scores;
}

function getProbabilities(scene, scores) {
  const smoothScores = diffuseValues(scene, scores, SCORE_FIDELITY);
  return tabulateValues(scores.length, (region) =>
    scene.isKnown[region] ? 0 : getSigmoid(SCORE_GAIN * smoothScores[region]),
  );
}

function cutRegions({ regions, isKnown, affinities, plainness }, scores, model) {
  const { count, graph, areas, unknownArea } = regions;
  const bias = plainness * model.plainBias + (1 - plainness) * model.clutteredBias;
  const getTerminalCapacity = (region) =>
    isKnown[region]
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

function getCellLabels({ cellRegions }, labels) {
  const getLabel = (cell) => (cellRegions[cell] === NO_REGION ? 0 : labels[cellRegions[cell]]);
  return tabulateValues(cellRegions.length, getLabel, Uint8Array);
}
