import { getVisibleText, pressButton, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

const openAlerts = (page, t) =>
  page.getByRole('button', { name: new RegExp(`^${t('notifications.title')}`) }).click();

test('alerts', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor');
  await capture('alerts-on-home', { maxHeight: 932 });
  await openAlerts(page, t);
  await capture('alerts', { maxHeight: 1300 });
  await pressButton(page, t('notifications.kind'));
  await capture('alerts-kinds');
  await page.getByRole('radio', { name: t('notifications.kinds.safety') }).click();
  await capture('alerts-safety', { maxHeight: 1300 });
});

test('no alerts', async ({ page, t, openAs, capture }) => {
  await openAs('otherOrganizationAdmin');
  await openAlerts(page, t);
  await capture('alerts-empty');

  await setOffline(page, true);
  await openAs('worker');
  await openAlerts(page, t);
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture('alerts-error');
});
