import { clamp } from '../utils/clamp.js';

// Includes pixel centers that lie exactly on the outline, despite rounding errors.
const RADIUS_EPSILON = 1e-9;

/**
 * Describes the pixels of an image whose centers lie within `nominalRadius` of a segment.
 * They are [getLeft(y), getRight(y)) in each row `y` of [top, bottom); a row may be empty.
 */
export function createCapsule({ start, end }, nominalRadius, { width, height }) {
  const radius = nominalRadius + RADIUS_EPSILON;
  const { x: upperX, y: upperY } = start.y <= end.y ? start : end;
  const { x: lowerX, y: lowerY } = start.y <= end.y ? end : start;
  const length = Math.hypot(lowerX - upperX, lowerY - upperY);
  // The offset from the segment to the straight part of the right outline.
  const normalX = length === 0 ? radius : (radius * (lowerY - upperY)) / length;
  const normalY = length === 0 ? 0 : (radius * (upperX - lowerX)) / length;

  function getHalfChord(offsetY) {
    const squaredHalfChord = radius * radius - offsetY * offsetY;
    return squaredHalfChord > 0 ? Math.sqrt(squaredHalfChord) : 0;
  }

  /** `side` is -1 for the left outline and 1 for the right one. */
  function getOutlineX(centerY, side) {
    const segmentY = centerY - side * normalY;
    if (segmentY <= upperY) return upperX + side * getHalfChord(centerY - upperY);
    if (segmentY >= lowerY) return lowerX + side * getHalfChord(centerY - lowerY);
    return upperX + side * normalX + ((lowerX - upperX) * (segmentY - upperY)) / (lowerY - upperY);
  }

  return {
    top: clamp(Math.ceil(upperY - radius - 0.5), 0, height),
    bottom: clamp(Math.floor(lowerY + radius + 0.5), 0, height),
    getLeft: (y) => clamp(Math.ceil(getOutlineX(y + 0.5, -1) - 0.5), 0, width),
    getRight: (y) => clamp(Math.floor(getOutlineX(y + 0.5, 1) + 0.5), 0, width),
  };
}
