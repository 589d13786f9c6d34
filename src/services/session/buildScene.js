import { createPlainScene } from '../../render/scene.js';

/** A side of a cropped image is the photo's frame where the lasso left the photo. */
function findFrameSides(cropPath, workingSize) {
  function findClippedEnds(axis, length) {
    const min = cropPath.reduce((result, point) => Math.min(result, point[axis]), Infinity);
    const max = cropPath.reduce((result, point) => Math.max(result, point[axis]), -Infinity);
    return [min < 0, max > Math.max(0, Math.floor(min)) + length];
  }
  const [left, right] = findClippedEnds('x', workingSize.width);
  const [top, bottom] = findClippedEnds('y', workingSize.height);
  return { left, top, right, bottom };
}

/** Converts the state of a session whose project is cropped to a scene for drawScene. */
export function buildScene({
  cutout,
  cropPath,
  adjustments,
  subjectTransform,
  background,
  backgroundImage,
}) {
  const plainScene = createPlainScene(cutout.subjectTiles);
  return {
    ...plainScene,
    frameSides: cropPath ? findFrameSides(cropPath, cutout.size) : plainScene.frameSides,
    adjustments,
    subjectTransform,
    backgroundColor: background.color,
    backgroundImage,
  };
}
