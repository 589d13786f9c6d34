import { expect, test } from './support/fixtures.js';
import { LASSO, openCrop, openEditorWithLasso, openEditorWithWallErased } from './support/flows.js';
import { SUBJECT_COLOR, WALL_PHOTO, WALL_POINT } from './support/photos.js';
import { countDifferentPixels } from './support/pixels.js';

test('Redo path discards the traced loop', async ({ app }) => {
  const canvas = await openCrop(app);
  const untraced = await canvas.captureBitmap();
  await canvas.drawStroke(LASSO);

  await app.pressControls('Redo path');

  expect(countDifferentPixels(await canvas.captureBitmap(), untraced)).toBe(0);
});

test('a reversed loop inside the path is not dimmed', async ({ app }) => {
  const canvas = await openCrop(app);
  const innerLoop = [
    [200, 120],
    [160, 80],
    [120, 120],
    [160, 160],
    [200, 120],
  ];

  await canvas.drawStroke([...LASSO, LASSO[0], ...innerLoop]);

  await canvas.expectColor([150, 110], SUBJECT_COLOR);
});

test('Re-crop warns, then starts from the source with a new mask', async ({ app, page }) => {
  const canvas = await openEditorWithLasso(app);
  await app.pressControls('Erase');
  await canvas.tapImage([90, 90]);

  await app.pressControls('Re-crop');
  await expect(page.getByRole('alertdialog')).toContainText('discards what you erased');
  await app.pressControls('Confirm', 'Skip', 'Next', 'Next');

  const { bitmap } = await app.saveToPhotos();
  expect(countDifferentPixels(bitmap, WALL_PHOTO)).toBe(0);
});

test('leaving Re-crop before Apply or Skip keeps the edits', async ({ app }) => {
  const canvas = await openEditorWithWallErased(app);

  await app.pressControls('Re-crop', 'Confirm', 'Back');

  await canvas.expectCheckerboard(WALL_POINT);
  await expect(app.getControl('Undo')).toBeEnabled();
});
