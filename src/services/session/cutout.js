import { createMaskEditor } from '../../engine/maskEditor.js';
import { createTiledImage } from '../../render/tiledImage.js';
import { createObservable } from '../../utils/observable.js';

/** Slices run this long at a time. A phone's timers fire on frame boundaries: two are 33 ms. */
const SLICE_BATCH_MS = 26;

/**
 * Connects a mask editor to the rest of the app: runs its sliced work in the background, keeps
 * its pixels drawable and publishes its state. `onError` receives what the engine throws.
 */
export function createCutout({ image, mask, onError }) {
  const editor = createMaskEditor({ image, mask });
  const subjectTiles = createTiledImage(editor.subject);
  const workingTiles = createTiledImage(image);
  const state = createObservable(editor.getState());
  const pixelRevision = createObservable(0);
  let sliceTimer = null;

  function publishChanges() {
    const dirtyRects = editor.takeDirtyRects();
    if (dirtyRects.length > 0) {
      subjectTiles.invalidateRects(dirtyRects);
      pixelRevision.set(pixelRevision.get() + 1);
    }
    state.merge(editor.getState());
  }

  /** `operation` returns true if the editor may have work left. */
  function runOperation(operation) {
    clearTimeout(sliceTimer);
    try {
      const mayHaveWork = operation();
      publishChanges();
      if (mayHaveWork) scheduleSlices();
    } catch (error) {
      onError(error);
    }
  }

  function runSliceBatch() {
    const deadline = performance.now() + SLICE_BATCH_MS;
    while (editor.runSlice()) {
      if (performance.now() >= deadline) return true;
    }
    return false;
  }

  function scheduleSlices() {
    sliceTimer = setTimeout(() => runOperation(runSliceBatch), 0);
  }

  /** Calls `edit(editor)`. Every change to the editor must go through here. */
  function applyEdit(edit) {
    runOperation(() => {
      edit(editor);
      return !editor.getState().isStroking;
    });
  }

  /** Completes a stroke in progress and all refinement, so that mask and subject are final. */
  function finishEdits() {
    applyEdit(() => {
      editor.endStroke();
      editor.finishRefinement();
    });
  }

  function dispose() {
    clearTimeout(sliceTimer);
    subjectTiles.dispose();
    workingTiles.dispose();
  }

  scheduleSlices();
  return {
    size: { width: image.width, height: image.height },
    // A cutout is a React prop, and development builds diff every element of an array field.
    getImage: () => image,
    getMask: () => editor.mask,
    getSubject: () => editor.subject,
    subjectTiles,
    workingTiles,
    state,
    pixelRevision,
    applyEdit,
    finishEdits,
    dispose,
  };
}
