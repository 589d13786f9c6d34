// Plain per-pixel definitions of the tools. Each returns a new mask or bitmap.

import { getBrushRadii } from '../../../src/engine/brushStroke.js';
import { clamp } from '../../../src/utils/clamp.js';
import { drawBitmap, getPixel } from '../../support/bitmaps.js';

const EPSILON = 1e-9;

function getSegments(points) {
  return points.map((end, index) => [points[Math.max(index - 1, 0)], end]);
}

function interpolatePoint(start, end, numerator, denominator = 1) {
  return {
    x: start.x + ((end.x - start.x) * numerator) / denominator,
    y: start.y + ((end.y - start.y) * numerator) / denominator,
  };
}

/** Returns the distance from the center of pixel (x, y) to the polyline `points`. */
export function getPathDistance(points, x, y) {
  const distances = getSegments(points).map(([start, end]) => {
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const projection = (x + 0.5 - start.x) * deltaX + (y + 0.5 - start.y) * deltaY;
    const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
    const nearest = interpolatePoint(start, end, fraction);
    return Math.hypot(x + 0.5 - nearest.x, y + 0.5 - nearest.y);
  });
  return Math.min(...distances);
}

function isSimilarColor(first, second, intensity) {
  const squaredDistance =
    (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2;
  return squaredDistance ** 0.5 <= 10 + intensity * 2.2 + EPSILON;
}

function isVisible(image, x, y) {
  return x >= 0 && x < image.width && y >= 0 && y < image.height && getPixel(image, x, y)[3] > 0;
}

export function mapMask({ image, mask }, getValue) {
  return mask.map((value, index) =>
    getValue(value, index % image.width, Math.floor(index / image.width)),
  );
}

export function paintReferenceBrush(scene, points, { tool, size }) {
  const { solidRadius, outerRadius } = getBrushRadii({ tool, size });
  return mapMask(scene, (value, x, y) => {
    const distance = clamp(getPathDistance(points, x, y), solidRadius, outerRadius);
    const position = (distance ** 2 - solidRadius ** 2) / (outerRadius ** 2 - solidRadius ** 2);
    const falloff = Math.round(255 * position ** 2 * (3 - 2 * position));
    return tool === 'erase' ? Math.min(value, falloff) : Math.max(value, 255 - falloff);
  });
}

export function applyReferenceTap({ image, mask }, point, { intensity, everywhere }) {
  const result = mask.slice();
  const isKept = (x, y) => isVisible(image, x, y) && result[y * image.width + x] > 0;
  const seed = [Math.floor(point.x), Math.floor(point.y)];
  if (!isKept(...seed)) return result;
  const isMatch = (x, y) =>
    isKept(x, y) && isSimilarColor(getPixel(image, x, y), getPixel(image, ...seed), intensity);
  if (everywhere) return mapMask({ image, mask }, (value, x, y) => (isMatch(x, y) ? 0 : value));
  const queue = [seed];
  for (const [x, y] of queue) {
    if (!isMatch(x, y)) continue;
    result[y * image.width + x] = 0;
    queue.push([x - 1, y], [x + 1, y], [x, y - 1], [x, y + 1]);
  }
  return result;
}

export function applyReferenceMagicBrush(scene, points, { size, intensity }) {
  const seedColors = getSegments(points)
    .flatMap(([start, end]) => {
      const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)) || 1;
      return Array.from({ length: stepCount + 1 }, (_, step) =>
        interpolatePoint(start, end, step, stepCount),
      );
    })
    .map(({ x, y }) => [Math.floor(x), Math.floor(y)])
    .filter(([x, y]) => isVisible(scene.image, x, y))
    .map(([x, y]) => getPixel(scene.image, x, y));
  return mapMask(scene, (value, x, y) => {
    const color = getPixel(scene.image, x, y);
    const isSelected =
      isVisible(scene.image, x, y) &&
      getPathDistance(points, x, y) <= 3 * (size / 2) + EPSILON &&
      seedColors.some((seedColor) => isSimilarColor(color, seedColor, intensity));
    return isSelected ? 0 : value;
  });
}

/** Returns the subject without decontaminated colors. */
export function composeReferenceSubject({ image, mask }) {
  return drawBitmap(image.width, image.height, (x, y) => {
    const [red, green, blue, imageAlpha] = getPixel(image, x, y);
    const alpha = Math.round((imageAlpha * mask[y * image.width + x]) / 255);
    return alpha === 0 ? [0, 0, 0, 0] : [red, green, blue, alpha];
  });
}
