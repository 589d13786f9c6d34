// Backdrops made of the background of another benchmark case.

import { BACKGROUND_TRUTH } from '../../../bench/quality/measures.js';
import {
  createLabeledPhoto,
  cropPhoto,
  drawImage,
  openWithSharp,
  readColor,
} from './labeledPhoto.js';

const MAX_SUBJECT_FRACTION = 0.01;
const MAX_ATTEMPT_COUNT = 10000;
const GRAIN_PROBABILITY = 0.5;

export async function drawStretchedBackdrop({ width, height }, cutoutCases, random) {
  const patch = pickBackgroundPatch(cutoutCases, { min: 0.35, max: 0.85 }, random);
  const data = await openWithSharp(patch).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  return { width, height, data: new Uint8Array(data) };
}

/** Tiles keep the fine texture that stretching removes. Some backdrops get coarse grain as well. */
export function drawTiledBackdrop(size, cutoutCases, random) {
  const { width, height } = size;
  const patch = pickBackgroundPatch(cutoutCases, { min: 0.28, max: 0.75 }, random);
  const grain = random.getBoolean(GRAIN_PROBABILITY) ? random.getNumber(5, 22) : 0;
  const noise = new Float32Array(width * height).map(() => random.getNumber(-grain, grain));
  return drawImage(size, (x, y) => {
    const offset = noise[(y >> 1) * width + (x >> 1)] + noise[y * width + x] / 2;
    const color = readColor(patch, mirrorIndex(x, patch.width), mirrorIndex(y, patch.height));
    return color.map((value) => value + offset);
  });
}

function mirrorIndex(index, length) {
  const remainder = index % (2 * length);
  return Math.min(remainder, 2 * length - 1 - remainder);
}

/** Each side of the returned bitmap is between `min` and `max` times that of its photo. */
function pickBackgroundPatch(cutoutCases, { min, max }, random) {
  function pickInterval(photoLength) {
    const length = Math.floor(photoLength * random.getNumber(min, max));
    const start = Math.floor(random.getNumber(0, photoLength - length));
    return [start, start + length];
  }

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const photo = createLabeledPhoto(random.pickItem(cutoutCases));
    const [left, right] = pickInterval(photo.image.width);
    const [top, bottom] = pickInterval(photo.image.height);
    const { image, truth } = cropPhoto(photo, { left, top, right, bottom });
    const subjectArea = truth.filter((value) => value !== BACKGROUND_TRUTH).length;
    if (subjectArea <= MAX_SUBJECT_FRACTION * truth.length) return image;
  }
  throw new Error(`cutoutCases yielded no background patch in ${MAX_ATTEMPT_COUNT} attempts`);
}
