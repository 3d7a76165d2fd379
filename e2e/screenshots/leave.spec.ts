import { test } from '../support/screenshot-test';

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
