import { decodeFile } from '../test/support/decodeFile.js';
import { listStoredFiles, readStoredProjects } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { openBackground, openCrop, openEditor } from './support/flows.js';
import { drawPlainPhoto, SUBJECT_COLOR, WALL_COLOR } from './support/photos.js';
import { BLACK, measureColorRegion } from './support/pixels.js';

test('a cancelled pick stays on Home and creates nothing', async ({ app, page }) => {
  await app.cancelPick('Gallery');

  await expect(app.getText('No projects yet — pick a photo to start')).toBeVisible();
  expect(await app.getText("This image can't be opened").count()).toBe(0);
  expect(await readStoredProjects(page)).toEqual([]);
});

test('a large photo is scaled to 2048 px', async ({ app }) => {
  await openEditor(app, drawPlainPhoto({ width: 3000, height: 300 }, WALL_COLOR));

  await app.pressControls('Next', 'Next');

  await expect(app.getText('2048 × 205 px')).toBeVisible();
});

test('a project that was never cropped reopens in Crop', async ({ app }) => {
  await openCrop(app);
  await app.launchApp();

  await app.openProject();

  await expect(app.getHeading('Crop')).toBeVisible();
});

test('the thumbnail on Home shows the current result', async ({ app }) => {
  await openBackground(app);

  await app.pressControls('Color', 'Black', 'Next', 'Done');

  await expect(async () => {
    const card = await decodeFile(await app.projectCards.screenshot());
    const subjectArea = measureColorRegion(card, SUBJECT_COLOR).pixelCount;
    expect(subjectArea).toBeGreaterThan(0);
    expect(measureColorRegion(card, BLACK).pixelCount).toBeGreaterThan(subjectArea);
  }).toPass();
});

test.describe('a long press on a project', () => {
  test.beforeEach(async ({ app }) => {
    await openEditor(app);
    await app.pressControls('Back');
    await app.longPressProject();
  });

  test('then Delete removes its record and its files', async ({ app, page }) => {
    await app.pressControls('Delete');

    await expect(app.projectCards).toHaveCount(0);
    expect(await readStoredProjects(page)).toEqual([]);
    expect(await listStoredFiles(page)).toEqual([]);
  });

  test('then Cancel keeps it', async ({ app }) => {
    await app.pressControls('Cancel');

    await app.openProject();
    await expect(app.getHeading('Editor')).toBeVisible();
  });
});
