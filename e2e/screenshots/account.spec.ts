import { getVisibleText, goBack, openApp, setOffline, setPosition } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('sign-in', async ({ page, t, capture }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: t('auth.username') }).fill(`nobody.${Date.now() % 1000}`);
  await page.getByRole('textbox', { name: t('auth.password') }).fill('wrong password');
  await page.getByRole('button', { name: t('auth.signIn') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in');
});

test('modules and profile', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'modules');
  await capture('modules');
  await page.getByRole('button', { name: t('tabs.Report'), exact: true }).click();
  await capture('report-sheet');
  await openAs('supervisor', 'profile');
  await capture('profile');
  await page.getByRole('button', { name: t('auth.changePassword') }).click();
  await capture('change-password');
  await openAs('supervisor', 'profile');
  await page.getByRole('button', { name: t('auth.devices') }).click();
  await capture('devices', { maxHeight: 932 });
});

test('clocking', async ({ page, t, openAs, capture }) => {
  const { sites } = await openAs('worker', 'attendance');
  await expect(getVisibleText(page, t('clock.insideSite'))).toBeVisible();
  await capture('clock-inside');

  await setPosition(page, { lat: sites[0].lat + 0.005, lng: sites[0].lng + 0.007 });
  await page.reload();
  await expect(getVisibleText(page, t('clock.flags.outside_geofence'))).toBeVisible();
  await capture('clock-outside');

  await page.addInitScript(() => (navigator.permissions.query = async () => ({ state: 'denied' })));
  await page.reload();
  await page.getByLabel('Map').click();
  await capture('clock-denied');
});

test('unsent items', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'unsent');
  await capture('unsent-empty');
  await openAs('worker', 'attendance');
  await expect(getVisibleText(page, t('clock.insideSite'))).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: t('clock.in'), exact: true }).click();
  await page.getByRole('button', { name: t('outbox.offlineCount', { count: 1 }) }).click();
  await capture('unsent-pending');
  await goBack(page);
  await goBack(page);
  await capture('home-offline');
});
