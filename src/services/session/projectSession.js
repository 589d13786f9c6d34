import { DEFAULT_SUBJECT_TRANSFORM } from '../../constants/defaults.js';
import { cropToLasso } from '../../engine/lasso.js';
import { createObservable } from '../../utils/observable.js';
import { createAutosave } from '../autosave.js';
import { createBackgroundActions } from './backgroundActions.js';
import { buildScene } from './buildScene.js';
import { createCutout } from './cutout.js';
import { createExporter } from './exporter.js';
import { loadBackground, loadSource, loadWorkingPixels } from './projectContent.js';
import { createProjectWriter } from './projectWriter.js';

/**
 * Loads a project for editing and autosaves every change. `session.state` holds the editable
 * fields of the project record, and:
 * - `cutout`: see createCutout; null until the first crop
 * - `source`: the uncropped photo, `{ bytes, bitmap }`; null until Crop or Auto needs it
 * - `workingBytes`: the working image as a PNG, if that needs no encoding
 * - `backgroundImage`: the Skia image of the background
 * - `lastColor`, `lastBundledId`, `lastPhoto` (PNG bytes): the latest background of each kind
 * - `maskRevision`, `resultRevision`: counters of changes to the mask and to the final picture
 *
 * `onSaveError` receives storage failures, and `onError` unexpected ones. The optional `source`
 * saves decoding the photo of a project that was just created.
 */
export async function openProjectSession(options) {
  const { services, store, projectId, onSaveError, onError } = options;
  const project = await store.loadProject(projectId);
  const workingPixels = await loadWorkingPixels(services, project);
  const state = createObservable({
    cropPath: project.cropPath,
    adjustments: project.adjustments,
    background: project.background,
    subjectTransform: project.subjectTransform,
    status: project.status,
    source: workingPixels ? null : (options.source ?? (await loadSource(services, project))),
    ...(await loadBackground(services, project.background)),
    cutout: workingPixels && createObservedCutout(workingPixels),
    workingBytes: null,
    maskRevision: 0,
    resultRevision: 0,
  });

  let isTouching = false;
  const autosave = createAutosave({
    save: createProjectWriter({ store, projectId, state }),
    isIdle: () => !isTouching && state.get().cutout.state.get().isRefined,
    onError: onSaveError,
  });

  function updateResult(fields) {
    state.merge({ ...fields, resultRevision: state.get().resultRevision + 1 });
    autosave.markChanged();
  }

  function createObservedCutout(pixels) {
    const cutout = createCutout({ ...pixels, onError });
    let observedRevision = cutout.state.get().revision;
    cutout.state.subscribe(() => {
      if (cutout.state.get().revision === observedRevision) return;
      observedRevision = cutout.state.get().revision;
      updateResult({ maskRevision: state.get().maskRevision + 1 });
    });
    return cutout;
  }

  async function loadSourceOnce() {
    if (!state.get().source) state.merge({ source: await loadSource(services, project) });
  }

  /** Replaces the working image and the mask. A null `cropPath` keeps the whole photo. */
  function applyCrop(cropPath) {
    const { source, cutout: previousCutout, status } = state.get();
    const image = cropPath ? cropToLasso(source.bitmap, cropPath) : source.bitmap;
    updateResult({
      cropPath,
      status: status === 'cropping' ? 'editing' : status,
      subjectTransform: DEFAULT_SUBJECT_TRANSFORM,
      cutout: createObservedCutout({ image }),
      workingBytes: cropPath ? null : source.bytes,
    });
    previousCutout?.dispose();
  }

  async function applyAuto() {
    const { cutout, cropPath } = state.get();
    if (cropPath) await loadSourceOnce();
    const source = cropPath ? state.get().source.bitmap : cutout.getImage();
    cutout.applyEdit((editor) => editor.applyAuto({ source, cropPath }));
  }

  /** Saves now. Resolves to true if everything is stored. */
  function flush() {
    // An edit counts as a change only once its refinement has finished.
    state.get().cutout?.finishEdits();
    return autosave.flush();
  }

  function markExported() {
    if (state.get().status === 'ready') return;
    state.merge({ status: 'ready' });
    autosave.markChanged();
  }

  /** Autosave waits while a finger is on a canvas, because encoding blocks the thread. */
  function setTouching(value) {
    isTouching = value;
  }

  /** Releases the session's memory and discards changes that `flush` has not stored. */
  function close() {
    autosave.dispose();
    state.get().cutout?.dispose();
    state.get().backgroundImage?.dispose();
    state.merge({ backgroundImage: null });
  }

  return {
    projectId,
    state,
    flush,
    exporter: createExporter({ services, state, onExported: markExported }),
    getScene: () => buildScene(state.get()),
    loadSourceOnce,
    applyCrop,
    applyAuto,
    setAdjustments: (adjustments) => updateResult({ adjustments }),
    setSubjectTransform: (subjectTransform) => updateResult({ subjectTransform }),
    ...createBackgroundActions({ services, state, updateResult }),
    setTouching,
    close,
  };
}
