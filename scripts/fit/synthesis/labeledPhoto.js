// A labeled photo is `{ image, truth }`: an opaque bitmap and one truth value per pixel.

import sharp from 'sharp';
import { readBitmap } from '../../../bench/quality/loadCases.js';
import { BACKGROUND_TRUTH, SUBJECT_TRUTH } from '../../../bench/quality/measures.js';
import { BYTES_PER_PIXEL, createBitmap, cropBitmap } from '../../../src/engine/bitmap.js';
import { tabulateValues } from '../../../src/engine/segmentation/numeric.js';

/** The truth value of subject pixels that `addThinParts` drew. */
export const THIN_PART_TRUTH = 254;

const EDGE_BLUR_SIGMA = 0.75;
const JPEG_QUALITY = 90;

export const isSubjectTruth = (value) => value === SUBJECT_TRUTH || value === THIN_PART_TRUTH;

export function createLabeledPhoto({ photo, truth }) {
  const getTruth = (index) => truth.data[index * BYTES_PER_PIXEL];
  return { image: photo, truth: tabulateValues(photo.width * photo.height, getTruth, Uint8Array) };
}

export function cropPhoto(photo, rect) {
  const image = cropBitmap(photo.image, rect);
  const truth = new Uint8Array(image.width * image.height);
  for (let y = 0; y < image.height; y++) {
    const start = (rect.top + y) * photo.image.width + rect.left;
    truth.set(photo.truth.subarray(start, start + image.width), y * image.width);
  }
  return { image, truth };
}

/** Returns the subject's `pixels`, their `bounds`, and `size`: the geometric mean of its sides. */
export function measureSubject({ image: { width, height }, truth }) {
  const pixels = [];
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isSubjectTruth(truth[y * width + x])) continue;
      pixels.push({ x, y });
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = y + 1;
    }
  }
  const size = Math.sqrt((bounds.right - bounds.left) * (bounds.bottom - bounds.top));
  return { pixels, bounds, size };
}

export function readColor({ width, data }, x, y) {
  const offset = (y * width + x) * BYTES_PER_PIXEL;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Draws an opaque bitmap. `getColor(x, y)` returns red, green and blue, which are clamped. */
export function drawImage({ width, height }, getColor) {
  const image = createBitmap(width, height);
  const channels = new Uint8ClampedArray(image.data.buffer).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) channels.set(getColor(x, y), (y * width + x) * BYTES_PER_PIXEL);
  }
  return image;
}

export function openWithSharp({ width, height, data }) {
  return sharp(data, { raw: { width, height, channels: data.length / (width * height) } });
}

/** Returns the subject's coverage of each pixel, from 0 to 255, after a Gaussian blur. */
export function blurSubjectMask({ image, truth }, sigma) {
  const data = truth.map((value) => (isSubjectTruth(value) ? 255 : 0));
  return openWithSharp({ ...image, data })
    .blur(Math.max(sigma, EDGE_BLUR_SIGMA))
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Returns the subject of `photo` over the bitmap `backdrop`, with JPEG artifacts. */
export async function compositeSubject(photo, backdrop) {
  const coverages = await blurSubjectMask(photo, EDGE_BLUR_SIGMA);
  const data = backdrop.data.map((value, offset) => {
    const alpha = coverages[Math.floor(offset / BYTES_PER_PIXEL)] / 255;
    return Math.round(value + alpha * (photo.image.data[offset] - value));
  });
  const jpeg = await openWithSharp({ ...backdrop, data })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  const truth = photo.truth.map((value) => (isSubjectTruth(value) ? value : BACKGROUND_TRUTH));
  return { image: await readBitmap(jpeg), truth };
}
