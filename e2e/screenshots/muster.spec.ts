import { getVisibleText, pressButton, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

const STATUS_CYCLE = [
  'missing',
  'self_reported',
  'confirmed',
  'confirmed',
  'confirmed',
  'unconfirmed',
];

/** Replays a seeded report as a running muster, because starting one would change the shared data. */
async function replayAsRunning(page, account, getFields) {
  const { id } = (await account.get('/musters?kind=emergency')).items[0];
  const report = await account.get(`/musters/${id}`);
  const [permit] = (await account.get('/permits?state=live')).items;
  const startedAt = new Date(Date.now() - 360_000).toISOString();
  const entries = report.entries.slice(0, 18).map((entry, index) => {
    const status = STATUS_CYCLE[index % STATUS_CYCLE.length];
    return {
      ...entry,
      status,
      source: status === 'unconfirmed' ? 'rostered' : 'clocked_in',
      selfReportedAt: status === 'self_reported' ? startedAt : null,
      checkedInAt: status === 'confirmed' ? startedAt : null,
      permits: index === 0 ? [permit] : [],
    };
  });
  const json = {
    ...report,
    status: 'running',
    startedAt,
    endedAt: null,
    allClearAt: null,
    entries,
    unaccountedCount: entries.filter(({ status }) => status !== 'confirmed').length,
    unsuspendedPermitCount: 5,
    allowedActions: ['checkIn', 'addVisitor', 'suspendPermits', 'end'],
    // Without a cursor, each poll replaces the whole list.
    rollCallCursor: null,
    ...getFields?.(entries),
  };
  await page.route(`${process.env.E2E_API_URL}/musters/${id}/changes*`, (route) =>
    route.fulfill({ json }),
  );
  return `musters/${id}`;
}

test('muster list and report', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'musters');
  await capture('musters');
  await page.getByRole('button', { name: t('muster.start.title') }).click();
  await capture('muster-start');
  await openAs(
    'supervisor',
    async (account) => `musters/${(await account.get('/musters')).items[0].id}`,
  );
  await capture('muster-report', { maxHeight: 1300 });
  await page.getByRole('button', { name: t('timeline.title') }).click();
  await capture('muster-timeline', { maxHeight: 932 });
});

test('no musters', async ({ page, openAs, capture }) => {
  const json = { items: [], nextCursor: null };
  await page.route(`${process.env.E2E_API_URL}/musters*`, (route) => route.fulfill({ json }));
  await openAs('supervisor', 'musters');
  await capture('musters-empty');
});

test('roll call', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', (account) => replayAsRunning(page, account));
  await capture('muster-roll-call', { maxHeight: 1500 });
  await page.getByRole('button', { name: /PTW-/ }).click();
  await capture('muster-person');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('muster.end.title') }).click();
  await capture('muster-end');
  await openAs('supervisor', (account) => replayAsRunning(page, account));
  await page.getByRole('button', { name: t('muster.add.title') }).click();
  await capture('muster-add');
  await page.getByRole('button', { name: t('muster.add.visitor') }).click();
  await capture('muster-visitor');
});

test('muster with no connection', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', (account) => replayAsRunning(page, account));
  await expect(getVisibleText(page, t('muster.outcomes.unaccounted.message'))).toBeVisible();
  await setOffline(page, true);
  await page.getByText(t('muster.entry.confirmShort'), { exact: true }).first().click();
  await expect(getVisibleText(page, t('muster.unsentCount', { count: 1 }))).toBeVisible();
  await capture('muster-offline', { maxHeight: 1300 });
  await pressButton(page, t('muster.end.title'));
  await capture('muster-end-pending');
});

test('cached headcount', async ({ page, t, openAs, capture }) => {
  const headcountResponse = page.waitForResponse(/\/headcount\/users/);
  await openAs('supervisor', 'musters');
  await (await headcountResponse).finished();
  await setOffline(page, true);
  await page.getByRole('button', { name: t('muster.headcount.open') }).click();
  await capture('muster-headcount', { maxHeight: 932 });
});

const OUTCOME_FIELDS = {
  'muster-all-clear': (entries) => {
    const confirmedEntries = entries.filter(({ status }) => status === 'confirmed');
    const allClearAt = confirmedEntries[0].checkedInAt;
    return { entries: confirmedEntries, allClearAt, allowedActions: ['checkIn', 'end'] };
  },
  'muster-nobody-listed': () => ({ entries: [], allowedActions: ['checkIn', 'end'] }),
  'muster-worker-reported': (entries) => ({ entries: null, ownEntry: entries[1] }),
  'muster-worker-confirmed': (entries) => ({ entries: null, ownEntry: entries[2] }),
  'muster-worker-ended': () => ({ entries: null, status: 'ended', endedAt: new Date() }),
  'muster-worker': () => ({ entries: null, ownEntry: null, allowedActions: ['reportSafe'] }),
};

test('outcomes and own status', async ({ page, t, openAs, capture }) => {
  for (const [name, getFields] of Object.entries(OUTCOME_FIELDS)) {
    await openAs('supervisor', (account) => replayAsRunning(page, account, getFields));
    await capture(name, { maxHeight: 932 });
  }
  await setOffline(page, true);
  await pressButton(page, t('muster.own.reportSafe'));
  await expect(getVisibleText(page, t('outbox.pending'))).toBeVisible();
  await capture('muster-worker-pending');
});
