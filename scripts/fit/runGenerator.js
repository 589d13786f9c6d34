/** Runs all slices of `generator` and returns its result. */
export function runGenerator(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}
