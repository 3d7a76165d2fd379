import { getVisibleText, pressButton, pressFirstMatchingButton, setOffline } from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

test('my shifts', async ({ page, openAs, capture }) => {
  await openAs('worker', 'shifts');
  await capture('my-shifts');
  await overrideResponse(page, '/roster/mine', { shifts: [] });
  await openAs('worker', 'shifts');
  await capture('my-shifts-empty');
});

test('roster grid', async ({ page, t, viewport, openAs, capture }) => {
  const oneScreen = { maxHeight: viewport.height };
  await openAs('supervisor', 'roster');
  await capture('roster', oneScreen);
  await page.getByRole('radio', { name: t('roster.dayOff') }).click();
  await pressFirstMatchingButton(page, t('common.shift', { shift: 'A' }));
  await capture('roster-edited', oneScreen);
  await pressButton(page, t('attendance.searchPeople'));
  await page.getByRole('searchbox').fill('Ravi Kumar');
  await expect(getVisibleText(page, t('roster.totals'))).toBeInViewport();
  await capture('roster-search');
  await page.getByRole('searchbox').fill('zzz');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('roster-no-results', oneScreen);
});

test('roster pattern', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'roster');
  await pressButton(page, t('common.moreActions'));
  await capture('roster-menu');
  await pressFirstMatchingButton(page, t('roster.pattern.title'));
  await pressButton(page, t('roster.pattern.submit'));
  await capture('roster-pattern-errors');
  await page.getByRole('radio', { name: t('roster.pattern.presets.rotation') }).click();
  await pressFirstMatchingButton(page, /\(\d+\)$/);
  await capture('roster-pattern');
});

test('a roster without rows', async ({ page, t, openAs, capture }) => {
  await overrideResponse(page, '/roster', { rows: [] });
  await openAs('supervisor', 'roster');
  await capture('roster-empty');
  await setOffline(page, true);
  await pressButton(page, t('attendance.next.week'));
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture('roster-error');
});
