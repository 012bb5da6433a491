import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/testing/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, locale: 'en-GB' },
  projects: [
    { name: 'phone', testDir: './phone' },
    { name: 'console', testDir: './console' },
  ],
});
