import { ClipOp, Skia } from '@shopify/react-native-skia';
import { getFullRect } from '../engine/rect.js';
import { LOUPE_RADIUS } from '../utils/loupe.js';
import { getRectSize } from '../utils/size.js';
import { drawCheckerboard } from './checkerboard.js';
import { drawScene, getSceneSize } from './scene.js';

/**
 * Draws scenes on screen, over a checkerboard. `preview` has:
 * - `scenes`: scenes of equal size, bottom first
 * - `viewport`: the mapping from scene pixels to points
 * - `checkerColors`: the two colors shown through transparent pixels
 * - `rect` (optional): the part of the scenes to show
 * - `sampling` (optional): see drawScene
 */
export function drawPreview(canvas, preview) {
  const { scenes, viewport, checkerColors, sampling } = preview;
  const rect = preview.rect ?? getFullRect(getSceneSize(scenes[0]));
  const { width, height } = getRectSize(rect);
  const area = { x: 0, y: 0, width: width * viewport.scale, height: height * viewport.scale };
  canvas.save();
  canvas.translate(viewport.x, viewport.y);
  canvas.clipRect(area, ClipOp.Intersect, false);
  drawCheckerboard(canvas, area, checkerColors);
  canvas.scale(viewport.scale, viewport.scale);
  canvas.translate(-rect.left, -rect.top);
  scenes.forEach((scene) => drawScene(canvas, scene, sampling));
  canvas.restore();
}

/** Draws the area of `preview` around the canvas point `target`, magnified, in a circle. */
export function drawLoupe(canvas, preview, { center, target, magnification, fillColor }) {
  const diameter = 2 * LOUPE_RADIUS;
  const bounds = { x: -LOUPE_RADIUS, y: -LOUPE_RADIUS, width: diameter, height: diameter };
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.clipRRect({ rect: bounds, rx: LOUPE_RADIUS, ry: LOUPE_RADIUS }, ClipOp.Intersect, true);
  canvas.drawColor(Skia.Color(fillColor));
  canvas.scale(magnification, magnification);
  canvas.translate(-target.x, -target.y);
  drawPreview(canvas, preview);
  canvas.restore();
}
