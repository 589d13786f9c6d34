/** Returns the scale at which `contentSize` fits inside `containerSize`. */
export function getFitScale(contentSize, containerSize) {
  return Math.min(
    containerSize.width / contentSize.width,
    containerSize.height / contentSize.height,
  );
}

/** Scales a size down until its long side is at most `maxSide`. No side becomes less than 1. */
export function limitSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getRectSize({ left, top, right, bottom }) {
  return { width: right - left, height: bottom - top };
}
