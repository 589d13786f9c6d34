// A rect is `{ left, top, right, bottom }` in integer pixels; `right` and `bottom` are exclusive.

export function getFullRect({ width, height }) {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function isRectEmpty(rect) {
  return rect.right <= rect.left || rect.bottom <= rect.top;
}

export function expandRect(rect, margin) {
  return {
    left: rect.left - margin,
    top: rect.top - margin,
    right: rect.right + margin,
    bottom: rect.bottom + margin,
  };
}

/** The result is an empty rect if the arguments do not overlap. */
export function intersectRects(first, second) {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns the smallest rect that contains all of `rects`, which must not be empty. */
export function getBoundingRect(rects) {
  return rects.reduce((bounds, rect) => ({
    left: Math.min(bounds.left, rect.left),
    top: Math.min(bounds.top, rect.top),
    right: Math.max(bounds.right, rect.right),
    bottom: Math.max(bounds.bottom, rect.bottom),
  }));
}
