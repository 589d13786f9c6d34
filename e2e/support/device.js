// Controls and inspects the browser's stand-ins for the phone.

import { AUTOSAVE_DELAY_MS } from '../../src/constants/limits.js';

/** Replaces the simulated faults, for example with `{ deny: 'save' }` or `{ disk: 'full' }`. */
export function setFaults(page, faults) {
  const query = `?${new URLSearchParams(faults)}`;
  return page.evaluate((url) => window.history.replaceState(null, '', url), query);
}

/** Runs in the page. */
async function sendStoreRequest({ storeName, methodName, args }) {
  const waitForResult = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const database = await waitForResult(indexedDB.open(`pare-${storeName}`));
  const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
  return waitForResult(store[methodName](...args)).finally(() => database.close());
}

/** Calls a method of the IndexedDB store 'items' or 'files'. Returns a handle to the result. */
export function callObjectStore(page, storeName, methodName, ...args) {
  return page.evaluateHandle(sendStoreRequest, { storeName, methodName, args });
}

async function readObjectStore(...args) {
  return (await callObjectStore(...args)).jsonValue();
}

export function listStoredFiles(page) {
  return readObjectStore(page, 'files', 'getAllKeys');
}

/** Returns the stored project records. */
export async function readStoredProjects(page) {
  const keys = await readObjectStore(page, 'items', 'getAllKeys');
  const readRecord = async (key) => JSON.parse(await readObjectStore(page, 'items', 'get', key));
  return Promise.all(keys.filter((key) => key.startsWith('project:')).map(readRecord));
}

/** Keeps the autosave debounce from ever ending, so that only an immediate save stores edits. */
export function suspendAutosaveTimer(page) {
  return page.evaluate((suspendedDelayMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === suspendedDelayMs ? 0 : startTimer(callback, delayMs, ...args);
  }, AUTOSAVE_DELAY_MS);
}

export function sendAppToBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Gives the page a share sheet whose `outcome` is 'shared', 'cancelled' or 'unanswered'. */
export function installShareSheet(page, outcome = 'shared') {
  return page.evaluate((shareOutcome) => {
    window.sharedFiles = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type }] }) => {
      window.sharedFiles.push({ name, type });
      if (shareOutcome === 'cancelled') throw new DOMException('Share canceled', 'AbortError');
      if (shareOutcome === 'unanswered') await new Promise(() => undefined);
    };
  }, outcome);
}

/** Returns `{ name, type }` for each file that was passed to the share sheet. */
export function listSharedFiles(page) {
  return page.evaluate(() => window.sharedFiles);
}
