import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/global-setup.ts',
    // A zone that differs from every test organization's exposes any use of the process's zone.
    env: { TZ: 'UTC' },
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
