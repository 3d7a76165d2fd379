import {
  getVisibleText,
  goBack,
  openApp,
  setOffline,
  setPosition,
  signInThroughScreen,
} from '../support/app';
import { expect, test } from '../support/test';

const getAttendance = async (worker) => (await worker.get('/home')).attendance;

test('a worker signs in and clocks in with two taps', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page);
  await signInThroughScreen(page, worker);

  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(getVisibleText(page, 'Inside site')).toBeVisible();
  await page.getByRole('button', { name: 'Clock in' }).click();

  await expect(getVisibleText(page, 'Clocked in', { exact: true })).toBeVisible();
  expect((await getAttendance(worker)).openRecord).toMatchObject({ inLat: 10, inLng: 76 });
});

test('check 4: a clock-in 1 km from the site needs a reason, which is saved', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  await setPosition(page, { lat: 10.009, lng: 76 });
  await openApp(page, worker, 'attendance');

  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(page.getByRole('alert')).toContainText('Give a reason');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Working at the jetty');
  await page.getByRole('button', { name: 'Clock in' }).click();

  await expect(getVisibleText(page, 'Clocked in', { exact: true })).toBeVisible();
  expect((await getAttendance(worker)).openRecord.offsiteReason).toBe('Working at the jetty');
});

test('an offline clock-in and clock-out arrive in order after reconnecting', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page, worker);
  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(getVisibleText(page, 'Inside site')).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Clock in' }).click();
  await page.getByRole('button', { name: 'Clock out' }).click();
  await goBack(page);
  await expect(getVisibleText(page, 'Offline · 2 items waiting to send')).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await getAttendance(worker)).lastRecord?.clockOut)
    .toEqual(expect.any(String));
});
