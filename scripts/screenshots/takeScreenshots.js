import path from 'node:path';
import sharp from 'sharp';
import { createCanvasDriver } from '../../e2e/support/canvasDriver.js';
import { test } from '../../e2e/support/fixtures.js';
import { createPinch } from '../../e2e/support/flows.js';
import { waitUntilIdle } from '../../e2e/support/waitUntilIdle.js';
import { CAT, COFFEE } from './samples.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../docs/screenshots');
/** A coordinate system for the largest square that fits the canvas. */
const CANVAS_UNITS = { width: 1000, height: 1000 };

async function saveScreenshot(page, name) {
  await waitUntilIdle(page);
  await sharp(await page.screenshot())
    .webp({ quality: 88, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function traceSample(app, { filePath, size, lasso }) {
  await app.pickFile('Gallery', filePath);
  await app.waitForElement(app.getHeading('Crop'));
  await createCanvasDriver(app, size).drawStroke(lasso);
}

async function placeOnBundledBackground(app, title) {
  await app.pressControls('Apply', 'Next', 'Bundled', title);
  const pinch = createPinch({
    scale: 0.8,
    center: [CANVAS_UNITS.width / 2, CANVAS_UNITS.height / 2],
  });
  await createCanvasDriver(app, CANVAS_UNITS).pinchImage(pinch);
}

test('take the screenshots', async ({ browser, startApp }) => {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  const app = await startApp(page);

  await traceSample(app, COFFEE);
  await saveScreenshot(page, 'crop');

  await app.pressControls('Apply', 'Fill');
  const canvas = createCanvasDriver(app, CANVAS_UNITS);
  const saucerEdge = [865, 815];
  await canvas.pressFingers(saucerEdge);
  await saveScreenshot(page, 'editor');
  await canvas.liftFingers();

  await app.pressControls('Next', 'Next', 'Trim empty edges');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'export');
  await page.emulateMedia({ colorScheme: 'light' });
  await app.pressControls('Done');

  await traceSample(app, COFFEE);
  await placeOnBundledBackground(app, 'Portrait');
  await app.pressControls('Next', 'Done');

  await traceSample(app, CAT);
  await placeOnBundledBackground(app, 'Garden');
  await app.pressControls('Next', 'Done');

  await traceSample(app, COFFEE);
  await placeOnBundledBackground(app, 'Marble');
  await saveScreenshot(page, 'background');

  await app.pressControls('Next', 'Done');
  await saveScreenshot(page, 'home');
});
