// The photos that the tests pick, as RGBA bitmaps.

import sharp from 'sharp';
import { drawBitmap } from '../../test/support/bitmaps.js';
import { getDistance, TRANSPARENT } from './pixels.js';

export const PHOTO_SIZE = { width: 320, height: 240 };
export const WALL_COLOR = [40, 90, 200];
export const WALL_POINT = [40, 120];
export const SUBJECT_COLOR = [200, 120, 60];
export const SUBJECT_CENTER = [160, 120];
const SUBJECT_RADIUS = 60;
export const BACKGROUND_COLOR = [30, 160, 90];

export function isOnSubject(x, y) {
  return getDistance([x + 0.5, y + 0.5], SUBJECT_CENTER) <= SUBJECT_RADIUS;
}

export function drawPhoto(getColor) {
  return drawBitmap(PHOTO_SIZE.width, PHOTO_SIZE.height, getColor);
}

/** Draws the subject, an orange disc, in front of the colors of `getWallColor(x, y)`. */
function drawSubjectPhoto(getWallColor) {
  return drawPhoto((x, y) => (isOnSubject(x, y) ? SUBJECT_COLOR : getWallColor(x, y)));
}

export function drawPlainPhoto({ width, height }, color) {
  return drawBitmap(width, height, () => color);
}

export const WALL_PHOTO = drawSubjectPhoto(() => WALL_COLOR);
/** The exact result of erasing the wall. */
export const CUTOUT = drawSubjectPhoto(() => TRANSPARENT);
/** The wall's green channel equals the row index. */
export const GRADIENT_PHOTO = drawSubjectPhoto((x, y) => [20, y, 230]);
export const BACKGROUND_PHOTO = drawPlainPhoto({ width: 480, height: 480 }, BACKGROUND_COLOR);

/** Returns the bitmap as a PNG for the file chooser. */
export async function encodePhoto({ width, height, data }) {
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return { name: 'photo.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
}
