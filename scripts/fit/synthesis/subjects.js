import { readBitmap } from '../../../bench/quality/loadCases.js';
import { BYTES_PER_PIXEL } from '../../../src/engine/bitmap.js';
import { tracePathRegion, visitRegionSpans } from '../../../src/engine/segmentation/strokePath.js';
import { runGenerator } from '../runGenerator.js';
import { movePoint, readPlane } from './geometry.js';
import {
  drawImage,
  isSubjectTruth,
  measureSubject,
  openWithSharp,
  readColor,
  THIN_PART_TRUTH,
} from './labeledPhoto.js';

const MIN_PART_RADIUS = 0.9;

/** Returns `photo` with little texture: blurred, faded to the subject's mean color and tinted. */
export async function smoothSubject(photo, random) {
  const blurred = await readBitmap(
    await openWithSharp(photo.image).blur(random.getNumber(1.5, 5)).png().toBuffer(),
  );
  const colors = measureSubject(photo).pixels.map(({ x, y }) => readColor(blurred, x, y));
  const fade = random.getNumber(0.2, 0.7);
  const offsets = random.getChannels(-25, 25).map((tint, channel) => {
    const mean = colors.reduce((sum, color) => sum + color[channel], 0) / colors.length;
    return fade * mean + tint;
  });
  const fadeChannel = (value, channel) =>
    (1 - fade) * value + offsets[channel] + random.getNumber(-2, 2);
  return {
    ...photo,
    image: drawImage(blurred, (x, y) => readColor(blurred, x, y).map(fadeChannel)),
  };
}

/** Returns `photo` with a ring (a handle) and two arcs (cables) attached to the subject. */
export function addThinParts(photo, random) {
  const { pixels, size } = measureSubject(photo);
  const ringRadius = size * random.getNumber(0.06, 0.16);
  const ring = {
    curvature: 1 / ringRadius,
    length: 2 * Math.PI * ringRadius,
    radius: size * random.getNumber(0.004, 0.025),
  };
  const createArc = () => ({
    curvature: random.getNumber(-1, 1) / size,
    length: size * random.getNumber(0.15, 0.4),
    radius: size * random.getNumber(0.004, 0.01),
  });
  const result = {
    image: { ...photo.image, data: photo.image.data.slice() },
    truth: photo.truth.slice(),
  };
  for (const part of [ring, createArc(), createArc()]) {
    const origin = random.pickItem(pixels);
    const angle = random.getAngle();
    const points = traceArc(findOutlinePoint(photo, origin, angle), angle, part);
    const color = readColor(photo.image, origin.x, origin.y);
    paintPart(result, points, Math.max(MIN_PART_RADIUS, part.radius), color);
  }
  return result;
}

function findOutlinePoint({ image, truth }, origin, angle) {
  let point = origin;
  while (isSubjectTruth(readPlane(truth, image, point))) point = movePoint(point, angle, 1);
  return point;
}

function traceArc(start, startAngle, { curvature, length }) {
  const points = [start];
  for (let distance = 0; distance < length; distance++) {
    points.push(movePoint(points.at(-1), startAngle + curvature * distance, 1));
  }
  return points;
}

function paintPart({ image, truth }, points, radius, color) {
  function visitBackgroundPixels(pathRadius, visitPixel) {
    const region = runGenerator(tracePathRegion(points, pathRadius, image));
    visitRegionSpans(region, image.width, (start, end) => {
      for (let index = start; index < end; index++) {
        if (!isSubjectTruth(truth[index])) visitPixel(index);
      }
    });
  }

  // The color extends under the soft edge of the composite.
  visitBackgroundPixels(radius + 1, (index) => image.data.set(color, index * BYTES_PER_PIXEL));
  visitBackgroundPixels(radius, (index) => {
    truth[index] = THIN_PART_TRUTH;
  });
}
