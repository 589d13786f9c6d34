// The image files of a project: projects/<project id>/<role>-<revision id>.png

import { getReferencedPaths } from './projectRecord.js';

const PROJECTS_DIRECTORY = 'projects';

function getProjectDirectory(projectId) {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

/** Returns a path for each role that has bytes in `files`. A new `revisionId` gives unused paths. */
export function getFilePaths(projectId, revisionId, files) {
  return Object.fromEntries(
    Object.keys(files)
      .filter((role) => files[role])
      .map((role) => [role, `${getProjectDirectory(projectId)}/${role}-${revisionId}.png`]),
  );
}

/** Returns the id of every project that has a directory. */
export function listDirectoryIds(storage) {
  return storage.listDirectories(PROJECTS_DIRECTORY);
}

/** Deletes the files that `record` does not reference, or the whole directory if it is null. */
export async function deleteUnreferencedFiles(storage, projectId, record) {
  const directory = getProjectDirectory(projectId);
  if (!record) {
    await storage.deleteDirectory(directory);
    return;
  }
  const referencedPaths = getReferencedPaths(record);
  for (const name of await storage.listFiles(directory)) {
    const path = `${directory}/${name}`;
    if (!referencedPaths.includes(path)) await storage.deleteFile(path);
  }
}
