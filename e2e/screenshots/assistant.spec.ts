import { getVisibleText, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

async function sendMessage(page, t, message) {
  await page.getByRole('textbox', { name: t('assistant.messageLabel') }).fill(message);
  await page.getByRole('button', { name: t('common.send'), exact: true }).click();
}

test('assistant chat', async ({ page, t, openAs, capture, viewport }) => {
  const captureViewport = (name) => capture(name, { maxHeight: viewport.height });
  await openAs('supervisor', 'assistant');
  await capture('assistant-start');

  await page.getByRole('button', { name: t('assistant.starters.overdueActions') }).click();
  await expect(page.getByRole('button', { name: /^TSK-/ }).first()).toBeVisible();
  await captureViewport('assistant-citations');

  await sendMessage(page, t, t('assistant.starters.draftJha'));
  await expect(page.getByRole('button', { name: t('assistant.reviewDraft') })).toBeVisible();
  await captureViewport('assistant-draft');

  await page.getByRole('button', { name: t('assistant.clear') }).click();
  await expect(getVisibleText(page, t('assistant.introTitle'))).toBeVisible();
});

test('assistant failures', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'assistant');
  await expect(getVisibleText(page, t('assistant.introTitle'))).toBeVisible();
  await page.route('**/assistant/chat', (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'ASSISTANT_UNAVAILABLE', message: 'The model gave no reply', details: {} },
    }),
  );
  await sendMessage(page, t, t('assistant.starters.myTasks'));
  await expect(getVisibleText(page, t('errors.ASSISTANT_UNAVAILABLE'))).toBeVisible();

  await setOffline(page, true);
  await sendMessage(page, t, t('assistant.starters.nextShift'));
  await expect(getVisibleText(page, t('common.offlineTryLater'))).toBeVisible();
  await capture('assistant-failures');

  await setOffline(page, false);
  await page.route('**/assistant/chat', () => {});
  await page.reload();
  await page
    .getByRole('button', { name: t('common.retry') })
    .last()
    .click();
  await expect(getVisibleText(page, t('assistant.waiting'))).toBeVisible();
  await capture('assistant-waiting');

  await setOffline(page, true);
  await openAs('worker', 'assistant');
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture('assistant-error');
});
