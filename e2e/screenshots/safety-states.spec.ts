import { randomUUID } from 'node:crypto';
import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { expect, test } from '../support/screenshot-test';

const LIST_PATHS = [
  'tasks',
  'incidents',
  'observations',
  'inspections',
  'jhas',
  'permits',
  'work-at-height',
  'scaffolds',
  'deviations',
];

const EMPTY_INSIGHTS = {
  closure: { periodDays: 90, closedCount: 0, onTimeCount: 0, onTimePercent: null },
  ageing: [],
  overdueByAssignee: [],
  overdueByCompany: [],
};

test('empty safety lists', async ({ openAs, capture }) => {
  for (const path of LIST_PATHS) {
    await openAs('otherOrganizationAdmin', path);
    await capture(`${path}-empty`);
  }
});

test('empty action tracker', async ({ page, t, openAs, capture }) => {
  // Every seeded user of the tracker has actions, so its requests get a search that matches none.
  await page.route(/\/corrective-actions/, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('search', 'xylophone');
    return route.continue({ url: url.href });
  });
  await page.route('**/corrective-actions/insights*', (route) =>
    route.fulfill({ json: EMPTY_INSIGHTS }),
  );
  await openAs('safetyOfficer', 'actions');
  await capture('tracker-empty');
  await pressButton(page, t('tasks.insights.title'));
  await capture('tracker-insights-empty');
});

test('empty schedule list', async ({ page, t, openAs, capture }) => {
  await openAs('otherOrganizationAdmin', 'inspections');
  await pressButton(page, t('inspections.schedules.title'));
  await capture('schedules-empty');
});

test('a safety list and record that cannot be loaded', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'modules');
  await page.route(`${process.env.E2E_API_URL}/incidents*`, () => undefined);
  await pressFirstMatchingButton(page, t('modules.incidents'));
  await capture('safety-list-loading', { isLoading: true });
  await page.unrouteAll();

  await openAs('safetyOfficer', 'incidents');
  await expect(getVisibleText(page, 'INC-')).toBeVisible();
  await setOffline(page, true);
  await pressFirstMatchingButton(page, /INC-/);
  await capture('safety-record-error');
  await goBack(page);
  await capture('safety-list-offline', { maxHeight: 932 });
  await page.getByRole('checkbox', { name: t('incidents.list.mine') }).click();
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture('safety-list-error');
});

test('a safety record that the user cannot open', async ({ openAs, capture }) => {
  await openAs('worker', 'actions');
  await capture('tracker-not-permitted');
  await openAs('worker', `incidents/${randomUUID()}`);
  await capture('safety-record-not-found');
});

test('a safety record that is refused after it was queued', async ({
  page,
  t,
  openAs,
  capture,
}) => {
  await openAs('worker', 'jhas');
  await pressButton(page, t('jhas.create'));
  await page.getByRole('textbox', { name: t('jhas.form.job') }).fill('Paint tank 12');
  await setOffline(page, true);
  await pressButton(page, t('jhas.form.submit'));
  await expect(getVisibleText(page, t('safetyRecords.onlyOnThisPhone'))).toBeVisible();
  const refusal = { code: 'NOT_PERMITTED', message: 'jhas.write is required', details: {} };
  await page.route(`${process.env.E2E_API_URL}/jhas`, (route) =>
    route.fulfill({ status: 403, json: refusal }),
  );
  await setOffline(page, false);
  await expect(getVisibleText(page, t('outbox.notSent'))).toBeVisible();
  await capture('safety-record-refused');
});

test('dashboard and search without a connection', async ({ page, t, openAs, capture }) => {
  await openAs('manager', 'modules');
  await setOffline(page, true);
  await page.getByRole('button', { name: t('modules.safetyDashboard') }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('dashboard-offline');

  await openAs('manager', 'modules');
  await page.getByRole('button', { name: t('common.search') }).click();
  await page.getByRole('searchbox').fill('pump');
  await expect(getVisibleText(page, t('common.retry'))).toBeVisible();
  await capture('search-offline');
});
