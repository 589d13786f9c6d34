// The index stores only the order of the projects. The record keys decide which projects exist.

import * as v from 'valibot';
import { warnOnFailure } from '../../utils/warnOnFailure.js';
import { getRecordKey, listRecordIds, parseRecord } from './projectRecord.js';
import { createJsonSchema } from './schemas.js';

const INDEX_KEY = 'projectIndex';

const indexTextSchema = createJsonSchema(v.array(v.string()));

async function readStoredIndex(storage) {
  return v.parse(indexTextSchema, (await storage.getItem(INDEX_KEY)) ?? '[]');
}

function hasSameIds(indexedIds, recordIds) {
  const indexedIdSet = new Set(indexedIds);
  return indexedIds.length === recordIds.length && recordIds.every((id) => indexedIdSet.has(id));
}

/** Returns 0 for an unreadable record, which sorts it last. */
async function readUpdateTime(storage, projectId) {
  const record = await warnOnFailure(`read updatedAt of projectId=${projectId}`, async () =>
    parseRecord(projectId, await storage.getItem(getRecordKey(projectId))),
  );
  return record ? Date.parse(record.updatedAt) : 0;
}

async function sortByUpdateTime(storage, projectIds) {
  const entries = await Promise.all(
    projectIds.map(async (id) => ({ id, updateTime: await readUpdateTime(storage, id) })),
  );
  return entries.sort((first, second) => second.updateTime - first.updateTime).map(({ id }) => id);
}

/** A failure is only logged: `readIndex` repairs an index that disagrees with the records. */
export function writeIndex(storage, projectIds) {
  return warnOnFailure(`write ${INDEX_KEY}`, () =>
    storage.setItem(INDEX_KEY, JSON.stringify(projectIds)),
  );
}

/** Returns the project ids, most recently edited first. Reads records only to rebuild the index. */
export async function readIndex(storage) {
  const [recordIds, indexedIds] = await Promise.all([
    listRecordIds(storage),
    warnOnFailure(`read ${INDEX_KEY}`, () => readStoredIndex(storage)),
  ]);
  if (indexedIds && hasSameIds(indexedIds, recordIds)) return indexedIds;

  const sortedIds = await sortByUpdateTime(storage, recordIds);
  await writeIndex(storage, sortedIds);
  return sortedIds;
}
