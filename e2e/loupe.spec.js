import { getPixel } from '../test/support/bitmaps.js';
import { decodeFile } from '../test/support/decodeFile.js';
import { locatePoint } from './support/appDriver.js';
import { expect, test } from './support/fixtures.js';
import { openEditorWithTool } from './support/flows.js';
import { SUBJECT_CENTER, SUBJECT_COLOR, WALL_COLOR, WALL_POINT } from './support/photos.js';
import { getDistance, matchColor } from './support/pixels.js';

async function readLoupeCenter(page) {
  const bitmap = await decodeFile(await page.getByTestId('loupe').screenshot());
  return getPixel(bitmap, Math.floor(bitmap.width / 2), Math.floor(bitmap.height / 2));
}

test('the loupe shows the area under the finger until it lifts', async ({ app, page }) => {
  const canvas = await openEditorWithTool(app, 'Magic Tap');

  await canvas.pressFingers(SUBJECT_CENTER);
  await expect.poll(() => readLoupeCenter(page)).toEqual(matchColor(SUBJECT_COLOR));

  await canvas.moveFingers(WALL_POINT);
  await expect.poll(() => readLoupeCenter(page)).toEqual(matchColor(WALL_COLOR));

  await canvas.liftFingers();
  await expect(page.getByTestId('loupe')).toBeHidden();
});

test('with the offset on, the loupe shows the area above the finger', async ({ app, page }) => {
  const canvas = await openEditorWithTool(app, 'Magic Tap');
  await app.pressControls('Settings', 'Brush offset', 'Close');
  const wallBelowSubject = [160, 195];

  await canvas.pressFingers(wallBelowSubject);

  await expect.poll(() => readLoupeCenter(page)).toEqual(matchColor(SUBJECT_COLOR));
});

test('the loupe moves away from the finger', async ({ app, page }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  const loupe = page.getByTestId('loupe');
  await canvas.pressFingers(SUBJECT_CENTER);
  const initialCenter = await locatePoint(loupe);
  const { width: diameter } = await loupe.boundingBox();

  await app.touchscreen.moveFingers([initialCenter]);

  await expect
    .poll(async () => getDistance(await locatePoint(loupe), initialCenter))
    .toBeGreaterThan(diameter);
});
