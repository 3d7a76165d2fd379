import { defineConfig } from '@playwright/test';
import { browserOptions } from '../support/browser';

const NARROW = { width: 320, height: 640 };
const WIDE = { width: 430, height: 932 };

export default defineConfig({
  globalSetup: '../support/start-screenshot-servers.ts',
  outputDir: '../../test-results',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: [['line'], ['../support/request-count-reporter.ts']],
  use: { ...browserOptions, screenshot: 'only-on-failure' },
  projects: [
    { name: 'light-430', use: { viewport: WIDE, colorScheme: 'light' } },
    { name: 'dark-430', use: { viewport: WIDE, colorScheme: 'dark' } },
    { name: 'light-320', use: { viewport: NARROW, colorScheme: 'light' } },
    { name: 'dark-320-spanish', use: { viewport: NARROW, colorScheme: 'dark', locale: 'es-ES' } },
  ],
});
