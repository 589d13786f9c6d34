import { AUTOSAVE_DELAY_MS } from '../constants/limits.js';
import { createSerialQueue } from './store/createSerialQueue.js';

export const AUTOSAVE_RETRY_DELAY_MS = 4000;

/**
 * Calls the async `save` once changes have stopped for AUTOSAVE_DELAY_MS and `isIdle()` is true.
 * Saves run one at a time. A failed save is retried until it succeeds; `onError` receives the
 * first error of each series of failures.
 */
export function createAutosave({ save, isIdle = () => true, onError }) {
  const enqueue = createSerialQueue();
  let changeCount = 0;
  let savedChangeCount = 0;
  let isFailing = false;
  let isDisposed = false;
  let timer = null;

  function scheduleSave(delayMs) {
    clearTimeout(timer);
    if (isDisposed) return;
    timer = setTimeout(() => (isIdle() ? flush() : scheduleSave(AUTOSAVE_DELAY_MS)), delayMs);
  }

  async function saveChanges() {
    if (isDisposed || changeCount === savedChangeCount) return true;
    clearTimeout(timer);
    const changeCountAtStart = changeCount;
    try {
      await save();
      isFailing = false;
      savedChangeCount = changeCountAtStart;
    } catch (error) {
      if (!isFailing) onError(error);
      isFailing = true;
      scheduleSave(AUTOSAVE_RETRY_DELAY_MS);
    }
    return !isFailing;
  }

  /** Saves now. Resolves to true if every change made before the call is stored. */
  function flush() {
    return enqueue(saveChanges);
  }

  function markChanged() {
    changeCount++;
    scheduleSave(AUTOSAVE_DELAY_MS);
  }

  /** Discards unsaved changes. */
  function dispose() {
    isDisposed = true;
    clearTimeout(timer);
  }

  return { markChanged, flush, dispose };
}
