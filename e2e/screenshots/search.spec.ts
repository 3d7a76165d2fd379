import { getVisibleText } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('search', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'modules');
  await page.getByRole('button', { name: t('common.search') }).click();
  await capture('search-start');

  await page.getByRole('searchbox').fill('pump');
  await expect(page.getByRole('radio', { name: t('search.groups.task') })).toBeVisible();
  await capture('search-results');

  await page.getByRole('searchbox').fill('kumar');
  await expect(page.getByRole('heading', { name: t('search.groups.user') })).toBeVisible();
  await capture('search-people');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('search-no-results');
});
