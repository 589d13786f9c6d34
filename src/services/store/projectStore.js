import { AppError, ErrorCode } from '../../utils/AppError.js';
import { warnOnFailure } from '../../utils/warnOnFailure.js';
import { commitRecord } from './commitRecord.js';
import { createSerialQueue } from './createSerialQueue.js';
import { deleteUnreferencedFiles, getFilePaths, listDirectoryIds } from './projectFiles.js';
import { readIndex, writeIndex } from './projectIndex.js';
import { createDraftRecord, getRecordKey, parseRecord, updateRecord } from './projectRecord.js';

/** Stores the projects. Its operations run one at a time, in the order of the calls. */
export function createProjectStore({ storage, createId }) {
  const enqueue = createSerialQueue();
  const listeners = new Set();
  let projectIds = [];

  /** Calls `listener(projectId)` after a project changes, and `listener()` after `loadIndex`. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function notifyListeners(projectId) {
    [...listeners].forEach((listener) => listener(projectId));
  }

  /** Returns null if the project does not exist. A listed project with no text is damaged. */
  async function readRecord(projectId) {
    const text = await storage.getItem(getRecordKey(projectId));
    if (text === null && !projectIds.includes(projectId)) return null;
    return parseRecord(projectId, text);
  }

  async function writeProject(projectId, previousRecord, { fields = {}, files = {} }) {
    const filePaths = getFilePaths(projectId, createId(), files);
    const baseRecord = previousRecord ?? createDraftRecord(projectId);
    const nextRecord = updateRecord(baseRecord, fields, filePaths);
    const newFiles = Object.entries(filePaths).map(([role, path]) => ({
      path,
      bytes: files[role],
    }));
    await commitRecord(storage, { projectId, previousRecord, nextRecord, newFiles });

    if (projectIds[0] !== projectId) {
      projectIds = [projectId, ...projectIds.filter((id) => id !== projectId)];
      await writeIndex(storage, projectIds);
    }
    notifyListeners(projectId);
    return nextRecord;
  }

  async function loadIndex() {
    projectIds = await readIndex(storage);
    notifyListeners();
  }

  async function loadProject(projectId) {
    const record = await readRecord(projectId);
    if (record) return record;
    throw new AppError(ErrorCode.DAMAGED_PROJECT, `No record for projectId=${projectId}`);
  }

  function createProject({ source, thumbnail }) {
    return writeProject(createId(), null, { files: { source, thumbnail } });
  }

  /**
   * `changes.fields` holds any of cropPath, adjustments, background, subjectTransform and status.
   * `changes.files` holds the PNG bytes of any of working, mask, thumbnail and background.
   * Returns the new record, or null if the project was deleted.
   */
  async function saveProject(projectId, changes) {
    const record = await readRecord(projectId);
    return record && writeProject(projectId, record, changes);
  }

  async function deleteProject(projectId) {
    await storage.removeItem(getRecordKey(projectId));
    projectIds = projectIds.filter((id) => id !== projectId);
    // The files go first, so that a full disk has room for the index.
    await warnOnFailure(`delete the files of projectId=${projectId}`, () =>
      deleteUnreferencedFiles(storage, projectId, null),
    );
    await writeIndex(storage, projectIds);
    notifyListeners(projectId);
  }

  /** A record that is damaged or cannot be read throws here, so its files are kept. */
  async function sweepProject(projectId) {
    await deleteUnreferencedFiles(storage, projectId, await readRecord(projectId));
  }

  /** Deletes the files that interrupted operations left. Other calls run between the projects. */
  async function sweepOrphans() {
    for (const projectId of await listDirectoryIds(storage)) {
      await warnOnFailure(`sweep projectId=${projectId}`, () =>
        enqueue(() => sweepProject(projectId)),
      );
    }
  }

  return {
    getProjectIds: () => projectIds,
    subscribe,
    loadIndex: () => enqueue(loadIndex),
    loadProject: (projectId) => enqueue(() => loadProject(projectId)),
    createProject: (files) => enqueue(() => createProject(files)),
    saveProject: (projectId, changes) => enqueue(() => saveProject(projectId, changes)),
    deleteProject: (projectId) => enqueue(() => deleteProject(projectId)),
    sweepOrphans,
  };
}
