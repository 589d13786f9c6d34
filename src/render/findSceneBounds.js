import { findVisibleBounds } from '../engine/subjectBounds.js';
import { rasterizeScene } from './rasterizeScene.js';
import { NO_BACKGROUND } from './scene.js';

/** Returns the rect of the subject's pixels that stay visible after adjustments, or null. */
export function findSceneBounds(scene) {
  const { opacity, smooth } = scene.adjustments;
  if (opacity === 0) return null;
  // The feather removes lines and specks that are thinner than its radius.
  return findVisibleBounds(
    smooth > 0 ? rasterizeScene({ ...scene, ...NO_BACKGROUND }) : scene.subject.getBitmap(),
  );
}
