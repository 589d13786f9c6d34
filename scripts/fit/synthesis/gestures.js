import { getFullRect, intersectRects } from '../../../src/engine/rect.js';
import { computeChamferDistances } from '../../../src/engine/segmentation/chamferDistances.js';
import { getConvexHull, getPolygonArea } from '../../../src/engine/segmentation/polygons.js';
import { createWaveField } from '../random.js';
import { runGenerator } from '../runGenerator.js';
import { addPoints, movePoint, readPlane, traceOutline } from './geometry.js';
import { measureSubject } from './labeledPhoto.js';

// Lengths are in pixels.
const MIN_LASSO_MARGIN = 3;
const MAX_LASSO_MARGIN = 50;
// Bounds the distance from the subject to a lasso, which may leave the photo.
const LASSO_PADDING = 120;
const LASSO_POINT_SPACING = 8;
// An outline that encloses less of the dilated subject has missed a separate part.
const MIN_ENCLOSED_FRACTION = 0.95;

const STROKE_POINT_SPACING = 4;
const MIN_STROKE_POINT_COUNT = 8;
const MAX_STROKE_ATTEMPT_COUNT = 20000;
const MAX_STEP_ATTEMPT_COUNT = 300;

const CROPPED_SUBJECT_PROBABILITY = 0.4;

/** Returns each pixel's distance to `pixels`, on a plane with `padding` added to each side. */
function measureDistances(pixels, imageSize, padding) {
  const width = imageSize.width + 2 * padding;
  const height = imageSize.height + 2 * padding;
  const kinds = new Uint8Array(width * height);
  for (const { x, y } of pixels) kinds[(y + padding) * width + x + padding] = 1;
  const distances = runGenerator(computeChamferDistances({ width, height, kinds }, 1));
  return { distances, size: { width, height } };
}

/** Returns a lasso whose margin varies around `marginFraction` of the subject's size. */
export function drawLasso(photo, marginFraction, random) {
  const { pixels } = measureSubject(photo);
  const subjectSize = Math.sqrt(pixels.length);
  const margin = Math.min(MAX_LASSO_MARGIN, MIN_LASSO_MARGIN + marginFraction * subjectSize);
  const unevenness = random.getNumber(0.16, 0.44);
  const getWave = createWaveField(random, 4 / subjectSize);
  const { distances, size } = measureDistances(pixels, photo.image, LASSO_PADDING);
  const isEnclosed = new Uint8Array(distances.length);
  const enclosedPixels = [];
  distances.forEach((distance, index) => {
    const x = index % size.width;
    const y = Math.floor(index / size.width);
    if (distance < LASSO_PADDING && distance < margin * Math.exp(unevenness * getWave(x, y))) {
      isEnclosed[index] = 1;
      enclosedPixels.push({ x, y });
    }
  });
  const outline = traceOutline(isEnclosed, size).filter(
    (_, index) => index % LASSO_POINT_SPACING === 0,
  );
  const isComplete = getPolygonArea(outline) >= MIN_ENCLOSED_FRACTION * enclosedPixels.length;
  const lasso = isComplete ? outline : getConvexHull(enclosedPixels);
  return lasso.map((point) => addPoints(point, { x: -LASSO_PADDING, y: -LASSO_PADDING }));
}

/**
 * Returns a random stroke, `{ points, radius }`, that stays between `min` and `max` brush radii
 * from the subject, or null if the photo has no room for one.
 */
export function drawStroke(photo, { min, max }, random) {
  const { distances, size } = measureDistances(measureSubject(photo).pixels, photo.image, 1);
  const radius = Math.floor(random.getNumber(10, 28));

  function isAllowed(point) {
    const { x, y } = point;
    if (x < 0 || y < 0 || x >= photo.image.width || y >= photo.image.height) return false;
    const distance = readPlane(distances, size, addPoints(point, { x: 1, y: 1 }));
    return distance > min * radius && distance < max * radius;
  }

  for (let attempt = 0; attempt < MAX_STROKE_ATTEMPT_COUNT; attempt++) {
    const start = { x: random.getNumber(0, size.width), y: random.getNumber(0, size.height) };
    const points = isAllowed(start) ? traceRandomWalk(start, isAllowed, random) : [];
    if (points.length >= MIN_STROKE_POINT_COUNT) return { points, radius };
  }
  return null;
}

function traceRandomWalk(start, isAllowed, random) {
  const points = [start];
  const maxPointCount = random.getNumber(10, 45);
  let angle = random.getAngle();
  for (let attempt = 0; attempt < MAX_STEP_ATTEMPT_COUNT; attempt++) {
    angle += random.getNumber(-0.2, 0.2);
    const point = movePoint(points.at(-1), angle, STROKE_POINT_SPACING);
    if (isAllowed(point)) points.push(point);
    else angle += random.getNumber(-1, 1);
    if (points.length >= maxPointCount) break;
  }
  return points;
}

/** Returns a rect around the subject. Some cut off its lower part, as a portrait does. */
export function pickFrame(photo, random) {
  const { left, top, right, bottom } = measureSubject(photo).bounds;
  const longSide = Math.max(right - left, bottom - top);
  const pickMargin = () => Math.floor(longSide * random.getNumber(0.06, 0.4));
  const bottomMargin = random.getBoolean(CROPPED_SUBJECT_PROBABILITY)
    ? -Math.floor((bottom - top) * random.getNumber(0.1, 0.4))
    : pickMargin();
  const frame = {
    left: left - pickMargin(),
    top: top - pickMargin(),
    right: right + pickMargin(),
    bottom: bottom + bottomMargin,
  };
  return intersectRects(frame, getFullRect(photo.image));
}
