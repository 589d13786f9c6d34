import { encodeBitmap, encodeMask } from '../../render/codecs.js';
import { encodeThumbnail } from '../../render/rasterizeScene.js';
import { buildScene } from './buildScene.js';

function encodeChangedFiles(current, saved) {
  const { cutout, background, lastPhoto } = current;
  const isRecropped = cutout !== saved.cutout;
  const files = {};
  if (isRecropped) files.working = current.workingBytes ?? encodeBitmap(cutout.getImage());
  if (isRecropped || current.maskRevision !== saved.maskRevision) {
    files.mask = encodeMask(cutout.getMask(), cutout.size);
  }
  if (current.resultRevision !== saved.resultRevision) {
    files.thumbnail = encodeThumbnail(buildScene(current));
  }
  const isPhotoStored = saved.background.kind === 'image' && saved.lastPhoto === lastPhoto;
  if (background.kind === 'image' && !isPhotoStored) files.background = lastPhoto;
  return files;
}

/**
 * Returns `writeProject()`, which stores the session `state`. It encodes only the files that
 * differ from the last successful write.
 */
export function createProjectWriter({ store, projectId, state }) {
  let saved = state.get();

  return async function writeProject() {
    state.get().cutout.finishEdits();
    const current = state.get();
    const { cropPath, adjustments, background, subjectTransform, status } = current;
    await store.saveProject(projectId, {
      fields: { cropPath, adjustments, background, subjectTransform, status },
      files: encodeChangedFiles(current, saved),
    });
    saved = current;
  };
}
