import { setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

for (const loginName of [
  'worker',
  'supervisor',
  'safetyOfficer',
  'manager',
  'otherOrganizationAdmin',
]) {
  test(`Home of ${loginName}`, async ({ openAs, capture }) => {
    await openAs(loginName);
    await capture(`home-${loginName}`);
  });
}

test('approvals', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'approvals');
  await capture('approvals');
  await page
    .getByRole('button', { name: t('approvals.reject') })
    .first()
    .click();
  await capture('approvals-reject');
  await openAs('manager', 'approvals');
  await capture('approvals-manager');
});

test('alerts and settings', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor');
  await page.getByRole('button', { name: t('common.seeAll') }).click();
  await capture('alerts', { maxHeight: 1100 });
  await openAs('supervisor', 'settings');
  await capture('settings');
});

test('shared states', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'approvals');
  await capture('state-not-permitted');

  await page.route('**/approvals?*', () => {});
  await openAs('supervisor', 'approvals');
  await capture('state-loading', { isLoading: true });

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('state-error');
});
