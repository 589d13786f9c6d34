// Each stage scores the regions by a weighted sum of cues, some of which depend on the previous
// stage's result (Tu, "Auto-context and Its Application to High-level Vision Tasks", 2008), and so
// refits the colors as GrabCut does (Rother, Kolmogorov and Blake, 2004).

import { diffuseValues } from './diffusion.js';
import { getSigmoid, tabulateValues } from './numeric.js';
import { computeSharedCues, getInitialProbabilities } from './regionCues.js';

export const STAGE_COUNT = 3;

const KNOWN_BACKGROUND_SCORE = -5;
const SCORE_FIDELITY = 0.02;
// Restores the confidence that diffusion takes from the scores.
const SCORE_GAIN = 1.8;

/** Returns all cues of a stage by name. `previousScores` is null in the first stage. */
export function* computeStageCues(scene, prior, previousScores) {
  const previousProbabilities = previousScores && getProbabilities(scene, previousScores);
  const depthRatios = prior.getDepthRatios(previousProbabilities);
  const probabilities = previousProbabilities ?? getInitialProbabilities(scene, depthRatios);
  yield;
  const sharedCues = yield* computeSharedCues(scene, probabilities, depthRatios);
  return { ...sharedCues, ...prior.getCues(probabilities, depthRatios) };
}

/** Returns each region's log odds of being subject. */
export function scoreRegions({ isKnownBackground, regions: { count } }, cues, cueWeights, stage) {
  const scores = tabulateValues(
    count,
    (region) => isKnownBackground[region] * KNOWN_BACKGROUND_SCORE,
  );
  for (const [cueName, stageWeights] of Object.entries(cueWeights)) {
    const getCue = cues[cueName];
    const weight = stageWeights[stage];
    for (let region = 0; region < count; region++) {
      if (!isKnownBackground[region]) scores[region] += weight * getCue(region);
    }
  }
  return scores;
}

function getProbabilities(scene, scores) {
  const smoothScores = diffuseValues(scene, scores, SCORE_FIDELITY);
  return tabulateValues(scores.length, (region) =>
    scene.isKnownBackground[region] ? 0 : getSigmoid(SCORE_GAIN * smoothScores[region]),
  );
}
