// The tuning photos are cluttered and their gestures are regular. Each therefore also yields
// composites and irregular gestures, which stand for the photos that users bring.

import { getConvexHull } from '../../src/engine/segmentation/polygons.js';
import { createAutoExample, createStrokeExample } from './gestureExamples.js';
import { drawLasso, drawStroke, pickFrame } from './synthesis/gestures.js';
import { compositeSubject, createLabeledPhoto, cropPhoto } from './synthesis/labeledPhoto.js';
import { drawStretchedBackdrop, drawTiledBackdrop } from './synthesis/photoBackdrops.js';
import { drawPlainBackdrop } from './synthesis/plainBackdrop.js';
import { addThinParts, smoothSubject } from './synthesis/subjects.js';

// Example weights. Skip is meant for plain backdrops, so clutter counts little there.
const PLAIN_WEIGHT = 1.4;
const CLUTTERED_FRAME_WEIGHT = 0.3;

const THIN_PART_PROBABILITY = 0.5;
const CASE_STROKE_RADIUS = 10;
// Ranges of the distance from a stroke to the subject, in brush radii.
const STROKE_DISTANCE_RANGES = [
  { min: 0.55, max: 2.6 },
  { min: 3.3, max: Infinity },
];

const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));

/** Returns the examples of one benchmark case, by model. `otherCases` supply backdrops. */
export async function createTrainingExamples(cutoutCase, otherCases, random) {
  const photos = await createPhotoVariants(cutoutCase, otherCases, random);
  return {
    lasso: createLassoExamples(photos, cutoutCase.lassos, random),
    frame: createFrameExamples(photos, random),
    stroke: createStrokeExamples(photos, cutoutCase.strokes, random),
  };
}

async function createPhotoVariants(cutoutCase, otherCases, random) {
  const original = createLabeledPhoto(cutoutCase);
  const product = random.getBoolean(THIN_PART_PROBABILITY)
    ? addThinParts(original, random)
    : original;
  const smoothed = await smoothSubject(original, random);
  return {
    original,
    pasted: await compositeSubject(
      original,
      await drawStretchedBackdrop(original.image, otherCases, random),
    ),
    plain: await compositeSubject(product, await drawPlainBackdrop(product, random)),
    smooth: await compositeSubject(smoothed, drawTiledBackdrop(original.image, otherCases, random)),
  };
}

function createLassoExamples({ original, pasted, plain, smooth }, lassos, random) {
  const pickCaseLasso = () => toPoints(random.pickItem([lassos.loose, lassos.tight, lassos.wide]));
  const drawOutline = (photo, min, max) => drawLasso(photo, random.getNumber(min, max), random);
  return [
    ...Object.values(lassos).map((pairs) => createAutoExample(original, toPoints(pairs))),
    createAutoExample(original, drawOutline(original, 0.06, 0.22)),
    createAutoExample(pasted, pickCaseLasso()),
    createAutoExample(pasted, drawOutline(pasted, 0.05, 0.2)),
    createAutoExample(pasted, getConvexHull(drawOutline(pasted, 0.04, 0.15))),
    createAutoExample(plain, drawOutline(plain, 0.05, 0.2), PLAIN_WEIGHT),
    createAutoExample(plain, getConvexHull(drawOutline(plain, 0.05, 0.3)), PLAIN_WEIGHT),
    createAutoExample(smooth, pickCaseLasso()),
    createAutoExample(smooth, getConvexHull(drawOutline(smooth, 0.04, 0.15))),
  ];
}

function createFrameExamples({ original, plain }, random) {
  const frame = pickFrame(original, random);
  return [
    createAutoExample(cropPhoto(original, frame), null, CLUTTERED_FRAME_WEIGHT),
    createAutoExample(cropPhoto(plain, frame), null, PLAIN_WEIGHT),
  ];
}

function createStrokeExamples({ original, pasted, plain, smooth }, strokes, random) {
  const caseStrokes = Object.values(strokes).map((pairs) => ({
    points: toPoints(pairs),
    radius: CASE_STROKE_RADIUS,
  }));
  const drawStrokes = (photo) =>
    STROKE_DISTANCE_RANGES.map((range) => drawStroke(photo, range, random)).filter(Boolean);
  const createExamples = (photo, photoStrokes, weight) =>
    photoStrokes.map((stroke) => createStrokeExample(photo, stroke, weight));
  return [
    ...createExamples(original, [...caseStrokes, ...drawStrokes(original)]),
    ...createExamples(pasted, [random.pickItem(caseStrokes), ...drawStrokes(pasted)]),
    ...createExamples(plain, [random.pickItem(caseStrokes), ...drawStrokes(plain)], PLAIN_WEIGHT),
    ...createExamples(smooth, caseStrokes),
  ];
}
