// Directory listings for a store that keeps files in a flat map keyed by path.

/** Returns the members of `paths` that are inside `directory`, at any depth. */
export function listNestedPaths(paths, directory) {
  return [...paths].filter((path) => path.startsWith(`${directory}/`));
}

function listRelativeSegments(paths, directory) {
  return listNestedPaths(paths, directory).map((path) =>
    path.slice(directory.length + 1).split('/'),
  );
}

export function listFileNames(paths, directory) {
  return listRelativeSegments(paths, directory)
    .filter((segments) => segments.length === 1)
    .map(([name]) => name);
}

export function listDirectoryNames(paths, directory) {
  const names = listRelativeSegments(paths, directory)
    .filter((segments) => segments.length > 1)
    .map(([name]) => name);
  return [...new Set(names)];
}
