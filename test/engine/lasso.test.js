import * as fc from 'fast-check';
import { cropBitmap } from '../../src/engine/bitmap.js';
import { cropToLasso, getLassoBounds, isLassoValid } from '../../src/engine/lasso.js';
import { createMaskEditor } from '../../src/engine/maskEditor.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';
import { assertProperty, createPointArbitrary } from './support/arbitraries.js';
import { findDifference } from './support/editing.js';
import { getPathDistance } from './support/references.js';

const photo = drawBitmap(64, 64, (x, y) => [4 * x, 4 * y, 200]);

/** Parses 'x,y x,y ...'. */
function parsePath(text) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

function getWindingNumber(path, x, y) {
  const angles = path.map((point) => Math.atan2(point.y - y - 0.5, point.x - x - 0.5));
  const turns = angles.map((angle, index) => (angle - angles.at(index - 1)) / (2 * Math.PI));
  return turns.reduce((sum, turn) => sum + Math.round(turn), 0);
}

/** Returns the alpha and winding number of each cropped pixel that the path does not touch. */
function describeCroppedPixels(path) {
  const { left, top, right, bottom } = getLassoBounds(path, photo);
  const cropped = cropToLasso(photo, path);
  const pixels = [];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      if (getPathDistance([...path, path[0]], x, y) < 1) continue;
      const alpha = getPixel(cropped, x - left, y - top)[3];
      pixels.push({ x, y, alpha, winding: getWindingNumber(path, x, y) });
    }
  }
  return pixels;
}

function createPathArbitrary(maxLength) {
  return fc
    .array(createPointArbitrary(photo), { minLength: 3, maxLength })
    .filter((path) => isLassoValid(path, photo));
}

test.each([
  ['two points', '0,0 60,60', false],
  ['collinear points', '0,0 30,30 60,60', false],
  ['a 16×16 square', '4.3,4.3 20.3,4.3 20.3,20.3 4.3,20.3', true],
  ['a 16×15.9 rectangle', '4,4 20,4 20,19.9 4,19.9', false],
  ['a thin triangle with large bounds', '0,0 60,56 56,60', false],
  ['a figure eight whose signed area is 0', '0,0 60,60 60,0 0,60', true],
  ['a loop with a small part inside the photo', '-90,-90 10,-90 10,10 -90,10', false],
  ['a loop beside the photo', '100,0 200,0 200,60', false],
  ['a loop above the photo', '0,-90 60,-90 60,-10', false],
  ['a loop around the photo', '-9,-9 99,-9 99,99 -9,99', true],
])('isLassoValid of %s (%s) is %s', (description, pathText, expected) => {
  expect(isLassoValid(parsePath(pathText), photo)).toBe(expected);
});

test('getLassoBounds rounds outward and clips to the photo', () => {
  const bounds = getLassoBounds(parsePath('10.7,-5 40.2,20 12,90'), photo);

  expect(bounds).toEqual({ left: 10, top: 0, right: 41, bottom: 64 });
});

describe('cropToLasso', () => {
  test('copies a pixel-aligned rectangle exactly', () => {
    const cropped = cropToLasso(photo, parsePath('5,8 45,8 45,30 5,30'));

    const expected = cropBitmap(photo, { left: 5, top: 8, right: 45, bottom: 30 });
    expect(findDifference(cropped.data, expected.data)).toBeNull();
  });

  test('returns the whole photo at its own size for a loop around it', () => {
    const cropped = cropToLasso(photo, parsePath('-200,-20 200,-20 30,400'));

    expect(findDifference(cropped.data, photo.data)).toBeNull();
  });

  test('keeps the inside of any triangle and clears the outside', () => {
    assertProperty(
      createPathArbitrary(3),
      (path) => {
        const isWrong = ({ alpha, winding }) => alpha !== (winding === 0 ? 0 : 255);

        expect(describeCroppedPixels(path).find(isWrong)).toBeUndefined();
      },
      40,
    );
  });

  test('keeps every pixel that a self-crossing path winds around', () => {
    assertProperty(
      createPathArbitrary(9),
      (path) => {
        const isLost = ({ alpha, winding }) => winding !== 0 && alpha !== 255;

        expect(describeCroppedPixels(path).find(isLost)).toBeUndefined();
      },
      40,
    );
  });

  test.each([
    ['in the same direction', '0,0 64,0 64,64 0,64 0,0 20.5,20.5 44,21 44,44 21,44 20.5,20.5'],
    ['in the opposite direction', '0,0 64,0 64,64 0,64 0,0 20.5,20.5 21,44 44,44 44,21 20.5,20.5'],
    ['that leaves the photo', '-9,-9 99,-9 99,99 -9,99 -9,-9 20,20 20,80 80,80 80,20 20,20'],
  ])('keeps an inner loop %s, without a seam', (description, pathText) => {
    const cropped = cropToLasso(photo, parsePath(pathText));

    expect(findDifference(cropped.data, photo.data)).toBeNull();
  });

  test('clears a concavity that is open to the outside', () => {
    const path = parsePath('0,0 30,0 30,10 10,10 10,50 50,50 50,10 34,10 34,0 64,0 64,64 0,64');

    expect(getPixel(cropToLasso(photo, path), 15, 30)).toEqual([0, 0, 0, 0]);
  });

  test('gives a boundary pixel its enclosed fraction as straight alpha', () => {
    const cropped = cropToLasso(photo, parsePath('0,0 60,0 0,30'));

    expect([39, 38, 37].map((x) => getPixel(cropped, x, 10))).toEqual([
      [156, 40, 200, 64],
      [152, 40, 200, 191],
      [148, 40, 200, 255],
    ]);
  });

  describe('of a translucent source', () => {
    const translucentPhoto = drawBitmap(32, 32, (x) => [9, 8, 7, x < 16 ? 0 : 100]);
    const path = parsePath('0,0 32,0 32,32 0,32');

    test('keeps its alpha', () => {
      expect(getPixel(cropToLasso(translucentPhoto, path), 16, 5)).toEqual([9, 8, 7, 100]);
    });

    test('gives a working image without color at alpha 0', () => {
      const image = cropToLasso(translucentPhoto, path);

      createMaskEditor({ image });

      expect(getPixel(image, 15, 5)).toEqual([0, 0, 0, 0]);
    });
  });
});
