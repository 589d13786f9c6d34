import { expect, test } from './support/fixtures.js';
import { createPinch, openEditor, openEditorWithTool } from './support/flows.js';
import { drawPhoto, drawPlainPhoto } from './support/photos.js';
import {
  BLACK,
  countDifferentPixels,
  isSameColor,
  measureRegion,
  WHITE,
} from './support/pixels.js';

/** The zoom and backdrop buttons cover the bottom of the canvas. */
const VIEW_CONTROLS_HEIGHT = 56;

function countPixelsOutsidePalette(bitmap, colors) {
  const isOutsidePalette = (pixel, x, y) =>
    y < bitmap.height - VIEW_CONTROLS_HEIGHT && !colors.some((color) => isSameColor(pixel, color));
  return measureRegion(bitmap, isOutsidePalette).pixelCount;
}

for (const toolName of ['Erase', 'Magic Tap', 'Magic Brush']) {
  test(`${toolName}: a late second finger leaves no mark, undo step or jump`, async ({ app }) => {
    const canvas = await openEditorWithTool(app, toolName);
    await canvas.pinchImage(createPinch({ scale: 2 }));
    const before = await canvas.captureBitmap();

    await canvas.startStroke([
      [140, 120],
      [120, 125],
      [100, 130],
    ]);
    await canvas.pressFingers([100, 130], [220, 110]);
    await canvas.liftFingers();

    expect(countDifferentPixels(await canvas.captureBitmap(), before)).toBe(0);
    await expect(app.getControl('Undo')).toBeDisabled();
  });
}

test('a second finger that lifts early leaves no mark, undo step or jump', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  const pinch = createPinch({ scale: 2 });
  await canvas.startPinch(pinch);
  await expect(app.getText('2×')).toBeVisible();
  const before = await canvas.captureBitmap();

  await canvas.liftSecondFinger(pinch.to[1]);
  await canvas.moveFingers([120, 160]);
  await canvas.liftFingers();

  expect(countDifferentPixels(await canvas.captureBitmap(), before)).toBe(0);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('the zoom stays between 1× and 8×', async ({ app }) => {
  const canvas = await openEditor(app);

  await canvas.pinchImage(createPinch({ scale: 12 }));
  await expect(app.getText('8×')).toBeVisible();

  await canvas.pinchImage(createPinch({ scale: 1 / 12 }));
  await expect(app.getText('1×')).toBeVisible();
});

test('a tap on the zoom readout fits the photo again', async ({ app }) => {
  const canvas = await openEditor(app);
  const fitted = await canvas.captureBitmap();
  await canvas.pinchImage(createPinch({ scale: 3, target: [200, 60] }));

  await app.pressControls('Zoom 3×. Fit to screen');

  expect(countDifferentPixels(await canvas.captureBitmap(), fitted)).toBe(0);
});

test('pixels are crisp squares at 8×', async ({ app }) => {
  const canvas = await openEditor(
    app,
    drawPhoto((x, y) => ((x + y) % 2 ? BLACK : WHITE)),
  );

  await canvas.pinchImage(createPinch({ scale: 8 }));

  expect(countPixelsOutsidePalette(await canvas.captureBitmap(), [BLACK, WHITE])).toBe(0);
});

test('tiles meet without a seam at any zoom', async ({ app }) => {
  // On black, a gap between translucent tiles is darker and an overlap is lighter.
  const translucentPhoto = drawPlainPhoto({ width: 520, height: 800 }, [255, 255, 255, 128]);
  const tileCorner = [256, 256];
  const canvas = await openEditor(app, translucentPhoto);
  await app.pressControls('View on: checkerboard');

  for (const scale of [1.17, 1.6, 1.9, 2.1]) {
    await canvas.pinchImage(createPinch({ scale, center: tileCorner }));
    expect(countPixelsOutsidePalette(await canvas.captureBitmap(), [[128, 128, 128]])).toBe(0);
  }
});
