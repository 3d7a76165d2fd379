import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

test('a citation opens its record', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  const task = await worker.post('/tasks', { title: 'Replace the pump guard' });
  await openApp(page, worker, 'assistant');

  await page.getByRole('button', { name: 'Which of my tasks come first?' }).click();
  await page.getByRole('button', { name: task.number }).click();

  await expect(page).toHaveURL(new RegExp(`/tasks/${task.id}`));
});

test('a JHA draft opens in the form, and nothing is saved', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page, worker, 'assistant');

  await page.getByRole('textbox', { name: 'Your message' }).fill('Draft a JHA for a gasket change');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('button', { name: 'Review in the form' }).click();

  await expect(page.getByRole('textbox', { name: 'Job' })).toHaveValue('Replace a flange gasket');
  await expect(getVisibleText(page, 'Break the flange')).toBeVisible();
  expect((await worker.get('/jhas')).items).toEqual([]);
});

test('clearing the chat deletes its stored history', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  await worker.post('/assistant/chat', { message: 'Is the crane free?' });
  await openApp(page, worker, 'assistant');
  await expect(getVisibleText(page, 'Is the crane free?')).toBeVisible();

  await page.getByRole('button', { name: 'Clear chat' }).click();

  await expect(getVisibleText(page, 'What do you need to know?')).toBeVisible();
  expect((await worker.get('/assistant/messages')).items).toEqual([]);
});
