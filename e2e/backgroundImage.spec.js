import { readFile } from 'node:fs/promises';
import { getPixel } from '../test/support/bitmaps.js';
import { decodeFile } from '../test/support/decodeFile.js';
import { expect, test } from './support/fixtures.js';
import { openBackground, openBackgroundWithPhoto } from './support/flows.js';
import {
  BACKGROUND_COLOR,
  drawPhoto,
  isOnSubject,
  SUBJECT_COLOR,
  WALL_COLOR,
} from './support/photos.js';
import { getDistance, matchColor, measureColorRegion, RED } from './support/pixels.js';

const BACKGROUND_CENTER = [240, 240];

test('a bundled background is exported at its own size behind the subject', async ({ app }) => {
  const artworkUrl = new URL('../assets/backgrounds/sky.jpg', import.meta.url);
  const artwork = await decodeFile(await readFile(artworkUrl));
  await openBackground(app);

  await app.pressControls('Bundled', 'Sky', 'Next');

  const { bitmap } = await app.saveToPhotos();
  expect([bitmap.width, bitmap.height]).toEqual([artwork.width, artwork.height]);
  expect(getPixel(bitmap, 100, 100)).toEqual(matchColor(getPixel(artwork, 100, 100)));
  expect(getPixel(bitmap, bitmap.width / 2, bitmap.height / 2)).toEqual(matchColor(SUBJECT_COLOR));
});

test('a moved, scaled and rotated subject is exported where the preview shows it', async ({
  app,
}) => {
  // The marker makes the rotation of the round subject measurable.
  const markedPhoto = drawPhoto((x, y) => {
    if (getDistance([x + 0.5, y + 0.5], [200, 120]) < 14) return RED;
    return isOnSubject(x, y) ? SUBJECT_COLOR : WALL_COLOR;
  });
  const canvas = await openBackgroundWithPhoto(app, markedPhoto);
  const markerTarget = [190, 340];

  // One finger starts on the subject's center and the other on the marker.
  await canvas.pinchImage({
    from: [BACKGROUND_CENTER, [300, 240]],
    to: [[160, 305], markerTarget],
  });
  const preview = await canvas.captureBitmap();
  const { box, toPagePoint } = await canvas.measureLayout();
  await app.pressControls('Next', 'PNG');
  const { bitmap } = await app.saveToPhotos();

  expect(getDistance(measureColorRegion(bitmap, RED).centroid, markerTarget)).toBeLessThan(1);
  for (const color of [RED, SUBJECT_COLOR]) {
    const [x, y] = measureColorRegion(preview, color).centroid;
    const exportedPoint = toPagePoint(measureColorRegion(bitmap, color).centroid);
    expect(getDistance(exportedPoint, [box.x + x, box.y + y])).toBeLessThan(1);
  }
});

test('the subject cannot be dragged off the background', async ({ app }) => {
  const canvas = await openBackgroundWithPhoto(app);

  await canvas.drawStroke([
    [10, 240],
    [470, 240],
  ]);

  await canvas.expectColor([470, 240], SUBJECT_COLOR);
});

test('returning to the Gallery tab brings its photo back', async ({ app }) => {
  const canvas = await openBackgroundWithPhoto(app);

  await app.pressControls('Color', 'Gallery');

  await canvas.expectColor([10, 10], BACKGROUND_COLOR);
});

test('Reset position puts the subject back', async ({ app }) => {
  const canvas = await openBackgroundWithPhoto(app);
  await canvas.drawStroke([BACKGROUND_CENTER, [100, 100]]);
  await canvas.expectColor(BACKGROUND_CENTER, BACKGROUND_COLOR);

  await app.pressControls('Reset position');

  await canvas.expectColor(BACKGROUND_CENTER, SUBJECT_COLOR);
  await canvas.expectColor([100, 100], BACKGROUND_COLOR);
});

test('JPEG is preselected over a photo, and not offered after going back to None', async ({
  app,
}) => {
  await openBackgroundWithPhoto(app);

  await app.pressControls('Next');
  await expect(app.getControl('JPEG')).toBeChecked();

  await app.pressControls('Back', 'None', 'Next');
  await expect(app.getControl('PNG')).toBeChecked();
  await expect(app.getControl('JPEG')).toBeHidden();
});
