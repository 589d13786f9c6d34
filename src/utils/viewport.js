// A camera is `{ zoom, panX, panY }`: the magnification relative to the fitted image, and the
// offset of the image center from the canvas center in points.
// A viewport is `{ scale, x, y }`: canvas point = image point × scale + (x, y).

import { ZOOM_RANGE } from '../constants/limits.js';
import { clamp } from './clamp.js';
import { getFitScale } from './size.js';

export const FIT_CAMERA = { zoom: 1, panX: 0, panY: 0 };

export function getViewport(imageSize, canvasSize, camera = FIT_CAMERA) {
  const scale = getFitScale(imageSize, canvasSize) * camera.zoom;
  return {
    scale,
    x: (canvasSize.width - imageSize.width * scale) / 2 + camera.panX,
    y: (canvasSize.height - imageSize.height * scale) / 2 + camera.panY,
  };
}

export function toCanvasPoint(viewport, imagePoint) {
  return {
    x: imagePoint.x * viewport.scale + viewport.x,
    y: imagePoint.y * viewport.scale + viewport.y,
  };
}

export function toImagePoint(viewport, canvasPoint) {
  return {
    x: (canvasPoint.x - viewport.x) / viewport.scale,
    y: (canvasPoint.y - viewport.y) / viewport.scale,
  };
}

/** Returns the camera that keeps the image point under `pinch.startCenter` under `pinch.center`. */
export function applyPinchToCamera(startCamera, pinch, { imageSize, canvasSize }) {
  const zoom = clamp(startCamera.zoom * pinch.scale, ZOOM_RANGE.min, ZOOM_RANGE.max);
  const anchor = toImagePoint(getViewport(imageSize, canvasSize, startCamera), pinch.startCenter);
  const centered = getViewport(imageSize, canvasSize, { ...FIT_CAMERA, zoom });

  function getPan(axis, dimension) {
    // The limit is 0 at zoom 1, and never lets an image edge pass the canvas center.
    const limit = Math.min(
      (zoom - 1) * canvasSize[dimension],
      (imageSize[dimension] * centered.scale) / 2,
    );
    const pan = pinch.center[axis] - anchor[axis] * centered.scale - centered[axis];
    return clamp(pan, -limit, limit);
  }

  return { zoom, panX: getPan('x', 'width'), panY: getPan('y', 'height') };
}
