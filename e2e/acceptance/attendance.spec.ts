import { readFile } from 'node:fs/promises';
import { formatInTimeZone } from 'date-fns-tz';
import { addDaysToDate } from '../../src/utils/dates';
import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

function getPastDate(dayCount) {
  return addDaysToDate(formatInTimeZone(Date.now(), 'Asia/Kolkata', 'yyyy-MM-dd'), -dayCount);
}

async function setTime(page, label, time) {
  await page.getByRole('button', { name: label }).click();
  await page.getByLabel(label, { exact: true }).fill(time);
}

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the oldest permitted regularization day is sent and accepted', async ({
    page,
    organization,
  }) => {
    const worker = await organization.createUser('Ravi Kumar');
    const date = getPastDate(30);
    await openApp(page, worker, 'attendance');

    await page.getByRole('button', { name: 'My regularizations' }).click();
    await page.getByRole('button', { name: 'Regularize a day' }).click();
    const dateLabel = formatInTimeZone(date, 'UTC', 'EEEE d MMMM');
    await page.getByPlaceholder('Search', { exact: true }).fill(dateLabel);
    await page.getByRole('radio', { name: dateLabel }).click();
    await setTime(page, 'I started at', '22:00');
    await setTime(page, 'I finished at', '06:10');
    await page.getByRole('textbox', { name: 'Reason', exact: true }).fill('Battery died');
    await page.getByRole('button', { name: 'Send request' }).click();

    await expect(getVisibleText(page, '22:00–06:10 (next day)')).toBeVisible();
    expect((await worker.get('/regularization-requests')).items).toMatchObject([{ date }]);
  });
});

test('an approved regularization marks the day as regularized', async ({ page, organization }) => {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  const worker = await organization.createUser('Ravi Kumar');
  const date = getPastDate(2);
  const request = await worker.post('/regularization-requests', {
    date,
    requestedIn: `${date}T06:00:00+05:30`,
    requestedOut: `${date}T14:00:00+05:30`,
    reason: 'Battery died',
  });
  await openApp(page, supervisor, `attendance/regularizations/${request.id}`);

  await page.getByRole('button', { name: /^Approve/ }).click();
  await expect(page.getByRole('button', { name: /^Approve/ })).toBeHidden();
  await page.getByRole('button', { name: 'See the whole day' }).click();

  await expect(getVisibleText(page, 'Regularized', { exact: true })).toBeVisible();
});

test('a crew clock-in names the supervisor on the record', async ({ page, organization }) => {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  await organization.createUser('Ravi Kumar');
  await openApp(page, supervisor, 'attendance');

  await page.getByRole('button', { name: 'Team day' }).click();
  await page.getByRole('button', { name: 'Clock crew' }).click();
  await page.getByRole('checkbox', { name: 'Ravi Kumar' }).click();
  await page.getByRole('button', { name: 'Clock in 1 person' }).click();
  await page.getByRole('button', { name: /Ravi Kumar.*On site/ }).click();

  await expect(getVisibleText(page, 'Clocked by Meera Nair')).toBeVisible();
});

test('the timesheet exports as CSV', async ({ page, organization }) => {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  const worker = await organization.createUser('Ravi Kumar');
  const {
    records: [record],
  } = await supervisor.post('/attendance/clock-crew', {
    direction: 'in',
    siteId: organization.site.id,
    userIds: [worker.id],
  });
  await openApp(page, supervisor, 'attendance');
  await page.getByRole('button', { name: 'Team day' }).click();
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export timesheet' }).click();
  await page
    .getByRole('radio', { name: formatInTimeZone(record.date, 'UTC', 'MMMM yyyy') })
    .click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`timesheet-${record.date.slice(0, 7)}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toContain('Ravi Kumar');
});
