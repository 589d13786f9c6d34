/**
 * Returns the largest squared RGB distance that the magic tools match at `intensity`. The
 * tolerance is 10 + 2.2 × intensity, computed in tenths because 2.2 is not exact in binary.
 */
export function getSquaredTolerance(intensity) {
  return Math.floor((100 + 22 * intensity) ** 2 / 100);
}
