// Steps from Home to each screen. An `open…` function returns that screen's canvas driver.

import { createCanvasDriver } from './canvasDriver.js';
import { BACKGROUND_PHOTO, SUBJECT_CENTER, WALL_PHOTO, WALL_POINT } from './photos.js';

export const LASSO_RADIUS = 90;
const LASSO_POINT_COUNT = 12;

/** A loose loop around the subject. */
export const LASSO = Array.from({ length: LASSO_POINT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / LASSO_POINT_COUNT;
  const [centerX, centerY] = SUBJECT_CENTER;
  return [centerX + LASSO_RADIUS * Math.cos(angle), centerY + LASSO_RADIUS * Math.sin(angle)];
});

/** Returns a pinch that scales by `scale` about `center` and moves `center` to `target`. */
export function createPinch({ scale, center = SUBJECT_CENTER, target = center }) {
  const startOffset = Math.min(100, 100 / scale);
  const spreadFingers = ([x, y], offset) => [
    [x - offset, y],
    [x + offset, y],
  ];
  return {
    from: spreadFingers(center, startOffset),
    to: spreadFingers(target, startOffset * scale),
  };
}

export async function openCrop(app, photo = WALL_PHOTO) {
  await app.pickPhoto('Gallery', photo);
  await app.waitForElement(app.getHeading('Crop'));
  return createCanvasDriver(app, photo);
}

export async function openEditor(app, photo = WALL_PHOTO) {
  const canvas = await openCrop(app, photo);
  await app.pressControls('Skip');
  return canvas;
}

export async function openEditorWithTool(app, toolName, photo = WALL_PHOTO) {
  const canvas = await openEditor(app, photo);
  await app.pressControls(toolName);
  return canvas;
}

/** The cropped image is the bounding box of LASSO. */
export async function openEditorWithLasso(app) {
  const cropCanvas = await openCrop(app);
  await cropCanvas.drawStroke(LASSO);
  await app.pressControls('Apply');
  return createCanvasDriver(app, { width: 2 * LASSO_RADIUS, height: 2 * LASSO_RADIUS });
}

export async function openEditorWithWallErased(app, photo = WALL_PHOTO) {
  const canvas = await openEditorWithTool(app, 'Magic Tap', photo);
  await canvas.tapImage(WALL_POINT);
  await canvas.expectCheckerboard(WALL_POINT);
  return canvas;
}

export async function openBackground(app, photo = WALL_PHOTO) {
  const canvas = await openEditorWithWallErased(app, photo);
  await app.pressControls('Next');
  return canvas;
}

export async function pickBackgroundPhoto(app, backgroundPhoto = BACKGROUND_PHOTO) {
  await app.pickPhoto('Gallery', backgroundPhoto);
  await app.waitForElement(app.getControl('Reset position'));
  return createCanvasDriver(app, backgroundPhoto);
}

export async function openBackgroundWithPhoto(app, photo = WALL_PHOTO) {
  await openBackground(app, photo);
  return pickBackgroundPhoto(app);
}

export async function openExport(app) {
  const canvas = await openBackground(app);
  await app.pressControls('Next');
  return canvas;
}

export async function setEditorSlider(app, name, value) {
  await app.pressControls('Settings');
  await app.setSlider(name, value);
  await app.pressControls('Close');
}
