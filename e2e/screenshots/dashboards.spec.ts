import { goBack, pressFirstMatchingButton } from '../support/app';
import { test } from '../support/screenshot-test';

test('safety dashboard', async ({ page, t, openAs, capture }) => {
  await openAs('manager', 'dashboards/safety');
  await capture('dashboard-safety');
  await pressFirstMatchingButton(page, t('dashboards.periods.last6Months'));
  await page.getByRole('radio', { name: t('dashboards.periods.last12Months') }).click();
  await capture('dashboard-safety-year', { maxHeight: 1100 });
  await pressFirstMatchingButton(page, t('dashboards.periods.last12Months'));
  await page.getByRole('radio', { name: t('dashboards.periods.last30Days') }).click();
  await capture('dashboard-safety-comparison');
});

test('process safety dashboard', async ({ openAs, capture }) => {
  await openAs('manager', 'dashboards/process-safety');
  await capture('dashboard-process-safety');
});

test('dashboard that is loading or hidden', async ({ page, openAs, capture }) => {
  await openAs('worker', 'dashboards/safety');
  await capture('dashboard-not-permitted');
  await page.route(`${process.env.E2E_API_URL}/dashboards/**`, () => undefined);
  await openAs('manager', 'dashboards/safety');
  await capture('dashboard-loading', { isLoading: true });
});

test('dashboard without records', async ({ openAs, capture }) => {
  await openAs('otherOrganizationAdmin', 'dashboards/safety');
  await capture('dashboard-empty');
});

test('admin dashboard and its lists', async ({ page, t, openAs, capture }) => {
  await openAs('admin', 'dashboards/admin');
  await capture('dashboard-admin');
  for (const [name, figureLabel] of [
    ['attendance', t('dashboards.attendance.states.on_site')],
    ['approvals', t('dashboards.approvals.title')],
    ['actions', t('dashboards.actions.overdue')],
  ]) {
    await pressFirstMatchingButton(page, `${figureLabel}:`);
    await capture(`dashboard-${name}`, { maxHeight: 932 });
    await goBack(page);
  }
});
