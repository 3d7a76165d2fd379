import { getVisibleText, pressButton, pressFirstMatchingButton, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

/** The deep link of the first permit that matches the query string `filters`. */
const findPermitPath = (filters) => async (account) =>
  `permits/${(await account.get(`/permits?${filters}`)).items[0].id}`;

test('permit lists and request', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'permits');
  await expect(page.getByLabel(t('permits.board.working'))).toBeVisible();
  await capture('permit-board', { maxHeight: 1400 });
  await openAs('safetyOfficer', 'work-at-height');
  await capture('height-permits', { maxHeight: 1100 });
  await openAs('worker', 'permits');
  await capture('permits-worker', { maxHeight: 1100 });
  await pressButton(page, t('permits.request.title'));
  await page.getByRole('radio', { name: t('permits.types.hot_work') }).click();
  await page.getByRole('checkbox', { name: t('permits.hazards.sparks') }).click();
  await pressButton(page, t('permits.request.submit'));
  await capture('permit-form', { maxHeight: 2600 });
});

test('blocked permit and height check', async ({ page, t, openAs, capture }) => {
  await openAs('worker', findPermitPath('heightCheckState=failed'));
  await capture('permit-blocked');
  await pressButton(page, t('permits.actions.activate'));
  await capture('permit-blockers');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('permits.actions.redoHeightCheck'));
  await page
    .getByRole('radio', { name: t('permits.height.results.ok') })
    .first()
    .click();
  await page
    .getByRole('radio', { name: t('permits.height.results.failed') })
    .nth(1)
    .click();
  await capture('height-check', { maxHeight: 2600 });
});

test('live permits', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findPermitPath('status=requested&type=hot_work'));
  await capture('permit-requested');
  await openAs('supervisor', findPermitPath('state=suspended&type=confined_space'));
  await capture('permit-suspended');
  await page.getByRole('button', { name: t('permits.readiness.gasPassed') }).click();
  await page.getByRole('textbox', { name: t('permits.gas.readings.oxygenPercent') }).fill('20.9');
  await page
    .getByRole('textbox', { name: t('permits.gas.readings.flammablesPercentLel') })
    .fill('14');
  await capture('gas-test');
  await openAs('supervisor', findPermitPath('state=live&type=hot_work'));
  await capture('permit-active');
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('permits.actions.amend'));
  await capture('permit-amendment');
  await openAs('supervisor', findPermitPath('state=awaiting_closure_confirmation'));
  await capture('permit-expired');
  await pressButton(page, t('permits.actions.close'));
  await capture('permit-hand-back');
});

test('finished permits', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findPermitPath('status=rejected'));
  await capture('permit-rejected');
  await openAs('supervisor', async (account) => {
    const { items } = await account.get('/permits?status=closed&type=work_at_height');
    return `permits/${items.find(({ closureReason }) => closureReason === 'completed').id}`;
  });
  await capture('permit-closed');
  await pressFirstMatchingButton(page, t('permits.checks.passed'));
  await capture('height-check-result');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('permits.actions.copy'));
  await capture('permit-copy', { maxHeight: 932 });
});

test('sheets of a live permit', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findPermitPath('state=suspended&type=confined_space'));
  for (const [name, buttonName] of [
    ['permit-menu', t('common.moreActions')],
    ['permit-crew', t('permits.crewOf', { count: '' })],
    ['gas-test-result', t('permits.checks.passed')],
    ['permit-resume', t('permits.actions.resume')],
  ]) {
    await pressFirstMatchingButton(page, buttonName);
    await capture(name);
    await pressButton(page, t('common.close'));
  }
});

test('withdrawing a permit', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findPermitPath('status=approved'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('permits.withdrawal.submit'));
  await capture('permit-withdraw');
});

test('a refused stop', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findPermitPath('state=live&type=hot_work'));
  await page.route('**/permits/*/suspend', (route) =>
    route.fulfill({ status: 403, json: { code: 'NOT_PERMITTED', message: '', details: {} } }),
  );
  await pressButton(page, t('permits.actions.suspend'));
  await page.getByRole('radio', { name: t('permits.suspension.commonReasons.gas') }).click();
  await pressButton(page, t('permits.suspension.submit'));
  await expect(getVisibleText(page, t('errors.NOT_PERMITTED'))).toBeVisible();
  await capture('permit-stop-refused');
});

test('stopping work without a connection', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findPermitPath('state=live&type=hot_work'));
  await pressButton(page, t('permits.actions.suspend'));
  await page.getByRole('radio', { name: t('permits.suspension.commonReasons.gas') }).click();
  await capture('permit-stop');
  await setOffline(page, true);
  await pressButton(page, t('permits.suspension.submit'));
  await expect(getVisibleText(page, t('permits.readiness.unsentStop'))).toBeVisible();
  await capture('permit-stop-pending', { maxHeight: 1100 });
});

test('a request without a connection', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'permits');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('permits-no-results');
  await pressButton(page, t('permits.request.title'));
  await pressFirstMatchingButton(page, t('permits.fields.scaffolds'));
  await capture('permit-scaffold-picker', { maxHeight: 932 });
  await pressButton(page, t('common.close'));
  await setOffline(page, true);
  await page.getByRole('textbox', { name: t('permits.request.job') }).fill('Replace pump seal');
  await page.getByRole('textbox', { name: t('permits.request.location') }).fill('Pump house');
  await page.getByRole('checkbox', { name: t('permits.hazards.noise') }).click();
  await pressButton(page, t('permits.request.submit'));
  await expect(getVisibleText(page, t('permits.notices.unsent'))).toBeVisible();
  await capture('permit-pending');
});

test('a permit that waits or is hidden', async ({ openAs, capture }) => {
  const manager = await openAs('manager', findPermitPath('status=requested'));
  await capture('permit-waiting', { maxHeight: 1100 });
  await openAs('contractor', async (account) => {
    const ownIds = (await account.get('/permits?state=live')).items.map(({ id }) => id);
    const { items } = await manager.get('/permits?state=live');
    return `permits/${items.find(({ id }) => !ownIds.includes(id)).id}`;
  });
  await capture('permit-not-permitted');
});
