import { DEFAULT_EDITOR_SETTINGS } from '../../src/constants/defaults.js';
import { INTENSITY_RANGE, MIN_CROP_AREA } from '../../src/constants/limits.js';
import { createBitmap, getPixelWords } from '../../src/engine/bitmap.js';
import { cropToLasso, getLassoBounds, isLassoValid } from '../../src/engine/lasso.js';
import { createMaskEditor } from '../../src/engine/maskEditor.js';
import { getFullRect } from '../../src/engine/rect.js';

function parsePoints(pairs, fieldName) {
  const isPair = (pair) => Array.isArray(pair) && pair.length === 2 && pair.every(Number.isFinite);
  if (!Array.isArray(pairs) || pairs.length === 0 || !pairs.every(isPair)) {
    throw new TypeError(`${fieldName} must be a non-empty array of [x, y] pairs`);
  }
  return pairs.map(([x, y]) => ({ x, y }));
}

function parseToolOptions(step, job) {
  const {
    tool,
    size = DEFAULT_EDITOR_SETTINGS.brushSize,
    intensity = DEFAULT_EDITOR_SETTINGS.intensity,
    everywhere = false,
  } = step;
  const { smartEdges = DEFAULT_EDITOR_SETTINGS.smartEdges } = job;
  const { min, max } = INTENSITY_RANGE;
  if (!Number.isFinite(size) || size <= 0) throw new RangeError(`size=${size} is not positive`);
  if (!Number.isFinite(intensity) || intensity < min || intensity > max) {
    throw new RangeError(`intensity=${intensity} is not in [${min}, ${max}]`);
  }
  return { tool, size, intensity, everywhere, smartEdges };
}

function applyTool(editor, [firstPoint, ...otherPoints], options) {
  if (options.tool === 'magicTap') {
    editor.applyMagicTap(firstPoint, options);
    return;
  }
  editor.beginStroke(firstPoint, options);
  editor.extendStroke(otherPoints);
  editor.endStroke();
}

function padBitmap(bitmap, { left, top }, { width, height }) {
  const padded = createBitmap(width, height);
  const paddedPixels = getPixelWords(padded);
  const pixels = getPixelWords(bitmap);
  for (let y = 0; y < bitmap.height; y++) {
    const row = pixels.subarray(y * bitmap.width, (y + 1) * bitmap.width);
    paddedPixels.set(row, (top + y) * width + left);
  }
  return padded;
}

/**
 * Applies the `lasso` and `steps` of a replay job to `source`, which is not modified. Returns the
 * subject, padded to the size of `source`.
 */
export function runJob(source, job) {
  const cropPath = job.lasso ? parsePoints(job.lasso, 'lasso') : null;
  if (cropPath && !isLassoValid(cropPath, source)) {
    throw new RangeError(`lasso encloses fewer than ${MIN_CROP_AREA} pixels of the photo`);
  }
  const image = cropPath
    ? cropToLasso(source, cropPath)
    : { ...source, data: new Uint8Array(source.data) };
  const editor = createMaskEditor({ image });
  const bounds = cropPath ? getLassoBounds(cropPath, source) : getFullRect(source);
  const toImagePoint = ({ x, y }) => ({ x: x - bounds.left, y: y - bounds.top });
  for (const step of job.steps ?? []) {
    if (step.tool === 'auto') {
      editor.applyAuto({ source, cropPath });
    } else {
      const points = parsePoints(step.points, 'points').map(toImagePoint);
      applyTool(editor, points, parseToolOptions(step, job));
    }
  }
  editor.finishRefinement();
  return padBitmap(editor.subject, bounds, source);
}
