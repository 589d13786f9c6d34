// A pass over this many rows of the widest image takes up to about 10 ms on Hermes.
const ROWS_PER_SLICE = 64;

/** Splits `rect` into bands of rows, each small enough for one slice of work. */
export function splitIntoSlices(rect) {
  const bands = [];
  for (let top = rect.top; top < rect.bottom; top += ROWS_PER_SLICE) {
    bands.push({ ...rect, top, bottom: Math.min(top + ROWS_PER_SLICE, rect.bottom) });
  }
  return bands;
}
