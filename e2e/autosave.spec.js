import {
  readStoredProjects,
  sendAppToBackground,
  setFaults,
  suspendAutosaveTimer,
} from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { openEditorWithTool } from './support/flows.js';
import { SUBJECT_CENTER, SUBJECT_COLOR } from './support/photos.js';

let canvas;
let uneditedProject;

test.beforeEach(async ({ app, page }) => {
  canvas = await openEditorWithTool(app, 'Erase');
  [uneditedProject] = await readStoredProjects(page);
});

function waitForStoredEdit(page) {
  const readMaskUri = async () => (await readStoredProjects(page))[0].maskUri;
  return expect.poll(readMaskUri).not.toBe(uneditedProject.maskUri);
}

async function restartAndOpenProject(app) {
  await app.launchApp();
  await app.openProject();
}

test('an edit is saved without any action, and survives a restart', async ({ app, page }) => {
  await canvas.tapImage(SUBJECT_CENTER);

  await waitForStoredEdit(page);

  await restartAndOpenProject(app);
  await canvas.expectCheckerboard(SUBJECT_CENTER);
});

test.describe('within the debounce', () => {
  test.beforeEach(async ({ page }) => {
    await suspendAutosaveTimer(page);
    await canvas.tapImage(SUBJECT_CENTER);
  });

  test('leaving the Editor saves the edit', async ({ app }) => {
    await app.pressControls('Back');

    await restartAndOpenProject(app);
    await canvas.expectCheckerboard(SUBJECT_CENTER);
  });

  test('sending the app to the background saves the edit', async ({ app, page }) => {
    await sendAppToBackground(page);

    await waitForStoredEdit(page);
    await restartAndOpenProject(app);
    await canvas.expectCheckerboard(SUBJECT_CENTER);
  });
});

test.describe('with a full disk', () => {
  test.beforeEach(async ({ app, page }) => {
    await setFaults(page, { disk: 'full' });
    await canvas.tapImage(SUBJECT_CENTER);
    await expect(app.getText('Not enough storage')).toBeVisible();
  });

  test('the edit is saved once there is free space', async ({ app, page }) => {
    await setFaults(page, {});

    await waitForStoredEdit(page);
    await restartAndOpenProject(app);
    await canvas.expectCheckerboard(SUBJECT_CENTER);
  });

  test('leaving asks first, and Stay keeps the edit on the screen', async ({ app }) => {
    await app.pressControls('Back');
    await expect(app.getHeading('Leave without saving?')).toBeVisible();

    await app.pressControls('Stay');
    await canvas.expectCheckerboard(SUBJECT_CENTER);
  });

  test('Leave keeps the stored project unchanged', async ({ app, page }) => {
    await app.pressControls('Back', 'Leave');

    expect(await readStoredProjects(page)).toEqual([uneditedProject]);
    await app.openProject();
    await canvas.expectColor(SUBJECT_CENTER, SUBJECT_COLOR);
  });
});
