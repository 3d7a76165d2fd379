import { getVisibleText, goBack, pressFirstMatchingButton } from '../support/app';
import { chooseFile } from '../support/choose-file';
import { expect, test } from '../support/screenshot-test';

const LIST = { maxHeight: 932 };

test('hub and settings', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'admin');
  await capture('admin-hub');
  const rowNames = {
    modules: t('admin.hub.modules'),
    shifts: t('admin.shifts.title'),
    limits: t('admin.limits.title'),
    organization: t('admin.organization.title'),
    'leave-types': t('admin.leaveTypes.title'),
  };
  for (const [name, rowName] of Object.entries(rowNames)) {
    await pressFirstMatchingButton(page, rowName);
    await capture(`admin-${name}`);
    await goBack(page);
  }
  await pressFirstMatchingButton(page, t('admin.hub.leaveTypes'));
  await pressFirstMatchingButton(page, 'Annual leave');
  await capture('admin-leave-type-form');
  await goBack(page);
  await goBack(page);
  await pressFirstMatchingButton(page, t('admin.hub.organization'));
  await pressFirstMatchingButton(page, `${t('admin.organization.timezone')}:`);
  await page.getByRole('searchbox').fill('ma');
  await capture('admin-timezones', LIST);
});

test('users', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.users'));
  await capture('admin-users', LIST);
  await page.getByRole('searchbox').fill('lucia ortega');
  await pressFirstMatchingButton(page, 'lucia.ortega');
  await capture('admin-user');
  await pressFirstMatchingButton(page, t('common.edit'));
  await capture('admin-user-form');
});

test('one-time password', async ({ page, t, openAs, capture }) => {
  // The response is canned, because a real reset would change the shared database.
  const admin = await openAs('admin');
  const [{ id }] = (await admin.get('/users?search=ravi.kumar')).items;
  const json = {
    ...(await admin.get(`/users/${id}`)),
    oneTimePassword: 'k7mp-x4tq-9wzd-mw8h',
    oneTimePasswordExpiresAt: new Date().toISOString(),
  };
  await page.route('**/reset-password', (route) => route.fulfill({ json }));
  await openAs('admin', `admin/users/${id}`);
  await pressFirstMatchingButton(page, t('common.moreActions'));
  await pressFirstMatchingButton(page, t('admin.users.resetPassword'));
  await expect(getVisibleText(page, json.oneTimePassword)).toBeVisible();
  await capture('admin-password');
});

test('sites', async ({ page, t, openAs, capture }) => {
  const { sites } = await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.sites'));
  await capture('admin-sites');
  await pressFirstMatchingButton(page, sites[0].name);
  await capture('admin-site');
  await pressFirstMatchingButton(page, t('common.edit'));
  await pressFirstMatchingButton(page, t('admin.sites.useMyPosition'));
  await capture('admin-site-form');
  await pressFirstMatchingButton(page, t('location.typeCoordinates'));
  await capture('admin-site-coordinates');
});

test('roles', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.roles'));
  await capture('admin-roles');
  await pressFirstMatchingButton(page, t('admin.roles.descriptions.supervisor'));
  await capture('admin-role', LIST);
  await pressFirstMatchingButton(page, t('admin.roles.assign'));
  await capture('admin-role-assign', LIST);
  await pressFirstMatchingButton(page, t('common.close'));
  await pressFirstMatchingButton(page, t('admin.roles.copy'));
  await capture('admin-role-form', LIST);
});

test('custom role', async ({ page, t, openAs, capture }) => {
  // The response is canned, because a real role would change the shared database.
  const json = {
    id: 'custom',
    name: 'Permit issuer',
    isBuiltIn: false,
    permissions: ['permits.decide', 'permits.run', 'headcount.read'],
    userCount: 0,
    version: 1,
    allowedActions: ['edit', 'delete'],
    auditEvents: [],
  };
  await page.route(`${process.env.E2E_API_URL}/roles/custom`, (route) => route.fulfill({ json }));
  await openAs('admin', 'admin/roles/custom');
  await capture('admin-role-custom');
  await pressFirstMatchingButton(page, t('common.moreActions'));
  await capture('admin-role-menu');
});

test('leave balances', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.balances'));
  await capture('admin-balances', LIST);
  await pressFirstMatchingButton(page, t('admin.balances.adjustMany'));
  await capture('admin-adjustment');
  await goBack(page);
  await page.getByRole('searchbox').fill('ravi kumar');
  await pressFirstMatchingButton(page, 'Ravi Kumar');
  await capture('admin-user-balances', LIST);
});

test('import', async ({ page, t, openAs, capture }) => {
  const admin = await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.imports'));
  await capture('admin-import');
  const rows = [
    'Username,Full name,Sites,Trade,Annual leave,Shoe size',
    `zoe.martin,Zoë Martin,${admin.sites[0].name},Welder,18,39`,
    'ravi.kumar,Ravi Kumar,,Pipe fitter,30,43',
  ];
  await chooseFile(page, t('admin.imports.chooseFile'), [...rows, 'li wei,Li Wei,Mars,,,']);
  await expect(getVisibleText(page, t('admin.imports.refusedHint'))).toBeVisible();
  await capture('admin-import-refused');
  await chooseFile(page, t('admin.imports.chooseFileAgain'), rows);
  await expect(getVisibleText(page, 'Zoë Martin')).toBeVisible();
  await capture('admin-import-preview');

  // The result is canned, because a real import would change the shared database.
  const { id } = Object.fromEntries(new URL(page.url()).searchParams);
  const json = { ...(await admin.get(`/user-imports/${id}`)), appliedAt: new Date().toISOString() };
  await page.route(`**/user-imports/${id}{,/apply}`, (route) => route.fulfill({ json }));
  await pressFirstMatchingButton(
    page,
    t('admin.imports.apply', { count: json.counts.create + json.counts.update }),
  );
  await expect(getVisibleText(page, t('admin.imports.applied'))).toBeVisible();
  await capture('admin-import-complete');
});

test('password batches', async ({ page, t, openAs, capture }) => {
  // The responses are canned, because a real run would change the shared database.
  const summary = { needsPasswordCount: 1980, validPasswordCount: 12 };
  const batch = { items: Array(50).fill({}), nextCursor: 'next', remainingCount: 1930, csv: '' };
  await page.route('**/users/one-time-passwords*', (route) => {
    if (route.request().method() === 'GET') return route.fulfill({ json: summary });
    return route.request().postDataJSON().cursor ? route.abort() : route.fulfill({ json: batch });
  });
  await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.passwords'));
  await capture('admin-passwords');
  await pressFirstMatchingButton(page, t('admin.passwords.issue', { count: 1980 }));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('admin-passwords-interrupted');

  const lastBatch = { ...batch, items: Array(1930).fill({}), nextCursor: null, remainingCount: 0 };
  await page.route('**/users/one-time-passwords', (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.fulfill({ json: lastBatch }),
  );
  await pressFirstMatchingButton(page, t('admin.passwords.resume'));
  await expect(getVisibleText(page, t('admin.passwords.readyHint'))).toBeVisible();
  await capture('admin-passwords-ready');
});

test('audit log', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'admin');
  await pressFirstMatchingButton(page, t('admin.hub.auditLog'));
  await capture('admin-audit', LIST);
  await page
    .getByRole('button', { name: /\d\d:\d\d/ })
    .first()
    .click();
  await capture('admin-audit-menu');
  await pressFirstMatchingButton(page, t('common.close'));
  await pressFirstMatchingButton(page, t('period.label'));
  await capture('admin-audit-dates');
  await pressFirstMatchingButton(page, t('common.close'));
  await page.getByRole('button', { name: t('admin.recordTypes.user'), exact: true }).click();
  await capture('admin-audit-person', LIST);
});
