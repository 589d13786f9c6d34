import * as fc from 'fast-check';
import { getPixelWords } from '../../src/engine/bitmap.js';
import { createMaskedImage } from '../../src/engine/maskedImage.js';
import { getFullRect } from '../../src/engine/rect.js';
import { createRimUpdater } from '../../src/engine/rimUpdater.js';
import { createTileSet } from '../../src/engine/tileSet.js';
import { clamp } from '../../src/utils/clamp.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';
import { assertProperty } from './support/arbitraries.js';
import { DISC_COLOR, findDifference, WALL_COLOR } from './support/editing.js';
import { getNoise } from './support/noise.js';
import {
  clearLeftOf,
  drawComposite,
  drawMask,
  findPixels,
  getDiscAlpha,
  isInsideRects,
  mapPixels,
  runGenerator,
  SIZE,
} from './matting/composites.js';

const drawDisc = () =>
  drawComposite({ foreground: DISC_COLOR, background: WALL_COLOR, getAlpha: getDiscAlpha });
const discMask = drawMask(SIZE, getDiscAlpha);

function createCutout(image, mask) {
  const maskedImage = createMaskedImage(image, mask);
  const dirtyTiles = createTileSet(image);
  const rimUpdater = createRimUpdater(maskedImage, dirtyTiles);

  /** Updates the subject after a write to the mask in `rect`, and returns the dirty rects. */
  function updateSubject(rect, maskVersion) {
    maskedImage.composeRect(rect);
    rimUpdater.invalidateRects([rect]);
    runGenerator(rimUpdater.updateColors(maskVersion));
    return [rect, ...dirtyTiles.takeRects()];
  }

  updateSubject(getFullRect(image), 0);
  return { ...maskedImage, updateSubject };
}

/** Returns the largest channel difference between a visible pixel and `getExpected(x, y)`. */
function getMaxColorError(subject, getExpected) {
  const errors = mapPixels(subject, (x, y) => {
    const actual = getPixel(subject, x, y);
    const expected = getExpected(x, y);
    if (actual[3] === 0) return 0;
    return Math.max(...[0, 1, 2].map((channel) => Math.abs(actual[channel] - expected[channel])));
  });
  return Math.max(...errors);
}

test('partly kept pixels lose the color of the wall', () => {
  const { subject } = createCutout(drawDisc(), discMask);

  expect(getMaxColorError(subject, () => DISC_COLOR)).toBeLessThan(10);
});

test('a green screen leaves no tint where its color reaches past the alpha ramp', () => {
  const getAlpha = (x, y) => getDiscAlpha(x, y) ** 2;
  const image = drawComposite({ foreground: [200, 200, 200], background: [40, 200, 60], getAlpha });
  const { subject } = createCutout(image, discMask);

  const isGreen = (x, y) => getPixel(subject, x, y)[1] > getPixel(subject, x, y)[0] + 15;
  expect(findPixels(SIZE, isGreen)).toEqual([]);
});

test('transparent pixels give no color', () => {
  const { subject } = createCutout(clearLeftOf(drawDisc(), 80), discMask);

  expect(getMaxColorError(subject, () => DISC_COLOR)).toBeLessThan(10);
});

test('only the RGB of partly kept pixels changes', () => {
  const plain = createMaskedImage(drawDisc(), discMask).subject;
  const { subject } = createCutout(drawDisc(), discMask);

  const isFixed = (_, offset) => offset % 4 === 3 || [0, 255].includes(discMask[offset >> 2]);
  expect(findDifference(subject.data.filter(isFixed), plain.data.filter(isFixed))).toBeNull();
});

test('white under mask 128 stays white', () => {
  const image = drawBitmap(9, 9, () => [255, 255, 255]);
  const { subject } = createCutout(
    image,
    drawMask(image, (x) => clamp((x - 3) / 2, 0, 1)),
  );

  expect(getPixel(subject, 4, 4)).toEqual([255, 255, 255, 128]);
});

describe.each([3, 16])('a brush rim %d px wide keeps its colors', (rimWidth) => {
  const mask = drawMask(SIZE, (x, y) => clamp((y - 30 - 0.2 * x) / rimWidth, 0, 1));

  test.each([
    ['a gradient', (x, y) => [60 + y, 100, 200 - x]],
    ['a texture', (x, y) => [0, 1, 2].map((channel) => 255 * getNoise(x >> 1, y >> 1, channel))],
    ['stripes', (x, y) => ((x + y) % 30 < 15 ? DISC_COLOR : WALL_COLOR)],
  ])('across %s', (_name, getColor) => {
    const { image, subject } = createCutout(drawBitmap(SIZE.width, SIZE.height, getColor), mask);

    expect(getMaxColorError(subject, (x, y) => getPixel(image, x, y))).toBe(0);
  });
});

describe('an incremental update', () => {
  const editArbitrary = fc.record({
    left: fc.noBias(fc.nat(SIZE.width - 20)),
    top: fc.noBias(fc.nat(SIZE.height - 20)),
    side: fc.integer({ min: 1, max: 20 }),
    value: fc.constantFrom(0, 90, 255),
  });
  const image = drawDisc();

  /** Fills a square of the mask, and returns the rects that the edit and the update report. */
  function applyEdit(cutout, { left, top, side, value }, maskVersion) {
    const rect = { left, top, right: left + side, bottom: top + side };
    for (let y = top; y < rect.bottom; y++) {
      cutout.mask.fill(value, y * SIZE.width + left, y * SIZE.width + rect.right);
    }
    return cutout.updateSubject(rect, maskVersion);
  }

  test('equals a run over the whole image', () => {
    assertProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 4 }), (edits) => {
      const cutout = createCutout(image, discMask);
      edits.forEach((edit, index) => applyEdit(cutout, edit, index + 1));

      const reopened = createCutout(image, cutout.mask);
      expect(findDifference(cutout.subjectPixels, reopened.subjectPixels)).toBeNull();
    });
  });

  test('restores the colors of an earlier mask version', () => {
    assertProperty(editArbitrary, (edit) => {
      const cutout = createCutout(image, discMask);
      const expectedPixels = cutout.subjectPixels.slice();
      const [editedRect] = applyEdit(cutout, edit, 1);

      cutout.mask.set(discMask);
      cutout.updateSubject(editedRect, 0);

      expect(findDifference(cutout.subjectPixels, expectedPixels)).toBeNull();
    });
  });

  test('returns rects that cover every change', () => {
    assertProperty(
      editArbitrary,
      (edit) => {
        const cutout = createCutout(image, discMask);
        const pixels = getPixelWords(cutout.subject);
        const oldPixels = pixels.slice();
        const rects = applyEdit(cutout, edit, 1);

        const isMissed = (x, y, index) =>
          pixels[index] !== oldPixels[index] && !isInsideRects(rects, x, y);
        expect(findPixels(SIZE, isMissed)).toEqual([]);
      },
      40,
    );
  });
});
