import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createEmptyOrganization, signInThroughApi, SITE_CENTRE } from '../support/api';
import {
  getVisibleText,
  openApp,
  pressFirstMatchingButton,
  signInThroughScreen,
} from '../support/app';
import { chooseFile } from '../support/choose-file';
import { expect, test } from '../support/test';

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
/** Usernames are unique across organizations. */
const createUsername = (name) => `${name}-${randomUUID().slice(0, 8)}`;

async function signInForFirstTime(page, username, oneTimePassword) {
  await openApp(page);
  await signInThroughScreen(page, { username, password: oneTimePassword });
  await fillField(page, 'New password', 'purple crane at dawn');
  await fillField(page, 'Repeat new password', 'purple crane at dawn');
  await pressFirstMatchingButton(page, 'Save password');
}

test('an empty organization gets a site and 60 people, and one of them clocks in', async ({
  page,
}) => {
  test.slow();
  const administrator = await createEmptyOrganization();
  const usernames = Array.from({ length: 60 }, () => createUsername('worker'));
  await signInForFirstTime(page, administrator.username, administrator.oneTimePassword);

  await pressFirstMatchingButton(page, 'Add your first site');
  await fillField(page, 'Site name', 'Harbour Refinery');
  await pressFirstMatchingButton(page, 'Use my position');
  await expect(getVisibleText(page, 'The pin is where you are')).toBeVisible();
  await pressFirstMatchingButton(page, 'Add site');

  await pressFirstMatchingButton(page, 'Add your people');
  await chooseFile(page, 'Choose a file', [
    'Username;Full name;Annual leave',
    ...usernames.map((username, index) => `${username};Worker ${index + 10};18`),
  ]);
  await pressFirstMatchingButton(page, 'Import 60 people');
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();

  await pressFirstMatchingButton(page, 'Hand out passwords');
  await pressFirstMatchingButton(page, 'Issue 60 passwords');
  const download = page.waitForEvent('download');
  await pressFirstMatchingButton(page, 'Share the file');
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split(/\r?\n/);
  expect(lines).toHaveLength(61);

  const [, username, oneTimePassword] = lines.at(-1).split(',');
  await signInForFirstTime(page, username, oneTimePassword);
  await pressFirstMatchingButton(page, 'Clock in');
  await expect(getVisibleText(page, 'Inside site')).toBeVisible();
  await pressFirstMatchingButton(page, 'Clock in');
  await expect(getVisibleText(page, 'Clocked in', { exact: true })).toBeVisible();
});

test('a new person signs in with the one-time password that the form shows', async ({
  page,
  organization,
}) => {
  const username = createUsername('zoe');
  await openApp(page, organization.admin, 'admin');
  await pressFirstMatchingButton(page, 'Add, edit, disable');
  await pressFirstMatchingButton(page, 'Add person');
  await fillField(page, 'Full name', 'Zoë Martin');
  await fillField(page, 'Username', username);

  await pressFirstMatchingButton(page, 'Add person');
  const oneTimePassword = await page.getByTestId('one-time-password').textContent();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(getVisibleText(page, 'Has not chosen a password yet')).toBeVisible();
  expect(await signInThroughApi(username, oneTimePassword)).toMatchObject({
    displayName: 'Zoë Martin',
    siteIds: [organization.site.id],
    mustChangePassword: true,
  });
});

test('a custom role gives its permissions to the person who holds it', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page, organization.admin, 'admin');
  await pressFirstMatchingButton(page, 'Who may do what');
  await pressFirstMatchingButton(page, 'Add role');
  await fillField(page, 'Role name', 'Permit issuer');
  await page.getByRole('checkbox', { name: 'Approve permits to work' }).click();
  await pressFirstMatchingButton(page, 'Add role');
  await expect(getVisibleText(page, 'Who has this role')).toBeVisible();

  await openApp(page, organization.admin, `admin/users/${worker.id}`);
  await pressFirstMatchingButton(page, 'Edit');
  await pressFirstMatchingButton(page, 'Roles:');
  await page.getByRole('checkbox', { name: 'Permit issuer' }).click();
  await pressFirstMatchingButton(page, 'Done (2)');
  await pressFirstMatchingButton(page, 'Save');

  await expect
    .poll(async () => (await worker.get('/profile')).permissions)
    .toContain('permits.decide');
});

test('switching Leave off removes it at once and is written to the audit log', async ({
  page,
  organization,
}) => {
  await openApp(page, organization.admin, 'admin');
  await pressFirstMatchingButton(page, 'Turn parts of the app');
  await page.getByRole('switch', { name: 'Leave' }).click();

  await pressFirstMatchingButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Modules on: 17' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave types' })).toHaveCount(0);
  await pressFirstMatchingButton(page, 'Audit log');
  await expect(getVisibleText(page, 'Leave: Yes → No')).toBeVisible();
});

test('an adjustment for everyone appears in a balance history with its reason', async ({
  page,
  organization,
}) => {
  await organization.createUser('Ravi Kumar');
  await openApp(page, organization.admin, 'admin');
  await pressFirstMatchingButton(page, 'Adjust for one person or many');
  await pressFirstMatchingButton(page, 'Adjust for many people');
  await fillField(page, 'Number of days', '12,5');
  await fillField(page, 'Reason', 'Yearly allowance');

  await pressFirstMatchingButton(page, 'Apply');

  await pressFirstMatchingButton(page, 'Ravi Kumar');
  await expect(getVisibleText(page, 'Yearly allowance')).toBeVisible();
  await expect(getVisibleText(page, '+12.5')).toBeVisible();
});

test("an edit that loses a race is saved on the second try, with the other's change kept", async ({
  page,
  organization,
}) => {
  const { admin, site } = organization;
  await openApp(page, admin, 'admin');
  await pressFirstMatchingButton(page, 'Map pin and clock-in radius');
  await pressFirstMatchingButton(page, 'Site A');
  await pressFirstMatchingButton(page, 'Edit');
  await fillField(page, 'Site name', 'North Yard');
  await admin.patch(`/sites/${site.id}`, { version: site.version, radiusM: 750 });

  await pressFirstMatchingButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await expect(page.getByRole('textbox', { name: 'Radius' })).toHaveValue('750');
  await pressFirstMatchingButton(page, 'Save');

  await expect
    .poll(() => admin.get(`/sites/${site.id}`))
    .toMatchObject({ name: 'North Yard', radiusM: 750, ...SITE_CENTRE });
});

test('shift times, gas limits and the timezone are saved', async ({ page, organization }) => {
  await openApp(page, organization.admin, 'admin');

  await pressFirstMatchingButton(page, 'Shift times');
  await pressFirstMatchingButton(page, 'Shift A starts');
  await page.getByLabel('Shift A starts', { exact: true }).fill('05:30');
  await pressFirstMatchingButton(page, 'Save');
  await pressFirstMatchingButton(page, 'Safety limits');
  await fillField(page, 'Lowest oxygen', '20,5');
  await pressFirstMatchingButton(page, 'Save');
  await pressFirstMatchingButton(page, 'Name and timezone');
  await pressFirstMatchingButton(page, 'Timezone:');
  await page.getByRole('searchbox').fill('madrid');
  await page.getByRole('radio', { name: 'Madrid' }).click();
  await pressFirstMatchingButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'A 05:30' })).toBeVisible();
  expect(await organization.admin.get('/organization')).toMatchObject({
    timezone: 'Europe/Madrid',
    gasLimits: { oxygenMinPercent: 20.5 },
  });
});
