/**
 * Calls `operation(track)` and then disposes every Skia object that it passed to `track`.
 * `track` returns its argument. Skia objects hold native memory that the garbage collector
 * releases late or never.
 */
export function withResources(operation) {
  const resources = [];
  try {
    return operation((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach((resource) => resource?.dispose());
  }
}
