import { getVisibleText } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('manpower', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'manpower');
  await capture('manpower', { maxHeight: 932 });
  for (const view of ['companies', 'trades']) {
    await page.getByRole('radio', { name: t(`manpower.views.${view}`) }).click();
    await capture(`manpower-${view}`, { maxHeight: 932 });
  }
  await page.getByRole('button', { name: 'Welder' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('manpower-no-results');
});
