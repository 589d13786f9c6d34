import { expect, test } from './support/fixtures.js';
import { openEditor, openEditorWithLasso } from './support/flows.js';
import {
  drawPhoto,
  GRADIENT_PHOTO,
  SUBJECT_CENTER,
  SUBJECT_COLOR,
  WALL_COLOR,
} from './support/photos.js';

const AUTO_HINT = 'Tighten your outline';

test('the hint after a crop runs Auto, which tightens the lasso', async ({ app }) => {
  const canvas = await openEditorWithLasso(app);

  await app.pressControls(AUTO_HINT);

  // The subject's left edge is at x=30 in the cropped image.
  await canvas.expectCheckerboard([22, 90]);
  await canvas.expectColor([35, 90], SUBJECT_COLOR);
});

test('dismissing the hint does not run Auto', async ({ app }) => {
  await openEditorWithLasso(app);

  await app.pressControls('Dismiss');

  await expect(app.getControl(AUTO_HINT)).toBeHidden();
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('after Skip, Auto clears a gradient wall in one undo step', async ({ app }) => {
  const canvas = await openEditor(app, GRADIENT_PHOTO);

  await app.pressControls('Auto');
  await canvas.expectCheckerboard([160, 50]);
  await canvas.expectCheckerboard([160, 190]);
  await canvas.expectColor(SUBJECT_CENTER, SUBJECT_COLOR);

  await app.pressControls('Undo');
  await canvas.expectColor([160, 50], [20, 50, 230]);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('Auto says so when it finds no subject, and changes nothing', async ({ app, page }) => {
  const canvas = await openEditor(
    app,
    drawPhoto(() => WALL_COLOR),
  );

  await app.pressControls('Auto');

  await expect(page.getByText('No subject found')).toBeVisible();
  await canvas.expectColor(SUBJECT_CENTER, WALL_COLOR);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('Auto shows its progress while it runs', async ({ app, page }) => {
  await openEditor(app);
  // Auto may finish between two polls, so the page records every progress bar that appears.
  const progressLabels = await page.evaluateHandle(() => {
    const labels = [];
    const recordLabel = () => labels.push(document.querySelector('[role=progressbar]')?.ariaLabel);
    new MutationObserver(recordLabel).observe(document.body, { childList: true, subtree: true });
    return labels;
  });

  await app.pressControls('Auto');

  await expect.poll(() => progressLabels.jsonValue()).toContain('Finding your subject…');
});
