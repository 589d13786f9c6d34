// Helpers for generators that yield between short slices of work.

/** Calls `processRange(start, end)` over [0, count) and yields after each `sliceSize` items. */
export function* processInSlices(count, sliceSize, processRange) {
  const step = Math.max(1, Math.floor(sliceSize));
  for (let start = 0; start < count; start += step) {
    processRange(start, Math.min(count, start + step));
    yield;
  }
}

// The slice count of a stage is unknown, so each slice covers this fraction of the remainder.
const PROGRESS_STEP = 0.06;

/** Runs `generator`, yields a progress value in [start, end) per slice and returns its result. */
export function* reportProgress(generator, start, end) {
  let progress = start;
  let step = generator.next();
  while (!step.done) {
    progress += (end - progress) * PROGRESS_STEP;
    yield progress;
    step = generator.next();
  }
  return step.value;
}
