import { expect, test } from './support/fixtures.js';
import { openEditor } from './support/flows.js';
import { PHOTO_SIZE, SUBJECT_CENTER, SUBJECT_COLOR } from './support/photos.js';

/** The Rec. 709 luma of SUBJECT_COLOR. */
const DESATURATED_SUBJECT_COLOR = [133, 133, 133];

let canvas;

test.beforeEach(async ({ app }) => {
  canvas = await openEditor(app);
  await app.pressControls('Adjust');
  await app.setSlider('Saturation', -100);
});

test('a change previews live above the sheet', async ({ page }) => {
  await canvas.expectColor(SUBJECT_CENTER, DESATURATED_SUBJECT_COLOR);

  const { toPagePoint } = await canvas.measureLayout();
  const [, photoBottom] = toPagePoint([0, PHOTO_SIZE.height]);
  expect(photoBottom).toBeLessThanOrEqual((await page.getByRole('dialog').boundingBox()).y);
});

test('Cancel restores the values that the sheet opened with', async ({ app }) => {
  await app.pressControls('Done', 'Adjust');
  await app.setSlider('Saturation', 40);
  await app.setSlider('Opacity', 20);

  await app.pressControls('Cancel');

  await canvas.expectColor(SUBJECT_CENTER, DESATURATED_SUBJECT_COLOR);
});

test('a reset button resets only its own slider', async ({ app }) => {
  await app.setSlider('Smooth', 4);

  await app.pressControls('Reset Saturation');

  await canvas.expectColor(SUBJECT_CENTER, SUBJECT_COLOR);
  await expect(app.getSlider('Smooth')).toHaveAttribute('aria-valuenow', '4');
});
