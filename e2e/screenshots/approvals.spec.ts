import { getVisibleText, pressFirstMatchingButton, setOffline } from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

test('approvals', async ({ page, t, viewport, openAs, capture }) => {
  await openAs('manager', 'approvals');
  await capture('approvals-manager');
  await openAs('supervisor', 'approvals');
  await capture('approvals');
  await pressFirstMatchingButton(page, t('approvals.reject'));
  await capture('approvals-reject');

  await openAs('supervisor', 'approvals');
  await expect(getVisibleText(page, t('approvals.approve'), { exact: true })).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('radio', { name: t('approvals.filters.leave') }).click();
  await page.getByRole('radio', { name: new RegExp(`^${t('common.all')} \\d`) }).click();
  await expect(getVisibleText(page, t('common.offlineTryLater'))).toBeVisible();
  await capture('approvals-offline', { maxHeight: viewport.height });
});

test('the gas test choice', async ({ page, t, openAs, capture }) => {
  await overrideResponse(page, '/approvals', ({ items }) => ({
    items: items
      .filter((item) => item.kind === 'permit')
      .map((item) => ({ ...item, summary: { ...item.summary, gasTestWaivable: true } })),
  }));
  await openAs('supervisor', 'approvals');
  await pressFirstMatchingButton(page, t('approvals.approve'));
  await capture('approvals-gas-test');
});

test('nothing to decide', async ({ page, openAs, capture }) => {
  await overrideResponse(page, '/approvals', ({ counts }) => ({
    items: [],
    nextCursor: null,
    counts: counts.map((count) => ({ ...count, teamCount: 0 })),
  }));
  await openAs('supervisor', 'approvals');
  await capture('approvals-empty');
});

test('shared states', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'approvals');
  await capture('state-not-permitted');

  await page.route('**/approvals?*', () => {});
  await openAs('supervisor', 'approvals');
  await capture('state-loading', { isLoading: true });

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('state-error');
});
