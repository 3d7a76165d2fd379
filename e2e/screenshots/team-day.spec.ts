import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

test('team day', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.team.title'));
  await capture('team-day', { maxHeight: 1300 });
  await pressButton(page, t('attendance.previous.day'));
  await pressFirstMatchingButton(page, /\d\d:\d\d–/);
  await capture('team-member-day');
  await pressFirstMatchingButton(page, t('attendance.wholeMonth'));
  await capture('team-member-month');
  await goBack(page);
  await goBack(page);
  await pressFirstMatchingButton(page, `${t('attendance.team.filters.late')}: `);
  await page.getByRole('searchbox').fill('zzz');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('team-day-no-results');
  await pressButton(page, t('attendance.team.exportTimesheet'));
  await capture('timesheet-months');
});

test('an empty team', async ({ page, t, openAs, capture }) => {
  await overrideResponse(page, '/attendance/team', ({ counts }) => ({
    items: [],
    nextCursor: null,
    counts: { ...counts, present: 0, late: 0, absent: 0 },
  }));
  await openAs('supervisor', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.team.title'));
  await capture('team-day-empty');
  await pressButton(page, t('attendance.crew.title'));
  await pressButton(page, t('clock.in'));
  await capture('crew-clock-empty');
});

test('a crew clocking that is sent later', async ({ page, t, viewport, openAs, capture }) => {
  const supervisor = await openAs('supervisor', 'attendance');
  await pressFirstMatchingButton(page, t('attendance.team.title'));
  await pressButton(page, t('attendance.crew.title'));
  await page.getByRole('checkbox').first().click();
  await capture('crew-clock', { maxHeight: viewport.height });

  await setOffline(page, true);
  await pressButton(page, t('attendance.crew.submit.in', { count: 1 }));
  await expect(getVisibleText(page, t('outbox.pending'))).toBeVisible();
  await capture('team-day-pending', { maxHeight: 932 });
  await pressButton(page, t('attendance.crew.title'));
  await capture('crew-clock-offline', { maxHeight: viewport.height });
  await goBack(page);

  const { items } = await supervisor.get('/attendance/team');
  const skipped = [
    { user: items[0].user, code: 'ALREADY_CLOCKED_IN' },
    { user: items[1].user, code: 'ATTENDANCE_OVERLAP' },
  ];
  await page.route('**/attendance/clock-crew', (route) =>
    route.fulfill({ json: { records: [], skipped } }),
  );
  await setOffline(page, false);
  const noticeTitle = t('attendance.crew.skipped.in', { count: 2 });
  await expect(getVisibleText(page, noticeTitle)).toBeVisible();
  await capture('team-day-skipped', { maxHeight: viewport.height });
  await pressFirstMatchingButton(page, noticeTitle);
  await capture('crew-result');
});
