import { warnOnFailure } from '../../utils/warnOnFailure.js';
import { deleteUnreferencedFiles } from './projectFiles.js';
import { getRecordKey, serializeRecord } from './projectRecord.js';

/** A null `record` removes the stored one. */
function writeRecord(storage, projectId, record) {
  const key = getRecordKey(projectId);
  return record ? storage.setItem(key, serializeRecord(record)) : storage.removeItem(key);
}

/**
 * Replaces `previousRecord`, which is null for a new project, with `nextRecord`.
 * `newFiles` is a list of `{ path, bytes }` with unused paths. The record write is the commit
 * point, so an interruption at any step leaves the previous project or the next one, complete.
 */
export async function commitRecord(storage, { projectId, previousRecord, nextRecord, newFiles }) {
  let isRecordWriteStarted = false;
  try {
    for (const { path, bytes } of newFiles) await storage.writeFile(path, bytes);
    isRecordWriteStarted = true;
    await writeRecord(storage, projectId, nextRecord);
  } catch (error) {
    await warnOnFailure(`roll back projectId=${projectId}`, async () => {
      // AsyncStorage on iOS keeps a rejected value in memory and flushes it with the next write.
      // The new files must therefore outlive the rejected record.
      if (isRecordWriteStarted) await writeRecord(storage, projectId, previousRecord);
      await deleteUnreferencedFiles(storage, projectId, previousRecord);
    });
    throw error;
  }
  await warnOnFailure(`delete replaced files of projectId=${projectId}`, () =>
    deleteUnreferencedFiles(storage, projectId, nextRecord),
  );
}
