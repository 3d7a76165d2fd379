import { getVisibleText, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('leave', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'leave');
  await capture('leave');
  await page.getByRole('button', { name: t('leave.request') }).click();
  await capture('leave-form');
  await openAs('worker', 'leave');
  await page.getByRole('button', { name: t('leave.history') }).click();
  await capture('leave-history');
  await openAs(
    'supervisor',
    async (account) => `leave/${(await account.get('/approvals?kind=leave')).items[0].id}`,
  );
  await capture('leave-detail');
});

test('manpower', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'manpower');
  await capture('manpower', { maxHeight: 932 });
  await page.getByRole('radio', { name: t('manpower.views.companies') }).click();
  await capture('manpower-companies');
});

test('leave offline', async ({ page, t, openAs, capture }) => {
  const listResponse = page.waitForResponse('**/leave-requests?*');
  await openAs('worker', 'modules');
  await listResponse;
  await setOffline(page, true);
  await page.getByRole('button', { name: t('modules.leave'), exact: true }).click();
  await page.getByRole('button', { name: t('leave.request') }).click();
  await page.getByRole('textbox', { name: t('common.reason') }).fill('Family visit');
  await page.getByRole('button', { name: t('leave.send') }).click();
  await expect(getVisibleText(page, t('outbox.pending'), { exact: true })).toBeVisible();
  await capture('leave-offline', { maxHeight: 932 });
});
