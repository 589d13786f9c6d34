// Retakes the screenshots in docs/screenshots: npm run screenshots

import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config.js';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'takeScreenshots.js',
  outputDir: '../../test-results',
  timeout: 600_000,
});
