import { getVisibleText, goBack, openApp, setOffline, setPosition } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('sign-in', async ({ page, t, capture }) => {
  await openApp(page);
  await capture('sign-in-empty');
  await page.getByRole('textbox', { name: t('auth.username') }).fill(`nobody.${Date.now() % 1000}`);
  await page.getByRole('textbox', { name: t('auth.password') }).fill('wrong password');
  await page.getByRole('button', { name: t('auth.signIn') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in');
});

/** Merges `fields` into the state of the persisted store `name`, and restarts the app. */
async function restartWithStoredState(page, name, fields) {
  await page.evaluate(
    ([key, newFields]) => {
      const { state, version = 1 } = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ state: { ...state, ...newFields }, version }));
    },
    [`lanyard.${name}`, fields],
  );
  await page.reload();
}

test('session states', async ({ page, t, openAs, capture }) => {
  await setOffline(page, true);
  const user = await (await openAs('worker')).get('/profile');
  await restartWithStoredState(page, 'session', { user: { ...user, mustChangePassword: true } });
  await expect(getVisibleText(page, t('auth.choosePassword'))).toBeVisible();
  await capture('first-password');

  await restartWithStoredState(page, 'session', { user: null, expiredUsername: user.username });
  await capture('sign-in-expired');

  await page.evaluate(() => localStorage.setItem('lanyard.drafts', 'not JSON'));
  await page.reload();
  await expect(getVisibleText(page, t('crash.title'))).toBeVisible();
  await capture('crash');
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
  await openAs('supervisor', 'settings');
  await capture('settings');
  await openAs('otherOrganizationAdmin', 'modules');
  await capture('modules-admin');
  await openAs('otherOrganizationAdmin', 'profile');
  await capture('profile-no-site');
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

test('refused and urgent unsent items', async ({ page, t, openAs, capture }) => {
  await setOffline(page, true);
  const { id: userId } = await openAs('worker', 'unsent');
  const createdAt = new Date().toISOString();
  const createItem = (id, fields) => ({
    id,
    recordId: id,
    userId,
    createdAt,
    args: [{}],
    uploadedPhotoIds: [],
    attemptCount: 1,
    ...fields,
  });
  const route = { name: 'TaskForm' };
  const items = [
    createItem('refused', {
      operation: 'createTask',
      status: 'failed',
      icon: 'checkbox',
      title: 'Replace pump P-204 guard',
      refusal: { code: 'USER_NOT_AT_SITE', details: {} },
      form: { route, values: {} },
    }),
    createItem('urgent', {
      operation: 'reportIncident',
      status: 'pending',
      icon: 'warning',
      title: 'Fire at Tank 12',
      isUrgent: true,
    }),
  ];
  const draft = {
    userId,
    key: 'task.new',
    title: t('report.task.label'),
    icon: 'checkbox',
    route,
    values: {},
    savedAt: createdAt,
  };
  await restartWithStoredState(page, 'drafts', { drafts: [draft] });
  await restartWithStoredState(page, 'outbox', { items });
  await expect(getVisibleText(page, t('outbox.needsYou'))).toBeVisible();
  await capture('unsent-refused');
});
