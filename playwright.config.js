// Runs e2e/ in the installed Chromium against the output of `npm run build:dev`.

import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: 'npx serve dev/dist --listen tcp://127.0.0.1:0 --no-compression --no-request-logging',
    cwd: import.meta.dirname,
    env: { NO_UPDATE_CHECK: '1' },
    // Port 0 selects a free port. Playwright stores the named group in process.env.APP_URL.
    wait: { stdout: /(?<app_url>http:\/\/127\.0\.0\.1:\d+)/ },
  },
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // These flags give the same pixels on every machine and after every repaint.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-partial-raster'],
    },
  },
});
