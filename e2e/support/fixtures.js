// The `test` of every spec. It provides `app`, which starts on Home with empty storage.

import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver.js';

const THIRD_PARTY_WARNINGS = [
  // Chromium's software compositor, whenever it displays a WebGL canvas.
  'GPU stall due to ReadPixels',
  // react-native-web, about React Native Paper's animations.
  'Animated: `useNativeDriver` is not supported',
];

function isConsoleViolation(message, allowedWarnings) {
  if (message.type() !== 'warning') return message.type() === 'error';
  return ![...THIRD_PARTY_WARNINGS, ...allowedWarnings].some((warning) =>
    message.text().includes(warning),
  );
}

/** Returns an array that receives external requests, uncaught errors and console violations. */
function collectViolations(page, { baseURL, allowedWarnings }) {
  const violations = [];
  page.on('pageerror', (error) => violations.push(`Page error: ${error.stack}`));
  page.on('websocket', (socket) => violations.push(`WebSocket: ${socket.url()}`));
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) violations.push(`Request: ${request.url()}`);
  });
  page.on('console', (message) => {
    if (isConsoleViolation(message, allowedWarnings)) {
      violations.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  return violations;
}

async function resetPage(page, origin) {
  await page.removeAllListeners();
  // Unload the app first, or a pending autosave could write after the storage is cleared.
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await session.detach();
  await page.emulateMedia({ colorScheme: 'light' });
}

export const test = baseTest.extend({
  /** Texts of the warnings that the app logs about a fault that the test simulates. */
  allowedWarnings: [[], { option: true }],

  // A new browser context compiles the bundle and CanvasKit again, which doubles a test's duration.
  workerPage: [
    async ({ browser }, runTests, { project }) => runTests(await browser.newPage(project.use)),
    { scope: 'worker' },
  ],

  page: async ({ workerPage, baseURL }, runTest) => {
    await runTest(workerPage);
    await resetPage(workerPage, baseURL);
  },

  /** `startApp(page)` loads the app and returns its driver. Any violation fails the test. */
  startApp: async ({ baseURL, allowedWarnings }, runTest) => {
    const violationsByPage = [];
    await runTest(async (page) => {
      violationsByPage.push(collectViolations(page, { baseURL, allowedWarnings }));
      const app = await createAppDriver(page);
      await app.launchApp();
      return app;
    });
    expect(violationsByPage.flat()).toEqual([]);
  },

  app: async ({ page, startApp }, runTest) => {
    const app = await startApp(page);
    await runTest(app);
    await app.touchscreen.dispose();
  },
});

export { expect };
