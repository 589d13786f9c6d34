import { pressBackButton } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { openEditor } from './support/flows.js';

for (const { controlName, role } of [
  { controlName: 'Settings', role: 'dialog' },
  { controlName: 'Adjust', role: 'dialog' },
  { controlName: 'Re-crop', role: 'alertdialog' },
]) {
  test(`the back button closes ${controlName} and stays in the Editor`, async ({ app, page }) => {
    await openEditor(app);
    await app.pressControls(controlName);
    await expect(page.getByRole(role)).toBeVisible();

    await pressBackButton(page);

    await expect(page.getByRole(role)).toBeHidden();
    await expect(app.getHeading('Editor')).toBeVisible();
  });
}
