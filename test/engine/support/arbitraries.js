import * as fc from 'fast-check';
import { drawBitmap } from '../../support/bitmaps.js';
import { getNoise } from './noise.js';

/** Checks `predicate` on generated cases. The fixed seed makes every run test the same ones. */
export function assertProperty(arbitrary, predicate, runCount = 100) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 1, numRuns: runCount });
}

function pickValue(values, noise) {
  return values[Math.floor(noise * values.length)];
}

/** Draws noisy blocks of color under a mask of differently sized blocks. */
function drawScene({ width, height, seed, blockSize, contrast, grain, alphas, maskValues }) {
  const getBlockNoise = (x, y, size, offset) =>
    getNoise(Math.floor(x / size), Math.floor(y / size), seed + offset);
  const image = drawBitmap(width, height, (x, y) => [
    ...[0, 1, 2].map(
      (channel) =>
        contrast * getBlockNoise(x, y, blockSize, channel) + grain * getNoise(x, y, seed + channel),
    ),
    pickValue(alphas, getBlockNoise(x, y, 11, 3)),
  ]);
  const mask = Uint8Array.from({ length: width * height }, (_, index) =>
    pickValue(maskValues, getBlockNoise(index % width, index / width, 13, 4)),
  );
  return { image, mask };
}

const sideArbitrary = fc.noBias(fc.integer({ min: 1, max: 80 }));
const opacitiesArbitrary = fc.constantFrom([255], [255, 255, 255, 255, 255, 255, 100, 0]);

export const intensityArbitrary = fc.integer({ min: 0, max: 100 });

/** Generates points in and slightly around an image, many of them on pixel centers and corners. */
export function createPointArbitrary({ width, height }, margin = 8) {
  const createCoordinate = (side) =>
    fc
      .constantFrom(2, 97)
      .chain((stepsPerPixel) =>
        fc
          .noBias(fc.nat((side + 2 * margin) * stepsPerPixel - 1))
          .map((stepCount) => stepCount / stepsPerPixel - margin),
      );
  return fc.record({ x: createCoordinate(width), y: createCoordinate(height) });
}

/** Generates `{ image, mask }` together with the fields of `createFields(imageSize)`. */
export function createSceneArbitrary(createFields) {
  return fc
    .record({
      width: sideArbitrary,
      height: sideArbitrary,
      seed: fc.nat(1000),
      blockSize: fc.constantFrom(1, 3, 9, 40),
      contrast: fc.constantFrom(0, 60, 175),
      grain: fc.constantFrom(0, 12, 80),
      alphas: opacitiesArbitrary,
      maskValues: opacitiesArbitrary,
    })
    .chain((scene) =>
      fc.record(createFields(scene)).map((fields) => ({ ...drawScene(scene), ...fields })),
    );
}

export function createStrokeFields(imageSize) {
  return {
    points: fc.array(createPointArbitrary(imageSize), { minLength: 1, maxLength: 5 }),
    size: fc.constantFrom(0.05, 1, 2, 4.7, 10, 23.3, 60),
  };
}
