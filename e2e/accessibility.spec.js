import { AxeBuilder } from '@axe-core/playwright';
import { setFaults } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import {
  openBackground,
  openBackgroundWithPhoto,
  openCrop,
  openEditor,
  openEditorWithLasso,
  openEditorWithWallErased,
  openExport,
} from './support/flows.js';
import { WALL_POINT } from './support/photos.js';
import { waitUntilIdle } from './support/waitUntilIdle.js';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  ':is(button, input, [role=slider], [tabindex="0"]):not([aria-hidden=true] *)';

function createSteps(openScreen, ...controlNames) {
  return async (app) => {
    await openScreen(app);
    await app.pressControls(...controlNames);
  };
}

const STEPS_BY_VIEW = {
  'Home, empty and with a denied permission': createSteps(
    (app) => setFaults(app.page, { deny: 'gallery' }),
    'Gallery',
  ),
  'Home with a project': createSteps(openCrop, 'Back'),
  'the Delete dialog': async (app) => {
    await openCrop(app);
    await app.pressControls('Back');
    await app.longPressProject();
  },
  'Crop with a rejected path': createSteps(openCrop, 'Apply'),
  'the Editor with the Auto hint': openEditorWithLasso,
  'the Editor after a Magic Tap': openEditorWithWallErased,
  'the Settings sheet': createSteps(openEditor, 'Settings'),
  'the Adjust sheet': createSteps(openEditor, 'Adjust'),
  'the Reset dialog': createSteps(openEditorWithWallErased, 'Reset'),
  'the Re-crop dialog': createSteps(openEditor, 'Re-crop'),
  'the unsaved edits dialog': async (app) => {
    const canvas = await openEditor(app);
    await setFaults(app.page, { disk: 'full' });
    await canvas.tapImage(WALL_POINT);
    await app.pressControls('Back');
    await app.waitForElement(app.getControl('Stay'));
  },
  'Background: None': openBackground,
  'Background: Color with invalid hex text': async (app) => {
    await openBackground(app);
    await app.pressControls('Color');
    await app.page.getByTestId('hex-input').fill('xyz');
  },
  'Background: Bundled': createSteps(openBackground, 'Bundled'),
  'Background: Gallery': openBackgroundWithPhoto,
  'Export with the Saved toast': createSteps(openExport, 'Save to Photos'),
  'Export with a choice of formats': createSteps(openBackground, 'Color', 'Next'),
};

async function findSeriousViolations(page) {
  // The page has no frames, so axe needs no second page to merge their results in.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns the controls that have no name or are smaller than MIN_TARGET_SIZE. */
async function findInvalidControls(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  expect(controls).not.toEqual([]);
  return controls.filter(({ name, size }) => !name || size < MIN_TARGET_SIZE);
}

for (const [viewName, openView] of Object.entries(STEPS_BY_VIEW)) {
  test(`${viewName} is accessible in light and dark`, async ({ app, page }) => {
    await openView(app);

    expect.soft(await findInvalidControls(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(page);
      expect.soft(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
