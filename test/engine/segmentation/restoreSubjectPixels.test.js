import * as fc from 'fast-check';
import { getFullRect } from '../../../src/engine/rect.js';
import { restoreSubjectPixels } from '../../../src/engine/segmentation/restoreSubjectPixels.js';
import { SURE_CORE_RATIO } from '../../../src/engine/segmentation/strokePath.js';
import { runGenerator } from '../matting/composites.js';
import {
  assertProperty,
  createSceneArbitrary,
  createStrokeFields,
} from '../support/arbitraries.js';
import { findDifference } from '../support/editing.js';
import { getNoise } from '../support/noise.js';
import { applyReferenceMagicBrush, getPathDistance, mapMask } from '../support/references.js';
import { drawPhoto } from './photos.js';

const SIZE = { width: 96, height: 80 };
const INTENSITY = 30;
const WALL_COLOR = [90, 120, 90];
// Within the tolerance of the wall color, so the formula alone erases it.
const SUBJECT_COLOR = [135, 95, 110];
const SUBJECT_LEFT = 50;

function createScene(image, maskValue = 255) {
  return { image, mask: new Uint8Array(image.width * image.height).fill(maskValue) };
}

function createWallScene(maskValue) {
  return createScene(
    drawPhoto(SIZE, (x) => (x < SUBJECT_LEFT ? WALL_COLOR : SUBJECT_COLOR)),
    maskValue,
  );
}

function createVerticalStroke(x) {
  return { points: [20, 60].map((y) => ({ x, y })), size: 20 };
}

/** Returns the mask of the formula alone, and that mask after `restoreSubjectPixels`. */
function applyStroke(scene, { points, size }) {
  const { image, mask: previousMask } = scene;
  const formulaMask = applyReferenceMagicBrush(scene, points, { size, intensity: INTENSITY });
  const mask = formulaMask.slice();
  const bounds = getFullRect(image);
  runGenerator(
    restoreSubjectPixels({ image, mask, previousMask, bounds, points, radius: size / 2 }),
  );
  return { formulaMask, mask };
}

function getExpectedMask({ image }, formulaMask, subjectValue) {
  return mapMask({ image, mask: formulaMask }, (value, x) =>
    x < SUBJECT_LEFT ? value : subjectValue,
  );
}

test.each([
  ['passes beside', 35],
  ['overlaps', 43],
])('a brush that %s the subject erases only the background', (_, strokeX) => {
  const scene = createWallScene();

  const { formulaMask, mask } = applyStroke(scene, createVerticalStroke(strokeX));

  expect(findDifference(mask, getExpectedMask(scene, formulaMask, 255))).toBeNull();
});

test('a single dab erases only the background', () => {
  const scene = createWallScene();

  const { formulaMask, mask } = applyStroke(scene, { points: [{ x: 38, y: 40 }], size: 20 });

  expect(findDifference(mask, getExpectedMask(scene, formulaMask, 255))).toBeNull();
});

test('a partly erased subject gets its previous mask back', () => {
  const scene = createWallScene(200);

  const { formulaMask, mask } = applyStroke(scene, createVerticalStroke(35));

  expect(findDifference(mask, getExpectedMask(scene, formulaMask, 200))).toBeNull();
});

test('nothing is restored on a noisy gradient', () => {
  const scene = createScene(drawPhoto(SIZE, (x, y) => [60 + x, 90 + y, 200]));

  const { formulaMask, mask } = applyStroke(scene, createVerticalStroke(48));

  expect(findDifference(mask, formulaMask)).toBeNull();
});

test('the wall behind a pole of another color stays erased', () => {
  const scene = createScene(
    drawPhoto(SIZE, (x) => (x > 45 && x < 54 ? [220, 30, 30] : WALL_COLOR)),
  );

  const { formulaMask, mask } = applyStroke(scene, createVerticalStroke(35));

  expect(findDifference(mask, formulaMask)).toBeNull();
});

test('the result equals the formula on flat, distinct colors', () => {
  const colors = [
    [255, 255, 255],
    [0, 0, 0],
    [220, 30, 30],
    [30, 60, 220],
  ];
  const fields = {
    ...createStrokeFields(SIZE),
    blockSize: fc.constantFrom(1, 5, 24),
    seed: fc.nat(99),
  };
  assertProperty(
    fc.record(fields),
    ({ blockSize, seed, ...stroke }) => {
      const getBlockNoise = (x, y) =>
        getNoise(Math.floor(x / blockSize), Math.floor(y / blockSize), seed);
      const image = drawPhoto(SIZE, (x, y) => colors[Math.floor(4 * getBlockNoise(x, y))], 0);

      const { formulaMask, mask } = applyStroke(createScene(image), stroke);

      expect(findDifference(mask, formulaMask)).toBeNull();
    },
    25,
  );
});

test('a pixel changes only to its previous value, and only outside the sure core', () => {
  assertProperty(createSceneArbitrary(createStrokeFields), ({ points, size, ...scene }) => {
    const { formulaMask, mask } = applyStroke(scene, { points, size });

    const expected = mapMask(scene, (previousValue, x, y) => {
      const index = y * scene.image.width + x;
      const isOutsideCore = getPathDistance(points, x, y) > (SURE_CORE_RATIO * size) / 2;
      return mask[index] !== formulaMask[index] && isOutsideCore
        ? previousValue
        : formulaMask[index];
    });
    expect(findDifference(mask, expected)).toBeNull();
  });
});
