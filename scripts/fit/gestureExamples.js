// An example is one gesture on one labeled photo: the engine's `regions` and `prior`, and per
// region the true `subjectFractions` and the `sampleWeights`.

import { BACKGROUND_TRUTH, SUBJECT_TRUTH } from '../../bench/quality/measures.js';
import { MAGIC_BRUSH_REACH_FACTOR } from '../../src/constants/limits.js';
import { BYTES_PER_PIXEL } from '../../src/engine/bitmap.js';
import { cropToLasso, getLassoBounds } from '../../src/engine/lasso.js';
import { getFullRect } from '../../src/engine/rect.js';
import { MIN_KEPT_ALPHA, UNKNOWN } from '../../src/engine/segmentation/cellGrid.js';
import { prepareStroke } from '../../src/engine/segmentation/restoreSubjectPixels.js';
import { prepareAuto } from '../../src/engine/segmentation/segmentSubject.js';
import { tracePathRegion, visitRegionSpans } from '../../src/engine/segmentation/strokePath.js';
import { runJob } from '../replay/runJob.js';
import { runGenerator } from './runGenerator.js';
import { cropPhoto, THIN_PART_TRUTH } from './synthesis/labeledPhoto.js';

// Pixels with any other truth value are left out.
const PIXEL_WEIGHTS = { [BACKGROUND_TRUTH]: 1, [SUBJECT_TRUTH]: 1, [THIN_PART_TRUTH]: 5 };

const isOpaque = ({ data }, index) => data[index * BYTES_PER_PIXEL + 3] >= MIN_KEPT_ALPHA;

/** `cropPath` is a lasso, or null for Skip. `weight` is relative to the other examples. */
export function createAutoExample(photo, cropPath, weight = 1) {
  const source = photo.image;
  const image = cropPath ? cropToLasso(source, cropPath) : source;
  const { truth } = cropPhoto(
    photo,
    cropPath ? getLassoBounds(cropPath, source) : getFullRect(source),
  );
  const { grid, regions, prior } = runGenerator(prepareAuto({ image, source, cropPath }));
  const isInside = (index) => isOpaque(image, index);
  const { subject, background } = sumAreas(truth, isInside);
  // IoU measures errors relative to the subject's area. The lower bound limits tiny subjects.
  const referenceArea = cropPath ? Math.max(subject, background / 3) : (subject + background) / 2;
  const pixelWeight = weight / referenceArea;
  return {
    regions,
    prior,
    ...measureTargets({ image, truth, grid, regions, pixelWeight }, isInside),
  };
}

/** Only the pixels that the Magic Brush formula selects are sampled, since no others can change. */
export function createStrokeExample({ image, truth }, { points, radius }, weight = 1) {
  const previousMask = new Uint8Array(truth.length).fill(255);
  const { grid, regions, prior } = runGenerator(
    prepareStroke({ image, previousMask, points, radius }),
  );
  const isInReach = new Uint8Array(truth.length);
  const reach = runGenerator(tracePathRegion(points, MAGIC_BRUSH_REACH_FACTOR * radius, image));
  visitRegionSpans(reach, image.width, (start, end) => isInReach.fill(1, start, end));
  const { subject, background } = sumAreas(truth, (index) => isInReach[index]);
  const pixelWeight = weight / ((subject + background) / 2);

  const step = { tool: 'magicBrush', size: 2 * radius, points: points.map(({ x, y }) => [x, y]) };
  const cutout = runJob(image, { steps: [step], smartEdges: false });
  const isSelected = (index) => isInReach[index] && !isOpaque(cutout, index);
  return {
    regions,
    prior,
    ...measureTargets({ image, truth, grid, regions, pixelWeight }, isSelected),
  };
}

function sumAreas(truth, isCounted) {
  const areas = { subject: 0, background: 0 };
  for (let index = 0; index < truth.length; index++) {
    if (!isCounted(index)) continue;
    if (truth[index] === BACKGROUND_TRUTH) areas.background++;
    else areas.subject += PIXEL_WEIGHTS[truth[index]] ?? 0;
  }
  return areas;
}

function measureTargets({ image, truth, grid, regions, pixelWeight }, isCounted) {
  const areas = new Float32Array(regions.count);
  const subjectAreas = new Float32Array(regions.count);
  for (let index = 0; index < truth.length; index++) {
    if (!isCounted(index)) continue;
    const column = Math.floor(((index % image.width) - grid.left) / grid.cellSize);
    const row = Math.floor((Math.floor(index / image.width) - grid.top) / grid.cellSize);
    const region = regions.cellRegions[row * grid.width + column];
    if (regions.kinds[region] !== UNKNOWN) continue;
    const area = PIXEL_WEIGHTS[truth[index]] ?? 0;
    areas[region] += area;
    if (truth[index] !== BACKGROUND_TRUTH) subjectAreas[region] += area;
  }
  return {
    subjectFractions: areas.map((area, region) => (area > 0 ? subjectAreas[region] / area : 0)),
    sampleWeights: areas.map((area) => area * pixelWeight),
  };
}
