import { defineConfig } from '@playwright/test';
import { browserOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e/acceptance',
  globalSetup: './e2e/support/start-acceptance-servers.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...browserOptions, viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure' },
});
