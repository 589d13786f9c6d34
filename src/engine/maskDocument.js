import { createMaskedImage } from './maskedImage.js';
import { createMaskHistory } from './maskHistory.js';
import { getFullRect } from './rect.js';
import { createRimUpdater } from './rimUpdater.js';
import { splitIntoSlices } from './slices.js';
import { createTileIndex } from './tileIndex.js';
import { createTileSet } from './tileSet.js';

/**
 * Keeps everything that depends on the mask consistent with it: the subject, the history, the tile
 * index and the rects to redraw. A step reports its writes and is then committed or rolled back.
 */
export function createMaskDocument(image, initialMask) {
  const maskedImage = createMaskedImage(image, initialMask);
  const history = createMaskHistory(maskedImage);
  const tileIndex = createTileIndex(maskedImage);
  const stepTiles = createTileSet(image);
  const dirtyTiles = createTileSet(image);
  const rimUpdater = createRimUpdater(maskedImage, dirtyTiles);
  let isBaseMaskFullyKept = !initialMask || maskedImage.isFullyKept();
  let revision = 0;

  if (!isBaseMaskFullyKept) rimUpdater.invalidateRects([getFullRect(image)]);

  function invalidateRects(rects) {
    dirtyTiles.addRects(rects);
    rimUpdater.invalidateRects(rects);
    tileIndex.invalidateRects(rects);
  }

  function composeRects(rects) {
    rects.forEach(maskedImage.composeRect);
    invalidateRects(rects);
  }

  /** Reports that the step wrote both the mask and the subject in `rects`. */
  function markRectsChanged(rects) {
    stepTiles.addRects(rects);
    invalidateRects(rects);
  }

  /** Reports that the step wrote only the mask in `rects`, and updates the subject there. */
  function* publishRects(rects) {
    stepTiles.addRects(rects);
    for (const rect of rects.flatMap(splitIntoSlices)) {
      maskedImage.composeRect(rect);
      yield;
    }
    invalidateRects(rects);
  }

  function rollBackStep() {
    const rects = stepTiles.takeRects();
    history.rollBack(rects);
    composeRects(rects);
  }

  /** Returns false, adds no history and restores the mask if the step changed no visible pixel. */
  function* commitStep() {
    const rects = stepTiles.getRects();
    const hasChanges = history.hasVisibleChange(rects);
    if (hasChanges) {
      yield* history.commit(rects);
      // Redo invalidates all of `rects`, so the cached colors must cover them.
      rimUpdater.invalidateRects(rects);
      revision++;
    } else {
      history.rollBack(rects);
    }
    stepTiles.clear();
    return hasChanges;
  }

  function publishRevision(rects) {
    composeRects(rects);
    revision++;
  }

  function reset() {
    maskedImage.restoreSpan(0, maskedImage.mask.length);
    history.clear();
    invalidateRects([getFullRect(image)]);
    stepTiles.clear();
    rimUpdater.reset();
    isBaseMaskFullyKept = true;
    revision++;
  }

  return {
    maskedImage,
    tileIndex,
    committedMask: history.committedMask,
    /** Includes `rects` in the step before it writes there, so that a rollback covers them. */
    reserveRects: stepTiles.addRects,
    markRectsChanged,
    publishRects,
    hasStepChanges: () => history.hasVisibleChange(stepTiles.getRects()),
    rollBackStep,
    commitStep,
    undo: () => publishRevision(history.undo()),
    redo: () => publishRevision(history.redo()),
    removeLastStep: () => publishRevision(history.removeLastStep()),
    clearRedoSteps: history.clearRedoSteps,
    reset,
    updateRimColors: () => rimUpdater.updateColors(history.getMaskVersion()),
    takeDirtyRects: dirtyTiles.takeRects,
    canUndo: history.canUndo,
    canRedo: history.canRedo,
    isPristine: () => isBaseMaskFullyKept && !history.canUndo() && !history.canRedo(),
    getRevision: () => revision,
  };
}
