import { test } from './support/fixtures.js';
import { openEditorWithWallErased } from './support/flows.js';
import { WALL_COLOR, WALL_POINT } from './support/photos.js';
import { BLACK, WHITE } from './support/pixels.js';

test('one button cycles the backdrop through black, white and checkerboard', async ({ app }) => {
  const canvas = await openEditorWithWallErased(app);

  await app.pressControls('View on: checkerboard');
  await canvas.expectColor(WALL_POINT, BLACK);

  await app.pressControls('View on: black');
  await canvas.expectColor([36, 120], WHITE);
  await canvas.expectColor([44, 120], WHITE);

  await app.pressControls('View on: white');
  await canvas.expectCheckerboard(WALL_POINT);
});

test('erased parts show faintly only while Fill is selected', async ({ app }) => {
  const canvas = await openEditorWithWallErased(app);
  const faintWallOnBlack = WALL_COLOR.map((channel) => channel / 4);

  await app.pressControls('View on: checkerboard', 'Fill');
  await canvas.expectColor(WALL_POINT, faintWallOnBlack);

  await app.pressControls('Erase');
  await canvas.expectColor(WALL_POINT, BLACK);
});
