import { expect, test } from './support/fixtures.js';
import { openEditorWithTool, openEditorWithWallErased, setEditorSlider } from './support/flows.js';
import {
  drawPhoto,
  GRADIENT_PHOTO,
  isOnSubject,
  SUBJECT_CENTER,
  SUBJECT_COLOR,
  WALL_COLOR,
  WALL_POINT,
} from './support/photos.js';
import { getDistance } from './support/pixels.js';

test('Adjust last tap redoes the tap as the same undo step', async ({ app }) => {
  const canvas = await openEditorWithWallErased(app, GRADIENT_PHOTO);
  await canvas.expectColor([40, 230], [20, 230, 230]);

  await app.setSlider('Adjust last tap', 60);
  await canvas.expectCheckerboard([40, 230]);

  await app.pressControls('Undo');
  await canvas.expectColor(WALL_POINT, [20, 120, 230]);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('another action ends Adjust last tap', async ({ app }) => {
  await openEditorWithWallErased(app);
  await expect(app.getSlider('Adjust last tap')).toBeVisible();

  await app.pressControls('Erase', 'Magic Tap');

  await expect(app.getSlider('Adjust last tap')).toBeHidden();
});

test('the Intensity slider in Settings does not change the mask', async ({ app }) => {
  const canvas = await openEditorWithWallErased(app, GRADIENT_PHOTO);

  await setEditorSlider(app, 'Intensity', 60);

  await canvas.expectColor([40, 230], [20, 230, 230]);
});

test('Magic Tap reaches an enclosed area only with Everywhere on', async ({ app }) => {
  const ringPhoto = drawPhoto((x, y) =>
    isOnSubject(x, y) && getDistance([x, y], SUBJECT_CENTER) > 30 ? SUBJECT_COLOR : WALL_COLOR,
  );
  const canvas = await openEditorWithWallErased(app, ringPhoto);
  await canvas.expectColor(SUBJECT_CENTER, WALL_COLOR);

  await app.pressControls('Undo', 'Everywhere');
  await canvas.tapImage(WALL_POINT);

  await canvas.expectCheckerboard(SUBJECT_CENTER);
  await canvas.expectColor([115, 120], SUBJECT_COLOR);
});

test('Magic Brush erases the wall within its reach and stops at the subject', async ({ app }) => {
  const canvas = await openEditorWithTool(app, 'Magic Brush');

  await canvas.drawStroke([
    [78, 100],
    [78, 140],
  ]);

  await canvas.expectCheckerboard([40, 120]);
  await canvas.expectCheckerboard([93, 120]);
  await canvas.expectColor([103, 120], SUBJECT_COLOR);
  await canvas.expectColor([20, 120], WALL_COLOR);
});
