import { fitCueWeights } from '../../scripts/fit/fitCueWeights.js';
import { fitLogisticRegression } from '../../scripts/fit/logisticRegression.js';
import { createRandom } from '../../scripts/fit/random.js';
import { createTrainingExamples } from '../../scripts/fit/trainingExamples.js';
import { runGenerator } from '../../scripts/fit/runGenerator.js';
import { labelRegions } from '../../src/engine/segmentation/labelRegions.js';
import { createCirclePath, drawPhoto, getTextureColor } from '../engine/segmentation/photos.js';

const SIZE = { width: 80, height: 64 };
const CENTER = { x: 40, y: 32 };

const isInDisc = (x, y) => Math.hypot(x - CENTER.x, y - CENTER.y) < 12;
const createCirclePairs = (radius) => createCirclePath(CENTER, radius).map(({ x, y }) => [x, y]);

const DISC_CASE = {
  photo: drawPhoto(SIZE, (x, y) =>
    isInDisc(x, y) ? [190, 90, 40] : getTextureColor([40, 110, 50], x, y),
  ),
  truth: drawPhoto(SIZE, (x, y) => (isInDisc(x, y) ? [255, 255, 255] : [0, 0, 0]), 0),
  lassos: {
    tight: createCirclePairs(15),
    loose: createCirclePairs(18),
    wide: createCirclePairs(22),
  },
  strokes: { clear: createCirclePairs(25).slice(0, 10) },
};

const createExamples = () => createTrainingExamples(DISC_CASE, [DISC_CASE], createRandom('disc'));
const fitExamples = (examples) => fitCueWeights(examples, createRandom('samples'), 1000);

test('logistic regression recovers the weights that produced the targets', () => {
  const samples = [-2, -1, 0, 1, 2].map((value) => ({
    features: [1, value],
    target: 1 / (1 + Math.exp(-(0.5 - 2 * value))),
  }));

  expect(fitLogisticRegression(samples, [0, 0])).toEqual([expect.closeTo(0.5), expect.closeTo(-2)]);
});

test('equal seeds give equal weights', async () => {
  const firstWeights = fitExamples((await createExamples()).lasso);
  const secondWeights = fitExamples((await createExamples()).lasso);

  expect(secondWeights).toEqual(firstWeights);
});

describe('fitted weights', () => {
  let examplesByModel;

  beforeAll(async () => {
    examplesByModel = await createExamples();
  });

  test.each(['lasso', 'frame', 'stroke'])('have the cues of the %s model', (modelName) => {
    const examples = examplesByModel[modelName];
    const expectedCueNames = Object.keys(examples[0].prior.model.cueWeights);

    expect(Object.keys(fitExamples(examples))).toEqual(expectedCueNames);
  });

  test('label the regions of a training photo correctly', () => {
    const [{ regions, prior, subjectFractions }] = examplesByModel.lasso;
    const model = { ...prior.model, cueWeights: fitExamples(examplesByModel.lasso) };

    const labels = runGenerator(labelRegions(regions, { ...prior, model }));

    expect([...labels]).toEqual([...subjectFractions].map(Math.round));
  });
});
