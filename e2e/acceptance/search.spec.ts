import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('a worker finds a task by its number and opens it', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  const task = await worker.post('/tasks', { title: 'Replace the pump guard' });
  await openApp(page, worker, 'modules');
  await page.getByRole('button', { name: 'Search' }).click();

  await page.getByRole('searchbox').fill(task.number);
  await page.getByRole('button', { name: task.title }).click();

  await expect(page).toHaveURL(new RegExp(`/tasks/${task.id}`));
});
