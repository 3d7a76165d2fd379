import { pressButton, pressFirstMatchingButton, setOffline } from '../support/app';
import { findRecordPath } from '../support/records';
import { test } from '../support/screenshot-test';

test('observation list and map', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'observations');
  await capture('observation-list', { maxHeight: 932 });
  await page.getByRole('radio', { name: t('observations.views.map') }).click();
  await page
    .getByRole('button', { name: `${t('observations.kinds.unsafe')} · ` })
    .last()
    .dispatchEvent('click');
  await capture('observation-map');
});

test('observation form', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'observations');
  await page.getByRole('button', { name: t('observations.report') }).click();
  await page.getByRole('radio', { name: t('observations.kinds.unsafe') }).click();
  await page.getByRole('radio', { name: t('observations.categories.housekeeping') }).click();
  await page.getByRole('switch', { name: t('observations.form.anonymous') }).click();
  await capture('observation-form');
  await page.getByRole('switch', { name: t('observations.form.anonymous') }).click();
  await setOffline(page, true);
  await pressButton(page, t('observations.form.submit'));
  await pressFirstMatchingButton(page, t('outbox.pending'));
  await capture('observation-unsent');
});

test('observation detail', async ({ page, t, openAs, capture }) => {
  const findPath = (query, isMatch) =>
    findRecordPath('observations', `/observations?kind=unsafe&${query}`, isMatch);
  await openAs(
    'supervisor',
    findPath('hasAction=true', ({ anonymous }) => !anonymous),
  );
  await capture('observation-detail');
  await openAs(
    'supervisor',
    findPath('hasAction=false', ({ anonymous }) => anonymous),
  );
  await capture('observation-anonymous');
  await pressButton(page, t('safetyRecords.correctiveActions.add'));
  await capture('observation-action');
});
