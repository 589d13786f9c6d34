// The single description of how a result looks. Previews, the loupe, thumbnails and exports all
// call drawScene. A scene has:
// - `subject`: a tiled image
// - `frameSides`: `{ left, top, right, bottom }`, true where the subject ends at the photo's frame
// - `adjustments` and `subjectTransform`, as in the project record
// - `backgroundColor` (hex string) or `backgroundImage` (Skia image); both null for no background

import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { DEFAULT_ADJUSTMENTS, DEFAULT_SUBJECT_TRANSFORM } from '../constants/defaults.js';
import { getFitScale } from '../utils/size.js';
import { createAdjustmentFilter } from './colorAdjustments.js';
import { createFeatherFilter } from './featherFilter.js';
import { withResources } from './withResources.js';

const ALL_SIDES = { left: true, top: true, right: true, bottom: true };
/** Subject pixels drawn beyond a frame side; more than the reach of the largest feather. */
const OVERSCAN = 32;

export const NO_BACKGROUND = { backgroundColor: null, backgroundImage: null };

/** Returns a scene that shows `subject` unchanged, with no background. */
export function createPlainScene(subject) {
  return {
    subject,
    frameSides: ALL_SIDES,
    adjustments: DEFAULT_ADJUSTMENTS,
    subjectTransform: DEFAULT_SUBJECT_TRANSFORM,
    ...NO_BACKGROUND,
  };
}

export function getSceneSize({ subject, backgroundImage }) {
  return backgroundImage
    ? { width: backgroundImage.width(), height: backgroundImage.height() }
    : { width: subject.width, height: subject.height };
}

/** Moves the canvas to the subject's coordinates and clips it to the subject, anti-aliased. */
function applySubjectTransform(canvas, scene) {
  const { subject, subjectTransform } = scene;
  const { width, height } = subject;
  const sceneSize = getSceneSize(scene);
  const scale = getFitScale(subject, sceneSize) * subjectTransform.scale;
  canvas.translate(subjectTransform.x * sceneSize.width, subjectTransform.y * sceneSize.height);
  canvas.rotate((subjectTransform.rotation * 180) / Math.PI, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-width / 2, -height / 2);
  canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, true);
}

function drawSubject(canvas, { subject, frameSides, adjustments }, sampling) {
  const { width, height } = subject;
  const isFeathered = adjustments.smooth > 0;
  // Overscan hides a side from the feather, and lets the clip anti-alias it.
  const overscanSides = isFeathered ? frameSides : ALL_SIDES;
  const extent = {
    left: overscanSides.left ? -OVERSCAN : 0,
    top: overscanSides.top ? -OVERSCAN : 0,
    right: overscanSides.right ? width + OVERSCAN : width,
    bottom: overscanSides.bottom ? height + OVERSCAN : height,
  };

  withResources((track) => {
    const tilePaint = track(Skia.Paint());
    tilePaint.setColorFilter(createAdjustmentFilter(adjustments, track));
    if (isFeathered) {
      const layerPaint = track(Skia.Paint());
      layerPaint.setImageFilter(createFeatherFilter(adjustments.smooth, track));
      layerPaint.setAlphaf(adjustments.opacity / 100);
      canvas.saveLayer(layerPaint);
    } else {
      tilePaint.setAlphaf(adjustments.opacity / 100);
    }
    subject.draw(canvas, tilePaint, { extent, sampling });
  });
}

/** Draws `scene` in its own pixel coordinates. `sampling` is 'linear' or 'nearest'. */
export function drawScene(canvas, scene, sampling = 'linear') {
  const sceneRect = { x: 0, y: 0, ...getSceneSize(scene) };
  const saveCount = canvas.save();
  canvas.clipRect(sceneRect, ClipOp.Intersect, false);
  if (scene.backgroundColor) canvas.drawColor(Skia.Color(scene.backgroundColor));
  if (scene.backgroundImage) {
    canvas.drawImageOptions(scene.backgroundImage, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    applySubjectTransform(canvas, scene);
  }
  drawSubject(canvas, scene, sampling);
  canvas.restoreToCount(saveCount);
}
