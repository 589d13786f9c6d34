import { createMaskedImage } from './maskedImage.js';
import { createMaskHistory } from './maskHistory.js';
import { decontaminateColors } from './matting/decontaminateColors.js';
import { getFullRect } from './rect.js';
import { splitIntoSlices } from './splitIntoSlices.js';
import { createTileIndex } from './tileIndex.js';
import { createTileSet } from './tileSet.js';

/**
 * Keeps everything that depends on the mask consistent with it: the subject, the history, the tile
 * index and the rects to redraw. A step reports its writes and is then committed or rolled back.
 */
export function createMaskDocument(image, initialMask) {
  const maskedImage = createMaskedImage(image, initialMask);
  const { mask, subject } = maskedImage;
  const history = createMaskHistory(maskedImage);
  const tileIndex = createTileIndex(maskedImage);
  const stepTiles = createTileSet(image);
  const dirtyTiles = createTileSet(image);
  const contaminatedTiles = createTileSet(image);
  let isBaseMaskFullyKept = !initialMask || maskedImage.isFullyKept();
  let isDecontaminating = false;
  let revision = 0;

  if (!isBaseMaskFullyKept) contaminatedTiles.addRects([getFullRect(image)]);

  function invalidateRects(rects) {
    dirtyTiles.addRects(rects);
    contaminatedTiles.addRects(rects);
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
    maskedImage.restoreSpan(0, mask.length);
    history.clear();
    invalidateRects([getFullRect(image)]);
    stepTiles.clear();
    contaminatedTiles.clear();
    isBaseMaskFullyKept = true;
    isDecontaminating = false;
    revision++;
  }

  /** Updates the colors of partly kept pixels. If abandoned, the next call covers its rects. */
  function* decontaminateSubject() {
    const rects = contaminatedTiles.getRects();
    if (rects.length === 0) return;
    // An abandoned run never reported which pixels it changed.
    if (isDecontaminating) dirtyTiles.addRects([getFullRect(image)]);
    isDecontaminating = true;
    dirtyTiles.addRects(yield* decontaminateColors({ image, mask, subject, rects }));
    isDecontaminating = false;
    contaminatedTiles.clear();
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
    decontaminateSubject,
    takeDirtyRects: dirtyTiles.takeRects,
    canUndo: history.canUndo,
    canRedo: history.canRedo,
    isPristine: () => isBaseMaskFullyKept && !history.canUndo() && !history.canRedo(),
    getRevision: () => revision,
  };
}
