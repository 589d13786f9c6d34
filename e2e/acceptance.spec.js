// The product's 12 acceptance checks.

import { getPixel } from '../test/support/bitmaps.js';
import { installShareSheet, listSharedFiles, setFaults } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import {
  LASSO_RADIUS,
  openBackground,
  openCrop,
  openEditor,
  openEditorWithLasso,
  openEditorWithTool,
  openExport,
  setEditorSlider,
} from './support/flows.js';
import {
  CUTOUT,
  GRADIENT_PHOTO,
  SUBJECT_CENTER,
  SUBJECT_COLOR,
  WALL_COLOR,
  WALL_PHOTO,
  WALL_POINT,
} from './support/photos.js';
import {
  countDifferentPixels,
  matchColor,
  measureColorRegion,
  RED,
  WHITE,
} from './support/pixels.js';

test('check 1: a fresh install shows the empty state', async ({ app }) => {
  await expect(app.getText('No projects yet — pick a photo to start')).toBeVisible();
  await expect(app.getControl('Gallery')).toBeEnabled();
  await expect(app.getControl('Camera')).toBeEnabled();
});

test('check 2: Skip opens the full photo, and Home lists the project', async ({ app }) => {
  const canvas = await openCrop(app);

  await app.pressControls('Skip');
  await expect(app.getHeading('Editor')).toBeVisible();
  await canvas.expectColor([2, 2], WALL_COLOR);
  await canvas.expectColor([318, 238], WALL_COLOR);
  await canvas.expectColor(SUBJECT_CENTER, SUBJECT_COLOR);

  await app.pressControls('Back');
  await expect(app.projectCards).toBeVisible();
});

test('check 3: a freehand crop keeps only the inside of the loop', async ({ app }) => {
  const canvas = await openEditorWithLasso(app);

  await canvas.expectColor([LASSO_RADIUS, LASSO_RADIUS], SUBJECT_COLOR);
  await canvas.expectColor([5, LASSO_RADIUS], WALL_COLOR);
  await canvas.expectCheckerboard([15, 15]);
  await canvas.expectCheckerboard([165, 165]);
});

test('check 4: a two-point line is rejected and changes nothing', async ({ app }) => {
  const canvas = await openCrop(app);
  await canvas.drawStroke([
    [60, 60],
    [260, 180],
  ]);

  await app.pressControls('Apply');
  await expect(app.getText('Draw a larger area')).toBeVisible();

  await app.pressControls('Skip', 'Next', 'Next');
  const { bitmap } = await app.saveToPhotos();
  expect(countDifferentPixels(bitmap, WALL_PHOTO)).toBe(0);
});

test('check 5: Magic Tap clears a plain wall, and Undo returns it', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Magic Tap');

  await canvas.tapImage(WALL_POINT);
  await expect(app.getSlider('Adjust last tap')).toHaveAttribute('aria-valuenow', '30');
  await canvas.expectCheckerboard(WALL_POINT);
  await canvas.expectCheckerboard([300, 220]);
  await canvas.expectColor(SUBJECT_CENTER, SUBJECT_COLOR);

  await app.pressControls('Undo');
  await canvas.expectColor(WALL_POINT, WALL_COLOR);
});

test('check 6: a higher intensity clears more of a gradient wall', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Magic Tap', GRADIENT_PHOTO);

  async function measureClearedArea(intensity) {
    await setEditorSlider(app, 'Intensity', intensity);
    await canvas.tapImage(WALL_POINT);
    await canvas.expectCheckerboard(WALL_POINT);
    return measureColorRegion(await canvas.captureBitmap(), WHITE).pixelCount;
  }

  const lowIntensityArea = await measureClearedArea(0);
  await app.pressControls('Undo');
  expect(await measureClearedArea(80)).toBeGreaterThan(2 * lowIntensityArea);
});

test('check 7: Fill restores what a size 100 Erase removed', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  const original = await canvas.captureBitmap();
  const stroke = [
    [80, 120],
    [160, 120],
    [240, 120],
  ];
  await setEditorSlider(app, 'Brush size', 100);

  await canvas.drawStroke(stroke);
  // The default brush would not reach this far from the stroke.
  await canvas.expectCheckerboard([160, 150]);

  await app.pressControls('Fill');
  await canvas.drawStroke(stroke);
  expect(countDifferentPixels(await canvas.captureBitmap(), original)).toBe(0);
});

test('check 8: Reset returns to the state after the crop', async ({ app }) => {
  const canvas = await openEditorWithLasso(app);
  const afterCrop = await canvas.captureBitmap();
  await app.pressControls('Magic Tap');
  await canvas.tapImage([15, 90]);
  await app.pressControls('Erase');
  await canvas.drawStroke([
    [60, 90],
    [120, 90],
  ]);
  await canvas.expectCheckerboard([15, 90]);
  await canvas.expectCheckerboard([90, 90]);

  await app.pressControls('Reset', 'Confirm');

  expect(countDifferentPixels(await canvas.captureBitmap(), afterCrop)).toBe(0);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('check 9: Brightness +50 brightens the subject and is stored', async ({ app }) => {
  const canvas = await openEditor(app);

  await app.pressControls('Adjust');
  await app.setSlider('Brightness', 50);
  await app.pressControls('Done');
  await canvas.expectColor(SUBJECT_CENTER, [255, 184, 124]);

  await app.pressControls('Back');
  await app.openProject();
  await app.pressControls('Adjust');
  await expect(app.getSlider('Brightness')).toHaveAttribute('aria-valuenow', '50');
  await expect(app.getText('+50')).toBeVisible();
});

test('check 10: the saved PNG is transparent where the photo was erased', async ({ app }) => {
  await openExport(app);

  const { format, bitmap } = await app.saveToPhotos();

  expect(format).toBe('png');
  expect(countDifferentPixels(bitmap, CUTOUT)).toBe(0);
});

test('check 11: a JPEG shows the subject on #FF0000', async ({ app, page }) => {
  await openBackground(app);
  await app.pressControls('Color');
  await page.getByTestId('hex-input').fill('#FF0000');
  await app.pressControls('Next', 'JPEG');

  const { format, bitmap } = await app.saveToPhotos();

  expect(format).toBe('jpeg');
  expect(getPixel(bitmap, ...WALL_POINT)).toEqual(matchColor(RED));
  expect(getPixel(bitmap, ...SUBJECT_CENTER)).toEqual(matchColor(SUBJECT_COLOR));
});

test('check 12: without the add permission, Save explains and Share works', async ({
  app,
  page,
}) => {
  await installShareSheet(page);
  await setFaults(page, { deny: 'save' });
  await openExport(app);

  await app.pressControls('Save to Photos');
  await expect(app.getText('Allow photo access in Settings')).toBeVisible();

  await app.pressControls('Share');
  await expect.poll(() => listSharedFiles(page)).toMatchObject([{ type: 'image/png' }]);
});
