import { pressButton } from '../support/app';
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
