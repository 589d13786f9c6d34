import { clamp } from '../utils/clamp.js';
import { createCapsule } from './capsule.js';
import { createTileSet } from './tileSet.js';

// The soft edge of the default brush is 3 pt on screen, or 16 px of the largest image at 1× zoom.
// Larger brushes keep that width, which bounds their per-pixel work.
const FEATHER_RATIO = 0.15;
const FEATHER_RANGE = { min: 1, max: 16 };

// No point is farther than this from the center of its pixel, so any brush fully covers the pixels
// under its center line.
const MIN_SOLID_RADIUS = Math.SQRT1_2;
const MIN_RING_RADIUS = 1;

/**
 * Returns the radii between which a brush fades out. Erase fades inside the cursor ring and Fill
 * outside it, so that Fill along the same path undoes an Erase completely.
 */
export function getBrushRadii({ tool, size }) {
  const ringRadius = Math.max(size / 2, MIN_RING_RADIUS);
  const feather = Math.min(
    clamp(ringRadius * FEATHER_RATIO, FEATHER_RANGE.min, FEATHER_RANGE.max),
    ringRadius - MIN_SOLID_RADIUS,
  );
  return tool === 'erase'
    ? { solidRadius: ringRadius - feather, outerRadius: ringRadius }
    : { solidRadius: ringRadius, outerRadius: ringRadius + feather };
}

/**
 * Returns `paintFeather(y, left, right)`. The falloff is a smoothstep of the squared distance to
 * the segment. A pixel keeps the stronger of its value and the brush's, so overlapping segments do
 * not accumulate.
 */
function createFeatherPainter(maskedImage, { start, end }, { solidRadius, outerRadius, isErase }) {
  const { width, mask, setMaskValue, findMaskRunEnd } = maskedImage;
  const solidValue = isErase ? 0 : 255;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const squaredSolidRadius = solidRadius * solidRadius;
  const falloffScale = 1 / (outerRadius * outerRadius - squaredSolidRadius);

  return function paintFeather(y, left, right) {
    const rowStart = y * width;
    const spanEnd = rowStart + right;
    const originIndex = rowStart + start.x - 0.5;
    const offsetY = y + 0.5 - start.y;
    for (let index = rowStart + left; index < spanEnd; index++) {
      const oldValue = mask[index];
      if (oldValue === solidValue) {
        index = findMaskRunEnd(index, spanEnd) - 1;
        continue;
      }
      const offsetX = index - originIndex;
      const projection = offsetX * deltaX + offsetY * deltaY;
      let squaredDistance = offsetX * offsetX + offsetY * offsetY;
      if (projection >= squaredLength) squaredDistance += squaredLength - 2 * projection;
      else if (projection > 0) squaredDistance -= (projection * projection) / squaredLength;
      const position = (squaredDistance - squaredSolidRadius) * falloffScale;
      const falloff = (position * position * (3 - 2 * position) * 255 + 0.5) | 0;
      const value = isErase ? falloff : 255 - falloff;
      if (isErase ? value < oldValue : value > oldValue) setMaskValue(index, value);
    }
  };
}

/** Creates an Erase or Fill stroke. */
export function createBrushStroke({ maskedImage }, { tool, size }) {
  const { width } = maskedImage;
  const brush = { ...getBrushRadii({ tool, size }), isErase: tool === 'erase' };
  const paintSolid = brush.isErase ? maskedImage.eraseSpan : maskedImage.restoreSpan;
  const paintedTiles = createTileSet(maskedImage);

  function paintSegment(segment) {
    const outer = createCapsule(segment, brush.outerRadius, maskedImage);
    const solid = createCapsule(segment, brush.solidRadius, maskedImage);
    const paintFeather = createFeatherPainter(maskedImage, segment, brush);
    for (let y = outer.top; y < outer.bottom; y++) {
      const left = outer.getLeft(y);
      const right = outer.getRight(y);
      if (right <= left) continue;
      paintedTiles.addSpan(y, left, right);
      if (y < solid.top || y >= solid.bottom) {
        paintFeather(y, left, right);
        continue;
      }
      const solidLeft = solid.getLeft(y);
      const solidRight = solid.getRight(y);
      paintFeather(y, left, solidLeft);
      paintSolid(y * width + solidLeft, y * width + solidRight);
      paintFeather(y, solidRight, right);
    }
  }

  /** Paints `segments`, each `{ start, end }`, and returns the changed rects. */
  function addSegments(segments) {
    segments.forEach(paintSegment);
    return paintedTiles.takeRects();
  }

  return { addSegments };
}
