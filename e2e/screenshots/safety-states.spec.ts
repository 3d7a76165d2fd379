import { getVisibleText, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

const LIST_PATHS = [
  'incidents',
  'observations',
  'inspections',
  'jhas',
  'permits',
  'work-at-height',
  'scaffolds',
  'deviations',
];

test('empty safety lists', async ({ openAs, capture }) => {
  for (const path of LIST_PATHS) {
    await openAs('otherOrganizationAdmin', path);
    await capture(`${path}-empty`);
  }
});

test('dashboard and search without a connection', async ({ page, t, openAs, capture }) => {
  await openAs('manager', 'modules');
  await setOffline(page, true);
  await page.getByRole('button', { name: t('modules.safetyDashboard') }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('dashboard-offline');

  await openAs('manager', 'modules');
  await page.getByRole('button', { name: t('common.search') }).click();
  await page.getByRole('searchbox').fill('pump');
  await expect(getVisibleText(page, t('common.retry'))).toBeVisible();
  await capture('search-offline');
});
