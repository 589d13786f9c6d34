/** Returns `enqueue(task)`, which runs async tasks one at a time and returns each one's promise. */
export function createSerialQueue() {
  let previousTask = Promise.resolve();
  return function enqueue(task) {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
