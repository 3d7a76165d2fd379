import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { expect, test } from '../support/screenshot-test';

const LIST = { maxHeight: 932 };

test('an organization without data', async ({ page, t, openAs, capture }) => {
  await openAs('otherOrganizationAdmin', 'admin');
  await capture('admin-hub-setup', LIST);
  for (const name of ['sites', 'passwords', 'imports']) {
    await pressFirstMatchingButton(page, t(`admin.hub.${name}`));
    await capture(`admin-${name}-empty`);
    await goBack(page);
  }
  await pressFirstMatchingButton(page, t('admin.hub.balances'));
  await pressFirstMatchingButton(page, 'Ingrid Berg');
  await capture('admin-user-balances-empty');
  await pressButton(page, t('admin.balances.adjust'));
  await pressButton(page, t('admin.balances.apply'));
  await capture('admin-adjustment-errors');
});

test('invalid new records', async ({ page, t, openAs, capture }) => {
  for (const name of ['users', 'sites', 'leaveTypes']) {
    await openAs('otherOrganizationAdmin', 'admin');
    await pressFirstMatchingButton(page, t(`admin.hub.${name}`));
    await pressButton(page, t(`admin.${name}.add`));
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await pressButton(page, t(`admin.${name}.add`));
    await capture(`admin-${name}-form-errors`);
  }
  await page.getByRole('textbox').fill('Study leave');
  await setOffline(page, true);
  await pressButton(page, t('admin.leaveTypes.add'));
  await expect(getVisibleText(page, t('common.offlineTryLater'))).toBeVisible();
  await capture('admin-form-offline');
});

test('lists that load, fail or find nothing', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'admin');
  await page.route('**/sites?*', () => {});
  await page.route('**/sites', () => {});
  await pressFirstMatchingButton(page, t('admin.hub.sites'));
  await capture('admin-sites-loading', { isLoading: true });
  await goBack(page);

  await pressFirstMatchingButton(page, t('admin.hub.users'));
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('admin-users-no-results');
  await goBack(page);

  await setOffline(page, true);
  for (const name of ['auditLog', 'passwords', 'limits']) {
    await pressFirstMatchingButton(page, t(`admin.hub.${name}`));
    await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
    await capture(`admin-${name}-error`);
    await goBack(page);
  }
  await pressFirstMatchingButton(page, t('admin.hub.users'));
  await capture('admin-users-offline', LIST);
});

test('refused and missing records', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'admin');
  await capture('admin-not-permitted');
  await openAs('admin', 'admin/sites/00000000-0000-4000-8000-000000000000');
  await expect(getVisibleText(page, t('common.notFound'))).toBeVisible();
  await capture('admin-site-not-found');
});

// The responses are canned, because these states would change the shared database.
test('account statuses', async ({ page, openAs, capture }) => {
  const admin = await openAs('admin');
  const [{ id }] = (await admin.get('/users?search=ravi.kumar')).items;
  const user = { ...(await admin.get(`/users/${id}`)), firstSignedInAt: null, auditEvents: [] };
  const fieldsByStatus = {
    needsPassword: {},
    awaitingSignIn: { oneTimePasswordExpiresAt: new Date().toISOString() },
    disabled: { allowedActions: ['edit', 'enable'] },
  };
  for (const [status, fields] of Object.entries(fieldsByStatus)) {
    const json = { ...user, status, ...fields };
    await page.route(`${process.env.E2E_API_URL}/users/${id}`, (route) => route.fulfill({ json }));
    await openAs('admin', `admin/users/${id}`);
    await capture(`admin-user-${status}`, { maxHeight: 700 });
  }
});
