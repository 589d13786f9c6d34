import { cropBitmap } from '../src/engine/bitmap.js';
import { locatePoint } from './support/appDriver.js';
import { installShareSheet, listSharedFiles, setFaults } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import {
  openBackground,
  openEditor,
  openEditorWithWallErased,
  openExport,
  pickBackgroundPhoto,
} from './support/flows.js';
import { CUTOUT, drawPhoto, WALL_COLOR } from './support/photos.js';
import { countDifferentPixels } from './support/pixels.js';
import { waitUntilIdle } from './support/waitUntilIdle.js';

function collectDownloads(page) {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  return downloads;
}

async function exportFeatheredComposite(app) {
  await openEditorWithWallErased(app);
  await app.pressControls('Adjust');
  await app.setSlider('Smooth', 5);
  await app.pressControls('Done', 'Next');
  await pickBackgroundPhoto(app);
  await app.pressControls('Next', 'PNG');
  return (await app.saveToPhotos()).bitmap;
}

test('Trim empty edges crops the file to the subject', async ({ app }) => {
  await openExport(app);

  await app.pressControls('Trim empty edges');

  await expect(app.getText('120 × 120 px')).toBeVisible();
  const { bitmap } = await app.saveToPhotos();
  const subjectBounds = { left: 100, top: 60, right: 220, bottom: 180 };
  expect(countDifferentPixels(bitmap, cropBitmap(CUTOUT, subjectBounds))).toBe(0);
});

test('the file is the same at screen densities 1 and 3', async ({ app, browser, startApp }) => {
  const densePage = await browser.newPage({
    deviceScaleFactor: 3,
    viewport: { width: 320, height: 568 },
  });
  const denseBitmap = await exportFeatheredComposite(await startApp(densePage));
  await densePage.close();

  expect(countDifferentPixels(denseBitmap, await exportFeatheredComposite(app))).toBe(0);
});

test('a double tap saves once', async ({ app, page }) => {
  await openExport(app);
  const downloads = collectDownloads(page);

  await app.touchscreen.doubleTapPoint(await locatePoint(app.getControl('Save to Photos')));

  await expect(app.getText('Saved')).toBeVisible();
  await waitUntilIdle(page);
  await expect.poll(() => downloads.length).toBe(1);
});

test('Share passes a file with a readable name and the right type', async ({ app, page }) => {
  await installShareSheet(page);
  await openBackground(app);

  await app.pressControls('Color', 'Next', 'JPEG', 'Share');

  await expect
    .poll(() => listSharedFiles(page))
    .toEqual([{ name: expect.stringMatching(/^Pare-[\d-]+\.jpg$/), type: 'image/jpeg' }]);
});

for (const outcome of ['cancelled', 'unanswered']) {
  test(`the buttons still work after a share that is ${outcome}`, async ({ app, page }) => {
    await installShareSheet(page, outcome);
    await openExport(app);

    await app.pressControls('Share', 'Share');

    await expect.poll(() => listSharedFiles(page)).toHaveLength(2);
    expect((await app.saveToPhotos()).format).toBe('png');
  });
}

test('an entirely erased picture gets a message and no file', async ({ app, page }) => {
  await openEditorWithWallErased(
    app,
    drawPhoto(() => WALL_COLOR),
  );
  const downloads = collectDownloads(page);

  await app.pressControls('Next', 'Next', 'Save to Photos');

  await expect(page.getByText('Nothing is left to save')).toBeVisible();
  expect(downloads).toEqual([]);
});

test('saving onto a full disk shows a message', async ({ app, page }) => {
  await openEditor(app);
  await setFaults(page, { disk: 'full' });

  await app.pressControls('Next', 'Next', 'Save to Photos');

  await expect(app.getText('Not enough storage')).toBeVisible();
});
