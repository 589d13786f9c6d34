/** Returns 0 up to `start`, 1 from `end` on, and a linear ramp in between. */
export function getLinearStep(value, start, end) {
  if (value <= start) return 0;
  return value < end ? (value - start) / (end - start) : 1;
}
