const REQUIRED_SOURCES = ['/index.js', '/App.js', '/src/services/device/index.js'];
const FORBIDDEN_DIRECTORIES = ['/dev/', '/test/', '/e2e/', '/bench/', '/scripts/'];

/**
 * Returns a message for each problem in a phone bundle. `sources` lists its modules and assets as
 * its source map does: relative to the project root, with a leading slash.
 */
export function findBundleProblems(sources) {
  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
  return [
    ...missingSources.map((source) => `${source} is missing`),
    ...forbiddenSources.map((source) => `${source} must not be bundled`),
  ];
}
