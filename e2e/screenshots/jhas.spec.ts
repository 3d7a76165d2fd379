import { getVisibleText, pressButton, setOffline } from '../support/app';
import { chooseMenuAction, findRecordPath } from '../support/records';
import { expect, test } from '../support/screenshot-test';

test('JHA list and detail', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'jhas');
  await capture('jha-list', { maxHeight: 932 });
  await openAs('worker', findRecordPath('jhas', '/jhas?awaitingMySignature=true'));
  await capture('jha-to-sign');
  await openAs('supervisor', findRecordPath('jhas', '/jhas?status=signed'));
  await capture('jha-signed');
  await chooseMenuAction(page, t, t('jhas.edit'));
  await capture('jha-edit');
});

test('JHA form', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'jhas');
  await page.getByRole('button', { name: t('jhas.create') }).click();
  await capture('jha-form-blank');
  await page.getByRole('button', { name: t('jhas.form.copy') }).click();
  await capture('jha-copy', { maxHeight: 932 });
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('textbox', { name: t('jhas.form.job') }).fill('Replace a flange gasket');
  await page.getByRole('button', { name: t('assistantDrafts.jhaSteps.button') }).click();
  await page.getByRole('button', { name: t('assistantDrafts.generate') }).click();
  const confirmButton = page.getByRole('button', {
    name: t('assistantDrafts.jhaSteps.use', { count: 3 }),
  });
  await expect(confirmButton).toBeVisible();
  await capture('jha-assistant-draft');
  await confirmButton.click();

  await page.getByRole('button', { name: t('jhas.form.editStep', { number: 2 }) }).click();
  await page.getByRole('button', { name: t('jhas.risk.riskBefore') }).click();
  await capture('jha-risk-matrix');
  await page.getByRole('radio', { name: '16' }).click();
  await capture('jha-form');

  await setOffline(page, true);
  await pressButton(page, t('jhas.form.submit'));
  await pressButton(page, t('jhas.detail.sign'));
  await expect(getVisibleText(page, t('jhas.detail.signaturePending'))).toBeVisible();
  await capture('jha-unsent');
});

test('JHA without steps', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'jhas');
  await pressButton(page, t('jhas.create'));
  await page.getByRole('textbox', { name: t('jhas.form.job') }).fill('Paint tank 12');
  await setOffline(page, true);
  await pressButton(page, t('jhas.form.submit'));
  await expect(getVisibleText(page, t('jhas.detail.noSteps'))).toBeVisible();
  await capture('jha-without-steps');
});

test('JHA with an unfinished step', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'jhas');
  await pressButton(page, t('jhas.create'));
  await pressButton(page, t('jhas.form.addStep'));
  await pressButton(page, t('jhas.form.submit'));
  await capture('jha-form-errors');
});
