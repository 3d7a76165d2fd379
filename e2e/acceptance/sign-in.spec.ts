import { createEmptyOrganization } from '../support/api';
import { getVisibleText, openApp, setOffline, signInThroughScreen } from '../support/app';
import { expect, test } from '../support/test';

test('check 1: a disabled account sees "Account disabled"', async ({ page, organization }) => {
  const worker = await organization.createUser('Tom Becker');
  await organization.admin.post(`/users/${worker.id}/disable`);
  await openApp(page);

  await signInThroughScreen(page, worker);

  await expect(page.getByRole('alert')).toContainText('Account disabled');
});

test('a one-time password must be replaced before Home opens', async ({ page }) => {
  const { username, oneTimePassword } = await createEmptyOrganization();
  await openApp(page);
  await signInThroughScreen(page, { username, password: oneTimePassword });

  await page
    .getByRole('textbox', { name: 'New password', exact: true })
    .fill('purple crane at dawn');
  await page.getByRole('textbox', { name: 'Repeat new password' }).fill('purple crane at dawn');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the app opens offline for a signed-in user', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page);
  await signInThroughScreen(page, worker);
  await page.waitForFunction(
    (id) => localStorage.getItem(`query-cache-${id}.json`)?.includes('["home"]'),
    worker.id,
  );

  await setOffline(page, true);
  await page.reload();

  await expect(getVisibleText(page, 'Not clocked in')).toBeVisible();
});

test('a deep link without its permission shows "Not permitted"', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  const { version } = await organization.admin.get('/organization');
  await organization.admin.patch('/organization', { version, disabledModules: ['attendance'] });

  await openApp(page, worker, 'attendance');

  await expect(page.getByRole('heading', { name: 'Not permitted' })).toBeVisible();
});
