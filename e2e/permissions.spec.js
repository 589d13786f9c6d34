import { setFaults } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { openBackground, openExport } from './support/flows.js';
import { WALL_PHOTO } from './support/photos.js';

for (const { controlName, message } of [
  { controlName: 'Gallery', message: 'Allow photo access in Settings' },
  { controlName: 'Camera', message: 'Allow camera access in Settings' },
]) {
  test(`${controlName} explains a denial, and works once access is given`, async ({ app }) => {
    await setFaults(app.page, { deny: controlName.toLowerCase() });

    await app.pressControls(controlName);
    await expect(app.getText(message)).toBeVisible();

    await app.pressControls('Open Settings');
    await app.pickPhoto(controlName, WALL_PHOTO);
    await expect(app.getHeading('Crop')).toBeVisible();
  });
}

test('Save to Photos explains a denial, and works once access is given', async ({ app, page }) => {
  await setFaults(page, { deny: 'save' });
  await openExport(app);

  await app.pressControls('Save to Photos');
  await expect(app.getText('Allow photo access in Settings')).toBeVisible();

  await app.pressControls('Open Settings');
  await app.saveToPhotos();
  await expect(app.getText('Saved')).toBeVisible();
  await expect(app.getText('Allow photo access in Settings')).toBeHidden();
});

test('Background explains a denial as Home does', async ({ app, page }) => {
  await setFaults(page, { deny: 'camera' });
  await openBackground(app);

  await app.pressControls('Camera');

  await expect(app.getText('Allow camera access in Settings')).toBeVisible();
  await expect(app.getControl('Open Settings')).toBeEnabled();
});
