import { expect, test } from '../support/screenshot-test';

test('JHA list and detail', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'jhas');
  await capture('jha-list', { maxHeight: 932 });
  await openAs('worker', async (account) => {
    const { items } = await account.get('/jhas?awaitingMySignature=true');
    return `jhas/${items[0].id}`;
  });
  await capture('jha-to-sign');
  await openAs('supervisor', async (account) => {
    const { items } = await account.get('/jhas?status=signed');
    return `jhas/${items[0].id}`;
  });
  await capture('jha-signed');
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('button', { name: t('jhas.edit') }).click();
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
});
