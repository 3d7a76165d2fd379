import path from 'node:path';
import { createInstance } from 'i18next';
import { TEST_LOGINS, TEST_PASSWORD } from '../../server/dev/seed/logins';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { signInThroughApi } from './api';
import { openApp, setPosition } from './app';
import { recordScreenVisits, VISITS_ATTACHMENT_NAME } from './request-counts';
import { expect, test as base } from './test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_HEIGHT = 2000;

const accounts = new Map();

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Screenshot scripts share one seeded database across all variants, so they should not change it. */
export const test = base.extend({
  page: async ({ page }, provide, testInfo) => {
    const listVisits = await recordScreenVisits(page);
    await provide(page);
    await testInfo.attach(VISITS_ATTACHMENT_NAME, {
      body: JSON.stringify(listVisits()),
      contentType: 'application/json',
    });
  },
  /** The app's wording in the variant's language, for locators. */
  t: async ({ locale }, provide) => {
    const resources = { en: { translation: en }, es: { translation: es } };
    await provide(
      await createInstance().init({
        resources,
        lng: locale.slice(0, 2),
        interpolation: { escapeValue: false },
      }),
    );
  },
  /** Opens a deep link as a key of TEST_LOGINS. `getPath` may look an id up through the account. */
  openAs: async ({ page }, provide) => {
    await provide(async (loginName, getPath = '') => {
      if (!accounts.has(loginName))
        accounts.set(
          loginName,
          await signInThroughApi(TEST_LOGINS[loginName].username, TEST_PASSWORD),
        );
      const account = accounts.get(loginName);
      const [site] = account.sites;
      if (site) await setPosition(page, { lat: site.lat + 0.0007, lng: site.lng + 0.0007 });
      await openApp(
        page,
        account,
        typeof getPath === 'function' ? await getPath(account) : getPath,
      );
      return account;
    });
  },
  /** Saves the screen once it has loaded, tall enough to show what would scroll. */
  capture: async ({ page, t, viewport }, provide, { project }) => {
    await provide(
      async (name, { isLoading = false, hasHeading = true, maxHeight = MAX_HEIGHT } = {}) => {
        if (hasHeading) await expect(page.getByRole('heading').first()).toBeVisible();
        if (!isLoading)
          await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
        const height = Math.min(
          maxHeight,
          viewport.height + (await page.evaluate(measureHiddenHeight)),
        );
        await page.setViewportSize({ ...viewport, height });
        // Lists measure their rows, and photos fade in, after the resize.
        await page.waitForTimeout(400);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
        await page.setViewportSize(viewport);
      },
    );
  },
});

export { expect };
