import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

test('own leave', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'leave');
  await capture('leave', { maxHeight: 1300 });
  for (const status of ['pending', 'approved', 'rejected']) {
    await pressFirstMatchingButton(page, t(`approvals.statuses.${status}`));
    await capture(`leave-${status}`);
    await goBack(page);
  }
  await pressButton(page, t('leave.history'));
  await capture('leave-history', { maxHeight: 932 });
  await goBack(page);
  await pressButton(page, t('leave.request'));
  await capture('leave-form');
});

test('a team member’s leave', async ({ page, t, openAs, capture }) => {
  const supervisor = await openAs('supervisor', 'leave');
  await page.getByRole('radio', { name: t('leave.scopes.team') }).click();
  await capture('leave-team', { maxHeight: 932 });

  const [{ id }] = (await supervisor.get('/approvals?kind=leave')).items;
  await openAs('supervisor', `leave/${id}`);
  await capture('leave-detail');
});

test('no leave yet', async ({ page, t, openAs, capture }) => {
  await openAs('otherOrganizationAdmin', 'leave');
  await capture('leave-empty');
  await pressButton(page, t('leave.history'));
  await capture('leave-history-empty');
  await goBack(page);
  await pressButton(page, t('leave.request'));
  await pressButton(page, t('leave.send'));
  await capture('leave-form-errors');

  await overrideResponse(page, '/leave-overview', { balances: [] });
  await openAs('worker', 'leave');
  await pressButton(page, t('leave.request'));
  await capture('leave-no-types');
});

test('leave offline', async ({ page, t, openAs, capture }) => {
  const prefetchResponses = Promise.all([
    page.waitForResponse('**/leave-requests?*'),
    page.waitForResponse('**/leave-overview'),
  ]);
  await openAs('worker', 'modules');
  await prefetchResponses;
  await setOffline(page, true);
  await page.getByRole('button', { name: t('modules.leave'), exact: true }).click();
  await page.getByRole('button', { name: t('leave.request') }).click();
  await page.getByRole('textbox', { name: t('common.reason') }).fill('Family visit');
  await page.getByRole('button', { name: t('leave.send') }).click();
  await expect(getVisibleText(page, t('outbox.pending'), { exact: true })).toBeVisible();
  await capture('leave-offline', { maxHeight: 932 });
});
