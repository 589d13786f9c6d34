// Touches and reads the photo area of the current screen. A point is `[x, y]` in pixels of the
// image as it is displayed at zoom 1, so it names the same screen position at every zoom.

import { expect } from '@playwright/test';
import { CHECKER_CELL_SIZE } from '../../src/constants/theme.js';
import { getPixel } from '../../test/support/bitmaps.js';
import { decodeFile } from '../../test/support/decodeFile.js';
import { matchColor } from './pixels.js';
import { interpolatePoints } from './touchscreen.js';
import { waitUntilIdle } from './waitUntilIdle.js';

const CHECKER_COLORS = [
  [255, 255, 255],
  [222, 222, 222],
];
const PINCH_STEP_COUNT = 3;

/** `imageSize` is the size of the image that the screen displays. */
export function createCanvasDriver({ page, touchscreen }, imageSize) {
  const locator = page.getByTestId('photo-canvas').filter({ visible: true });

  async function measureLayout() {
    const box = await locator.boundingBox();
    const fitScale = Math.min(box.width / imageSize.width, box.height / imageSize.height);
    const toPagePoint = ([x, y]) => [
      box.x + box.width / 2 + (x - imageSize.width / 2) * fitScale,
      box.y + box.height / 2 + (y - imageSize.height / 2) * fitScale,
    ];
    return { box, fitScale, toPagePoint };
  }

  async function pressFingers(...points) {
    await touchscreen.pressFingers(points.map((await measureLayout()).toPagePoint));
  }

  async function moveFingers(...points) {
    await touchscreen.moveFingers(points.map((await measureLayout()).toPagePoint));
  }

  /** Sends one touch event per point, and leaves the finger down. */
  async function startStroke([start, ...points]) {
    const { toPagePoint } = await measureLayout();
    await touchscreen.pressFingers([toPagePoint(start)]);
    for (const point of points) await touchscreen.moveFingers([toPagePoint(point)]);
  }

  /** Moves two fingers from `from` to `to`, each a pair of points, and leaves them down. */
  async function startPinch({ from, to, stepCount = PINCH_STEP_COUNT }) {
    const paths = from.map((start, index) => interpolatePoints(start, to[index], stepCount));
    await pressFingers(...from);
    for (let step = 0; step < stepCount; step++) await moveFingers(paths[0][step], paths[1][step]);
  }

  async function liftFingers() {
    await touchscreen.liftFingers();
    await waitUntilIdle(page);
  }

  async function liftSecondFinger(point) {
    await touchscreen.liftFinger(1, (await measureLayout()).toPagePoint(point));
  }

  async function drawStroke(points) {
    await startStroke(points);
    await liftFingers();
  }

  async function pinchImage(pinch) {
    await startPinch(pinch);
    await liftFingers();
  }

  /** Returns a screenshot as a bitmap that also has `getColor(point)`. */
  async function captureBitmap() {
    await waitUntilIdle(page);
    const { box, toPagePoint } = await measureLayout();
    const bitmap = await decodeFile(await page.screenshot({ clip: box, scale: 'css' }));

    function getColor(point, pageOffsetX = 0) {
      const [x, y] = toPagePoint(point);
      return getPixel(bitmap, Math.floor(x - box.x + pageOffsetX), Math.floor(y - box.y));
    }

    return { ...bitmap, getColor };
  }

  async function readColor(point) {
    return (await captureBitmap()).getColor(point);
  }

  function expectColor(point, color) {
    return expect.poll(() => readColor(point), `color at [${point}]`).toEqual(matchColor(color));
  }

  function expectCheckerboard(point) {
    async function readAdjacentCells() {
      const { getColor } = await captureBitmap();
      return [getColor(point, -CHECKER_CELL_SIZE / 2), getColor(point, CHECKER_CELL_SIZE / 2)];
    }
    return expect
      .poll(readAdjacentCells, `checkerboard at [${point}]`)
      .toEqual(expect.arrayContaining(CHECKER_COLORS.map(matchColor)));
  }

  return {
    measureLayout,
    pressFingers,
    moveFingers,
    liftFingers,
    liftSecondFinger,
    startStroke,
    drawStroke,
    tapImage: (point) => drawStroke([point]),
    startPinch,
    pinchImage,
    captureBitmap,
    readColor,
    expectColor,
    expectCheckerboard,
  };
}
