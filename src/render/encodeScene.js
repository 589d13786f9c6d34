import { DEFAULT_ADJUSTMENTS } from '../constants/defaults.js';
import { PHOTO_COLORS } from '../constants/theme.js';
import { cropBitmap } from '../engine/bitmap.js';
import { hasSameFields } from '../utils/hasSameFields.js';
import { encodeBitmap } from './codecs.js';
import { rasterizeScene } from './rasterizeScene.js';

function showsSubjectUnchanged({ adjustments, backgroundColor, backgroundImage }) {
  return hasSameFields(adjustments, DEFAULT_ADJUSTMENTS) && !backgroundColor && !backgroundImage;
}

/**
 * Encodes `scene` at its own size. `format` is 'png' or 'jpeg'. `trimRect`, if not null, is the
 * part of a PNG to keep.
 */
export function encodeScene(scene, { format, trimRect }) {
  if (format === 'jpeg') {
    const flattened = rasterizeScene(scene, { baseColor: PHOTO_COLORS.white });
    return encodeBitmap(flattened, format);
  }
  // A phone's surfaces premultiply, so the lossless case must bypass rasterization.
  const bitmap = showsSubjectUnchanged(scene) ? scene.subject.getBitmap() : rasterizeScene(scene);
  return encodeBitmap(trimRect ? cropBitmap(bitmap, trimRect) : bitmap);
}
