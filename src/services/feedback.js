import { AppError, ErrorCode } from '../utils/AppError.js';
import { createObservable } from '../utils/observable.js';

const PERMISSION_CODES = [ErrorCode.GALLERY_DENIED, ErrorCode.CAMERA_DENIED, ErrorCode.SAVE_DENIED];

function waitForFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/**
 * Holds what the app is telling the user. `state` has:
 * - `toast`: `{ id, messageKey }` or null
 * - `taskName`: the blocking task in progress, a key under `tasks` in the locale file
 * - `deniedPermission`: the error code of the permission that the last action lacked
 * - `hasCrashed`: true after an unexpected error
 */
export function createFeedback() {
  const state = createObservable({
    toast: null,
    taskName: null,
    deniedPermission: null,
    hasCrashed: false,
  });
  let toastCount = 0;

  function showToast(messageKey) {
    state.merge({ toast: { id: ++toastCount, messageKey } });
  }

  /** Shows an AppError's own message. Logs any other error and shows `fallbackMessageKey`. */
  function reportError(error, fallbackMessageKey) {
    if (!(error instanceof AppError)) {
      console.error(error);
      showToast(fallbackMessageKey);
    } else if (PERMISSION_CODES.includes(error.code)) {
      state.merge({ deniedPermission: error.code });
    } else {
      showToast(`errors.${error.code}`);
    }
  }

  function reportCrash(error) {
    console.error(error);
    state.merge({ hasCrashed: true });
  }

  /**
   * Runs `task` behind a spinner and reports its failure. Resolves to the task's result, or to
   * undefined if it failed or another task was already running.
   */
  async function runTask(taskName, task) {
    if (state.get().taskName !== null) return undefined;
    state.merge({ taskName });
    try {
      // The task may block the thread. One frame commits the spinner and the next displays it.
      await waitForFrame();
      await waitForFrame();
      return await task();
    } catch (error) {
      reportError(error, `tasks.${taskName}.failure`);
      return undefined;
    } finally {
      state.merge({ taskName: null });
    }
  }

  return {
    state,
    showToast,
    reportError,
    reportCrash,
    runTask,
    dismissToast: () => state.merge({ toast: null }),
    clearDeniedPermission: () => state.merge({ deniedPermission: null }),
    clearCrash: () => state.merge({ hasCrashed: false }),
  };
}
