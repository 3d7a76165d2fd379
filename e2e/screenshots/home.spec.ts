import { setOffline } from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

const LOGIN_NAMES = [
  'worker',
  'contractor',
  'supervisor',
  'safetyOfficer',
  'manager',
  'otherOrganizationAdmin',
];

test('Home of each role', async ({ openAs, capture }) => {
  for (const loginName of LOGIN_NAMES) {
    await openAs(loginName);
    await capture(`home-${loginName}`);
  }
});

test('Home in an emergency', async ({ page, openAs, capture }) => {
  await overrideResponse(page, '/home', ({ user, notifications }) => {
    const stopWorkAlert = {
      ...notifications.items[0],
      kind: 'permits',
      isUrgent: true,
      read: false,
      title: 'Stop work on PTW-0087',
      body: 'Scaffold SC-014 was tagged red',
      at: new Date().toISOString(),
    };
    const muster = { id: 'muster', kind: 'emergency', site: user.sites[0], instructions: '' };
    return {
      notifications: { ...notifications, items: [stopWorkAlert] },
      muster: { running: [muster] },
    };
  });
  await openAs('worker');
  await capture('home-emergency', { maxHeight: 932 });
});

test('Home before its first answer', async ({ page, t, openAs, capture }) => {
  await page.route(`${process.env.E2E_API_URL}/home`, () => {});
  await openAs('worker');
  await capture('home-loading', { isLoading: true });

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('home-error');
});
