import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/e2e/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: './test/e2e/support/startServers.js',
  // One at a time: the moderators' queue is shared, and the emulator starts a process for each overlapping call.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
