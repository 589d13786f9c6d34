import { MAX_HISTORY_STEPS } from '../constants/limits.js';
import { applyPatch, transferWords } from './maskPatch.js';
import { allocateMask, getMaskWords } from './maskWords.js';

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

  function getWordRanges(rects) {
    const ranges = [];
    for (const { left, top, right, bottom } of rects) {
      for (let y = top; y < bottom; y++) {
        ranges.push({ start: (y * width + left) >> 2, end: (y * width + right + 3) >> 2 });
      }
    }
    return ranges;
  }

  function hasVisibleChange({ start, end }) {
    for (let wordIndex = start; wordIndex < end; wordIndex++) {
      if (words[wordIndex] === committedWords[wordIndex]) continue;
      for (let index = wordIndex * 4; index < wordIndex * 4 + 4; index++) {
        if (mask[index] !== committedMask[index] && imagePixels[index] !== 0) return true;
      }
    }
    return false;
  }

  /**
   * Records the changes in `rects` as one step. Returns false and records nothing if they affect
   * only transparent pixels of the image.
   */
  function commit(rects) {
    const wordRanges = getWordRanges(rects);
    if (!wordRanges.some(hasVisibleChange)) return false;
    undoSteps.push({ rects, patch: transferWords(committedWords, words, wordRanges) });
    if (undoSteps.length > MAX_HISTORY_STEPS) undoSteps.shift();
    redoSteps = [];
    return true;
  }

  /** Discards the uncommitted changes in `rects`. */
  function rollBack(rects) {
    for (const { start, end } of getWordRanges(rects)) {
      words.set(committedWords.subarray(start, end), start);
    }
  }

  function applyStep({ rects, patch }, isReversed) {
    applyPatch(committedWords, patch, isReversed);
    rollBack(rects);
    return rects;
  }

  /** Returns the changed rects. Requires `canUndo()`. */
  function undo() {
    const step = undoSteps.pop();
    redoSteps.push(step);
    return applyStep(step, true);
  }

  /** Returns the changed rects. Requires `canRedo()`. */
  function redo() {
    const step = redoSteps.pop();
    undoSteps.push(step);
    return applyStep(step, false);
  }

  /** Like `undo`, but the step cannot be redone. */
  function removeLastStep() {
    return applyStep(undoSteps.pop(), true);
  }

  /** Removes all steps and makes the current mask the committed one. */
  function clear() {
    undoSteps = [];
    redoSteps = [];
    committedMask.set(mask);
  }

  return {
    committedMask,
    commit,
    rollBack,
    undo,
    redo,
    removeLastStep,
    clear,
    canUndo: () => undoSteps.length > 0,
    canRedo: () => redoSteps.length > 0,
  };
}
