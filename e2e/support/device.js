// Controls and inspects the browser's stand-ins for the phone.

import { AUTOSAVE_DELAY_MS } from '../../src/constants/limits.js';
import { waitUntilIdle } from './waitUntilIdle.js';

/** Replaces the simulated faults, for example with `{ deny: 'save' }` or `{ disk: 'full' }`. */
export function setFaults(page, faults) {
  const query = `?${new URLSearchParams(faults)}`;
  return page.evaluate((url) => window.history.replaceState(null, '', url), query);
}

/** Runs in the page. Returns the result of `methodName(key)` on an IndexedDB object store. */
async function queryObjectStore({ storeName, methodName, key }) {
  const waitForResult = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const database = await waitForResult(indexedDB.open(`pare-${storeName}`));
  const store = database.transaction(storeName).objectStore(storeName);
  return waitForResult(store[methodName](key)).finally(() => database.close());
}

export function listStoredFiles(page) {
  return page.evaluate(queryObjectStore, { storeName: 'files', methodName: 'getAllKeys' });
}

/** Returns the stored project records. */
export async function readStoredProjects(page) {
  const queryItems = (methodName, key) =>
    page.evaluate(queryObjectStore, { storeName: 'items', methodName, key });
  const keys = (await queryItems('getAllKeys')).filter((key) => key.startsWith('project:'));
  return Promise.all(keys.map(async (key) => JSON.parse(await queryItems('get', key))));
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

/** In the browser entry, Escape is Android's back button. */
export async function pressBackButton(page) {
  await page.keyboard.press('Escape');
  await waitUntilIdle(page);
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
