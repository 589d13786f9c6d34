// A pass over this many rows of the widest image takes up to about 10 ms on Hermes.
const ROWS_PER_SLICE = 64;

/** Calls `processRange(start, end)` over [0, count) and yields after each `sliceSize` items. */
export function* processInSlices(count, sliceSize, processRange) {
  const step = Math.max(1, Math.floor(sliceSize));
  for (let start = 0; start < count; start += step) {
    processRange(start, Math.min(count, start + step));
    yield;
  }
}

/** Splits `rect` into bands of rows, each small enough for one slice of work. */
export function splitIntoSlices(rect) {
  const bands = [];
  for (let top = rect.top; top < rect.bottom; top += ROWS_PER_SLICE) {
    bands.push({ ...rect, top, bottom: Math.min(top + ROWS_PER_SLICE, rect.bottom) });
  }
  return bands;
}
