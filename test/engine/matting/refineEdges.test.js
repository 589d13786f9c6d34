import * as fc from 'fast-check';
import { refineEdges } from '../../../src/engine/matting/refineEdges.js';
import { getFullRect } from '../../../src/engine/rect.js';
import { clamp } from '../../../src/utils/clamp.js';
import { drawBitmap, getPixel } from '../../support/bitmaps.js';
import { assertProperty, createSceneArbitrary } from '../support/arbitraries.js';
import { DISC_COLOR, findDifference, WALL_COLOR } from '../support/editing.js';
import { getNoise } from '../support/noise.js';
import {
  clearLeftOf,
  DARK_GRAY,
  drawComposite,
  drawMask,
  findPixels,
  getCenterDistance,
  getDiscAlpha,
  isInsideRects,
  mapPixels,
  runGenerator,
  SIZE,
  WHITE,
} from './composites.js';

const DISC_ON_WALL = { foreground: DISC_COLOR, background: WALL_COLOR, getAlpha: getDiscAlpha };

/** Erases the pixels that pass `isSelected(x, y)`, then refines the edges. */
function eraseSelection(image, isSelected, previousMask = drawMask(image, () => 1)) {
  const hardMask = mapPixels(image, (x, y, index) => (isSelected(x, y) ? 0 : previousMask[index]));
  const mask = Uint8Array.from(hardMask);
  const rects = runGenerator(
    refineEdges({ image, mask, previousMask, bounds: getFullRect(image) }),
  );
  return { hardMask, mask, rects };
}

/** Erases the visible pixels within `tolerance` of `color`, then refines the edges. */
function eraseColor(image, { color, tolerance = 76, previousMask }) {
  function isSelected(x, y) {
    const [red, green, blue, alpha] = getPixel(image, x, y);
    return alpha > 0 && Math.hypot(red - color[0], green - color[1], blue - color[2]) <= tolerance;
  }
  return eraseSelection(image, isSelected, previousMask);
}

function getMaxAlphaError(mask, getAlpha) {
  return Math.max(
    ...mapPixels(SIZE, (x, y, index) => Math.abs(mask[index] / 255 - getAlpha(x, y))),
  );
}

function measureCutout(composite, tolerance) {
  const { mask } = eraseColor(drawComposite(composite), { color: composite.background, tolerance });
  return getMaxAlphaError(mask, composite.getAlpha);
}

describe('soft alpha', () => {
  test.each([20, 76, 160])('recovers a solid edge selected at tolerance %d', (tolerance) => {
    expect(measureCutout(DISC_ON_WALL, tolerance)).toBeLessThan(0.2);
  });

  test('recovers a noiseless anti-aliased edge that follows the pixel grid', () => {
    const getAlpha = (x) => clamp((x - 59) / 2, 0, 1);

    expect(measureCutout({ ...DISC_ON_WALL, getAlpha, grain: 0 })).toBeLessThan(0.1);
  });

  test('brings back faint strands inside the selection', () => {
    const getStrandAlpha = (x, y) => (x >= 54 ? [0.2, 0, 0.6, 0][y % 4] : 0);
    const getAlpha = (x, y) => (x >= 60 ? 1 : getStrandAlpha(x, y));

    expect(measureCutout({ ...DISC_ON_WALL, getAlpha })).toBeLessThan(0.15);
  });

  test('keeps a line one pixel wide', () => {
    const getAlpha = (x, y) => clamp(1 - Math.abs(y - 20 - 0.4 * x), 0, 1);
    const image = drawComposite({ foreground: DARK_GRAY, background: WHITE, getAlpha });
    const { mask } = eraseColor(image, { color: WHITE });

    const isFaded = (x, y, index) => mask[index] / 255 < getAlpha(x, y) - 0.1;
    expect(findPixels(SIZE, isFaded)).toEqual([]);
  });

  test('keeps the background color that an outline encloses', () => {
    const foreground = (x, y) => (getCenterDistance(x, y) < 26 ? WHITE : DARK_GRAY);
    const image = drawComposite({ foreground, background: WHITE, getAlpha: getDiscAlpha });
    const { mask } = eraseSelection(image, (x, y) => getDiscAlpha(x, y) < 0.2);

    expect(getMaxAlphaError(mask, getDiscAlpha)).toBeLessThan(0.15);
  });

  test('takes no color from transparent pixels', () => {
    const getAlpha = (x) => clamp((64 - x) / 2, 0, 1);
    const image = clearLeftOf(
      drawComposite({ foreground: [150, 150, 150], background: WHITE, getAlpha }),
      60,
    );

    expect(getMaxAlphaError(eraseColor(image, { color: WHITE }).mask, getAlpha)).toBeLessThan(0.15);
  });
});

describe('leftovers', () => {
  const getDotAlpha = (x, y) => (getCenterDistance(x, y) < 2 ? 1 : 0);

  test('erases a speck just outside the tolerance', () => {
    const image = drawComposite({
      foreground: [238, 238, 238],
      background: WHITE,
      getAlpha: getDotAlpha,
    });

    expect(Math.max(...eraseColor(image, { color: WHITE, tolerance: 10 }).mask)).toBe(0);
  });

  test('erases a patch of JPEG banding', () => {
    const isPatch = (x, y) => x >= 40 && x < 72 && y >= 40 && y < 48;
    const image = drawBitmap(SIZE.width, SIZE.height, (x, y) =>
      isPatch(x, y) ? [248, 249, 250] : WHITE,
    );

    expect(Math.max(...eraseSelection(image, (x, y) => !isPatch(x, y)).mask)).toBe(0);
  });

  test('keeps a dot of ink', () => {
    expect(
      measureCutout({ foreground: DARK_GRAY, background: WHITE, getAlpha: getDotAlpha }, 10),
    ).toBeLessThan(0.1);
  });

  test.each([1, 3, 8])('leaves no seam between two erased colors that blend over %d px', (blur) => {
    const getAlpha = (x, y) => clamp((30 - getCenterDistance(x, y)) / blur, 0, 1);
    const image = drawComposite({ ...DISC_ON_WALL, getAlpha });
    const previousMask = eraseColor(image, { color: WALL_COLOR }).mask;

    expect(Math.max(...eraseColor(image, { color: DISC_COLOR, previousMask }).mask)).toBe(0);
  });

  test('keeps an outline between two erased areas', () => {
    const foreground = (x, y) => (getCenterDistance(x, y) < 26 ? DISC_COLOR : DARK_GRAY);
    const image = drawComposite({ foreground, background: WHITE, getAlpha: getDiscAlpha });
    const previousMask = eraseColor(image, { color: WHITE }).mask;
    const { mask } = eraseColor(image, { color: DISC_COLOR, previousMask });

    const getRingAlpha = (x, y) => (getCenterDistance(x, y) < 26 ? 0 : getDiscAlpha(x, y));
    expect(getMaxAlphaError(mask, getRingAlpha)).toBeLessThan(0.15);
  });
});

describe('flat artwork stays binary', () => {
  const palette = [WHITE, [235, 240, 225], [150, 150, 150], DARK_GRAY, DISC_COLOR];

  test.each([
    ['a disc', (x, y) => (getCenterDistance(x, y) < 30 ? DISC_COLOR : WHITE)],
    [
      'a one-pixel outline',
      (x, y) =>
        [DISC_COLOR, DARK_GRAY, WHITE][clamp(Math.round(getCenterDistance(x, y)) - 29, 0, 2)],
    ],
    ['a diagonal line', (x, y) => (x === y ? DARK_GRAY : WHITE)],
    ['single pixels', (x, y) => (x % 9 === 4 && y % 9 === 4 ? palette[2 + (x % 2)] : WHITE)],
    [
      'blocks of several colors',
      (x, y) => palette[Math.floor(palette.length * getNoise(x >> 2, y >> 2, 0))],
    ],
  ])('%s', (_name, getColor) => {
    const { mask, hardMask } = eraseColor(drawBitmap(SIZE.width, SIZE.height, getColor), {
      color: WHITE,
    });

    expect(findDifference(mask, hardMask)).toBeNull();
  });
});

describe('a selection with too much boundary', () => {
  // The speckles lie above the disc, so refining in scan order would spend the budget on them.
  const speckledRowCount = 540;
  const discTop = 600;
  const disc = drawComposite(DISC_ON_WALL);
  const image = drawBitmap(SIZE.width, discTop + SIZE.height, (x, y) => {
    if (y >= speckledRowCount) return getPixel(disc, x, Math.max(y - discTop, 0));
    const color = (x + y) % 2 === 0 ? WALL_COLOR : DISC_COLOR;
    return color.map((level, channel) => level + 20 * getNoise(x, y, channel));
  });

  test('gets a soft edge along the solid subject', () => {
    const { mask } = eraseColor(image, { color: WALL_COLOR });

    const discMask = mask.subarray(discTop * SIZE.width);
    expect(getMaxAlphaError(discMask, getDiscAlpha)).toBeLessThan(0.15);
  });

  test('leaves most of the speckled area unrefined', () => {
    const { rects } = eraseColor(image, { color: WALL_COLOR });

    const refinedPixels = findPixels(image, (x, y) => isInsideRects(rects, x, y));
    expect(refinedPixels.length).toBeLessThan((image.width * image.height) / 2);
  });
});

describe('in any scene', () => {
  const resultArbitrary = createSceneArbitrary(() => ({
    tolerance: fc.integer({ min: 10, max: 120 }),
  })).map(({ image, mask: previousMask, tolerance }) => ({
    image,
    previousMask,
    ...eraseColor(image, { color: getPixel(image, 0, 0), tolerance, previousMask }),
  }));

  test('no pixel rises above the previous mask', () => {
    assertProperty(
      resultArbitrary,
      ({ mask, previousMask }) => mask.every((value, index) => value <= previousMask[index]),
      40,
    );
  });

  test('the returned rects cover every change', () => {
    assertProperty(
      resultArbitrary,
      ({ image, mask, hardMask, rects }) => {
        const isMissed = (x, y, index) =>
          mask[index] !== hardMask[index] && !isInsideRects(rects, x, y);
        expect(findPixels(image, isMissed)).toEqual([]);
      },
      40,
    );
  });

  test('a pixel changes only within 8 px of the other side of the boundary', () => {
    const offsets = findPixels({ width: 17, height: 17 }, (x, y) => Math.hypot(x - 8, y - 8) <= 8);
    assertProperty(
      resultArbitrary,
      ({ image, mask, hardMask, previousMask }) => {
        const isSelected = (x, y) => {
          const index = clamp(y, 0, image.height - 1) * image.width + clamp(x, 0, image.width - 1);
          return hardMask[index] !== previousMask[index];
        };
        const isNearBoundary = (x, y) =>
          offsets.some(
            ([column, row]) => isSelected(x + column - 8, y + row - 8) !== isSelected(x, y),
          );
        const isTooFar = (x, y, index) => mask[index] !== hardMask[index] && !isNearBoundary(x, y);
        expect(findPixels(image, isTooFar)).toEqual([]);
      },
      40,
    );
  });
});
