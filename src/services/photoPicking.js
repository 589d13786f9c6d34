import * as v from 'valibot';
import { warnOnFailure } from '../utils/warnOnFailure.js';
import { createJsonSchema } from './store/schemas.js';

const PENDING_PICK_KEY = 'pendingPick';

// A photo with no readable target starts a new project, so it is never lost.
const pendingPickTextSchema = v.fallback(
  createJsonSchema(v.object({ projectId: v.nullable(v.string()) })),
  { projectId: null },
);

function clearPendingPick(storage) {
  return warnOnFailure(`remove ${PENDING_PICK_KEY}`, () => storage.removeItem(PENDING_PICK_KEY));
}

/**
 * Opens `source` ('gallery' or 'camera') and returns the picked asset, or null if cancelled.
 * `projectId` is the project that gets the photo as its background, or null for a new project.
 * It is stored while the picker is open, because Android may kill the app in that time.
 */
export async function pickPhoto({ storage, picker }, { source, projectId = null }) {
  await warnOnFailure(`write ${PENDING_PICK_KEY}`, () =>
    storage.setItem(PENDING_PICK_KEY, JSON.stringify({ projectId })),
  );
  try {
    return await picker.pickImage(source);
  } finally {
    await clearPendingPick(storage);
  }
}

/** Returns `{ asset, projectId }` for a pick that ended after the app was killed, or null. */
export async function takePendingPhoto({ storage, picker }) {
  const text = await storage.getItem(PENDING_PICK_KEY);
  if (text !== null) await clearPendingPick(storage);
  const asset = await picker.getPendingImage();
  return asset && { asset, ...v.parse(pendingPickTextSchema, text) };
}
