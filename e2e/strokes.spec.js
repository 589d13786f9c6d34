import { getPixel } from '../test/support/bitmaps.js';
import { expect, test } from './support/fixtures.js';
import { createPinch, openEditorWithTool } from './support/flows.js';
import {
  drawPlainPhoto,
  SUBJECT_CENTER,
  SUBJECT_COLOR,
  WALL_COLOR,
  WALL_POINT,
} from './support/photos.js';
import { getDistance, measureErasedRegion } from './support/pixels.js';
import { interpolatePoints } from './support/touchscreen.js';

const DEFAULT_BRUSH_SIZE = 40;
// At zoom 1, one point on the screen covers three pixels of this photo.
const LARGE_PHOTO = drawPlainPhoto({ width: 1170, height: 600 }, WALL_COLOR);
const PINCH_CENTER = [500, 280];

async function exportBitmap(app) {
  await app.pressControls('Next', 'Next');
  return (await app.saveToPhotos()).bitmap;
}

for (const { zoom, panTarget } of [
  { zoom: 1, panTarget: PINCH_CENTER },
  { zoom: 2.5, panTarget: [731, 190] },
  { zoom: 8, panTarget: [317, 433] },
]) {
  test(`a stroke lands within 1 image px of the finger at ${zoom}×`, async ({ app }) => {
    const canvas = await openEditorWithTool(app, 'Erase', LARGE_PHOTO);
    await canvas.pinchImage(createPinch({ scale: zoom, center: PINCH_CENTER, target: panTarget }));

    await canvas.drawStroke([
      [541, 250],
      [661, 330],
    ]);

    const expectedCenter = [601, 290].map(
      (value, axis) => PINCH_CENTER[axis] + (value - panTarget[axis]) / zoom,
    );
    const { centroid } = measureErasedRegion(await exportBitmap(app));
    expect(getDistance(centroid, expectedCenter)).toBeLessThanOrEqual(1);
  });
}

test('a tap leaves a dot as wide as the brush is on the screen', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  await canvas.pinchImage(createPinch({ scale: 2 }));
  const { fitScale } = await canvas.measureLayout();

  await canvas.tapImage(SUBJECT_CENTER);

  const { pixelCount } = measureErasedRegion(await exportBitmap(app));
  const diameter = 2 * Math.sqrt(pixelCount / Math.PI);
  expect(diameter).toBeCloseTo(DEFAULT_BRUSH_SIZE / (2 * fitScale), 0);
});

test('a swipe of a single move event leaves no gap', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  const start = [10, 20];
  const end = [310, 220];

  await canvas.drawStroke([start, end]);

  const bitmap = await exportBitmap(app);
  const keptPoints = interpolatePoints(start, end, 300).filter(
    (point) => getPixel(bitmap, ...point.map(Math.floor))[3] > 0,
  );
  expect(keptPoints).toEqual([]);
});

for (const toolName of ['Erase', 'Magic Brush']) {
  test(`${toolName} erases before the finger lifts`, async ({ app }) => {
    const canvas = await openEditorWithTool(app, toolName);

    await canvas.startStroke([[40, 60], WALL_POINT, [40, 200]]);

    await canvas.expectCheckerboard(WALL_POINT);
  });
}

test('one stroke is one step for Undo and Redo', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  await canvas.drawStroke([WALL_POINT, [100, 60], SUBJECT_CENTER]);

  await app.pressControls('Undo');
  await canvas.expectColor(WALL_POINT, WALL_COLOR);
  await expect(app.getControl('Undo')).toBeDisabled();

  await app.pressControls('Redo');
  await canvas.expectCheckerboard(SUBJECT_CENTER);
  await expect(app.getControl('Redo')).toBeDisabled();
});

test('with the offset on, the brush draws above the finger', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  await app.pressControls('Settings', 'Brush offset', 'Close');

  await canvas.tapImage([160, 150]);

  await canvas.expectCheckerboard([160, 100]);
  await canvas.expectColor([160, 150], SUBJECT_COLOR);
});
