/** Calls `processRange(start, end)` over [0, count) and yields after each `sliceSize` items. */
export function* processInSlices(count, sliceSize, processRange) {
  const step = Math.max(1, Math.floor(sliceSize));
  for (let start = 0; start < count; start += step) {
    processRange(start, Math.min(count, start + step));
    yield;
  }
}
