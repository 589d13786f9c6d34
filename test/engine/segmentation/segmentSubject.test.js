import * as fc from 'fast-check';
import { cropToLasso, getLassoBounds, isLassoValid } from '../../../src/engine/lasso.js';
import { getFullRect } from '../../../src/engine/rect.js';
import { segmentSubject } from '../../../src/engine/segmentation/segmentSubject.js';
import { drawBitmap } from '../../support/bitmaps.js';
import { runGenerator } from '../matting/composites.js';
import {
  assertProperty,
  createPointArbitrary,
  createSceneArbitrary,
} from '../support/arbitraries.js';
import { mapMask } from '../support/references.js';
import { createCirclePath, drawPhoto, getTextureColor } from './photos.js';

const SIZE = { width: 320, height: 240 };
const CENTER = { x: 160, y: 120 };
const LASSO = createCirclePath(CENTER, 95);
const GESTURES = [
  ['Skip', null],
  ['a lasso', LASSO],
];
const SUBJECT_COLOR = [190, 90, 40];
const BACKDROPS = {
  plain: () => [235, 235, 235],
  gradient: (x, y) => [20, y, 230],
  textured: (x, y) => getTextureColor([40, 110, 50], x, y),
};

const getLength = (x, y) => (x * x + y * y) ** 0.5;
const getCenterDistance = (x, y) => getLength(x - CENTER.x, y - CENTER.y);
const isInDisc = (x, y) => getCenterDistance(x, y) < 60;
const isInPerson = (x, y) => getLength(x - 160, y - 85) < 40 || getLength(x - 160, y - 230) < 110;

function drawSubject(isSubject, getBackdropColor = BACKDROPS.plain, size = SIZE) {
  return drawPhoto(size, (x, y) => (isSubject(x, y) ? SUBJECT_COLOR : getBackdropColor(x, y)));
}

/** `isErased` takes the coordinates of the cropped image. */
function createInput(source, cropPath = null, isErased = () => false) {
  const image = cropPath ? cropToLasso(source, cropPath) : source;
  const emptyMask = new Uint8Array(image.width * image.height);
  const mask = mapMask({ image, mask: emptyMask }, (_, x, y) => (isErased(x, y) ? 0 : 255));
  return { image, mask, source, cropPath };
}

/** Returns the number of wrongly labeled pixels as a fraction of the subject's area. */
function measureError(input, isSubject) {
  const { image, source, cropPath } = input;
  const { left, top } = cropPath ? getLassoBounds(cropPath, source) : getFullRect(source);
  const labels = runGenerator(segmentSubject(input));
  const expected = mapMask({ image, mask: labels }, (_, x, y) =>
    isSubject(left + x, top + y) ? 255 : 0,
  );
  const errorCount = labels.filter((label, index) => label !== expected[index]).length;
  return errorCount / expected.filter(Boolean).length;
}

describe.each(GESTURES)('after %s', (_, cropPath) => {
  test.each(Object.keys(BACKDROPS))('finds a disc on a %s backdrop', (backdrop) => {
    const source = drawSubject(isInDisc, BACKDROPS[backdrop]);

    expect(measureError(createInput(source, cropPath), isInDisc)).toBeLessThan(0.005);
  });

  test.each(['plain', 'gradient'])('finds no subject in a %s photo', (backdrop) => {
    const source = drawPhoto(SIZE, BACKDROPS[backdrop]);

    expect(runGenerator(segmentSubject(createInput(source, cropPath)))).toBeNull();
  });

  test('is exact on flat artwork', () => {
    const source = drawPhoto(SIZE, (x, y) => (isInDisc(x, y) ? [0, 0, 0] : [255, 255, 255]), 0);

    expect(measureError(createInput(source, cropPath), isInDisc)).toBe(0);
  });

  test('clears the backdrop inside a handle', () => {
    const isInHandle = (x, y) => Math.abs(getLength(x - 115, y - 120) - 28) < 6;
    const isInMug = (x, y) => isInHandle(x, y) || (x > 125 && x < 215 && y > 70 && y < 170);

    expect(measureError(createInput(drawSubject(isInMug), cropPath), isInMug)).toBeLessThan(0.005);
  });

  test('clears a soft shadow', () => {
    const getShade = (x, y) => 1 - 0.3 * Math.exp(-((getLength(x - 185, y - 150) / 50) ** 4));
    const source = drawSubject(isInDisc, (x, y) =>
      BACKDROPS.plain().map((value) => value * getShade(x, y)),
    );

    expect(measureError(createInput(source, cropPath), isInDisc)).toBeLessThan(0.005);
  });

  test('keeps a thin diagonal part', () => {
    const isInRod = (x, y) => Math.abs(x - y - 40) < 2 && getCenterDistance(x, y) < 80;
    const isSubject = (x, y) => getCenterDistance(x, y) < 25 || isInRod(x, y);

    expect(measureError(createInput(drawSubject(isSubject), cropPath), isSubject)).toBeLessThan(
      0.01,
    );
  });

  test('keeps a small separate part on a plain backdrop', () => {
    const isSubject = (x, y) => getCenterDistance(x, y) < 45 || getLength(x - 160, y - 58) < 7;

    expect(measureError(createInput(drawSubject(isSubject), cropPath), isSubject)).toBeLessThan(
      0.005,
    );
  });

  test('keeps a small highlight of the backdrop color', () => {
    const source = drawSubject((x, y) => isInDisc(x, y) && getCenterDistance(x, y) > 3);

    expect(measureError(createInput(source, cropPath), isInDisc)).toBe(0);
  });

  test('keeps a part of the subject whose edge a stroke erased', () => {
    const source = drawPhoto(SIZE, (x, y) => {
      if (!isInDisc(x, y)) return BACKDROPS.plain();
      return y < 95 ? [240, 200, 30] : SUBJECT_COLOR;
    });
    const { left, top } = cropPath ? getLassoBounds(cropPath, source) : getFullRect(source);
    const input = createInput(
      source,
      cropPath,
      (x, y) => getLength(left + x - 160, top + y - 58) < 20,
    );

    expect(measureError(input, isInDisc)).toBeLessThan(0.005);
  });

  test('returns the same labels when the mask is its previous result', () => {
    const source = drawPhoto(SIZE, (x, y) =>
      getTextureColor(isInDisc(x, y) ? [110, 100, 50] : [60, 110, 50], x, y),
    );
    const input = createInput(source, cropPath);
    const firstLabels = runGenerator(segmentSubject(input));

    const secondLabels = runGenerator(segmentSubject({ ...input, mask: firstLabels }));

    expect(secondLabels.filter((label, index) => label !== firstLabels[index])).toHaveLength(0);
  });

  test('yields increasing progress between 0 and 1', () => {
    const progress = [0, ...segmentSubject(createInput(drawSubject(isInDisc), cropPath)), 1];

    expect(progress.length).toBeGreaterThan(20);
    expect(progress).toEqual([...progress].sort((first, second) => first - second));
  });
});

const createPersonLasso = (bottom) =>
  [
    [30, bottom],
    [40, 150],
    [110, 25],
    [210, 25],
    [280, 150],
    [290, bottom],
  ].map(([x, y]) => ({ x, y }));

test.each([
  ['Skip', null],
  ['a lasso that leaves the photo', createPersonLasso(280)],
  ['a lasso around the whole photo', createCirclePath(CENTER, 400)],
])('keeps a person who touches the frame after %s', (_, cropPath) => {
  const source = drawSubject(isInPerson, BACKDROPS.gradient);

  expect(measureError(createInput(source, cropPath), isInPerson)).toBeLessThan(0.005);
});

test('clears both the wall and the floor after Skip', () => {
  const source = drawSubject(isInDisc, (x, y) => (y < 160 ? [70, 170, 210] : [90, 90, 100]));

  expect(measureError(createInput(source), isInDisc)).toBeLessThan(0.005);
});

test('treats the color of an erased area as background', () => {
  const isInBox = (x, y) => x > 30 && x < 85 && y > 70 && y < 170;
  const source = drawSubject(isInDisc, (x, y) =>
    isInBox(x, y) ? [30, 60, 160] : BACKDROPS.plain(),
  );
  const input = createInput(source, null, (x, y) => x < 90 && y < 140);

  expect(measureError(input, isInDisc)).toBeLessThan(0.005);
});

test('follows the outline at full resolution when the cell size does not divide the photo', () => {
  const isSubject = (x, y) => isInPerson(x / 3, y / 3);
  const source = drawSubject(isSubject, BACKDROPS.plain, { width: 963, height: 721 });

  expect(measureError(createInput(source), isSubject)).toBeLessThan(0.0002);
});

test('finds no subject in a transparent photo', () => {
  const source = drawBitmap(40, 30, () => [0, 0, 0, 0]);

  expect(runGenerator(segmentSubject(createInput(source)))).toBeNull();
});

test('finds no subject when everything is erased', () => {
  const input = createInput(drawSubject(isInDisc), LASSO, () => true);

  expect(runGenerator(segmentSubject(input))).toBeNull();
});

test('returns null or a binary mask with a subject, for any photo and lasso', () => {
  const createFields = (size) => ({ path: fc.array(createPointArbitrary(size), { maxLength: 6 }) });
  assertProperty(createSceneArbitrary(createFields), ({ image: source, path }) => {
    const input = createInput(source, isLassoValid(path, source) ? path : null);

    const labels = runGenerator(segmentSubject(input)) ?? input.mask;

    expect(labels).toHaveLength(input.mask.length);
    expect(labels.includes(255)).toBe(true);
    expect(labels.every((label) => label === 0 || label === 255)).toBe(true);
  });
});
