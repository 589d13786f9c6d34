import { locatePoint } from './support/appDriver.js';
import { expect, test } from './support/fixtures.js';
import { openBackground } from './support/flows.js';
import { WALL_POINT } from './support/photos.js';
import { BLACK, RED } from './support/pixels.js';

const GREEN_SWATCH = { hex: '#3FA66B', color: [63, 166, 107] };

let canvas;
let hexInput;

test.beforeEach(async ({ app, page }) => {
  canvas = await openBackground(app);
  hexInput = page.getByTestId('hex-input');
  await app.pressControls('Color', 'Green');
});

test('the hex field accepts six or three digits, no #, and spaces', async () => {
  for (const [text, expectedColor] of [
    ['#FF0000', RED],
    ['00ff80', [0, 255, 128]],
    ['#f0a', [255, 0, 170]],
    ['  #123456 ', [18, 52, 86]],
  ]) {
    await hexInput.fill(text);
    await canvas.expectColor(WALL_POINT, expectedColor);
  }
});

test('invalid hex text shows a message and changes nothing', async ({ app }) => {
  await hexInput.clear();

  await hexInput.pressSequentially('#123XYZ');

  await expect(app.getText('Use a code like #FF0000')).toBeVisible();
  await canvas.expectColor(WALL_POINT, GREEN_SWATCH.color);
});

test('the swatches and the hex field show the same color', async ({ app }) => {
  await expect(hexInput).toHaveValue(GREEN_SWATCH.hex);

  await hexInput.fill('#000000');

  await expect(app.getControl('Black')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.getControl('Green')).toHaveAttribute('aria-pressed', 'false');
});

test('the picker sets the background and the hex field', async ({ app }) => {
  await app.pressControls('White');
  const picker = app.getControl('Hue and saturation');

  // Hue 180°, saturation 80%.
  await app.touchscreen.pressFingers([await locatePoint(picker, [0.5, 0.2])]);
  await app.touchscreen.liftFingers();

  await expect(hexInput).toHaveValue('#33FFFF');
  await canvas.expectColor(WALL_POINT, [51, 255, 255]);
});

test('the brightness control reaches black', async ({ app }) => {
  await app.setSlider('Brightness', 0);

  await expect(hexInput).toHaveValue('#000000');
  await canvas.expectColor(WALL_POINT, BLACK);
});

test('a cancelled gallery pick keeps the color', async ({ app }) => {
  await app.cancelPick('Gallery');

  await canvas.expectColor(WALL_POINT, GREEN_SWATCH.color);
});
