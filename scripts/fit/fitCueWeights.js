import {
  computeStageCues,
  scoreRegions,
  STAGE_COUNT,
} from '../../src/engine/segmentation/regionScores.js';
import { analyzeScene } from '../../src/engine/segmentation/scene.js';
import { fitLogisticRegression } from './logisticRegression.js';
import { runGenerator } from './runGenerator.js';

// L2 penalties of the weights.
const CUE_PENALTY = 17;
const BIAS_PENALTY = 0.25;
const WEIGHT_DECIMAL_COUNT = 2;

/**
 * Returns the `cueWeights` of a model. The cues of each stage come from the fitted previous stage.
 * A stage draws `nominalSampleCount` regions if the `sampleWeights` of every example sum to 1.
 */
export function fitCueWeights(examples, random, nominalSampleCount) {
  const scenes = examples.map(({ regions, prior }) =>
    runGenerator(analyzeScene(regions, prior.model)),
  );
  const cueWeights = {};
  let scoresByExample = examples.map(() => null);
  for (let stage = 0; stage < STAGE_COUNT; stage++) {
    const cuesByExample = examples.map(({ prior }, index) =>
      runGenerator(computeStageCues(scenes[index], prior, scoresByExample[index])),
    );
    const cueNames = Object.keys(cuesByExample[0]);
    const samples = examples.flatMap((example, index) =>
      sampleRegions(example, nominalSampleCount / examples.length, random).map((region) => ({
        features: cueNames.map((cueName) => cuesByExample[index][cueName](region)),
        target: example.subjectFractions[region],
      })),
    );
    const penalties = cueNames.map((cueName) => (cueName === 'bias' ? BIAS_PENALTY : CUE_PENALTY));
    const weights = fitLogisticRegression(samples, penalties);
    cueNames.forEach((cueName, index) => {
      cueWeights[cueName] ??= [];
      cueWeights[cueName].push(Number(weights[index].toFixed(WEIGHT_DECIMAL_COUNT)));
    });
    scoresByExample = scenes.map((scene, index) =>
      scoreRegions(scene, cuesByExample[index], cueWeights, stage),
    );
  }
  return cueWeights;
}

/** Lists each region `scale` times its sample weight, rounded at random. */
function sampleRegions({ sampleWeights }, scale, random) {
  return Array.from(sampleWeights).flatMap((weight, region) =>
    Array(Math.floor(scale * weight + random.getNumber(0, 1))).fill(region),
  );
}
