import { getVisibleText, goBack, pressFirstMatchingButton, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('own history', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'attendance');
  await expect(getVisibleText(page, t('attendance.totalHours'))).toBeVisible();
  await capture('attendance');
  await pressFirstMatchingButton(page, new RegExp(`, ${t('attendance.statuses.present')}$`));
  await capture('attendance-day');
  await pressFirstMatchingButton(page, /\d\d:\d\d–/);
  await capture('attendance-record');
  await openAs('worker', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.regularization.listTitle'));
  await capture('regularization-list');
});

test('regularization form', async ({ page, t, openAs, capture }) => {
  await openAs('contractor', 'attendance');
  await expect(getVisibleText(page, t('attendance.noClockOut'))).toBeVisible();
  await capture('attendance-missed');
  await pressFirstMatchingButton(page, t('attendance.noClockOut'));
  await capture('regularization-form');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: t('common.reason') }).fill('My phone battery died');
  await pressFirstMatchingButton(page, t('attendance.regularization.submit'));
  await expect(getVisibleText(page, t('outbox.pending'))).toBeVisible();
  await capture('attendance-offline');
});

test('regularization decision', async ({ openAs, capture }) => {
  await openAs('supervisor', async (account) => {
    const { items } = await account.get('/approvals?kind=regularization');
    return `attendance/regularizations/${items[0].id}`;
  });
  await capture('regularization-detail');
});

test('team day and crew', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.team.title'));
  await capture('team-day', { maxHeight: 1300 });
  await pressFirstMatchingButton(page, t('attendance.crew.title'));
  await page.getByRole('checkbox').first().click();
  await capture('crew-clock', { maxHeight: 932 });
  await goBack(page);
  await pressFirstMatchingButton(page, t('attendance.previous.day'));
  await pressFirstMatchingButton(page, /\d\d:\d\d–/);
  await capture('team-member-day');
  await pressFirstMatchingButton(page, t('attendance.wholeMonth'));
  await capture('team-member-month');
});

test('off-site record', async ({ openAs, capture }) => {
  await openAs('supervisor', async (account) => {
    const { items } = await account.get('/attendance/team?scope=site&filter=offsite');
    return `attendance/records/${items[0].records[0].id}`;
  });
  await capture('attendance-record-offsite');
});
