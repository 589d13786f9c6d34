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
