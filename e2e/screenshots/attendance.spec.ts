import { addDaysToDate } from '../../src/utils/dates';
import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

test('own history', async ({ page, t, openAs, capture }) => {
  const openDay = (status) =>
    pressFirstMatchingButton(page, new RegExp(`, ${t(`attendance.statuses.${status}`)}$`));
  await openAs('worker', 'attendance');
  await expect(getVisibleText(page, t('attendance.totalHours'))).toBeVisible();
  await capture('attendance');
  await pressButton(page, t('attendance.showList'));
  await capture('attendance-list', { maxHeight: 1300 });
  await pressButton(page, t('attendance.showCalendar'));
  await pressButton(page, t('attendance.previous.month'));
  await openDay('off');
  await capture('attendance-day-empty');
  await goBack(page);
  await openDay('present');
  await capture('attendance-day');
  await pressFirstMatchingButton(page, /\d\d:\d\d–/);
  await capture('attendance-record');
});

test('own regularizations', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.regularization.listTitle'));
  await capture('regularization-list', { maxHeight: 932 });
  await pressFirstMatchingButton(page, /\d\d:\d\d–/);
  await capture('regularization-own');

  await openAs('manager', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.regularization.listTitle'));
  await capture('regularization-list-empty');
  await pressButton(page, t('attendance.regularization.create'));
  await capture('regularization-day-picker', { maxHeight: 640 });
  await page.getByRole('radio').first().click();
  await pressButton(page, t('attendance.regularization.submit'));
  await capture('regularization-form-errors');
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

test('a day that is too old to regularize', async ({ page, t, openAs, capture }) => {
  const missedClockOutDate = addDaysToDate(new Date().toISOString().slice(0, 10), -40);
  await overrideResponse(page, '/home', ({ attendance }) => ({
    attendance: { ...attendance, missedClockOutDate },
  }));
  await openAs('worker', 'attendance');
  const [noticeStart] = t('clock.missedClockOut', { date: '|' }).split('|');
  await pressFirstMatchingButton(page, noticeStart);
  await capture('regularization-too-old');
});

test('regularization decision', async ({ page, openAs, capture }) => {
  let request;
  const supervisor = await openAs('supervisor', async (account) => {
    [request] = (await account.get('/approvals?kind=regularization')).items;
    return `attendance/regularizations/${request.id}`;
  });
  await capture('regularization-detail');

  await overrideResponse(page, `/regularization-requests/${request.id}`, {
    status: 'rejected',
    approver: supervisor,
    comment: 'The gate log shows an earlier exit. Please check the time.',
    allowedActions: [],
  });
  await openAs('supervisor', `attendance/regularizations/${request.id}`);
  await capture('regularization-rejected');
});

test('flagged records', async ({ page, openAs, capture }) => {
  const supervisor = await openAs('supervisor', async (account) => {
    const { items } = await account.get('/headcount/users?group=missed_clock_out');
    return `attendance/records/${items[0].recordId}`;
  });
  await capture('attendance-record-missed');

  const { items } = await supervisor.get('/attendance/team?scope=site&filter=offsite');
  const path = `attendance/records/${items[0].records[0].id}`;
  await overrideResponse(page, `/${path}`, ({ inEvidence }) => ({
    inEvidence: { ...inEvidence, recordedOffline: true },
  }));
  await openAs('supervisor', path);
  await capture('attendance-record-offsite');
});
