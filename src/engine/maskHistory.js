import { MAX_HISTORY_STEPS } from '../constants/limits.js';
import { applyPatch, createPatch } from './maskPatch.js';
import { allocateMask, getMaskWords } from './maskWords.js';
import { splitIntoSlices } from './slices.js';

/**
 * Keeps the undo and redo steps of a masked image. `committedMask` equals `mask` except for the
 * changes of the step in progress. Only the mask is written, never the subject.
 */
export function createMaskHistory({ width, mask, imagePixels }) {
  const committedMask = allocateMask(mask.length);
  committedMask.set(mask);
  const words = getMaskWords(mask);
  const committedWords = getMaskWords(committedMask);
  let undoSteps = [];
  let redoSteps = [];
  let maskVersion = 0;
  let latestVersion = 0;

  function getSpans({ left, top, right, bottom }) {
    const spans = [];
    for (let y = top; y < bottom; y++) {
      spans.push({ start: y * width + left, end: y * width + right });
    }
    return spans;
  }

  function copyRects(source, target, rects) {
    for (const { start, end } of rects.flatMap(getSpans)) {
      target.set(source.subarray(start, end), start);
    }
  }

  function isSpanChanged({ start, end }) {
    for (let wordIndex = start >> 2; wordIndex * 4 < end; wordIndex++) {
      if (words[wordIndex] === committedWords[wordIndex]) continue;
      for (let index = wordIndex * 4; index < wordIndex * 4 + 4; index++) {
        if (mask[index] !== committedMask[index] && imagePixels[index] !== 0) return true;
      }
    }
    return false;
  }

  /** Returns whether an uncommitted change in `rects` affects a visible pixel of the image. */
  function hasVisibleChange(rects) {
    return rects.some((rect) => getSpans(rect).some(isSpanChanged));
  }

  /** Records the changes in the disjoint `rects` as one step. Only its last slice has an effect. */
  function* commit(rects) {
    const patches = [];
    for (const rect of rects.flatMap(splitIntoSlices)) {
      const spans = getSpans(rect);
      const patch = createPatch({ oldMask: committedMask, newMask: mask, spans });
      patches.push({ rect, patch });
      yield;
    }
    copyRects(mask, committedMask, rects);
    const oldVersion = maskVersion;
    maskVersion = ++latestVersion;
    undoSteps.push({ rects, patches, oldVersion, newVersion: maskVersion });
    if (undoSteps.length > MAX_HISTORY_STEPS) undoSteps.shift();
    redoSteps = [];
  }

  /** Discards the uncommitted changes in `rects`. */
  function rollBack(rects) {
    copyRects(committedMask, mask, rects);
  }

  function applyStep({ rects, patches, oldVersion, newVersion }, isReversed) {
    for (const { rect, patch } of patches) applyPatch(mask, patch, getSpans(rect), isReversed);
    copyRects(mask, committedMask, rects);
    maskVersion = isReversed ? oldVersion : newVersion;
    return rects;
  }

  /** Returns the rects of the step. Requires `canUndo()`. */
  function undo() {
    const step = undoSteps.pop();
    redoSteps.push(step);
    return applyStep(step, true);
  }

  /** Returns the rects of the step. Requires `canRedo()`. */
  function redo() {
    const step = redoSteps.pop();
    undoSteps.push(step);
    return applyStep(step, false);
  }

  /** Like `undo`, but the step cannot be redone. */
  function removeLastStep() {
    return applyStep(undoSteps.pop(), true);
  }

  function clearRedoSteps() {
    redoSteps = [];
  }

  /** Removes all steps and makes the current mask the committed one. */
  function clear() {
    undoSteps = [];
    redoSteps = [];
    committedMask.set(mask);
    maskVersion = ++latestVersion;
  }

  return {
    committedMask,
    hasVisibleChange,
    commit,
    rollBack,
    undo,
    redo,
    removeLastStep,
    clearRedoSteps,
    clear,
    /** Identifies the content of `committedMask`. Undo and Redo return to earlier versions. */
    getMaskVersion: () => maskVersion,
    canUndo: () => undoSteps.length > 0,
    canRedo: () => redoSteps.length > 0,
  };
}
