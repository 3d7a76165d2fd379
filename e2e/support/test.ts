import { test as base, expect } from '@playwright/test';
import { createOrganization, SITE_CENTRE } from './api';
import { setPosition } from './app';

/** Each test gets its own organization. Confirmations are accepted, and a page error fails the test. */
export const test = base.extend({
  // Playwright requires a destructured first parameter.
  organization: async ({ browserName: _browserName }, provide) =>
    provide(await createOrganization()),
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('dialog', (dialog) => dialog.accept());
    await setPosition(page, SITE_CENTRE);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
